import { LONG_PRESS_DELAY_MS } from '@/components/reorder/pressDelays';

const TAP_TOLERANCE = 10;

/** Makes the browser treat swipes and drags as a phone does. */
export function installGestureSupport(): void {
  let pressEvent: PointerEvent | undefined;
  let gesture: 'tap' | 'scroll' | 'swipeOrDrag' = 'tap';

  document.addEventListener('pointerdown', (event) => {
    pressEvent = event;
    gesture = 'tap';
  });

  document.addEventListener('pointermove', (event) => {
    if (!pressEvent || gesture !== 'tap') return;
    const distanceX = Math.abs(event.x - pressEvent.x);
    const distanceY = Math.abs(event.y - pressEvent.y);
    if (Math.max(distanceX, distanceY) <= TAP_TOLERANCE) return;
    const isLongPress = event.timeStamp - pressEvent.timeStamp > LONG_PRESS_DELAY_MS;
    gesture = isLongPress || distanceX > distanceY ? 'swipeOrDrag' : 'scroll';
    // On a phone an active gesture cancels the press. In a browser only a scroll event does.
    if (gesture === 'swipeOrDrag') document.dispatchEvent(new Event('scroll'));
  });

  // Otherwise a drag scrolls the page, and a swipe starts a fling that consumes the next tap.
  const preventScroll = (event: TouchEvent): void => {
    if (gesture === 'swipeOrDrag' && event.cancelable) event.preventDefault();
  };
  document.addEventListener('touchmove', preventScroll, { passive: false });

  // A mouse fires a click at the end of a swipe, which would open the row. A keyboard's click has no `detail`.
  const preventClick = (event: MouseEvent): void => {
    if (gesture !== 'tap' && event.detail > 0) event.stopPropagation();
  };
  document.addEventListener('click', preventClick, { capture: true });
}
