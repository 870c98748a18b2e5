import { fitPicture, PHONE_FRAME } from '@/components/pictures/moves/fitPicture';
import { balancePicture, methodsFor } from '@/services/methods';
import { buildTheme } from '@/theme';

import { boxesIn, discsIn } from '../support/drawnShapes';
import { stepsIn, stepsOf } from '../support/families';
import { roughly } from '../support/reference';
import { translatorFor } from '../support/sums';

const translator = translatorFor('en');
const theme = buildTheme(
  { font: 'lexend', textSize: 'normal', shadeColor: 'none', shadeStrength: 0 },
  1
);

const shapesOf = (picture) =>
  fitPicture(picture, PHONE_FRAME, theme, translator)
    .drawing.shapes.filter(({ state }) => state !== 'absent')
    .map((shape) => ({ ...shape, d: [shape.d].flat().join('') }));

const filled = (shapes, fill) => shapes.filter((shape) => shape.fill === fill);
const areaOf = (boxes) => boxes.reduce((sum, { width, height }) => sum + width * height, 0);

/** The blue and the yellow area, in wholes. */
function shadedIn(picture) {
  const shapes = shapesOf(picture);
  const [whole] = boxesIn(filled(shapes, undefined));
  return ['firstAmount', 'secondAmount'].map(
    (fill) => areaOf(boxesIn(filled(shapes, fill))) / areaOf([whole])
  );
}

const lastPicture = (text) => methodsFor(stepsOf(text)[0])[0].moves.at(-1).picture;

test('the first row of strips shades what its label says, in every move', () => {
  const pictures = stepsIn('fractions', 300)
    .flatMap((step) => methodsFor(step))
    .flatMap(({ name, moves }) => moves.map(({ picture }) => ({ name, picture })))
    .filter(({ picture }) => picture.kind === 'strips');
  expect(pictures.length).toBeGreaterThan(50);
  for (const { name, picture } of pictures) {
    const [row] = picture.rows;
    const { value } = [...row.before, ...row.after].findLast((label) => label.value);
    const [blue, yellow] = shadedIn({ ...picture, rows: [row] });
    const isCrossed = JSON.stringify(row.strips).includes('gone');
    const isOneShare = name.endsWith('share') && yellow > 0;
    expect((isOneShare ? 0 : blue) + (isCrossed ? 0 : yellow)).toBeCloseTo(roughly(value), 6);
  }
});

test('five sixths are drawn on a strip with five cuts', () => {
  const picture = lastPicture('1|2+1|3');
  const paths = shapesOf({ ...picture, rows: [picture.rows[0]] }).map(({ d }) => d);
  expect(paths.join().match(/M[\d.]+ [\d.]+v/g)).toHaveLength(5);
});

test.each([
  ['2|3*3|4', 0, 1 / 2, 6],
  ['5|6*4|5', 0, 2 / 3, 20],
  ['0.3*0.2', 0, 0.06, 6],
  ['10%+5%', 0.1, 0.05, 5],
  ['17%+26%', 0.17, 0.26, 26],
  ['67%*250', 0.6, 0.07, 7],
])(
  'the square for %s is %d blue and %d yellow, in %d ringed pieces',
  (text, blue, yellow, rings) => {
    const square = { ...lastPicture(text), lines: [] };
    expect(shadedIn(square)).toEqual([expect.closeTo(blue, 6), expect.closeTo(yellow, 6)]);
    expect(discsIn(shapesOf(square))).toHaveLength(rings);
  }
);

test.each(['1|1|2*2|1|3', '2|3*1|1|4', '2|2|3*1|1|2', '3|4*2|2|5'])(
  'the squares for %s are shaded as far as its answer, in every move',
  (text) => {
    const [{ moves, result }] = methodsFor(stepsOf(text)[0]);
    for (const { picture } of moves) {
      const [blue, yellow] = shadedIn({ ...picture, lines: [] });
      expect(blue + yellow).toBeCloseTo(roughly(result), 6);
    }
  }
);

test.each(['2|3/4|5', '3|4/1|1|2'])('the pieces for %s are equally long in every row', (text) => {
  const { moves } = methodsFor(stepsOf(text)[0])[0];
  const { rows } = moves.find(({ picture }) => picture.rows[2].strips[0].state === 'new').picture;
  const [first, ...others] = rows.map(({ length, strips }) => length / strips[0].columns);
  expect(others).toEqual([expect.closeTo(first, 6), expect.closeTo(first, 6)]);
});

test('three quarters of an amount shades three quarters of its bar', () => {
  expect(shadedIn(lastPicture('3|4*12'))[0]).toBeCloseTo(0.75, 6);
});

test.each([
  ['3+?=11', 8, 3 + 3],
  ['(2+?)=(3)', 1, 2 + 2],
  ['3*?=12', 4, 2 + 8],
  ['60=2.5*?', 0, 0],
])('on the balance for %s, %d counters stay and %d things are crossed out', (text, ...counts) => {
  const [step] = stepsOf(text);
  const shapes = shapesOf(balancePicture(step, step.balance));
  expect(['accent', 'secondAmount'].map((fill) => filled(shapes, fill).length)).toEqual(counts);
});
