/** Labels along a line: side by side near their places, or staggered where that is too wide. */
import type { PictureLabel } from '@/types/moves';

import { spreadOut, total } from '../lineScale';
import type { Room } from './drawing';

/** Between two labels in a staggered row, for the line that leads to the other row. */
const LEADER_ROOM = 4;

export interface LabelRows {
  /** The least width that they need, and the width of each. */
  readonly width: number;
  readonly widths: readonly number[];
  readonly rows: number;
  readonly rowHeight: number;
  /** Each label's centre and row, given where it belongs along a line of this length. */
  place(wanted: readonly number[], length: number): { x: number; row: number }[];
}

export function labelRows(labels: readonly PictureLabel[], room: Room): LabelRows {
  const sizes = labels.map((label) => room.sizeOf(label));
  const widths = sizes.map(({ width }) => width);
  const rows = room.tight && total(widths) > room.width ? 2 : 1;
  const pitch = (Math.max(...widths) + LEADER_ROOM) / 2;
  const slots = rows === 1 ? widths : widths.map(() => pitch);
  const overhang = rows === 1 ? 0 : pitch / 2;
  return {
    width: total(slots) + 2 * overhang,
    widths,
    rows,
    rowHeight: Math.max(0, ...sizes.map(({ height }) => height)),
    place(wanted, length) {
      const order = wanted.map((_, at) => at).sort((a, b) => wanted[a] - wanted[b]);
      const centres = spreadOut(
        order.map((at) => wanted[at] - overhang),
        order.map((at) => slots[at]),
        length - 2 * overhang
      );
      return wanted.map((_, at) => {
        const rank = order.indexOf(at);
        return { x: centres[rank] + overhang, row: rank % rows };
      });
    },
  };
}
