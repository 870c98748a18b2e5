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
