import type { Signature, SignaturePoint, SignatureStroke } from '@yacht-delivery/contract';
import { useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  appendPoint,
  createSignature,
  getRemainingPointCount,
  normalizePoint,
  type Size,
} from './signature-points.ts';

interface Ink {
  strokes: SignatureStroke[];
  /** The stroke under the finger. Empty between strokes. */
  activeStroke: SignatureStroke;
}

/** Collects the strokes of a pan gesture, and calls `onChange` after each one. */
export function useSignatureStrokes(
  initialStrokes: SignatureStroke[],
  padSize: Size,
  onChange: (signature: Signature | null) => void,
) {
  const [ink, setInk] = useState<Ink>({ strokes: initialStrokes, activeStroke: [] });
  // Several touch events can arrive between two renders.
  const latestInkRef = useRef(ink);

  function updateInk(nextInk: Ink) {
    latestInkRef.current = nextInk;
    setInk(nextInk);
  }

  function addPoint(touch: SignaturePoint) {
    const { strokes, activeStroke } = latestInkRef.current;
    const point = normalizePoint(touch, padSize);
    const nextStroke = appendPoint(activeStroke, point, getRemainingPointCount(strokes));
    if (nextStroke !== activeStroke) updateInk({ strokes, activeStroke: nextStroke });
  }

  function endStroke() {
    const { activeStroke } = latestInkRef.current;
    if (activeStroke.length === 0) return;
    const strokes = [...latestInkRef.current.strokes, activeStroke];
    updateInk({ strokes, activeStroke: [] });
    onChange(createSignature(strokes, padSize));
  }

  function clearInk() {
    updateInk({ strokes: [], activeStroke: [] });
    onChange(null);
  }

  const gesture = usePanGesture({
    testID: 'signature',
    // The callbacks set React state, so they run on the JavaScript thread.
    disableReanimated: true,
    minDistance: 0,
    // A second finger would otherwise pull the line to the midpoint of the two.
    maxPointers: 1,
    onBegin: addPoint,
    onActivate: addPoint,
    onUpdate: addPoint,
    onFinalize: endStroke,
  });

  return { ...ink, gesture, clearInk };
}
