/** A box for each pair of parts, and on the right the column sum that adds them. */
import type { Bracket, GridSide, PictureLabel, ProductGridPicture } from '@/types/moves';

import { total } from '../../lineScale';
import { box, type Point, stroke } from '../../paths';
import { type Drawing, type PlacedLabel, type PlacedShape, type Room, unmarked } from '../drawing';
import { LABEL_PADDING } from '../labelText';
import { measureBrackets } from './brackets';
import { largestOf, middleOf, signLabel, spansOf } from './parts';

const RULE_GAP = 4;

const wholeOf = ({ whole, parts }: GridSide, side: Bracket['side']): Bracket[] =>
  whole ? [{ side, from: 0, to: parts.length - 1, depth: 0, label: whole }] : [];

interface ColumnSum {
  readonly width: number;
  /** With its ones in the ones column, given the right edge of the sum. */
  place(label: PictureLabel, edge: Point): PlacedLabel;
}

function columnSum(labels: readonly PictureLabel[], room: Room): ColumnSum {
  const digitsIn = ({ sizedAs }: PictureLabel, part: number): number =>
    String(sizedAs).split('.')[part]?.length ?? 0;
  const [wholes, places] = [0, 1].map((part) =>
    Math.max(...labels.map((label) => digitsIn(label, part)))
  );
  const digit = room.sizeOf({ state: 'plain', sizedAs: '0' }).width - 2 * LABEL_PADDING.across;
  const columnWidth = digit + Math.ceil(room.points * (places > 0 ? 0.3 : 0.1));
  return {
    width: (wholes + places) * columnWidth,
    place: (label, [x, y]) => ({
      ...label,
      columnWidth,
      align: 'right',
      at: [x - (places - digitsIn(label, 1)) * columnWidth, y],
    }),
  };
}

export function drawProductGrid(picture: ProductGridPicture, room: Room): Drawing {
  const { across, down, boxes, addends } = picture;
  const byRow = addends.length === boxes.length;
  const head = largestOf([...down.parts, signLabel('*')], room);
  const line = head.height;
  const plus = signLabel('+', unmarked(picture.total.state));
  const sum = columnSum([...addends, picture.total], room);
  const sumWidth = room.sizeOf(plus).width - LABEL_PADDING.across + sum.width;
  const padding = room.tight ? 0 : 2;
  const least = across.parts.map(
    (part, at) => largestOf([part, ...boxes.map((row) => row[at])], room).width + padding
  );
  const under = byRow ? RULE_GAP + line : 1;
  const bare = {
    width: head.width + 2 + total(least) + sumWidth,
    height: line + 2 + boxes.length * (line + padding) + under,
  };

  // The unsplit numbers are the first things to go where room is short.
  const [over, beside] = [wholeOf(across, 'top'), wholeOf(down, 'left')];
  const wanted = measureBrackets([...over, ...beside], room);
  const wholes = measureBrackets(
    [
      ...(room.tight && bare.height + wanted.top > room.height ? [] : over),
      ...(room.tight && bare.width + wanted.left > room.width ? [] : beside),
    ],
    room
  );
  const spare = {
    width: Math.max(0, Math.min(room.width - bare.width - wholes.left, total(least))),
    height: Math.max(0, room.height - bare.height - wholes.top),
  };
  // Larger parts get more of the spare room, though no grid can be to scale.
  const shared = (extra: number, at: number, count: number): number =>
    Math.floor((2 * extra * (count - at)) / (count * (count + 1)));
  const widths = least.map((width, at) => width + shared(spare.width, at, least.length));
  const heights = boxes.map(
    (_, at) =>
      line + padding + shared(Math.min(spare.height, boxes.length * 1.25 * line), at, boxes.length)
  );
  const [left, top] = [wholes.left + head.width + 2, wholes.top + line + 2];
  const [columns, rows] = [spansOf(widths, left), spansOf(heights, top)];
  const width = left + total(widths) + sumWidth;
  const height = Math.max(top + total(heights) + under, (addends.length + 1) * line + RULE_GAP);
  const rule = height - line - RULE_GAP / 2;

  const placed = boxes.flatMap((row, at) =>
    row.map((label, column) => ({
      label: { ...label, at: [middleOf(columns[column]), middleOf(rows[at])] as Point },
      d: box(columns[column][0], rows[at][0], widths[column], heights[at]),
    }))
  );
  const frames = placed.map(({ d, label: { state } }): PlacedShape => ({
    d,
    fill: state === 'found' || state === 'hidden' ? 'messageBox' : 'accentSoft',
    stroke: 'accent',
  }));
  const added = addends.map((label, at): PlacedLabel => {
    if (byRow) return sum.place(label, [width, middleOf(rows[at])]);
    const y = rule - RULE_GAP / 2 - (addends.length - at - 0.5) * line;
    const from = placed[at].label.at;
    return {
      ...sum.place(label, [width, y]),
      slidesBy: [from[0] - width + sum.width / 2, from[1] - y],
    };
  });
  const brackets = wholes.around(columns, rows, [wholes.left, wholes.top]);
  return {
    width,
    height,
    shapes: [
      ...frames,
      ...brackets.shapes,
      { d: stroke([width - sumWidth + RULE_GAP, rule], [width - 1, rule]), state: plus.state },
    ],
    labels: [
      ...brackets.labels,
      {
        ...signLabel('*'),
        colour: 'quiet',
        at: [wholes.left + head.width / 2, wholes.top + line / 2],
      },
      ...across.parts.map((part, at): PlacedLabel => ({
        ...part,
        at: [middleOf(columns[at]), wholes.top + line / 2],
        colour: 'accent',
      })),
      ...down.parts.map((part, at): PlacedLabel => ({
        ...part,
        at: [wholes.left + head.width / 2, middleOf(rows[at])],
        colour: 'accent',
      })),
      ...placed.map(({ label }) => label),
      ...added,
      { ...plus, at: [width - (sumWidth + sum.width) / 2, added[added.length - 1].at[1]] },
      sum.place(picture.total, [width, height - line / 2]),
    ],
  };
}
