import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { skipPauses } from './touch';
import { keyIdsFor } from '../../test/support/keys';

/** Opens the app with saved data. What is seeded does not overwrite later changes. */
export async function seed(page, saved, address = './') {
  await page.addInitScript((data) => {
    for (const [key, value] of Object.entries(data)) {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
    }
  }, saved);
  await skipPauses(page);
  await page.goto(address);
}

/** Opens the app past the welcome page. */
export async function openApp(page, { settings = {}, ...lists } = {}) {
  await seed(page, { settings: { onboarded: true, ...settings }, ...lists });
  await expect(page.getByTestId('key-5')).toBeVisible();
}

/** Taps the keys for a sum in plain form, such as `2+3*4=`. */
export async function tapKeys(page, text) {
  for (const id of keyIdsFor(text)) await page.getByTestId(id).click();
}

export function savedValue(page, key) {
  return page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);
}

export async function axeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 120)}`);
}

/** Gives the page voices, and keeps what it says in `window.spoken`. */
export function recordSpeech(page) {
  return page.addInitScript(() => {
    window.spoken = [];
    window.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => [
      { voiceURI: 'remote', lang: 'en-GB', localService: false },
      { voiceURI: 'local', lang: 'en-US', localService: true },
    ];
    speechSynthesis.speak = ({ text, voice }) => window.spoken.push(`${voice.voiceURI}: ${text}`);
  });
}
