/** The acceptance checks. Each starts on the calculator of a fresh install. */
import { expect } from '@playwright/test';

import { savedValue } from './app';
import { layoutFaults } from './layoutFaults';

const EMPTY = 'Your sums will appear here.';

async function askDifference(user, from, to) {
  await user.press('Time');
  await user.fill('From', from);
  await user.fill('To', to);
  await user.press('Work it out');
}

export const CHECKS = {
  async '1: a fresh install has the magnitude keys and no history'(page, user) {
    await expect(page.getByTestId(/^key-\d/)).toHaveText([...'0123456789']);
    await user.press('History');
    await expect(page.getByText(EMPTY)).toBeVisible();
  },
  async '2: 2 + 3 × 4 is 14 in two steps'(page, user) {
    await user.type('2+3*4=');
    await expect(page.getByTestId('step-card').getByTestId(/^mark-/)).toHaveText([
      '3×4',
      '12',
      '2+12',
      '14',
    ]);
    await user.press('Next');
    await user.press('Done');
    await expect(page.getByTestId('result-line')).toContainText('=14');
    await expect.poll(() => savedValue(page, 'history')).toMatchObject([{ result: '14' }]);
  },
  async '3: 3 + ? = 5 is solved by subtracting'(page, user) {
    await user.type('3+?=5=');
    await expect(page.getByTestId('answer-card')).toContainText('?=2');
    await expect(page.getByText('Subtract 3 from both sides')).toBeVisible();
  },
  async '4: 7 ÷ 0 gives a message and saves nothing'(page, user) {
    await user.type('7/0=');
    await expect(page.getByTestId('result-line')).toHaveText("You can't share into 0 groups");
    await user.press('History');
    await expect(page.getByText(EMPTY)).toBeVisible();
  },
  async '5: + shows and speaks its chosen word, in a local voice'(page, user) {
    for (const name of ['Settings', 'and', 'Read aloud', 'Calculator']) await user.press(name);
    await user.type('+');
    await expect(page.getByTestId('key-add')).toHaveText('and');
    await expect.poll(() => page.evaluate('spoken')).toEqual(['local: and']);
  },
  async '6: the dyslexia font and blue shading apply at once'(page, user, colorScheme) {
    for (const name of ['Settings', 'Dyslexia', 'Blue']) await user.press(name);
    const loaded = () =>
      [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family);
    await expect.poll(() => page.evaluate(loaded)).toContain('OpenDyslexic-Bold');
    for (const tab of ['Time', 'Percent & Tax', 'History', 'Calculator']) {
      await user.press(tab);
      await expect.poll(() => layoutFaults(page, 'OpenDyslexic')).toEqual([]);
      await expect(page.getByRole('tablist').locator('..')).toHaveCSS(
        'background-color',
        { light: 'rgb(241, 247, 254)', dark: 'rgb(25, 41, 65)' }[colorScheme]
      );
    }
  },
  async '7: 09:45 to 12:00 is 2 h 15 min, with a clock'(page, user) {
    await askDifference(user, '09:45', '12:00');
    await expect(page.getByTestId('answer-card')).toContainText('2 h 15 min');
    await expect(
      page.getByRole('img', { name: /shaded arc for two hours and fifteen/ })
    ).toBeInViewport();
  },
  async '8: 22:00 to 01:00 asks about midnight'(page, user) {
    await askDifference(user, '22:00', '01:00');
    await expect(page.getByRole('dialog')).toContainText('Did it go past midnight?');
    await user.press('Yes');
    await expect(page.getByTestId('answer-card')).toContainText('3 hthree hours');
  },
  async '9: 115 without 15% tax is 100.00'(page, user) {
    for (const name of ['Settings', 'Fixed places', 'Percent & Tax', 'Tax', 'Remove tax'])
      await user.press(name);
    await user.fill('Amount', '115');
    await user.press('15%');
    await user.press('Work it out');
    await expect(page.getByText('Before tax it was £100.00')).toBeVisible();
  },
  async '10: German stays after a restart'(page, user) {
    await user.press('Settings');
    await user.press('Deutsch');
    await page.reload();
    await expect(page.getByTestId('key-multiply')).toHaveText('mal');
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
    await user.type('7/0=');
    await expect(page.getByTestId('result-line')).toContainText('0 Gruppen');
  },
  async '11: history loses one entry, then all'(page, user) {
    for (const text of ['1+1=', '2+2=', '3+3=']) {
      await user.type(text);
      await user.press('Back');
    }
    await user.press('History');
    await user.deleteRow(page.getByTestId('history-row').nth(1));
    await expect(page.getByTestId('history-row')).toHaveText([/3 \+/, /1 \+/]);
    await user.press('Clear all');
    await user.press('Yes, clear all');
    await expect(page.getByText(EMPTY)).toBeVisible();
  },
};
