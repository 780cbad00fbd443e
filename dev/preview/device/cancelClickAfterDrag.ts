export const DRAG_THRESHOLD_PX = 10;

/** A phone cancels a press once it becomes a drag, whereas a browser still clicks on release. */
export function cancelClickAfterDrag(): void {
  let start = {x: 0, y: 0};
  window.addEventListener('pointerdown', ({x, y}) => (start = {x, y}), {capture: true});
  window.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      const distancePx = Math.hypot(event.x - start.x, event.y - start.y);
      if (isFromPointer && distancePx > DRAG_THRESHOLD_PX) event.stopPropagation();
    },
    {capture: true},
  );
}
