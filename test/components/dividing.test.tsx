import { fitPicture, PHONE_FRAME } from '@/components/pictures/moves/fitPicture';
import { methodsFor } from '@/services/methods';
import { buildTheme } from '@/theme';

import { boxesIn, discsIn } from '../support/drawnShapes';
import { stepsIn, stepsOf } from '../support/families';
import { translatorFor } from '../support/sums';

const theme = buildTheme(
  { font: 'lexend', textSize: 'normal', shadeColor: 'none', shadeStrength: 0 },
  1
);

const drawn = ({ picture }, language = 'en') =>
  fitPicture(picture, PHONE_FRAME, theme, translatorFor(language)).drawing;

const movesOf = (text, name, form) =>
  methodsFor(stepsOf({ text, form })[0]).find((method) => method.name.endsWith(name)).moves;

const pathsOf = ({ shapes }, colour) =>
  shapes
    .filter(({ state, fill }) => state !== 'absent' && fill === colour)
    .map(({ d }) => ({ d: [d].flat().join('') }));

/** What is written outside the list of facts, row by row. */
function rowsOf({ labels }) {
  const shown = labels
    .filter(({ state, guide }) => state !== 'absent' && !guide)
    .sort((a, b) => a.at[0] - b.at[0]);
  const heights = [...new Set(shown.map(({ at }) => at[1]))].sort((a, b) => a - b);
  return heights.map((y) => shown.flatMap(({ at, value }) => (at[1] === y ? value : [])).join(''));
}

test.each([
  [12, 3],
  [17, 5],
  [59, 10],
  [60, 5],
  [24, 2],
])('sharing %i among %i never loses a counter, and ends with equal groups', (a, b) => {
  const moves = movesOf(`${a}/${b}`, 'share', 'leftOver');
  for (const drawing of moves.map((move) => drawn(move))) {
    const inView = discsIn(pathsOf(drawing, 'firstAmount')).filter(
      ({ x, y }) => x > 4 && x < drawing.width - 4 && y > 4 && y < drawing.height - 4
    );
    expect(new Set(inView.map(({ x, y }) => `${x} ${y}`)).size).toBe(a);
  }
  const [first, last] = [moves[0], moves.at(-1)].map((move) =>
    discsIn(pathsOf(drawn(move), 'firstAmount'))
  );
  const pileEnds = Math.max(...first.map(({ y }) => y));
  const dealt = last.filter(({ y }) => y > pileEnds);
  expect(dealt).toHaveLength(a - (a % b));
  const corners = drawn(moves[0])
    .shapes.find(({ stroke }) => stroke === 'edge')
    .d.map((path) => path.match(/[\d.]+/g).map(Number));
  // A corner is rounded, so a group's outline starts 8 points in.
  const groupOf = ({ x, y }) => corners.findLastIndex(([left, top]) => x > left - 8 && y > top);
  const counts = corners.map((_, group) => dealt.filter((at) => groupOf(at) === group).length);
  expect(counts).toEqual(Array(b).fill(Math.floor(a / b)));
});

test.each([
  ['58/7', 'times', [7, 7, 7, 7, 7, 7, 7, 7, 2]],
  ['864/24', 'chunks', [720, 144]],
])('the bar of %s is to scale', (text, name, parts) => {
  const drawing = drawn(movesOf(text, name, 'leftOver').at(-1));
  const [bar] = boxesIn(pathsOf(drawing, undefined));
  const sizes = boxesIn(pathsOf(drawing, 'accentSoft')).map(
    ({ width }) => (parseInt(text) * width) / bar.width
  );
  expect(sizes).toEqual(parts.map((part) => expect.closeTo(part)));
});

test.each([
  ['en', '864/24', 'long', ['36', '24864', '72', '144', '144', '0']],
  ['en', '725/5', 'short', ['145', '22', '5725']],
  ['de', '864/24', 'long', ['864/24=36', '72', '144', '144', '0']],
  ['de', '612/6', 'short', ['612/6=102', '6', '012', '12', '0']],
  ['de', '1/4', 'short', ['1/4=0.25', '10', '8', '20', '20', '0']],
])('in %s, %s is written as at school', (language, text, name, rows) => {
  expect(rowsOf(drawn(movesOf(text, name).at(-1), language))).toEqual(rows);
});

test('divisions of up to four digits fit a small phone in both layouts', () => {
  const tooLarge = stepsIn('dividing', 150)
    .filter(({ operands }) => operands.every((text) => text.replace(/\D/g, '').length <= 4))
    .filter(({ after }) => after.length <= 10)
    .flatMap((step) =>
      methodsFor(step).flatMap(({ name, moves }) =>
        ['en', 'de'].flatMap((language) => {
          const { width, height } = fitPicture(
            moves[0].picture,
            PHONE_FRAME,
            theme,
            translatorFor(language)
          );
          const fits = width <= PHONE_FRAME.width && height <= PHONE_FRAME.height;
          return fits ? [] : `${step.before} ${step.form} ${name} ${language} ${width} × ${height}`;
        })
      )
    );
  expect(tooLarge).toEqual([]);
});
