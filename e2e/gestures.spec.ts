import { expect, test } from '@playwright/test';

import { openApp } from './support/app';
import { drag } from './support/touch';
import { touch } from './support/users';
import fixture from '../test/fixtures/saved-1.0.json';

const byWheel = (page, name, rows) =>
  drag(page, page.getByRole('slider', { name }), (part) => [
    0,
    Math.sign(rows) * 80 - rows * 40 * part,
  ]);

function byHand(page, reach, fromMinute, toMinute) {
  return drag(page, page.getByTestId('hand-clock'), (part) => {
    const angle = ((fromMinute + (toMinute - fromMinute) * part) * Math.PI) / 30;
    return [reach * Math.sin(angle), -reach * Math.cos(angle)];
  });
}

/** Each starts from 12:00. */
const DRAGS = {
  Wheels: {
    '09:45': async (page) => {
      await byWheel(page, 'Hours', -3);
      await byWheel(page, 'Minutes', -8);
      await byWheel(page, 'Minutes', -7);
    },
    '22:00': async (page) => {
      await byWheel(page, 'Hours', 5);
      await byWheel(page, 'Hours', 5);
    },
    '01:00': (page) => byWheel(page, 'Hours', -11),
  },
  Clock: {
    '09:45': (page) => byHand(page, 80, 0, -135),
    '22:00': (page) => byHand(page, 48, 0, 50),
    '01:00': (page) => byHand(page, 48, 0, -55),
  },
};

for (const [way, drags] of Object.entries(DRAGS)) {
  test(`checks 7 and 8 by dragging: ${way}`, async ({ page }) => {
    const user = touch(page);
    async function set(field, time) {
      await user.fill(field, '');
      await user.press(`Choose the time: ${field}`);
      await user.press(way);
      await drags[time]?.(page);
      await expect(page.getByTestId('picked-time')).toHaveText(time);
      await user.press('Done');
    }
    await openApp(page);
    await user.press('Time');
    await set('From', '09:45');
    await set('To', '12:00');
    await user.press('Work it out');
    await expect(page.getByTestId('answer-card')).toContainText('2 h 15 min');

    await set('From', '22:00');
    await set('To', '01:00');
    await user.press('Work it out');
    await user.press('Yes');
    await expect(page.getByTestId('answer-card')).toContainText('3 hthree hours');
    await drag(page, page.getByTestId('picture-clock'), (part) => [0, -400 * part]);
    await expect(page.getByTestId('step-card')).toBeInViewport();
  });
}

test('history scrolls by touch, and a short swipe deletes nothing', async ({ page }) => {
  await openApp(page, { history: fixture.history });
  await page.getByTestId('tab-history').tap();
  const rows = page.getByTestId('history-row');
  await drag(page, rows.first(), (part) => [-40 * part, 0]);
  await drag(page, rows.nth(6), (part) => [0, -400 * part]);
  await expect(rows.first()).not.toBeInViewport();
  await expect(page.getByText('Sum deleted')).toHaveCount(0);
});
