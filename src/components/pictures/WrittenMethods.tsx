/** Pictures set out in columns: written sums, digits moving place, and the grid method. */
import type { ReactElement } from 'react';

import { type Translator, useTranslator } from '@/i18n';
import { type AppTheme, type ColourRole, useAppTheme } from '@/theme';
import type { Picture, PictureOf } from '@/types/pictures';

import { Canvas, type Label, labelHeight, labelWidth, Shape } from './Canvas';
import { arrowhead, box, type Point, stroke } from './paths';

const digitPoints = (theme: AppTheme): number => theme.scaleFont('lead');
const digitCell = (theme: AppTheme): number =>
  Math.max(labelWidth('TTh', theme), Math.round(digitPoints(theme) * 1.7));

function gridWidths(grid: PictureOf<'grid'>, theme: AppTheme, { toFigures }: Translator): number[] {
  const { down, across, cells } = grid;
  const columns = [down, ...across.map((head, at) => [head, ...cells.map((row) => row[at])])];
  const least = cells.flat().length === 1 ? 96 : 56;
  return columns.map((texts, at) =>
    Math.max(at && least, ...texts.map((text) => labelWidth(toFigures(text), theme) + 8))
  );
}

/** The width that a chart cannot go under; 0 for pictures that fit any room. */
export function leastWidth(picture: Picture, theme: AppTheme, translator: Translator): number {
  if (picture.kind === 'columns') return (picture.columns.length + 1) * digitCell(theme);
  if (picture.kind === 'shift') return picture.places.length * digitCell(theme) + 2;
  if (picture.kind !== 'grid') return 0;
  return gridWidths(picture, theme, translator).reduce((a, b) => a + b, 2);
}

interface PlaceColumns {
  readonly cell: number;
  readonly heads: readonly Label[];
  xOf(column: number): number;
  row(digits: readonly string[], y: number, colour?: ColourRole): Label[];
  /** Every other column is shaded. */
  bands(height: number): string[];
}

/** Lays digits out under the letters of their places. */
function usePlaceColumns(places: readonly number[], left: number): PlaceColumns {
  const theme = useAppTheme();
  const { t, toFigures } = useTranslator();
  const cell = digitCell(theme);
  const points = digitPoints(theme);
  const xOf = (column: number): number => left + (column + 0.5) * cell;
  // The letters run from thousandths to millions.
  const letters = places.map((place) => t('place.letters').split('/')[place + 3] ?? '');
  const headY = labelHeight(theme) / 2;
  const tenths = places.indexOf(-1);
  const decimalMark = { text: toFigures('.'), x: xOf(tenths - 0.5), points };
  return {
    cell,
    xOf,
    heads: letters.map((text, at) => ({ text, x: xOf(at), y: headY, colour: 'quiet' })),
    row: (digits, y, colour) => [
      ...digits.map((text, at) => ({ text, x: xOf(at), y, colour, points })),
      ...(digits[tenths] ? [{ ...decimalMark, y, colour }] : []),
    ],
    bands: (height) =>
      places.map((place, at) => (place % 2 === 0 ? box(xOf(at - 0.5), 0, cell, height) : '')),
  };
}

export function ColumnMethod({ sign, columns }: PictureOf<'columns'>): ReactElement {
  const theme = useAppTheme();
  const { toFigures } = useTranslator();
  const places = columns.map(({ place }) => place);
  const [above, top, bottom, result] = (['above', 'top', 'bottom', 'result'] as const).map((line) =>
    columns.map((column) => column[line])
  );
  const { cell, xOf, heads, row, bands } = usePlaceColumns(places, digitCell(theme));
  const small = labelHeight(theme);
  const start = small * (above.some(Boolean) ? 2 : 1);
  const yOf = (line: number): number => start + (line + 0.5) * cell;
  const width = (columns.length + 1) * cell;
  const labels = [
    ...heads,
    ...above.map((text, at): Label => ({ text, x: xOf(at), y: small * 1.5, colour: 'accent' })),
    ...row(top, yOf(0)),
    { text: toFigures(sign), x: cell / 2, y: yOf(1), points: digitPoints(theme) },
    ...row(bottom, yOf(1)),
    ...row(result, yOf(2), 'accent'),
  ];
  const exchanged = above.map((digit, at) =>
    sign === '-' && digit ? stroke([xOf(at - 0.3), yOf(0.25)], [xOf(at + 0.3), yOf(-0.25)]) : ''
  );
  return (
    <Canvas width={width} height={yOf(2.5)} labels={labels}>
      <Shape d={bands(yOf(2.5))} fill="accentSoft" weight={0} />
      <Shape d={stroke([4, yOf(1.5)], [width - 1, yOf(1.5)])} weight={2} />
      <Shape d={exchanged} stroke="annotation" weight={2.5} />
    </Canvas>
  );
}

export function PlaceValueShift({ places, from, to, by }: PictureOf<'shift'>): ReactElement {
  const top = labelHeight(useAppTheme());
  const { cell, xOf, heads, row, bands } = usePlaceColumns(places, 1);
  const height = top + 3 * cell;
  const arrows = from.map((digit, at) => {
    if (digit === '' || digit === '0') return '';
    const tail: Point = [xOf(at), top + cell];
    const tip: Point = [xOf(at - by), top + 2 * cell];
    return stroke(tail, tip) + arrowhead(tip, 180 + (Math.atan(by) * 180) / Math.PI);
  });
  const labels = [...heads, ...row(from, top + cell / 2), ...row(to, top + 2.5 * cell, 'accent')];
  return (
    <Canvas width={places.length * cell + 2} height={height} labels={labels}>
      <Shape d={bands(height)} fill="accentSoft" weight={0} />
      <Shape d={arrows} stroke="annotation" weight={2} />
    </Canvas>
  );
}

export function GridMethod(picture: PictureOf<'grid'>): ReactElement {
  const theme = useAppTheme();
  const translator = useTranslator();
  const { down, across, cells } = picture;
  const widths = gridWidths(picture, theme, translator);
  const leftOf = (column: number): number => widths.slice(0, column).reduce((a, b) => a + b, 1);
  const head = labelHeight(theme) + 4;
  // A number times itself is drawn as a square.
  const rowHeight = cells.flat().length === 1 ? widths[1] : head + 16;
  const rows = [['*', ...across], ...cells.map((row, at) => [down[at], ...row])];
  const labels = rows.flatMap((row, y) =>
    row.map((text, x): Label => ({
      text: translator.toFigures(text),
      x: leftOf(x) + widths[x] / 2,
      y: y === 0 ? head / 2 : head + (y - 0.5) * rowHeight,
      colour: x > 0 && y > 0 ? 'accent' : 'ink',
    }))
  );
  const boxes = cells.flatMap((row, y) =>
    row.map((_, x) => box(leftOf(x + 1), head + y * rowHeight, widths[x + 1], rowHeight))
  );
  const height = head + down.length * rowHeight + 1;
  return (
    <Canvas width={leftOf(widths.length) + 1} height={height} labels={labels}>
      <Shape d={boxes} fill="accentSoft" />
    </Canvas>
  );
}
