import { fitPicture, PHONE_FRAME } from '@/components/pictures/moves/fitPicture';
import { methodsFor } from '@/services/methods';
import { buildTheme } from '@/theme';

import { discsIn } from '../support/drawnShapes';
import { FAMILIES, stepsIn, stepsOf } from '../support/families';
import { translatorFor } from '../support/sums';

const theme = buildTheme(
  { font: 'lexend', textSize: 'normal', shadeColor: 'none', shadeStrength: 0 },
  1
);
const translator = translatorFor('en');
const heightOf = ({ picture }) => fitPicture(picture, PHONE_FRAME, theme, translator).drawnHeight;

test.each(Object.keys(FAMILIES))('a picture for %s is equally high in every move', (family) => {
  const uneven = stepsIn(family, 6).flatMap((step) =>
    methodsFor(step).flatMap(({ name, moves }) => {
      const heights = new Set([...moves, ...moves.flatMap(({ turn }) => turn ?? [])].map(heightOf));
      return heights.size > 1 ? `${step.before} ${name}: ${[...heights]}` : [];
    })
  );
  expect(uneven).toEqual([]);
});

const fitted = ({ picture }, language, frame = PHONE_FRAME) =>
  fitPicture(picture, frame, theme, translatorFor(language));

test.each([
  ['403-178', 'en', PHONE_FRAME, 22],
  ['347*26', 'en', PHONE_FRAME, 20],
  ['347*26', 'de', PHONE_FRAME, 20],
  ['864/24', 'en', { width: 576, height: 380 }, 34],
])('the written method for %s in %s has large digits in %j', (text, language, frame, least) => {
  const { moves } = methodsFor(stepsOf(text)[0], language).find(({ name }) =>
    /columns|long/.test(name)
  );
  const { labels, points } = fitted(moves[0], language, frame).drawing;
  expect(labels.find(({ value }) => String(value) === '4').points ?? points).toBeGreaterThanOrEqual(
    least
  );
});

test('the facts beside a German division stay whole and in place', () => {
  for (const move of methodsFor(stepsOf('7/8')[0], 'de')[0].moves) {
    const listed = fitted(move, 'de').drawing.labels.filter(({ value }) => /^\d\*8=/.test(value));
    expect(listed.map(({ value }) => value[0]).join('')).toBe('123456789');
  }
});

test('a line with long durations in Māori fits a phone', () => {
  const shift = { mode: 'difference', start: '08:15', end: '16:30', nextDay: false, breakMin: 30 };
  const widths = stepsOf(shift).map((step) => fitted(methodsFor(step)[0].moves[0], 'mi').width);
  expect(Math.max(...widths)).toBe(PHONE_FRAME.width);
});

test('a staggered label in the near row stands under its own stop', () => {
  const shift = { mode: 'difference', start: '07:35', end: '15:50', nextDay: false, breakMin: 0 };
  const { labels, shapes } = fitted(
    methodsFor(stepsOf(shift).at(-1))[0].moves.at(-1),
    'mi'
  ).drawing;
  const stops = discsIn(shapes.filter(({ fill }) => fill === 'ink'));
  const [x] = labels.find(({ value }) => value.minutes === 480).at;
  expect(Math.abs(x - stops[2].x)).toBeLessThan(8);
});

test.each(['1.25+0.5', '1|2*3|1|3'])(
  'the picture for %s fills the width of a phone, and no more',
  (text) => {
    const { width, drawing } = fitted(methodsFor(stepsOf(text)[0])[0].moves[0], 'en');
    expect(width).toBe(PHONE_FRAME.width);
    expect(drawing.width).toBeGreaterThan(0.9 * width);
  }
);
