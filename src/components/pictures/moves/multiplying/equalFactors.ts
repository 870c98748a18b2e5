/** A power written out, the product so far, and that amount as dots. */
import type { DotRows, EqualFactorsPicture } from '@/types/moves';

import { each, type Point } from '../../paths';
import type { Drawing, PlacedLabel, PlacedShape, Room } from '../drawing';
import { band } from '../marks';
import { dotIn, FIRST_DOTS, largestOf, plate, SECOND_AMOUNT, signLabel } from './parts';

const PADDING = 4;
const SMALLEST_CELL = 8;
/** Between copies of the first amount, as a share of a dot's cell. */
const GROUP_GAP = 0.4;

const offsetIn = (group: number, at: number): number => at + Math.floor(at / group) * GROUP_GAP;

/** What each amount adds to the one before. The newest copies are a second amount. */
function dotShapes(amounts: readonly DotRows[], [x, y]: Point, cell: number): PlacedShape[] {
  return amounts.map(({ state, rows, inRow }, at) => {
    const before = amounts[at - 1] ?? { rows: 0, inRow: 0 };
    const along = (index: number): number => (offsetIn(amounts[0].inRow, index) + 0.5) * cell;
    const d = each(rows * inRow, (index) => [index % inRow, Math.floor(index / inRow)])
      .filter(([column, row]) => column >= before.inRow || row >= before.rows)
      .map(([column, row]) => dotIn(cell, [x + along(column), y + along(row)]));
    return { d, state, ...(state === 'new' && at > 0 ? SECOND_AMOUNT : FIRST_DOTS) };
  });
}

export function drawEqualFactors(picture: EqualFactorsPicture, room: Room): Drawing {
  const { factors, used, working, amounts } = picture;
  const factor = largestOf(factors, room);
  const sign = room.sizeOf(signLabel('*')).width;
  const pitch = factor.width + sign;
  const fitting = Math.max(1, Math.floor((room.width - 2 * PADDING) / pitch));
  const lines = Math.ceil(factors.length / fitting);
  const inLine = Math.ceil(factors.length / lines);
  const written = inLine * pitch - (lines > 1 ? 0 : sign) + 2 * PADDING;
  const line = factor.height + 2 * PADDING;
  const fact = largestOf(working, room);
  const dotsTop = lines * line + fact.height + 2 * PADDING;

  const all = amounts.at(-1);
  const [across, down] = all
    ? [all.inRow, all.rows].map((count) => offsetIn(amounts[0].inRow, count - 1) + 1)
    : [0, 0];
  const fittingCell = all ? Math.min(room.width / across, (room.height - dotsTop) / down) : 0;
  const cell = Math.max(SMALLEST_CELL, Math.floor(Math.min(1.4 * room.points, fittingCell)));
  const width = Math.max(written, fact.width, across * cell);
  const left = (width - written) / 2;
  const centre = (at: number, further: number = 0): Point => [
    left + PADDING + (at % inLine) * pitch + factor.width / 2 + further,
    (Math.floor(at / inLine) + 0.5) * line,
  ];

  const bands = each(Math.ceil(used / inLine), (row) =>
    band({ state: 'new' }, [left + 1, row * line + 1], {
      width: Math.min(inLine, used - row * inLine) * pitch - sign + 2 * PADDING - 2,
      height: line - 2,
    })
  );
  return {
    width,
    height: dotsTop + down * cell,
    shapes: [
      ...factors.flatMap(({ state }, at) => (state === 'absent' ? plate(centre(at), factor) : [])),
      ...dotShapes(amounts, [(width - across * cell) / 2, dotsTop], cell),
      ...bands,
    ],
    labels: [
      ...factors.map((label, at) => ({ ...label, at: centre(at) })),
      ...each(factors.length - 1, (at) => ({ ...signLabel('*'), at: centre(at, pitch / 2) })),
      ...working.map((label): PlacedLabel => ({
        ...label,
        at: [width / 2, lines * line + PADDING + fact.height / 2],
      })),
    ],
  };
}
