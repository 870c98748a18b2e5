import { expect, test } from '@playwright/test';

import { openApp, savedValue, seed } from './support/app';
import { doubleTap, tapQuickly } from './support/touch';
import { touch } from './support/users';
import fixture from '../test/fixtures/saved-1.0.json';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const openTab = (page) => page.getByRole('tab', { selected: true });

test('Start, =, Next and Done press nothing that appears beneath them', async ({ page }) => {
  await seed(page, {});
  await doubleTap(page, button(page, 'Start'));
  await expect(openTab(page)).toHaveText('Calculator');

  const next = page.getByTestId('step-next');
  await touch(page).type('2+3*4-1*5');
  await doubleTap(page, page.getByTestId('key-equals'));
  await expect(button(page, 'Previous')).toBeDisabled();
  await doubleTap(page, next);
  await expect(next).toHaveText('Next');
  await doubleTap(page, next);
  await expect(next).toHaveText('Done');
  await doubleTap(page, next);
  await expect(openTab(page)).toHaveText('Calculator');
});

test('keys and steppers count both taps, and so does a quick tap elsewhere', async ({ page }) => {
  await openApp(page, { settings: { decimalMode: 'fixed' } });
  await doubleTap(page, page.getByTestId('key-7'));
  await expect(page.getByTestId('sum-line')).toHaveText('77');
  await tapQuickly(page, page.getByTestId('tab-history'), page.getByTestId('tab-settings'));
  await doubleTap(page, button(page, /places: more/i));
  expect(await savedValue(page, 'settings')).toMatchObject({ decimalPlaces: 4 });
});

test('a bin deletes one for a double tap, but two for two quick key presses', async ({ page }) => {
  await openApp(page, { history: fixture.history });
  await page.getByTestId('tab-history').tap();
  await doubleTap(page, page.getByTestId('history-delete').first());
  expect(await savedValue(page, 'history')).toHaveLength(fixture.history.length - 1);

  await page.getByTestId('tab-settings').tap();
  await doubleTap(page, button(page, 'Delete 10%'));
  expect(await savedValue(page, 'taxPresets')).toHaveLength(2);
  await page.evaluate('pauseMs = 0');
  for (const rate of ['15%', '20%']) await button(page, `Delete ${rate}`).press('Enter');
  expect(await savedValue(page, 'taxPresets')).toEqual([]);
});

/** Moves a button to where an answer of its dialog appears, and taps it twice. */
async function doubleTapOver(page, name, answer) {
  await button(page, name).tap();
  const to = await button(page, answer).boundingBox();
  await expect(async () => {
    await page.keyboard.press('Escape');
    await expect(button(page, answer)).toHaveCount(0, { timeout: 500 });
  }).toPass();
  await button(page, name).evaluate((node, { x, y, width, height }) => {
    const place = `left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px`;
    const rules = `#moved { position: fixed; z-index: 1; ${place} } :has(#moved) { transform: none !important }`;
    node.id = 'moved';
    document.head.append(Object.assign(document.createElement('style'), { textContent: rules }));
  }, to);
  await doubleTap(page, button(page, name));
}

test('a double tap answers no question unseen', async ({ page }) => {
  const user = touch(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { settings: { greeting: 'Hi' } });
  await user.press('Settings');
  await doubleTapOver(page, 'Reset all settings', 'Yes, reset');
  await user.press('Cancel');
  expect(await savedValue(page, 'settings')).toMatchObject({ greeting: 'Hi' });

  await user.press('Time');
  await user.fill('From', '9:00');
  await user.fill('To', '5:00');
  await doubleTapOver(page, 'Work it out', 'Yes');
  await expect(page.getByRole('dialog')).toContainText('Did it go past midnight?');
});
