/** Column multiplication, with its numbers stacked or, as German schools write it, on one line. */
import type { ColumnProductPicture, PictureLabel, ProductRow } from '@/types/moves';

import { each, stroke } from '../../paths';
import type { Drawing, PlacedLabel, Room } from '../drawing';
import { LABEL_PADDING } from '../labelText';
import { decimalMark, signLabel } from './parts';

/** A single row leaves room for larger digits. */
const SHORT_SCALE = 1.35;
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

export function drawColumnProduct(picture: ColumnProductPicture, room: Room): Drawing {
  const { rows, carries, working } = picture;
  const [top, multiplier] = picture.factors;
  const oneLine = room.language.writtenLayout === 'oneLine';
  const isLong = rows.length > 1;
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

  const points = Math.round(room.points * (isLong ? 1 : SHORT_SCALE));
  const digit = room.sizeOf(top.digits[0], points);
  const pointsOf = ({ guide }: PictureLabel): number => (guide ? room.smallPoints : room.points);
  const asides = [...working, ...rows.flatMap(({ caption }) => caption ?? [])];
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

  const beside = (label: PictureLabel, line: number): PlacedLabel => ({
    ...label,
    points: pointsOf(label),
    align: 'left',
    at: [right + RULE_GAP, y(line)],
  });
  const above = (line: number): number => y(line) - (pitch + gap) / 2;
  return {
    width: right + aside,
    height,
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
      { ...signLabel('+', isLong ? 'plain' : 'absent'), at: [x(plusPlace), y(last - 2)] },
      ...carries.map(({ under, place, label }): PlacedLabel => ({
        ...label,
        points: room.smallPoints,
        colour: 'accent',
        at: [x(place), y(first + under + 1)],
      })),
      ...lines.flatMap(({ caption, line }) => (caption ? beside(caption, line) : [])),
      ...working.map((label) => beside(label, oneLine ? last : 0.5)),
    ],
  };
}
