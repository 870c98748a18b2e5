import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { keyIdsFor } from '../../test/support/keys';

/** Opens the app past the welcome page. What is seeded does not overwrite later changes. */
export async function openApp(page, { settings = {}, ...lists } = {}) {
  const saved = { settings: { onboarded: true, ...settings }, ...lists };
  await page.addInitScript((seed) => {
    for (const [key, value] of Object.entries(seed)) {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
    }
  }, saved);
  await page.goto('./');
  await expect(page.getByTestId('key-5')).toBeVisible();
}

/** Taps the keys for a sum in plain form, such as `2+3*4=`. */
export async function tapKeys(page, text) {
  for (const id of keyIdsFor(text)) await page.getByTestId(id).click();
}

export function savedValue(page, key) {
  return page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);
}

export async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
