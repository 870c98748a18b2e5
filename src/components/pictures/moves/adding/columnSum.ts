/** An addition or subtraction in columns, with each place's blocks above its digits. */
import type { ColumnSumPicture, PictureLabel, SumDigit } from '@/types/moves';
import type { PhraseValue } from '@/types/phrase';

import { total } from '../../lineScale';
import { type Point, stroke } from '../../paths';
import type { Drawing, PlacedLabel, PlacedShape, Room, Size } from '../drawing';
import { withLargerDigits } from '../largerDigits';
import { band, crossing, roundedBox } from '../marks';
import type { Area } from './blocks';
import { columnBlockShapes, dividers, leastBlockWidths } from './columnBlocks';

/** The least height in which two rows of blocks can be counted. */
const LEAST_BLOCKS = 44;
/** Digits any larger would take too much from the blocks. */
const DIGIT_SCALES = [1.22, 1.1];
/** Keeps the edge of a band inside the drawing, and digits clear of the rule. */
const EDGE = 2;
/** The room for a decimal point, between two columns. */
const POINT = 10;

interface Grid extends Size {
  /** Each column's room for blocks, which has no height if they are left out. */
  readonly areas: readonly Area[];
  readonly withBlocks: boolean;
  readonly rowHeight: number;
  readonly smallHeight: number;
  /** The middle of each row. */
  readonly rows: Readonly<Record<'head' | 'small' | 'top' | 'bottom' | 'rule' | 'answer', number>>;
}

type PlacedDigit = PlacedLabel & SumDigit;

const plainLabel = (value: PhraseValue): PictureLabel => ({
  state: 'plain',
  value,
  sizedAs: value,
});

const middleOf = ({ x, width }: Area): number => x + width / 2;

/** Equal if they can be, and otherwise each what it needs with a share of the rest. */
function shareOut(needs: readonly number[], room: number, widest: number): number[] {
  const even = Math.floor(Math.min(room / needs.length, widest));
  const spare = Math.max(0, Math.floor((room - total(needs)) / needs.length));
  return needs.map((need) => (Math.max(...needs) <= even ? even : need + spare));
}

function gridFor(picture: ColumnSumPicture, room: Room, withBlocks: boolean): Grid {
  const { columns, sign, equals } = picture;
  const smallWidth = (label: PictureLabel): number => room.sizeOf(label, room.smallPoints).width;
  const { width: twoDigits, height: rowHeight } = room.sizeOf(plainLabel('00'));
  const smallHeight = room.sizeOf(equals, room.smallPoints).height;
  const left = room.sizeOf(equals).width + EDGE;
  const point = columns.some(({ place }) => place < 0) ? POINT : 0;
  const forBlocks = leastBlockWidths(columns);
  const needs = columns.map(({ head, small }, at) =>
    withBlocks
      ? Math.max(forBlocks[at], twoDigits, smallWidth(head), total(small.map(smallWidth)))
      : twoDigits
  );
  const widths = shareOut(
    needs,
    room.width - left - point - EDGE,
    (withBlocks ? 6 : 3) * room.points
  );

  // Without blocks the columns are narrow, so a second exchange is written above the first.
  const mostSmall = Math.max(...columns.map(({ small }) => small.length));
  const smallRows = (withBlocks ? Math.min(1, mostSmall) : mostSmall) * smallHeight;
  const written = smallHeight + smallRows + 3 * rowHeight + 5 * EDGE;
  const spare = Math.min(Math.floor(room.height - written), Math.max(...widths));
  const blocks = withBlocks ? Math.max(LEAST_BLOCKS, spare) : 0;
  const digits = EDGE + smallHeight + blocks;
  const rule = digits + smallRows + 2 * rowHeight + EDGE;
  const carriesBelow = sign === '+' && room.language.carriedDigits === 'below';
  const top = digits + (carriesBelow ? 0 : smallRows) + rowHeight / 2;
  return {
    width: left + total(widths) + point + EDGE,
    height: written + blocks,
    areas: columns.map(({ place }, at) => ({
      x: left + total(widths.slice(0, at)) + (place < 0 ? point : 0),
      y: EDGE + smallHeight,
      width: widths[at],
      height: blocks,
    })),
    withBlocks,
    rowHeight,
    smallHeight,
    rows: {
      head: EDGE + smallHeight / 2,
      small: (carriesBelow ? rule - EDGE : digits + smallRows) - smallHeight / 2,
      top,
      bottom: top + rowHeight,
      rule,
      answer: rule + 1.5 * EDGE + rowHeight / 2,
    },
  };
}

