import { fitPicture, PHONE_FRAME } from '@/components/pictures/moves/fitPicture';
import { methodsFor } from '@/services/methods';
import { buildTheme } from '@/theme';

import { boxesIn, discsIn } from '../support/drawnShapes';
import { stepsOf } from '../support/families';
import { translatorFor } from '../support/sums';

const theme = buildTheme(
  { font: 'lexend', textSize: 'normal', shadeColor: 'none', shadeStrength: 0 },
  1
);
const isDrawn = ({ state }) => state !== 'absent';

function drawings(text, name, language = 'en') {
  const method = methodsFor(stepsOf(text)[0], language).find((one) => one.name.endsWith(name));
  return method.moves.map(({ picture }) => {
    const { drawing, width, height } = fitPicture(
      picture,
      PHONE_FRAME,
      theme,
      translatorFor(language)
    );
    const paths = drawing.shapes
      .filter(isDrawn)
      .map((shape) => ({ ...shape, d: [shape.d].flat().join('') }));
    return { paths, labels: drawing.labels.filter(isDrawn), frame: { width, height } };
  });
}

const labelOf = ({ labels }, text) => labels.findLast(({ value }) => value === text);

/** Each line of single figures, with a space for every empty column on its right. */
function linesOf({ labels }) {
  const figures = labels.filter(({ value }) => /^[\d*]$/.test(value));
  const columns = [...new Set(figures.map(({ at }) => at[0]))].sort((a, b) => a - b);
  const figureAt = (x, y) => figures.find(({ at }) => at[0] === x && at[1] === y)?.value ?? ' ';
  return [...new Set(figures.map(({ at }) => at[1]))]
    .sort((a, b) => a - b)
    .map((y) =>
      columns
        .map((x) => figureAt(x, y))
        .join('')
        .trimStart()
    );
}

test('9 × 8 draws nine rows, then ten, then crosses one out', () => {
  const moves = drawings('9*8', 'rows');
  expect(moves.map(({ paths }) => discsIn(paths).length)).toEqual([72, 80, 80]);
  expect(moves[2].paths.find(({ stroke }) => stroke === 'annotation').d.match(/M/g)).toHaveLength(
    8
  );
});

test('every table fact is set out with as many dots as its answer', () => {
  for (let a = 1; a <= 12; a++) {
    for (let b = a; b <= 12; b++) {
      const [{ paths, frame }] = drawings(`${a}*${b}`, a === 1 ? 'one' : 'rows');
      expect([a, b, discsIn(paths).length, frame]).toEqual([a, b, a * b, PHONE_FRAME]);
    }
  }
});

test('the dots of 2⁵ double with each move', () => {
  const counts = drawings('2^5', 'writeOut').map(({ paths }) => discsIn(paths).length);
  expect(counts).toEqual([2, 4, 8, 16, 32]);
});

test('the 3 of 3.5 × 100 lands two columns to the left', () => {
  const [before, , after] = drawings('3.5*100', 'moveDigits');
  const [three, five] = ['3', '5'].map((digit) => labelOf(before, digit).at[0]);
  expect(labelOf(after, '3').at[0]).toBe(three - 2 * (five - three));
});

test.each([
  ['en', ['347', '* 26', '2082', '6940', '9022']],
  ['de', ['347*26', '6940', '2082', '9022']],
])('347 × 26 is set out as %s schools write it', (language, lines) => {
  const moves = drawings('347*26', 'columns', language);
  expect(linesOf(moves.at(-1))).toEqual(lines);
  expect(linesOf(moves.at(-4)).slice(-2)).toEqual(['1  ', '22']);
});

test('the squares for √50 are to scale', () => {
  const { paths } = drawings('r50', 'squareSide').at(-1);
  const sides = boxesIn(paths).map(({ width }) => width);
  expect(sides.map((side) => Math.round(((8 * side) / sides[2]) ** 2))).toEqual([49, 50, 64]);
});

test.each([
  ['-999*99', 'grid'],
  ['9999*9', 'grid'],
  ['99.99*9', 'grid'],
  ['-9999*9999', 'rowByRow'],
  ['9999*9999', 'columns'],
  ['9999*1000', 'moveDigits'],
  ['-9.99*12', 'roundFirst'],
  ['9000*1200', 'easierFact'],
])('%s as %s fits a phone', (text, name) => {
  for (const language of ['en', 'de'])
    expect(drawings(text, name, language)[0].frame).toEqual(PHONE_FRAME);
});
