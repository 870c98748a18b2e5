/** Checks what the date pictures really drew against the second reckoning. */
import { StyleSheet } from 'react-native';

import { ALL_DAYS, dayNumber } from './calendar';
import { boxesIn, pathsIn, withoutSpaces } from './drawnShapes';

export function checkCalendar({ says }, root, palette) {
  const [from, to] = [says.values.from, says.values.to].map(({ date }) => dayNumber(date));
  const cells = root
    .findAll(({ type, props }) => type === 'View' && StyleSheet.flatten(props.style)?.margin)
    .map((cell, at) => ({
      ...StyleSheet.flatten(cell.props.style),
      place: `${withoutSpaces(cell)} in column ${at % 7}`,
    }));
  const drawn = (wanted) => cells.filter(wanted).map(({ place }) => place);
  const places = (days) =>
    days
      .sort((a, b) => a - b)
      .map((day) => `${Number(ALL_DAYS[day].slice(8))} in column ${day % 7}`);

  const length = Math.abs(to - from);
  const counted = Array.from({ length }, (_, at) => from + Math.sign(to - from) * (at + 1));
  const inWeeks = counted.splice(0, length - (length % 7));
  expect(drawn((cell) => cell.backgroundColor === palette.accentSoft)).toEqual(places(inWeeks));
  expect(drawn((cell) => cell.backgroundColor === palette.secondAmount)).toEqual(places(counted));
  expect(drawn((cell) => cell.borderWidth === 3)).toEqual(places([...new Set([from, to])]));
}

/** The filled parts are to scale, and lie end to end. */
export function checkDateBars(bars, canvases, shaded) {
  const total = (numbers) => numbers.reduce((a, b) => a + b, 0);
  const sizes = bars.map(({ label }) => {
    const { key, values } = label.values.length;
    return (values.days?.values ?? values).count * (key === 'date.length.year' ? 12 : 1);
  });
  const parts = canvases.map((canvas, at) => {
    const [filled, all] = [shaded(pathsIn(canvas)), pathsIn(canvas)].map(boxesIn);
    const [width, whole] = [filled, all].map((boxes) => total(boxes.map((box) => box.width)));
    expect(width / whole).toBeCloseTo(sizes[at] / total(sizes), 4);
    return { x: filled[0].x, width };
  });
  parts.sort((a, b) => a.x - b.x);
  parts.slice(1).forEach(({ x }, at) => expect(x).toBeCloseTo(parts[at].x + parts[at].width, 1));
}
