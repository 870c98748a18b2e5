/** Labels along a line: side by side near their places, or staggered where that is too wide. */
import type { PictureLabel } from '@/types/moves';

import { spreadOut, total } from '../lineScale';
import type { Room } from './drawing';

/** Between two labels in a staggered row, for the line that leads to the other row. */
const LEADER_ROOM = 8;

interface LabelPlace {
  readonly x: number;
  readonly row: number;
  /** Where the line to it passes the near row, and where it meets the label. */
  readonly passes: number;
  readonly meets: number;
}

export interface LabelRows {
  /** The least width that they need, and the width of each. */
  readonly width: number;
  readonly widths: readonly number[];
  readonly rows: number;
  readonly rowHeight: number;
  /** Each label's place, given where it belongs along a line of this length. */
  place(wanted: readonly number[], length: number): LabelPlace[];
}

/** The nearest place to `x` from which a line leads well into a label. */
function leadInto(x: number, centre: number, width: number): number {
  const reach = Math.max(0, width / 2 - 2 * LEADER_ROOM);
  return Math.max(centre - reach, Math.min(x, centre + reach));
}

export function labelRows(labels: readonly PictureLabel[], room: Room): LabelRows {
  const sizes = labels.map((label) => room.sizeOf(label));
  const widths = sizes.map(({ width }) => width);
  const rows = room.tight && total(widths) > room.width ? 2 : 1;
  const isFar = (at: number): boolean => at % rows === 1;
  // What each takes up in the near row, which only the line to a far label passes through.
  const nearWidths = widths.map((width, at) => (isFar(at) ? LEADER_ROOM : width));
  return {
    width: Math.max(total(nearWidths), total(widths.filter((_, at) => isFar(at)))),
    widths,
    rows,
    rowHeight: Math.max(0, ...sizes.map(({ height }) => height)),
    place(wanted, length) {
      const order = wanted.map((_, at) => at).sort((a, b) => wanted[a] - wanted[b]);
      function spread(some: number[], places: readonly number[], own: number[]): number[] {
        const centres = spreadOut(
          some.map((at) => places[at]),
          some.map((at) => own[at]),
          length
        );
        return places.map((_, at) => centres[some.indexOf(at)]);
      }
      const far = spread(order.filter(isFar), wanted, widths);
      const leads = wanted.map((x, at) => (isFar(at) ? leadInto(x, far[at], widths[at]) : x));
      return spread(order, leads, nearWidths).map((passes, at) => {
        const x = isFar(at) ? far[at] : passes;
        return { x, row: at % rows, passes, meets: leadInto(passes, x, widths[at]) };
      });
    },
  };
}
