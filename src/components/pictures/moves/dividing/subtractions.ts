/** The subtractions beneath a long division. Where they cannot all fit, the oldest roll out of view. */
import type { DivisionPicture, DivisionStage, PictureLabel } from '@/types/moves';

import { arrowhead, each, type Point, stroke } from '../../paths';
import { type PlacedLabel, type PlacedShape, type Room, unmarked } from '../drawing';
import { LABEL_PADDING } from '../labelText';
import { band } from '../marks';
import { type Columns, digitsIn, type Marks } from './columns';

/** Left of the first column. */
export const minusRoom = ({ points }: Room): number => Math.round(0.8 * points);

/** The zigzag that stands for the rows out of view. */
const TEAR = 6;
/** Text shrinks to show up to three subtractions whole. More than that show two at a time. */
const ROWS = { whole: 6, rolling: 5, least: 3 } as const;

interface Sheet {
  readonly columns: Columns;
  readonly pitch: number;
  /** The first row in view. The dividend is row −1, and always stays. */
  readonly rolled: number;
  /** How many columns have a digit in the dividend. */
  readonly written: number;
  rowAt(row: number): number;
}

function rowsInView(rows: number, fitting: number, { tight }: Room): number {
  if (rows <= fitting || (!tight && rows <= ROWS.whole)) return rows;
  // An odd number of rows starts at what was left, never halfway through a subtraction.
  return Math.min(rows, Math.max(tight ? ROWS.least : ROWS.rolling, fitting - 1 + (fitting % 2)));
}

/** `row` holds the stage's amount. */
function stageMarks(stage: DivisionStage, row: number, sheet: Sheet): Marks {
  const { column, amount, broughtDown, taken, left } = stage;
  const { columns, pitch, rolled, written, rowAt } = sheet;
  const [from, to] = [columns.left(column - digitsIn(amount) + 1), columns.right(column)];
  const shapes: PlacedShape[] = [];
  const labels: PlacedLabel[] = [];
  function write(label: PictureLabel | undefined, on: number, slidesBy?: Point): void {
    if (label && on >= rolled)
      labels.push({ ...columns.place(label, column, rowAt(on)), slidesBy });
  }

  const comesDown = rolled === 0 && column < written;
  write(broughtDown ?? amount, row, comesDown ? [0, rowAt(-1) - rowAt(row)] : undefined);
  write(taken, row + 1);
  write(left, row + 2);
  if (taken && row + 1 >= rolled) {
    const y = rowAt(row + 1);
    const minus = stroke([from - 0.65 * columns.points, y], [from - 0.25 * columns.points, y]);
    shapes.push({ d: minus, state: unmarked(taken.state), weight: 2 });
    if (left)
      shapes.push({
        d: stroke([from, y + pitch / 2], [to, y + pitch / 2]),
        state: unmarked(left.state),
      });
  }
  if (comesDown && broughtDown?.state === 'new') {
    const tip: Point = [(columns.left(column) + to) / 2, rowAt(row) - pitch / 2 - 3];
    const d = [stroke([tip[0], rowAt(-1) + pitch / 2], tip), arrowhead(tip, 180, 6)];
    shapes.push({ d, stroke: 'annotation' });
  }
  return { shapes, labels };
}

/** `y` is the middle of the dividend, of which `written` digits are shown. */
export function subtractionMarks(
  { stages, inUse }: DivisionPicture,
  columns: Columns,
  y: number,
  written: number,
  room: Room
): Marks & { readonly bottom: number } {
  // A first amount that is not all in the dividend gets a row of its own.
  const amountRows = [stages[0].column < written ? -1 : 0];
  for (const { taken } of stages)
    amountRows.push(amountRows[amountRows.length - 1] + (taken ? 2 : 0));
  const rows = amountRows[stages.length] + 1;

  const least = columns.rowHeight - LABEL_PADDING.down;
  const spare = room.height - y - columns.rowHeight / 2;
  const shown =
    rows * least <= spare ? rows : rowsInView(rows, Math.floor((spare - TEAR) / least), room);
  const tear = shown < rows ? TEAR : 0;
  const pitch = Math.max(
    least,
    Math.min(columns.rowHeight + 1, Math.floor((spare - tear) / shown))
  );
  const rolled = Math.max(0, amountRows[inUse.stage + 1] + 1 - shown);
  const rowAt = (row: number): number =>
    row < 0 ? y : y + (rolled > 0 ? tear : 0) + (row - rolled + 1) * pitch;
  const sheet = { columns, pitch, rolled, written, rowAt };

  const { column, amount, taken, band: inBand } = stages[inUse.stage];
  const from = columns.left(column - digitsIn(amount) + 1);
  const size = { width: columns.right(column) - from, height: (taken ? 2 : 1) * pitch };
  const teeth = Math.floor((columns.right(column) - columns.left(0)) / TEAR) + 1;
  const zigzag = each(teeth, (at): Point => [
    columns.left(0) + at * TEAR,
    y + pitch / 2 + (at % 2) * (TEAR / 2),
  ]);
  const marks = stages.map((stage, at) => stageMarks(stage, amountRows[at], sheet));
  return {
    bottom: y + tear + shown * pitch + columns.rowHeight / 2,
    shapes: [
      band(inBand, [from, Math.max(1, rowAt(amountRows[inUse.stage]) - pitch / 2)], size),
      { d: rolled > 0 ? stroke(...zigzag) : '', stroke: 'edge', weight: 1 },
      ...marks.flatMap(({ shapes }) => shapes),
    ],
    labels: marks.flatMap(({ labels }) => labels),
  };
}
