/** Real touch events, sent through the browser's own input pipeline. */

/** A finger whose places are given from the centre of a target. */
export async function fingerOn(page, target) {
  const devtools = await page.context().newCDPSession(page);
  const box = await target.boundingBox();
  const touch = (type) => (x, y) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        x === undefined ? [] : [{ x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y }],
    });
  return { down: touch('touchStart'), move: touch('touchMove'), up: touch('touchEnd') };
}

/** Drags along a path given from 0 to 1, and rests before letting go so that nothing coasts. */
export async function drag(page, target, pointAt) {
  const finger = await fingerOn(page, target);
  await finger.down(...pointAt(0));
  for (let move = 1; move <= 20; move++) await finger.move(...pointAt(move / 20));
  const [x, y] = pointAt(1);
  await page.waitForTimeout(150);
  await finger.move(x + 1, y);
  await finger.up();
}

/**
 * A script taps so fast that two steps at one spot would be a double tap. This dates each tap a
 * second after the one before, as a person's would be, without the wait.
 */
export function skipPauses(page) {
  return page.addInitScript(() => {
    let skipped = 0;
    window.pauseMs = 1000;
    window.addEventListener(
      'click',
      (click) => {
        const value = click.timeStamp + skipped;
        Object.defineProperty(click, 'timeStamp', { value, configurable: true });
        skipped += window.pauseMs;
      },
      { capture: true }
    );
  });
}

const QUICK_MS = 180;

/** Taps the places where the targets are now, as quickly as a double tap, whatever appears there. */
export async function tapQuickly(page, ...targets) {
  await targets[0].tap({ trial: true });
  const boxes = await Promise.all(targets.map((target) => target.boundingBox()));
  const devtools = await page.context().newCDPSession(page);
  await page.evaluate('pauseMs = 0');
  const start = Date.now();
  for (const [at, { x, y, width, height }] of boxes.entries()) {
    // A screen dates a touch itself, however busy the machine is. A finger drifts a little.
    const timestamp = (start + at * QUICK_MS) / 1000;
    const touch = (type, ...touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    await touch('touchStart', { x: x + width / 2 + 3 * at, y: y + height / 2 });
    await touch('touchEnd');
    await page.waitForTimeout(QUICK_MS);
  }
  await page.waitForTimeout(2 * QUICK_MS);
  await page.evaluate('pauseMs = 1000');
}

export const doubleTap = (page, target) => tapQuickly(page, target, target);
