import { useLayoutEffect, useRef, useState, type PointerEvent, type WheelEvent } from 'react';
import type { Point } from './projection.ts';
import { fitViewport, panViewport, zoomViewport, type Viewport } from './viewport.ts';

/** Room for a pin's label, which is drawn above its point. */
const MARGIN_PX = { top: 62, bottom: 34, side: 64 };
const MIN_FRAME_EDGE_PX = 24;
const ZOOM_PER_WHEEL_PIXEL = 0.002;

function getPointerPixel(event: WheelEvent): Point {
  const bounds = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - bounds.left, y: event.clientY - bounds.top };
}

/** Keeps `points` in frame until the user pans or zooms. `viewport` is null before layout. */
export function useViewport(points: Point[], padding: { top: number; bottom: number }) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [manualViewport, setManualViewport] = useState<Viewport | null>(null);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry && entry.contentRect.width > 0) setSize(entry.contentRect);
    });
    if (containerRef.current) observer.observe(containerRef.current);
    return () => observer.disconnect();
  }, []);

  const top = padding.top + MARGIN_PX.top;
  const fittedViewport =
    size &&
    fitViewport(points, {
      left: MARGIN_PX.side,
      top,
      width: Math.max(MIN_FRAME_EDGE_PX, size.width - 2 * MARGIN_PX.side),
      height: Math.max(MIN_FRAME_EDGE_PX, size.height - top - padding.bottom - MARGIN_PX.bottom),
    });
  const viewport = manualViewport ?? fittedViewport;

  return {
    containerRef,
    viewport,
    isFollowing: manualViewport === null,
    recenter: () => setManualViewport(null),
    handlePointerMove: ({ buttons, movementX, movementY }: PointerEvent) => {
      if (viewport && buttons === 1) {
        const movement = { x: movementX, y: movementY };
        setManualViewport((current) => panViewport(current ?? viewport, movement));
      }
    },
    handleWheel: (event: WheelEvent) => {
      const factor = Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL);
      if (viewport) setManualViewport(zoomViewport(viewport, getPointerPixel(event), factor));
    },
  };
}
