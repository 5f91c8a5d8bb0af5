import { type DOMAttributes, useRef } from "react";

const DRAG_PX_PER_ROW = 36;
/** One notch of a mouse wheel. */
const SCROLL_PX_PER_ROW = 100;

/** Converts dragging and scrolling to whole rows. A positive offset selects a later row. */
export function useWheelGestures(
  onOffset: (offset: number) => void,
): DOMAttributes<HTMLElement> {
  const dragOriginY = useRef(0);
  const scrollDistance = useRef(0);

  return {
    onPointerDown({ clientY }) {
      dragOriginY.current = clientY;
    },
    onPointerMove({ buttons, clientY, currentTarget, pointerId }) {
      const offset = Math.trunc(
        (dragOriginY.current - clientY) / DRAG_PX_PER_ROW,
      );
      if (buttons === 1 && offset !== 0) {
        // Capturing the pointer also keeps the drag from ending in a click on a row.
        currentTarget.setPointerCapture(pointerId);
        dragOriginY.current -= offset * DRAG_PX_PER_ROW;
        onOffset(offset);
      }
    },
    // Otherwise the browser drags the field's selected text.
    onDragStart: (event) => event.preventDefault(),
    onWheel({ deltaY }) {
      scrollDistance.current += deltaY;
      const offset = Math.trunc(scrollDistance.current / SCROLL_PX_PER_ROW);
      if (offset !== 0) {
        scrollDistance.current = 0;
        onOffset(offset);
      }
    },
  };
}
