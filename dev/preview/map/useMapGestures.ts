import { useRef, type DOMAttributes, type PointerEvent } from 'react';

import type { Point } from './projection';

const DRAG_THRESHOLD_PIXELS = 4;
const WHEEL_PIXELS_PER_DOUBLING = 300;

interface MapGestureHandlers {
  onPan(offset: Point): void;
  onZoom(factor: number, focus: Point): void;
}

const getDistance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
const getEventPoint = (event: { clientX: number; clientY: number }): Point => ({
  x: event.clientX,
  y: event.clientY,
});

/** Returns the DOM handlers for dragging, pinching, the wheel and a double click. */
export function useMapGestures({
  onPan,
  onZoom,
}: MapGestureHandlers): DOMAttributes<HTMLElement> {
  const pointers = useRef(new Map<number, Point>());
  const isDragging = useRef(false);

  function handlePointerMove(event: PointerEvent<HTMLElement>): void {
    const previous = pointers.current.get(event.pointerId);
    const point = getEventPoint(event);
    if (
      !previous ||
      (!isDragging.current &&
        getDistance(previous, point) < DRAG_THRESHOLD_PIXELS)
    ) {
      return;
    }
    isDragging.current = true;
    event.currentTarget.setPointerCapture(event.pointerId);
    pointers.current.set(event.pointerId, point);
    const otherPoint = [...pointers.current.values()].find(
      candidate => candidate !== point,
    );
    if (otherPoint) {
      onZoom(
        getDistance(point, otherPoint) / getDistance(previous, otherPoint),
        otherPoint,
      );
    } else {
      onPan({ x: point.x - previous.x, y: point.y - previous.y });
    }
  }

  return {
    onPointerDown(event) {
      isDragging.current = false;
      pointers.current.set(event.pointerId, getEventPoint(event));
    },
    onPointerMove: handlePointerMove,
    onPointerUp: event => pointers.current.delete(event.pointerId),
    onPointerCancel: event => pointers.current.delete(event.pointerId),
    onClickCapture(event) {
      if (isDragging.current) {
        isDragging.current = false;
        event.stopPropagation();
      }
    },
    onDoubleClick: event => onZoom(2, getEventPoint(event)),
    onWheel: event =>
      onZoom(
        2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING),
        getEventPoint(event),
      ),
  };
}
