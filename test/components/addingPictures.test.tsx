import { fitPicture, PHONE_FRAME } from '@/components/pictures/moves/fitPicture';
import { methodsFor } from '@/services/methods';
import { buildTheme } from '@/theme';

import { boxesIn, discsIn, linesIn } from '../support/drawnShapes';
import { stepsOf } from '../support/families';
import { translatorFor } from '../support/sums';

const theme = buildTheme(
  { font: 'lexend', textSize: 'normal', shadeColor: 'none', shadeStrength: 0 },
  1
);

function drawingsOf(question, name, language = 'en') {
  const { moves } = stepsOf(question)
    .flatMap((step) => methodsFor(step))
    .find((method) => method.name === `moves.adding.name.${name}`);
  const translator = translatorFor(language);
  return moves.map(({ picture }) => fitPicture(picture, PHONE_FRAME, theme, translator).drawing);
}

const pathsOf = ({ shapes }, ...fills) =>
  shapes
    .filter(({ state, fill }) => state !== 'absent' && fills.includes(fill))
    .flatMap(({ d }) => [d].flat().map((path) => ({ d: path })));

test.each([
  ['8+5', 'frames', '8,5 8,5 10,3 10,3'],
  ['13-5', 'frames', '10,3 10,0 10,0 8,0'],
  ['7+8', 'nearDouble', '7,8 7,7 10,4 10,5'],
  ['0.1+0.2', 'units', '1,2 3,0 3,0'],
])('the frames of %s hold the right counters in each move', (text, name, counts) => {
  const held = drawingsOf(text, name).map((drawing) => {
    const counters = discsIn(pathsOf(drawing, 'accent', 'secondAmount'));
    const totals = drawing.labels.slice(0, 2);
    return totals.map(({ at }) => counters.filter(({ x }) => Math.abs(x - at[0]) < 20).length);
  });
  expect(held.join(' ')).toBe(counts);
});

describe.each([
  [
    '4003-1278',
    '4,0,0,3 4,0,0,3 3,10,0,3 3,9,10,3 3,9,9,13 3,9,9,5 3,9,2,5 3,7,2,5 2,7,2,5 2,7,2,5',
  ],
  [
    '678+457',
    '0,10,12,15 0,10,12,15 0,10,13,5 0,10,13,5 0,11,3,5 0,11,3,5 1,1,3,5 1,1,3,5 1,1,3,5',
  ],
])('the blocks of %s', (text, counts) => {
  const drawings = drawingsOf(text, 'columns');
  const blocksIn = (drawing) => boxesIn(pathsOf(drawing, 'firstAmount', 'secondAmount'));

  test('stand under the heads of their places', () => {
    const held = drawings.map((drawing) => {
      const heads = drawing.labels.filter(({ guide }) => guide).map(({ at }) => at[0]);
      const borders = linesIn([{ d: drawing.shapes[0].d.join('') }]).map(([x]) => x);
      const columnAt = (x) => borders.filter((border) => border < x).length;
      const columns = blocksIn(drawing).map(({ x }) => columnAt(x));
      return heads.map((head) => columns.filter((column) => column === columnAt(head)).length);
    });
    expect(held.join(' ')).toBe(counts);
  });

  test('never cover each other', () => {
    const covers = (a, b) =>
      a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
    for (const blocks of drawings.map(blocksIn))
      expect(blocks.filter((a) => blocks.some((b) => a !== b && covers(a, b)))).toEqual([]);
  });
});

test.each([
  ['en', ['1', '7', '5']],
  ['de', ['7', '5', '1']],
])('in %s the tens and their carry are written in the order %s', (language, order) => {
  const { labels } = drawingsOf('678+457', 'columns', language)[2];
  const [tens] = labels.filter(({ guide }) => guide)[2].at;
  const digits = labels.filter(({ at, value, guide }) => at[0] === tens && value && !guide);
  expect(digits.sort((a, b) => a.at[1] - b.at[1]).map(({ value }) => value)).toEqual(order);
});

test('on a broken line, a bigger jump is still drawn longer', () => {
  const stops = discsIn(pathsOf(drawingsOf('4003-1278', 'countUp').at(-1), 'ink'));
  const jumps = [2, 20, 700, 2000, 3].map((size, at) => [size, stops[at + 1].x - stops[at].x]);
  const lengths = jumps.sort(([a], [b]) => a - b).map(([, length]) => length);
  lengths.slice(1).forEach((length, at) => expect(length).toBeGreaterThan(lengths[at] + 1));
});

test('11.2125 is a quarter of the way from 11.21 to 11.22', () => {
  const drawing = drawingsOf({ mode: 'addTax', amount: '9.75', rate: '15' }, 'line').at(-1);
  const [low, high] = ['11.21', '11.22'].map(
    (end) => drawing.labels.find(({ value }) => value === end).at[0]
  );
  const [{ x }] = discsIn(pathsOf(drawing, 'accent'));
  expect((x - low) / (high - low)).toBeCloseTo(0.25);
});