/** Where the heads are wider than their columns, only the column being worked on has one. */
function headLabels({ columns }: ColumnSumPicture, grid: Grid, room: Room): PlacedLabel[] {
  const points = room.smallPoints;
  const halves = columns.map(({ head }) => room.sizeOf(head, points).width / 2);
  const middles = grid.areas.map(middleOf);
  const allFit = halves
    .slice(1)
    .every((half, at) => half + halves[at] <= middles[at + 1] - middles[at] + 3 * EDGE);
  return columns.flatMap((column, at): PlacedLabel[] => {
    const x = Math.max(halves[at], Math.min(middles[at], grid.width - halves[at]));
    const isShown = allFit || column.band.state !== 'absent';
    return isShown ? [{ ...column.head, at: [x, grid.rows.head], points }] : [];
  });
}

function smallDigits({ columns }: ColumnSumPicture, grid: Grid, room: Room): PlacedDigit[] {
  const points = room.smallPoints;
  return columns.flatMap(({ small }, column) => {
    const middle = middleOf(grid.areas[column]);
    const widths = small.map((digit) => room.sizeOf(digit, points).width);
    return small.map((digit, index): PlacedDigit => {
      const along = total(widths.slice(0, index)) + (widths[index] - total(widths)) / 2;
      const at: Point = grid.withBlocks
        ? [middle + along, grid.rows.small]
        : [middle, grid.rows.small - index * grid.smallHeight];
      return { ...digit, at, points, colour: 'accent' };
    });
  });
}

function signLabels(picture: ColumnSumPicture, { areas, rows }: Grid, room: Room): PlacedLabel[] {
  const { columns, sign, equals } = picture;
  const x = (areas[0].x - EDGE) / 2;
  const tenths = areas.filter((_, at) => columns[at].place === -1);
  const point = plainLabel({ text: room.translator.marks['.'] ?? '.' });
  return [
    { ...plainLabel(sign), at: [x, rows.bottom] },
    // The mark for a result goes round the answer's digits instead.
    { ...equals, state: equals.state === 'found' ? 'plain' : equals.state, at: [x, rows.answer] },
    ...tenths.flatMap((area) =>
      [rows.top, rows.bottom, rows.answer].map((y): PlacedLabel => ({
        ...point,
        at: [area.x - POINT / 2, y],
      }))
    ),
  ];
}

function crossingsOf(
  digits: readonly PlacedDigit[],
  state: 'plain' | 'new',
  room: Room
): PlacedShape[] {
  return digits
    .filter(({ crossed }) => crossed === state)
    .map((digit) => {
      const { width, height } = room.sizeOf(digit, digit.points);
      const line = crossing({ state }, digit.at, { width: width - 2 * EDGE, height: height / 2 });
      return { ...line, weight: 1.5 };
    });
}

function drawColumns(picture: ColumnSumPicture, room: Room): Drawing {
  const { columns, equals } = picture;
  const full = gridFor(
    picture,
    room,
    columns.some(({ blocks }) => blocks.flat().length > 0)
  );
  const fits = full.width <= room.width && full.height <= room.height;
  const grid = fits || !room.tight ? full : gridFor(picture, room, false);
  const { width, height, areas, rows, rowHeight } = grid;
  const inRow = <Label>(labels: readonly Label[], y: number): (Label & { at: Point })[] =>
    labels.map((label, at) => ({ ...label, at: [middleOf(areas[at]), y] }));
  const changing = [...inRow(picture.top, rows.top), ...smallDigits(picture, grid, room)];
  const answerSize = { width: width - EDGE - areas[0].x, height: rowHeight };

  return {
    width,
    height,
    shapes: [
      ...(grid.withBlocks ? [dividers(areas)] : []),
      ...areas.map((area, at) =>
        band(columns[at].band, [area.x, EDGE / 2], { width: area.width, height: height - EDGE })
      ),
      {
        d: roundedBox([areas[0].x, rows.answer - rowHeight / 2], answerSize),
        state: equals.state,
        fill: 'card',
        weight: 1.25,
      },
      { d: stroke([EDGE, rows.rule], [width - EDGE, rows.rule]), weight: 2 },
      ...crossingsOf(changing, 'plain', room),
      ...(grid.withBlocks ? columnBlockShapes(picture, areas) : []),
      ...crossingsOf(changing, 'new', room),
    ],
    labels: [
      ...changing,
      ...inRow(picture.bottom, rows.bottom),
      ...inRow(picture.answer, rows.answer),
      ...inRow(
        columns.map(({ toCarry }) => toCarry),
        rows.answer
      ),
      ...signLabels(picture, grid, room),
      ...headLabels(picture, grid, room),
    ],
  };
}

export const drawColumnSum = (picture: ColumnSumPicture, room: Room): Drawing =>
  withLargerDigits(room, (digits) => drawColumns(picture, digits), DIGIT_SCALES);
