/** Pictures set out in columns: written sums, digits moving place, and the grid method. */
import type { ReactElement } from 'react';

import { useWording, type Wording } from '@/i18n';
import { type Look, TYPE, useLook } from '@/theme';
import type { Picture, PictureOf } from '@/types/pictures';

import { Canvas, type Label, labelHeight, labelWidth, Shape } from './Canvas';
import { arrowhead, box, type Point, stroke } from './paths';

const digitPoints = (look: Look): number => look.sized(TYPE.lead);
const digitCell = (look: Look): number =>
  Math.max(labelWidth('TTh', look), Math.round(digitPoints(look) * 1.7));

function gridWidths(
  { down, across, cells }: PictureOf<'grid'>,
  look: Look,
  { write }: Wording
): number[] {
  const columns = [down, ...across.map((head, at) => [head, ...cells.map((row) => row[at])])];
  const least = cells.flat().length === 1 ? 96 : 56;
  return columns.map((texts, at) =>
    Math.max(at && least, ...texts.map((text) => labelWidth(write(text), look) + 8))
  );
}

/** The width that a chart cannot go under; 0 for pictures that fit any room. */
export function leastWidth(picture: Picture, look: Look, wording: Wording): number {
  if (picture.kind === 'columns') return (picture.columns.length + 1) * digitCell(look);
  if (picture.kind === 'shift') return picture.places.length * digitCell(look) + 2;
  return picture.kind === 'grid'
    ? gridWidths(picture, look, wording).reduce((a, b) => a + b, 2)
    : 0;
}

/** Lays digits out under the letters of their places. */
function usePlaceColumns(
  places: readonly number[],
  left: number
): {
  cell: number;
  xOf(column: number): number;
  heads: Label[];
  row(digits: readonly string[], y: number, tone?: Label['tone']): Label[];
} {
  const look = useLook();
  const { t, write } = useWording();
  const cell = digitCell(look);
  const points = digitPoints(look);
  const xOf = (column: number): number => left + (column + 0.5) * cell;
  // The letters run from thousandths to millions.
  const letters = t('place.letters').split('/');
  const tenths = places.indexOf(-1);
  return {
    cell,
    xOf,
    heads: places.map((place, at) => ({
      text: letters[place + 3] ?? '',
      x: xOf(at),
      y: labelHeight(look) / 2,
      tone: 'quiet',
    })),
    row: (digits, y, tone) => [
      ...digits.map((text, at) => ({ text, x: xOf(at), y, tone, points })),
      ...(digits[tenths] ? [{ text: write('.'), x: xOf(tenths - 0.5), y, tone, points }] : []),
    ],
  };
}

export function Columns({ sign, columns }: PictureOf<'columns'>): ReactElement {
  const look = useLook();
  const { write } = useWording();
  const { cell, xOf, heads, row } = usePlaceColumns(
    columns.map(({ place }) => place),
    digitCell(look)
  );
  const small = labelHeight(look);
  const start = small * (columns.some(({ above }) => above) ? 2 : 1);
  const yOf = (line: number): number => start + (line + 0.5) * cell;
  const width = (columns.length + 1) * cell;
  const labels = [
    ...heads,
    ...columns.map(({ above }, at): Label => ({
      text: above,
      x: xOf(at),
      y: small * 1.5,
      tone: 'accent',
    })),
    ...row(
      columns.map(({ top }) => top),
      yOf(0)
    ),
    { text: write(sign), x: cell / 2, y: yOf(1), points: digitPoints(look) },
    ...row(
      columns.map(({ bottom }) => bottom),
      yOf(1)
    ),
    ...row(
      columns.map(({ result }) => result),
      yOf(2),
      'accent'
    ),
  ];
  const exchanged = columns.map(({ above }, at) =>
    sign === '-' && above ? stroke([xOf(at - 0.3), yOf(0.25)], [xOf(at + 0.3), yOf(-0.25)]) : ''
  );
  const bands = columns.map(({ place }, at) =>
    place % 2 === 0 ? box(xOf(at - 0.5), 0, cell, yOf(2.5)) : ''
  );
  return (
    <Canvas width={width} height={yOf(2.5)} labels={labels}>
      <Shape d={bands} fill="wash" weight={0} />
      <Shape d={stroke([4, yOf(1.5)], [width - 1, yOf(1.5)])} weight={2} />
      <Shape d={exchanged} stroke="workingEdge" weight={2.5} />
    </Canvas>
  );
}

export function Shift({ places, from, to, by }: PictureOf<'shift'>): ReactElement {
  const start = labelHeight(useLook());
  const { cell, xOf, heads, row } = usePlaceColumns(places, 1);
  const height = start + 3 * cell;
  const arrows = from.map((digit, at) => {
    if (digit === '' || digit === '0') return '';
    const tail: Point = [xOf(at), start + cell];
    const tip: Point = [xOf(at - by), start + 2 * cell];
    return stroke(tail, tip) + arrowhead(tip, 180 + (Math.atan(by) * 180) / Math.PI);
  });
  const bands = places.map((place, at) =>
    place % 2 === 0 ? box(xOf(at - 0.5), 0, cell, height) : ''
  );
  const labels = [
    ...heads,
    ...row(from, start + cell / 2),
    ...row(to, start + 2.5 * cell, 'accent'),
  ];
  return (
    <Canvas width={places.length * cell + 2} height={height} labels={labels}>
      <Shape d={bands} fill="wash" weight={0} />
      <Shape d={arrows} stroke="workingEdge" weight={2} />
    </Canvas>
  );
}

export function Grid(picture: PictureOf<'grid'>): ReactElement {
  const look = useLook();
  const wording = useWording();
  const { down, across, cells } = picture;
  const widths = gridWidths(picture, look, wording);
  const leftOf = (column: number): number => widths.slice(0, column).reduce((a, b) => a + b, 1);
  const head = labelHeight(look) + 4;
  // A number times itself is drawn as a square.
  const rowHeight = cells.flat().length === 1 ? widths[1] : head + 16;
  const rows = [['*', ...across], ...cells.map((row, at) => [down[at], ...row])];
  const labels = rows.flatMap((row, y) =>
    row.map((text, x): Label => ({
      text: wording.write(text),
      x: leftOf(x) + widths[x] / 2,
      y: y === 0 ? head / 2 : head + (y - 0.5) * rowHeight,
      tone: x > 0 && y > 0 ? 'accent' : 'ink',
    }))
  );
  const boxes = cells.flatMap((row, y) =>
    row.map((_, x) => box(leftOf(x + 1), head + y * rowHeight, widths[x + 1], rowHeight))
  );
  return (
    <Canvas
      width={leftOf(widths.length) + 1}
      height={head + down.length * rowHeight + 1}
      labels={labels}
    >
      <Shape d={boxes} fill="wash" />
    </Canvas>
  );
}
