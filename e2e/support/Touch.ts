import type { Locator } from '@playwright/test';

/** An offset from the center of the touched element. */
type Offset = [x: number, y: number];

const MOVE_COUNT = 10;
const REST_MS = 200;

/** Sends real touch events; each frame holds the position of every finger. */
async function createToucher(target: Locator) {
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  return (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    fingers: Offset[] = [],
  ) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([x, y], id) => ({
        id,
        x: box.x + box.width / 2 + x,
        y: box.y + box.height / 2 + y,
      })),
    });
}

/** Moves each finger along its path; resolves to a function that lifts them. */
export async function moveFingers(target: Locator, paths: [Offset, Offset][]) {
  const sendTouch = await createToucher(target);
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
    const share = moveIndex / MOVE_COUNT;
    await sendTouch(
      moveIndex === 0 ? 'touchStart' : 'touchMove',
      paths.map(([from, to]) => [
        from[0] + (to[0] - from[0]) * share,
        from[1] + (to[1] - from[1]) * share,
      ]),
    );
  }
  return () => sendTouch('touchEnd');
}

export async function dragFinger(target: Locator, from: Offset, to: Offset) {
  const liftFinger = await moveFingers(target, [[from, to]]);
  // Chromium swallows the tap that follows a fling, so the finger rests first.
  await target.page().waitForTimeout(REST_MS);
  await liftFinger();
}

/** Pinches outward around `center`, from 40 pt apart to `endDistance`. */
export async function spreadFingers(
  target: Locator,
  endDistance: number,
  [x, y]: Offset = [0, 0],
) {
  const liftFingers = await moveFingers(
    target,
    [-1, 1].map(side => [
      [x, y + side * 20],
      [x, y + (side * endDistance) / 2],
    ]),
  );
  await liftFingers();
}

export async function tapTwice(target: Locator) {
  const sendTouch = await createToucher(target);
  await Promise.all([
    sendTouch('touchStart', [[0, 0]]),
    sendTouch('touchEnd'),
    sendTouch('touchStart', [[0, 0]]),
    sendTouch('touchEnd'),
  ]);
}
