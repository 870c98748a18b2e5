/** Takes the tour in a browser. */
import { seed } from './app';
import { keyIdsFor } from '../../test/support/keys';
import { tour, TOUR_SETTINGS } from '../../test/support/tour';

const pressKeys = (ids) =>
  ids.forEach((id) => document.querySelector(`[data-testid=${id}]`).click());

export async function browserTour(page, settings, pause, address) {
  // A label locator is far quicker than a role locator, and the tour runs many times.
  const named = (name) =>
    page.locator(`[aria-label^=${JSON.stringify(name)}]:is(button, [role=radio]):visible`);
  const withId = (id) => page.getByTestId(id).locator('visible=true').first();
  const user = {
    tap: (name) => named(name).first().click(),
    copy: (text) => page.evaluate((copied) => navigator.clipboard.writeText(copied), text),
    tapLast: (name) => named(name).last().click(),
    tapId: (id) => withId(id).click(),
    tapStartOfSum: () => withId('sum-line').click({ position: { x: 4, y: 16 } }),
    type: (sum) => page.evaluate(pressKeys, keyIdsFor(sum)),
    sees: (id) => withId(id).isVisible(),
    async fill(at, text) {
      const field = page.locator('input:visible').nth(at);
      await field.fill(text);
      await field.blur();
      await withId('box-in-use').waitFor({ state: 'hidden' });
    },
    focus: (at) => page.locator('input[inputmode=none]:visible').nth(at).click(),
    waitForId: (id) => withId(id).waitFor(),
  };
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
  await seed(page, { settings: { ...TOUR_SETTINGS, ...settings } }, address);
  await tour(user, settings.language, pause);
}
