/** Column multiplication, with its numbers stacked or, as German schools write it, on one line. */
import type { ColumnProductPicture, PictureLabel, ProductRow } from '@/types/moves';

import { each, stroke } from '../../paths';
import type { Drawing, PlacedLabel, Room } from '../drawing';
import { LABEL_PADDING } from '../labelText';
import { withLargerDigits } from '../largerDigits';
import { decimalMark, signLabel } from './parts';

/** The fact is repeated under the picture, so here it gives way to the digits. */
const ASIDE_SCALE = 0.88;
const RULE_GAP = 4;
/** Between the marks on two digits, for a decimal point. */
const POINT_ROOM = 6;
/** A label may be wider than a tight column. */
const LEFT_MARGIN = 5;

/** A row on a line, with its last digit so many places from the right. */
interface Line extends ProductRow {
  readonly line: number;
  readonly shift: number;
}

function drawColumns(picture: ColumnProductPicture, room: Room, points: number): Drawing {
  const { rows, carries, working } = picture;
  const [top, multiplier] = picture.factors;
  const oneLine = room.language.writtenLayout === 'oneLine';
  const isLong = rows.length > 1;
  // The plus waits for its row, where a carry from the row above may stand until then.
  const isAdding = isLong && rows[rows.length - 2].caption?.state !== 'absent';
  // Carries have the line under the last partial product, so the total stands below that.
  const first = oneLine ? 1 : 2;
  const last = first + rows.length;
  const lines: Line[] = [
    { ...top, line: 0, shift: oneLine ? multiplier.digits.length + 1 : 0 },
    { ...multiplier, line: first - 1, shift: 0 },
    ...rows.map((row, at) => ({
      ...row,
      line: isLong && at === rows.length - 1 ? last : first + at,
      shift: 0,
    })),
  ];
  const longest = (some: readonly ProductRow[]): number =>
    Math.max(...some.map(({ digits }) => digits.length));
  const timesPlace = longest(oneLine ? [multiplier] : picture.factors);
  const plusPlace = isLong ? longest(rows.slice(0, -1)) : 0;
  const count = Math.max(
    timesPlace + 1,
    plusPlace + 1,
    ...lines.map(({ digits, shift }) => digits.length + shift)
  );

  const digit = room.sizeOf(top.digits[0], points);
  const pointsOf = ({ guide }: PictureLabel): number =>
    Math.max(room.smallPoints, guide ? 0 : Math.round(ASIDE_SCALE * room.points));
  // A sum on one line is wide and low, so its facts stand beneath it.
  const asides = [...(oneLine ? [] : working), ...rows.flatMap(({ caption }) => caption ?? [])];
  const aside =
    RULE_GAP + Math.max(...asides.map((label) => room.sizeOf(label, pointsOf(label)).width));
  const roomy = digit.width + POINT_ROOM;
  const shared = Math.floor((room.width - aside - LEFT_MARGIN) / count);
  const column = room.tight
    ? Math.max(digit.width - LABEL_PADDING.across, Math.min(roomy, shared))
    : roomy;
  const pitch = digit.height - (room.tight ? LABEL_PADDING.down : 0);
  const gap = room.tight ? 1 : RULE_GAP;
  const rules = isLong ? [first, last] : [first];
  const right = LEFT_MARGIN + count * column;
  const x = (place: number): number => right - (place + 0.5) * column;
  const y = (line: number): number =>
    digit.height / 2 + line * pitch + gap * rules.filter((rule) => rule <= line).length;
  const height = y(last) + digit.height / 2;
  const beneath = (oneLine ? working : []).map((label) => room.sizeOf(label, pointsOf(label)));
  const under = Math.max(0, ...beneath.map((size) => size.height));
  const width = Math.max(right + aside, ...beneath.map((size) => size.width));

  const beside = (label: PictureLabel, line: number): PlacedLabel => ({
    ...label,
    points: pointsOf(label),
    align: 'left',
    at: [right + RULE_GAP, y(line)],
  });
  const above = (line: number): number => y(line) - (pitch + gap) / 2;
  return {
    width,
    height: height + under,
    shapes: [
      {
        d: each(count + 1, (at) => stroke([x(at - 0.5), 0], [x(at - 0.5), height])),
        stroke: 'hairline',
        weight: 1,
      },
      { d: rules.map((line) => stroke([LEFT_MARGIN, above(line)], [right, above(line)])) },
      ...lines.flatMap(({ point, line, shift }) =>
        point ? decimalMark(point, [x(shift + point.places - 0.5), y(line) + points / 4], room) : []
      ),
    ],
    labels: [
      ...lines.flatMap(({ digits, line, shift }) =>
        digits.map((label, at): PlacedLabel => ({
          ...label,
          points,
          at: [x(shift + digits.length - 1 - at), y(line)],
        }))
      ),
      { ...signLabel('*'), points, at: [x(timesPlace), y(first - 1)] },
      { ...signLabel('+', isAdding ? 'plain' : 'absent'), points, at: [x(plusPlace), y(last - 2)] },
      ...carries.map(({ under, place, label }): PlacedLabel => ({
        ...label,
        points: room.smallPoints,
        colour: 'accent',
        at: [x(place), y(first + under + 1)],
      })),
      ...lines.flatMap(({ caption, line }) => (caption ? beside(caption, line) : [])),
      ...working.map((label): PlacedLabel =>
        oneLine
          ? { ...label, points: pointsOf(label), at: [width / 2, height + under / 2] }
          : beside(label, 0.5)
      ),
    ],
  };
}

export const drawColumnProduct = (picture: ColumnProductPicture, room: Room): Drawing =>
  withLargerDigits(room, ({ points }) => drawColumns(picture, room, points));
