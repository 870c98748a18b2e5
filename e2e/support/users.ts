/** Two ways to work the app, so that one script can be run by touch and by keyboard alone. */
import { expect } from '@playwright/test';

import { tapKeys } from './app';
import { drag } from './touch';

const control = (page, name) =>
  ['radio', 'tab', 'switch']
    .reduce(
      (found, role) => found.or(page.getByRole(role, { name, exact: true })),
      page.getByRole('button', { name, exact: true })
    )
    .last();

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const touch = (page) => ({
  press: (name) => control(page, name).tap(),
  fill: (name, text) => field(page, name).fill(text),
  type: (text) => tapKeys(page, text),
  deleteRow: (row) => drag(page, row, (part) => [80 - 200 * part, 0]),
});

export function keyboard(page) {
  async function reach(target) {
    for (let presses = 0; presses < 150; presses++) {
      if (await target.evaluate((node) => node === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  async function activate(target) {
    await reach(target);
    await expect(target).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press('Space');
  }
  return {
    press: (name) => activate(control(page, name)),
    async fill(name, text) {
      await reach(field(page, name));
      await page.keyboard.type(text);
    },
    type: (text) => page.keyboard.type(text.replace(/=$/, '\n')),
    deleteRow: (row) => activate(row.getByRole('button', { name: /^Delete/ })),
  };
}
