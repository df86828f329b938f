import { LONG_PRESS_DELAY_MS } from '@/components/reorder/ReorderCell';

const TAP_TOLERANCE = 10;

/** Makes the browser treat swipes and drags as a phone does. */
export function installGestureSupport(): void {
  let pressEvent: PointerEvent | undefined;
  let hasMoved = false;
  let isLongPress = false;

  document.addEventListener('pointerdown', (event) => {
    pressEvent = event;
    hasMoved = false;
    isLongPress = false;
  });

  document.addEventListener('pointermove', (event) => {
    if (!pressEvent || hasMoved) return;
    isLongPress = event.timeStamp - pressEvent.timeStamp > LONG_PRESS_DELAY_MS;
    hasMoved = Math.hypot(event.x - pressEvent.x, event.y - pressEvent.y) > TAP_TOLERANCE;
  });

  // After a long press a movement drags the row, so the page must not scroll.
  const preventScroll = (event: TouchEvent): void => {
    if (isLongPress && event.cancelable) event.preventDefault();
  };
  document.addEventListener('touchmove', preventScroll, { passive: false });

  // A mouse fires a click at the end of a swipe, which would open the row. A keyboard's click has no `detail`.
  const preventClick = (event: MouseEvent): void => {
    if (hasMoved && event.detail > 0) event.stopPropagation();
  };
  document.addEventListener('click', preventClick, { capture: true });
}
