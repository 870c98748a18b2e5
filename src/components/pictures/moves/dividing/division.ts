/** Written division in its three layouts: short, long, and on one line as `864 : 24 = 36`. */
import type { DivisionPicture } from '@/types/moves';

import { total } from '../../lineScale';
import { stroke } from '../../paths';
import type { Drawing, PlacedLabel, Room } from '../drawing';
import { withLargerDigits } from '../largerDigits';
import { band } from '../marks';
import {
  type Columns,
  columnsFrom,
  digitsIn,
  dividendLabels,
  type Marks,
  quotientMarks,
  signLabel,
  textWidth,
} from './columns';
import { wholeListSize, withFactList } from './factList';
import { minusRoom, subtractionMarks } from './subtractions';

/** On each side of the bracket's lines. */
const BRACKET_GAP = 2;
/** Short division has few rows, so its digits can stand well apart from the carried ones. */
const SHORT_GROWTH = 1.4;
const CARRY_PADDING = 3;

const joined = (width: number, height: number, ...marks: readonly Marks[]): Drawing => ({
  width,
  height,
  shapes: marks.flatMap(({ shapes }) => shapes),
  labels: marks.flatMap(({ labels }) => labels),
});

const afterDivisor = ({ divisor }: DivisionPicture, points: number, room: Room): number =>
  room.sizeOf(divisor, points).width + 3 * BRACKET_GAP;

/** The divisor outside a bracket, the dividend inside at `y`, and the answer on top. */
function bracketMarks(
  picture: DivisionPicture,
  columns: Columns,
  room: Room
): Marks & { readonly y: number; readonly width: number } {
  const { divisor, dividend, wholeColumns, quotient, stages } = picture;
  const { points, rowHeight } = columns;
  const first = stages[stages.length - 1].column - quotient.length + 1;
  const answer = quotientMarks(picture, columns, first, room);
  const [x, top] = [columns.left(0) - 2 * BRACKET_GAP, rowHeight + BRACKET_GAP / 2];
  const y = top + BRACKET_GAP + rowHeight / 2;
  const right = columns.right(dividend.length - 1) + BRACKET_GAP;
  return {
    y,
    width: Math.max(right + 1, answer.ends),
    shapes: [
      { d: stroke([x, y + rowHeight / 2 - 2], [x, top], [right, top]), weight: 2 },
      ...answer.shapes,
    ],
    labels: [
      ...answer.labels,
      { ...divisor, points, at: [x - BRACKET_GAP, y], align: 'right' },
      ...dividendLabels(dividend, wholeColumns, columns, y),
    ],
  };
}

function drawShort(picture: DivisionPicture, room: Room): Drawing {
  const { dividend, wholeColumns, stages, inUse } = picture;
  const points = Math.round(SHORT_GROWTH * room.points);
  const carryWidth = textWidth('0', room.smallPoints, room);
  const before = dividend.map((_, at) => {
    const carried = stages.find(({ column }) => column === at)?.carried;
    return at === 0 ? 0 : (carried ? digitsIn(carried) : 1) * carryWidth + CARRY_PADDING;
  });
  const spacing = { points, before, padding: dividend.length > 4 ? 2 : 5 };
  const columns = columnsFrom(afterDivisor(picture, points, room), wholeColumns, room, spacing);
  const bracket = bracketMarks(picture, columns, room);
  const [top, bottom] = [-0.5, 0.5].map((half) => bracket.y + half * columns.rowHeight);

  const sizes = stages.flatMap(({ facts }) => facts.map((fact) => room.sizeOf(fact)));
  const width = Math.max(bracket.width, ...sizes.map((size) => size.width));
  const pitch = room.sizeOf(signLabel('0')).height + BRACKET_GAP;
  const factsTop = bottom + room.points;
  const labels = stages.flatMap(({ column, carried, facts }): PlacedLabel[] => {
    const lines = facts.map((fact, row): PlacedLabel => ({
      ...fact,
      at: [width / 2, factsTop + (row + 0.5) * pitch],
    }));
    if (!carried) return lines;
    const small: PlacedLabel = {
      ...carried,
      points: room.smallPoints,
      colour: 'annotation',
      columnWidth: before[column] / digitsIn(carried),
      at: [
        columns.left(column) - before[column] / 2,
        top + room.sizeOf(carried, room.smallPoints).height / 2,
      ],
      slidesBy: [-points, 0],
    };
    return [small, ...lines];
  });

  const { column, amount, band: inBand } = stages[inUse.stage];
  const from =
    inUse.stage === 0
      ? columns.left(column - digitsIn(amount) + 1)
      : columns.left(column) - before[column];
  const shapes = [
    band(inBand, [from, top], { width: columns.right(column) - from, height: columns.rowHeight }),
  ];
  const working = joined(width, factsTop + 2 * pitch, { shapes, labels }, bracket);
  return withFactList(working, [width, 0], picture, room);
}

function drawLong(picture: DivisionPicture, room: Room): Drawing {
  const columns = columnsFrom(afterDivisor(picture, room.points, room), picture.wholeColumns, room);
  const bracket = bracketMarks(picture, columns, room);
  const beneath = subtractionMarks(picture, columns, bracket.y, picture.dividend.length, room);
  const working = joined(bracket.width, beneath.bottom, beneath, bracket);
  return withFactList(working, [bracket.width, 0], picture, room);
}

/** Added zeros are written only where they are brought down. */
function drawOnOneLine(picture: DivisionPicture, room: Room): Drawing {
  const { divisor, dividend, given, wholeColumns, quotient, stages } = picture;
  const columns = columnsFrom(minusRoom(room), wholeColumns, room);
  const y = columns.rowHeight / 2;
  const middle = [signLabel('/'), divisor, signLabel('=')];
  const widths = middle.map((label) => room.sizeOf(label).width);
  const after = (count: number): number => columns.right(given - 1) + total(widths.slice(0, count));
  const labels = [
    ...dividendLabels(dividend.slice(0, given), wholeColumns, columns, y),
    ...middle.map((label, at): PlacedLabel => ({ ...label, at: [after(at) + widths[at] / 2, y] })),
  ];
  const last = stages[stages.length - 1].column;
  const wholes = wholeColumns - (last + 1 - quotient.length);
  const answer = quotientMarks(picture, columnsFrom(after(middle.length), wholes, room), 0, room);
  const beneath = subtractionMarks(picture, columns, y, given, room);
  const free = columns.right(last) + BRACKET_GAP;
  const working = joined(
    Math.max(answer.ends, free),
    beneath.bottom,
    beneath,
    { shapes: [], labels },
    answer
  );
  // A list that is too long for the room under the answer stands beside it, if it can.
  const [top, list] = [columns.rowHeight + BRACKET_GAP, wholeListSize(picture, room)];
  const isBeside =
    top + list.height > room.height && (!room.tight || working.width + list.width <= room.width);
  return withFactList(working, isBeside ? [working.width, 0] : [free, top], picture, room);
}

export function drawDivision(picture: DivisionPicture, room: Room): Drawing {
  if (room.language.writtenLayout === 'oneLine')
    return withLargerDigits(room, (digits) => drawOnOneLine(picture, digits));
  return picture.short
    ? drawShort(picture, room)
    : withLargerDigits(room, (digits) => drawLong(picture, digits));
}
