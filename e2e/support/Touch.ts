const SWIPE_DISTANCE = 190;
const STEP_DISTANCE = 20;
const STEP_DURATION_MS = 10;
const LONG_PRESS_DURATION_MS = 600;

/** One finger, driven through Chromium's input pipeline. */
export class Touch {
  constructor(page, session) {
    this.page = page;
    this.session = session;
  }

  async pressAt(point) {
    this.point = point;
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  }

  async press(locator) {
    // The trial waits until the element has stopped moving and nothing covers it.
    await locator.hover({ trial: true });
    const box = await locator.boundingBox();
    await this.pressAt({ x: box.x + box.width / 2, y: box.y + box.height / 2 });
  }

  async longPress(locator) {
    await this.press(locator);
    // The delay is part of the gesture, not a wait for the app.
    await this.page.waitForTimeout(LONG_PRESS_DURATION_MS);
  }

  async moveBy(deltaX, deltaY = 0) {
    const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / STEP_DISTANCE);
    const startTimeMs = Date.now();
    for (let step = 0; step < stepCount; step++) {
      this.point = { x: this.point.x + deltaX / stepCount, y: this.point.y + deltaY / stepCount };
      // Explicit timestamps give the finger the same velocity on a slow machine.
      const timestamp = (startTimeMs + step * STEP_DURATION_MS) / 1000;
      await this.session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [this.point],
        timestamp,
      });
    }
  }

  async release() {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async swipe(locator, deltaX, deltaY = 0) {
    await this.press(locator);
    await this.moveBy(deltaX, deltaY);
    await this.release();
  }

  async swipeRight(locator) {
    await this.swipe(locator, SWIPE_DISTANCE);
  }

  async swipeLeft(locator) {
    await this.swipe(locator, -SWIPE_DISTANCE);
  }

  async drag(locator, deltaY) {
    await this.longPress(locator);
    await this.moveBy(0, deltaY);
    await this.release();
  }
}
