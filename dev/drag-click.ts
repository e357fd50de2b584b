const MAXIMUM_CLICK_DISTANCE_PIXELS = 10;

/** A browser fires a click at the end of a mouse drag; on a phone, a swipe cancels the press. */
export function suppressClickAfterDrag(): void {
  let origin = { x: 0, y: 0 };
  window.addEventListener(
    'pointerdown',
    ({ x, y }) => {
      origin = { x, y };
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (
        isPointerClick &&
        Math.hypot(event.x - origin.x, event.y - origin.y) > MAXIMUM_CLICK_DISTANCE_PIXELS
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
