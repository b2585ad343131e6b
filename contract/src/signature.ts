import { z } from 'zod';
import { LIMITS } from './limits.ts';

const coordinateSchema = z.number().min(0).max(LIMITS.maxSignatureEdge);
const edgeSchema = coordinateSchema.min(1);
const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });
export type SignaturePoint = z.infer<typeof pointSchema>;
export type SignatureStroke = SignaturePoint[];

/** Strokes in the pad's coordinates, with no minimum point count. */
export const signatureDraftSchema = z.object({
  width: edgeSchema,
  height: edgeSchema,
  strokes: z.array(z.array(pointSchema).min(1)),
});
export type Signature = z.infer<typeof signatureDraftSchema>;

function hasEnoughSignaturePoints(strokes: SignatureStroke[]): boolean {
  const distinctPoints = new Set(strokes.flat().map(({ x, y }) => `${x},${y}`));
  return distinctPoints.size >= LIMITS.minSignaturePointCount;
}

/** Runs before the points are parsed, because reporting 300,000 invalid points takes seconds. */
function checkMaxPointCount(strokes: SignatureStroke[], context: z.RefinementCtx) {
  const pointCount = Array.isArray(strokes) ? Math.max(strokes.length, strokes.flat().length) : 0;
  if (pointCount > LIMITS.maxSignaturePointCount) {
    context.addIssue(
      `must contain at most ${LIMITS.maxSignaturePointCount} points, received ${pointCount}`,
    );
  }
  return strokes;
}

export const signatureSchema = signatureDraftSchema.extend({
  strokes: z.preprocess(
    checkMaxPointCount,
    signatureDraftSchema.shape.strokes.refine(hasEnoughSignaturePoints, {
      error: `must contain at least ${LIMITS.minSignaturePointCount} distinct points`,
    }),
  ),
});

function formatPoint({ x, y }: SignaturePoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Each point is the control point of a quadratic curve between two midpoints. */
function createStrokePath(stroke: SignatureStroke): string {
  return stroke
    .map((point, index) => {
      const next = stroke[index + 1] ?? point;
      const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
      const move = index === 0 ? `M${formatPoint(point)}` : '';
      return `${move}Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    })
    .join('');
}

/** SVG path data. The pad and the server's SVG share it, so both show the same ink. */
export function createSignaturePath(strokes: SignatureStroke[]): string {
  return strokes.map(createStrokePath).join('');
}
