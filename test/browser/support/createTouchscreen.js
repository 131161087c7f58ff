const LONG_PRESS_DURATION_MS = 600;
const RELEASE_DELAY_MS = 150;
const MOVE_STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;

/** Returns the window position at fractions `x` and `y` (0 to 1) of an element's box. */
export async function getPoint(locator, { x = 0.5, y = 0.5 } = {}) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Touch gestures through the DevTools protocol. Points are `{x, y}` in the window. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  let currentPoints = [];

  async function dispatchTouch(type, points) {
    currentPoints = points;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  function press(...points) {
    return dispatchTouch('touchStart', points);
  }

  async function longPress(point) {
    await press(point);
    await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  }

  async function moveTo(...endPoints) {
    const startPoints = currentPoints;
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const progress = step / MOVE_STEP_COUNT;
      const points = startPoints.map(({ x, y }, index) => ({
        x: x + (endPoints[index].x - x) * progress,
        y: y + (endPoints[index].y - y) * progress,
      }));
      await dispatchTouch('touchMove', points);
      await page.waitForTimeout(FRAME_DURATION_MS);
    }
  }

  function release() {
    return dispatchTouch('touchEnd', []);
  }

  async function drag(startPoint, endPoint) {
    await press(startPoint);
    await moveTo(endPoint);
    // A release in motion starts a fling, during which Chromium gives the next tap no click event.
    await page.waitForTimeout(RELEASE_DELAY_MS);
    await release();
  }

  async function longPressDrag(startPoint, endPoint) {
    await longPress(startPoint);
    await moveTo(endPoint);
    await release();
  }

  /** Two fingers, `startSpan` apart, end `scale` times as far apart around `endCenter`. */
  async function pinch(center, { scale = 1, startSpan = 80, endCenter = center }) {
    const getFingers = ({ x, y }, span) => [-0.5, 0.5].map(side => ({ x: x + side * span, y }));
    await press(...getFingers(center, startSpan));
    await moveTo(...getFingers(endCenter, startSpan * scale));
    await release();
  }

  return {
    tap: ({ x, y }) => page.touchscreen.tap(x, y),
    press,
    longPress,
    moveTo,
    release,
    drag,
    longPressDrag,
    pinch,
  };
}
