import { render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { StyleSheet } from 'react-native';

import { Illustration } from '@/components/pictures/Illustration';
import { AvailableWidthContext } from '@/hooks/useLayout';
import { I18nContext } from '@/i18n';
import { framesOf, jumpsThrough, parseRational } from '@/services/numbers';
import { explain } from '@/services/questions';
import { stepPictures } from '@/services/sums';
import { AppThemeContext, buildTheme } from '@/theme';

import { checkCalendar, checkDateBars } from '../support/datePictures';
import {
  boxesIn,
  canvasesIn,
  curvesIn,
  discsIn,
  filledWith,
  labelsIn,
  linesIn,
  pathsIn,
  wedgesIn,
  withoutSpaces,
} from '../support/drawnShapes';
import { inOneUnit, sizes, twoUnitsOf } from '../support/measures';
import { anyQuestion } from '../support/questions';
import { holds, roughly } from '../support/reference';
import { shownAsAnswer, shownInStep } from '../support/statements';
import { joined, operators, sum, translatorFor, upTo, withBareAmounts } from '../support/sums';

const translator = translatorFor('en');
const themeAt = (textSize) =>
  buildTheme({ font: 'lexend', textSize, shadeColor: 'none', shadeStrength: 0 }, 1);
const { palette } = themeAt('normal');

function draw(element, width = 296, textSize = 'normal') {
  render(
    <AppThemeContext value={themeAt(textSize)}>
      <I18nContext value={translator}>
        <AvailableWidthContext value={width}>{element}</AvailableWidthContext>
      </I18nContext>
    </AppThemeContext>
  );
  return screen.UNSAFE_root;
}

const total = (numbers) => numbers.reduce((a, b) => a + b, 0);
const shaded = (paths) => filledWith(paths, palette.firstAmount, palette.secondAmount);
const sizeOf = (value) => value.minutes ?? roughly(value.exact ?? value);

function checkJumps({ stops, hops, backwards }, paths, root) {
  const dots = discsIn(paths);
  const axis = dots[0].y === dots[1].y ? 'x' : 'y';
  const inOrder = (items) => (axis === 'y' && backwards ? [...items].reverse() : items);
  const sizes = inOrder(
    hops.map(({ size }, at) => sizeOf(size ?? `${stops[at + 1]}-${stops[at]}`))
  );
  const corners = paths[0].d
    .split('L')
    .slice(1, -1)
    .map((point) => Number(point.split(' ')[axis === 'x' ? 0 : 1]));
  const drawn = sizes.map((size, at) => {
    const [from, to] = [dots[at][axis], dots[at + 1][axis]];
    return {
      size,
      length: to - from,
      broken: corners.some((corner) => from < corner && corner < to),
    };
  });
  const whole = drawn.filter(({ broken }) => !broken);
  const scale = whole[0].length / whole[0].size;
  for (const { size, length, broken } of drawn) {
    expect(length).toBeGreaterThan(
      broken ? Math.max(...whole.map((hop) => hop.length)) - 0.01 : 13.9
    );
    if (broken) expect(length).toBeLessThan(size * scale);
    else expect(length).toBeCloseTo(size * scale);
  }

  const arcs = curvesIn(paths).map((ends) =>
    ends.map((end) => dots.findIndex((dot) => Math.abs(dot[axis] - end[axis]) < 0.01))
  );
  const way = (at) => (axis === 'x' && backwards ? [at + 1, at] : [at, at + 1]);
  expect(arcs).toEqual(inOrder(hops).flatMap(({ size }, at) => (size ? [way(at)] : [])));

  const labels = labelsIn(root).slice(0, stops.length);
  expect(labels.map(({ text }) => text)).toEqual(
    inOrder(stops).map((stop) => withoutSpaces(translator.toFigures(stop)))
  );
  const ties = linesIn([paths[1]]);
  labels.forEach((label, at) => {
    if (label.text === '') return;
    const [x, y, endX, endY] = ties.shift();
    expect({ x, y }[axis]).toBeCloseTo(dots[at][axis]);
    expect(Math.abs({ x: endX, y: endY }[axis] - label[axis])).toBeLessThan(1);
  });
  labels.slice(1).forEach((label, at) => {
    expect(label[axis] - labels[at][axis]).toBeGreaterThan(
      (label.size[axis] + labels[at].size[axis]) / 2
    );
  });
}

function checkLine({ low, high, halfway, nearer, marks, parts }, paths) {
  const [[start, , end], ...ticks] = linesIn([paths[0]]);
  const dots = discsIn(paths);
  expect([dots.length, ticks.length]).toEqual([marks.length, parts + 1]);
  marks.forEach(({ value }, at) => {
    const share = roughly(`(${value}*1-${low}*1)/(${high}-${low})`);
    expect(Math.abs(share - 0.5)).toBeLessThanOrEqual(0.5);
    expect(dots[at].x).toBeCloseTo(start + share * (end - start));
  });
  if (halfway) expect(holds(`${low}/2+${high}/2=${halfway}`)).toBe(true);
  if (!nearer) return;
  const [[from, , to]] = linesIn(
    paths.filter(({ stroke }) => stroke === palette.resultHighlightEdge)
  );
  expect(from).toBeCloseTo(dots[0].x);
  expect(to).toBe(nearer === 'low' ? start : end);
  expect(Math.abs(to - from)).toBeLessThan((end - start) / 2 + 0.001);
}

function checkDoubleLine({ parts, mark, labelled }, paths) {
  const [[start, , end], ...others] = linesIn([paths[0]]);
  expect(others).toHaveLength(2 * parts + 3);
  // One of each pair is exact.
  const sizeAt = ({ top, bottom }) => roughly(inOneUnit(top.measure.includes('~') ? bottom : top));
  const [low, high] = labelled.map(sizeAt);
  for (const place of [mark, ...labelled]) {
    expect(holds(`${inOneUnit(place.top)}=${inOneUnit(place.bottom)}`)).toBe(true);
    expect(place.share).toBeCloseTo((sizeAt(place) - low) / (high - low), 6);
    expect(place.share).toBeLessThanOrEqual(1);
  }
  const marked = expect.closeTo(start + mark.share * (end - start));
  expect(discsIn(paths).map(({ x }) => x)).toEqual([marked, marked]);
}

const CHECKS = {
  jumps: checkJumps,
  between: (picture, paths) => checkLine({ ...picture, marks: [picture] }, paths),
  pair: checkLine,
  doubleLine: checkDoubleLine,
  digits({ says }, _, root) {
    const digits = says.values.numbers.list.join('').replaceAll('.', '');
    const inReadingOrder = root
      .findAll(
        ({ type, props }) => typeof type === 'string' && StyleSheet.flatten(props.style)?.top > 0
      )
      .map((label) => ({ text: withoutSpaces(label), ...StyleSheet.flatten(label.props.style) }))
      .sort((a, b) => (Math.abs(a.top - b.top) > 10 ? a.top - b.top : a.left - b.left));
    expect(
      inReadingOrder
        .map(({ text }) => text)
        .join('')
        .slice(-digits.length)
    ).toBe(digits);
  },
  cash({ groups }, _, root) {
    const piles = groups.flatMap((group) => group.piles);
    const pieces = root.findAll(
      ({ type, props }) => type === 'View' && /^(note|coin)$/.test(props.testID)
    );
    const faces = pieces.map((piece) => Number(/\d+/.exec(withoutSpaces(piece))));
    expect(faces).toEqual(
      piles.flatMap(({ cents, count }) =>
        Array(count > 4 ? 1 : count).fill(cents < 100 ? cents : cents / 100)
      )
    );
    for (const { count } of piles.filter((pile) => pile.count > 4))
      expect(withoutSpaces(root)).toContain(`×${count}`);
  },
  barModel({ legend }, _, root) {
    const [whole, ...parts] = boxesIn(pathsIn(canvasesIn(root)[0])).map(({ width }) => width);
    const amounts = legend.map(({ title }) => roughly(title.values.number));
    const all = amounts.pop();
    expect(total(parts)).toBeCloseTo(whole);
    for (const amount of amounts.filter((part) => part > 0 && part <= all))
      expect(parts.map((part) => part / whole)).toContainEqual(expect.closeTo(amount / all));
  },
  frames({ says: { values } }, paths) {
    expect([discsIn(paths).length, linesIn(paths).length]).toEqual([values.all, values.gone]);
  },
  blocks({ says }, paths) {
    const squares = boxesIn(shaded(paths));
    const ones = boxesIn(filledWith(paths, palette.secondAmount)).length;
    const rods = squares.filter(({ width, height }) => height > width).length;
    const cubes = filledWith(paths, palette.accent).length;
    const flats = squares.length - ones - rods - cubes;
    expect(1000 * cubes + 100 * flats + 10 * rods + ones).toBe(Number(says.values.number));
  },
  pies({ amounts }, _, root) {
    const pies = canvasesIn(root).map(pathsIn);
    for (const { text } of amounts) {
      const own = pies.splice(0, Math.max(1, Math.ceil(roughly(text))));
      const pieces = Number(text.split('|').at(-1));
      expect(total(wedgesIn(own.flat()).map(({ sweep }) => sweep)) / 360).toBeCloseTo(
        roughly(text),
        5
      );
      own.forEach((pie) => expect(linesIn(pie)).toHaveLength(pieces > 1 ? pieces : 0));
    }
    expect(pies).toEqual([]);
  },
  square({ says: { values } }, paths, root) {
    const [canvas] = canvasesIn(root);
    const cell = (canvas.props.width - 2) / 10;
    const { firstAmount, secondAmount } = palette;
    const fills = {
      shaded: [firstAmount, secondAmount],
      plain: [firstAmount],
      striped: [secondAmount],
    };
    for (const [name, count] of Object.entries(values)) {
      const boxes = boxesIn(filledWith(pathsIn(canvas), ...fills[name]));
      const squares = total(boxes.map(({ width, height }) => width * height)) / cell ** 2;
      expect(squares).toBeCloseTo(roughly(count), /~\d+\.(\d{1,3})/.exec(count)?.[1].length ?? 3);
    }
  },
  calendar: (picture, _, root) => checkCalendar(picture, root, palette),
  bars(picture, _, root) {
    const { bars, legend, says } = withBareAmounts(picture);
    if (says.key === 'date.picture.bars') return checkDateBars(bars, canvasesIn(root), shaded);
    const widths = canvasesIn(root)
      .slice(0, bars.length)
      .map((bar) => boxesIn(pathsIn(bar)).map(({ width }) => width));
    const [first, second] = widths.map(total);
    if (bars.length === 2 && typeof bars[0].label === 'string') {
      expect(first).toBeCloseTo(second);
      bars.forEach(({ label }, at) => {
        const filled = boxesIn(shaded(pathsIn(canvasesIn(root)[at])));
        expect(total(filled.map(({ width }) => width)) / first).toBeCloseTo(roughly(label), 5);
      });
      return;
    }
    if (bars.length === 2) {
      // The amount is the last value in a bar's label, and may be rounded.
      const [a, b] = bars
        .map(({ label }) => label.values[translator.runs(label).findLast(({ name }) => name).name])
        .map((amount) => amount.measure ?? amount);
      const [x, y] = [first, second].map((length) => `~${length.toFixed(2)}`);
      expect([a, y, b, x, holds(`${a}*${y}=${b}*${x}`)]).toContain(true);
      return;
    }
    if (says.key === 'ask.enough.eachPart') {
      const lengths = bars[0].portions.map(({ share }) => expect.closeTo(share * first));
      return expect(widths[0]).toEqual(lengths);
    }
    const { whole, parts, length } = says.values;
    if (whole) {
      const paid = legend.filter(({ title }) => typeof title === 'string' && roughly(whole) > 0);
      if (parts <= 24) expect(widths[0]).toHaveLength(Number(parts));
      for (const { title, fill } of paid) {
        const own = boxesIn(filledWith(pathsIn(canvasesIn(root)[0]), palette[`${fill}Amount`]));
        expect(total(own.map(({ width }) => width)) / first).toBeCloseTo(
          roughly(`${title}/${whole}`),
          5
        );
      }
    } else if (length.minutes >= 60 && length.minutes <= 24 * 60) {
      expect(first / widths[0][0]).toBeCloseTo(length.minutes / 60);
    }
  },
  levelled({ bars, zero }, paths) {
    const [gaps, kept, over] = [palette.card, palette.firstAmount, palette.secondAmount].map(
      (fill) => boxesIn(filledWith(paths, fill))
    );
    const heightOf = (boxes) => total(boxes.map(({ height }) => height));
    expect(heightOf(over)).toBeCloseTo(heightOf(gaps));
    const values = bars.map(({ label }) => roughly(label));
    const [[, zeroY], [, levelY]] = linesIn(paths.slice(-2));
    const drawn = [...kept, ...over];
    const tops = [...new Set(drawn.map(({ x }) => x))]
      .sort((a, b) => a - b)
      .map((left) => Math.min(...drawn.filter(({ x }) => x === left).map(({ y }) => y)));
    const standing = values.filter((value) => value !== 0 || zero !== undefined);
    if (standing.length === 0) return;
    const furthest = standing.reduce((a, b) => (Math.abs(b) > Math.abs(a) ? b : a));
    const scale = (zeroY - tops[standing.indexOf(furthest)]) / furthest;
    standing.forEach((value, at) => expect(zeroY - tops[at]).toBeCloseTo(value * scale));
    expect(zeroY - levelY).toBeCloseTo((total(values) / values.length) * scale);
  },
  clock({ hands, arc, says, captions = [] }, paths, root) {
    const minutesAt = ({ time, minutes }) =>
      minutes ?? time.slice(0, 2) * 60 + Number(time.slice(3));
    const apart = (a, b) => Math.abs(((a - b + 360 * 100.5) % 360) - 180);
    const { time } = [says, ...captions].find(({ values }) => values?.time)?.values ?? {};
    const pointers = linesIn(paths.filter(({ d }) => /^M95 95L/.test(d)));
    expect(pointers).toHaveLength(hands ? 2 : 0);
    pointers.forEach(([x, y, tipX, tipY], at) => {
      const angle = (Math.atan2(tipX - x, y - tipY) * 180) / Math.PI;
      expect(apart(angle, minutesAt(time) * [0.5, 6][at])).toBeCloseTo(0);
    });
    if (!arc) return;
    const { minutes } = says.values.length;
    const perMinute = minutes < 60 ? 6 : 0.5;
    const turns = Number(captions.at(-1).values?.turns ?? 0);
    const [wedge] = wedgesIn(paths);
    expect(turns * 360 + wedge.sweep).toBeCloseTo(minutes * perMinute);
    arc.ends.forEach((end, at) => {
      expect(apart(wedge.from + at * wedge.sweep, minutesAt(end) * perMinute)).toBeCloseTo(0);
      expect(labelsIn(root).map(({ text }) => text)).toContain(
        withoutSpaces(translator.toFigures(end))
      );
    });
  },
};

const smallSums = joined(upTo(24), operators, upTo(10)).map((text) => ({ mode: 'sum', text }));
const conversions = fc
  .oneof(
    fc.tuple(sizes, twoUnitsOf('weight', 'length', 'length', 'volume', 'time')),
    fc.tuple(upTo(300, -200), twoUnitsOf('temperature', 'length'))
  )
  .map(([amount, [from, to]]) => ({ mode: 'convert', amount, from, to }));
const PICTURES = fc
  .sample(fc.oneof(anyQuestion, anyQuestion, smallSums), { seed: 2027, numRuns: 500 })
  .concat(fc.sample(conversions, { seed: 2027, numRuns: 40 }))
  .flatMap((question) => {
    const answer = explain(question);
    if (!answer.ok) return [];
    const shown = [
      shownAsAnswer(question, answer, null),
      ...answer.steps.map((step) => shownInStep(step, answer)),
    ];
    return shown.flatMap(({ pictures }) => pictures);
  });

test('every kind of picture is generated and has a check', () => {
  expect(new Set(PICTURES.map(({ kind }) => kind))).toEqual(new Set(Object.keys(CHECKS)));
});

test.each(Object.keys(CHECKS))('%s pictures draw their numbers', (kind) => {
  PICTURES.filter((picture) => picture.kind === kind)
    .slice(0, kind === 'jumps' ? 90 : 30)
    .forEach((picture, at) => {
      const root = draw(
        <Illustration picture={picture} />,
        [296, 250, 600][at % 3],
        at % 2 ? 'largest' : 'normal'
      );
      expect(
        pathsIn(root)
          .map(({ d }) => d)
          .join()
      ).not.toMatch(/NaN|Infinity/);
      CHECKS[kind](picture, pathsIn(root), root);
    });
});

test.each([
  ['0.35', '0.4', 'bars'],
  ['2|3', '3|4', 'bars'],
  ['33|1|3%', '1|3', 'bars'],
  ['7|90', '1', 'bars'],
  ['-3', '-8', 'pair'],
  ['-1|2', '40%', 'pair'],
  ['150%', '120%', 'pair'],
  ['1000000001', '1000000002', 'pair'],
  ['0.0000009', '0.000001', 'pair'],
  ['1|3', '0.3333', 'pair'],
])('%s and %s are drawn as %s, in which a difference can be seen', (first, second, kind) => {
  const [picture] = explain({ mode: 'compare', first, second }).summary.pictures;
  const root = draw(<Illustration picture={picture} />);
  expect(picture.kind).toBe(kind);
  CHECKS[kind](picture, pathsIn(root), root);
  const [left, right] = discsIn(pathsIn(root));
  if (kind === 'pair') expect(right.x - left.x).toBeGreaterThan(13);
});

test.each([
  ['1367', 2, '1400'],
  ['-2.5', 0, '−3'],
  ['2|3', -2, '0.67'],
  ['12.4%', 0, '12%'],
])('the line for rounding %s at place %d leads to %s', (value, place, end) => {
  const [picture] = explain({ mode: 'round', value, place }).summary.pictures;
  CHECKS.between(picture, pathsIn(draw(<Illustration picture={picture} />)));
  expect(withoutSpaces(screen.getByTestId('mark-became'))).toBe(end);
});

test.each([
  ['80 72 70', 2 / 10],
  ['100 99 90', 9 / 10],
  ['40 41 49', 1 / 9],
])('the middle number of %s is in its true place', (text, share) => {
  const [start, middle, end] = discsIn(
    pathsIn(draw(<Illustration picture={jumpsThrough(text.split(' ').map(parseRational))} />))
  );
  expect((middle.x - start.x) / (end.x - start.x)).toBeCloseTo(share, 5);
});

test('the pies for 7½ + ¼ are all drawn, with no sign that the sum lacks', () => {
  const root = draw(<Illustration picture={stepPictures(sum('7|1|2+1|4').steps[0])[0]} />);
  expect(canvasesIn(root)).toHaveLength(9);
  expect(withoutSpaces(root)).toMatch(/^712\+?14$/);
});

test('an exponent is not drawn as a pie', () => {
  expect(sum('2^1|2').steps.flatMap(stepPictures)).toEqual([]);
});

test('a ten-frame fills in pairs from the bottom, as the dots on the keys do', () => {
  const root = draw(<Illustration picture={framesOf([5n, 'first'])} />);
  const dots = discsIn(pathsIn(root));
  const rows = [...new Set(dots.map(({ y }) => y))].sort((a, b) => b - a);
  expect(rows.map((row) => dots.filter(({ y }) => y === row).length)).toEqual([2, 2, 1]);
});
