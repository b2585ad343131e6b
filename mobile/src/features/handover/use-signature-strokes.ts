import type { Signature, SignaturePoint, SignatureStroke } from '@yacht-delivery/contract';
import { useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  appendPoint,
  convertTouch,
  createBlankSignature,
  getRemainingPointCount,
  type Size,
} from './signature-points.ts';

interface Ink {
  /** The finished strokes. Null until the first touch, which fixes the signature's size. */
  signature: Signature | null;
  /** The stroke under the finger. Empty between strokes. */
  activeStroke: SignatureStroke;
}

/** Collects the strokes of a pan gesture, and calls `onChange` after each one. */
export function useSignatureStrokes(
  initialSignature: Signature | null,
  padSize: Size,
  onChange: (signature: Signature | null) => void,
) {
  const [ink, setInk] = useState<Ink>({ signature: initialSignature, activeStroke: [] });
  // Several touch events can arrive between two renders.
  const latestInkRef = useRef(ink);

  function updateInk(nextInk: Ink) {
    latestInkRef.current = nextInk;
    setInk(nextInk);
  }

  function addPoint(touch: SignaturePoint) {
    const { activeStroke } = latestInkRef.current;
    const signature = latestInkRef.current.signature ?? createBlankSignature(padSize);
    const point = convertTouch(touch, padSize, signature);
    const nextStroke = appendPoint(activeStroke, point, getRemainingPointCount(signature.strokes));
    if (nextStroke !== activeStroke) updateInk({ signature, activeStroke: nextStroke });
  }

  function endStroke() {
    const { signature, activeStroke } = latestInkRef.current;
    if (!signature || activeStroke.length === 0) return;
    commitSignature({ ...signature, strokes: [...signature.strokes, activeStroke] });
  }

  function commitSignature(signature: Signature | null) {
    updateInk({ signature, activeStroke: [] });
    onChange(signature);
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

  return { ...ink, gesture, clearInk: () => commitSignature(null) };
}
