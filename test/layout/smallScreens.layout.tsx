import { readdirSync, readFileSync } from 'node:fs';

import { testToursOf, toured } from './tours';

testToursOf({
  ios: [
    [320, 548, 'en', 'lexend', 1, 'light', 2],
    [320, 548, 'de', 'dyslexic', 2, 'dark', 3],
    [360, 568, 'mi', 'dyslexic', 1.5, 'light', 2],
  ],
  android: [
    [320, 548, 'mi', 'dyslexic', 2, 'light', 2.75],
    [360, 568, 'en', 'lexend', 1, 'dark', 2.625],
    [360, 568, 'de', 'dyslexic', 1.5, 'light', 2.75],
  ],
});

test('the tour leaves out no screen and no dialog', () => {
  const wanted = readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.tsx'))
    .flatMap((path) =>
      readFileSync(`src/${path}`, 'utf8')
        .split(/\bfunction (?=[A-Z])/)
        .slice(1)
    )
    .filter((component) => /^\w+Screen\(|<Dialog\b/.test(component))
    .map((component) => /\w+/.exec(component)[0]);
  expect(wanted.length).toBeGreaterThan(15);
  expect(wanted.filter((name) => !toured.has(name))).toEqual([]);
});
