/** An equation on a balance, which tips while only one side has been changed. */
import type { BalancePicture, Pan } from '@/types/moves';

import { total } from '../../lineScale';
import { disc, type Point, stroke } from '../../paths';
import { type Drawing, type PlacedLabel, type PlacedShape, type Room, type Size } from '../drawing';
import { crossing, roundedBox } from '../marks';
import { placeSlot, slotSize } from './slots';

const LIP = 7;
const POST = 14;
const PIVOT = 22;
const TILT = 8;
const BETWEEN_PANS = 12;
const GAP = 3;
/** In ems. A wider balance would part the two sides too far. */
const WIDEST = 21;

type Layer = Pick<Drawing, 'shapes' | 'labels'>;

/** What lies on a pan, placed from the middle of its floor. */
interface Contents extends Size {
  /** The room that it needs under the beam. */
  readonly below: number;
  place(floor: Point): Layer;
}

/** The load is a block, with the change above it. While it is marked, the mark is its block. */
function asBlock({ load, change }: Pan, room: Room): Contents {
  const [block, above] = [load, change].map((slot) => slotSize(slot, room));
  const sizes = load.map((label) => room.sizeOf(label));
  return {
    width: Math.max(block.width, above.width),
    height: block.height + GAP + above.height,
    below: 0,
    place: ([x, y]) => ({
      shapes: sizes.map((size, at) => ({
        d: roundedBox([x - size.width / 2, y - size.height], size),
        state: load[at].state === 'plain' ? 'plain' : 'absent',
        fill: 'accentSoft',
        stroke: 'accent',
      })),
      labels: [
        ...load.flatMap((label, at) => placeSlot([label], [x, y - sizes[at].height / 2])),
        ...placeSlot(change, [x, y - block.height - GAP - above.height / 2]),
      ],
    }),
  };
}

function placeCounters({ counters }: Pan, [x, y]: Point, cell: number): Layer {
  const placed = counters.flatMap((row, level) =>
    row.map((counter, index) => {
      const at: Point = [
        x + (index + 0.5 - counters[0].length / 2) * cell,
        y - (level + 0.5) * cell,
      ];
      return { ...counter, at };
    })
  );
  const side = cell - 2;
  const stayingFirst = [...placed].sort((a, b) => Number(a.gone) - Number(b.gone));
  return {
    shapes: stayingFirst.flatMap((counter): PlacedShape[] => {
      const { at, state, gone, label } = counter;
      const d = label
        ? roundedBox([at[0] - side / 2, at[1] - side / 2], { width: side, height: side })
        : disc(at, 0.4 * cell);
      if (!gone) return [{ d, state, fill: label ? 'accentSoft' : 'accent', stroke: 'accent' }];
      const stroked = crossing(counter, at, { width: 0.8 * cell, height: 0.8 * cell });
      return [
        { d, state, fill: 'secondAmount', stroke: 'secondAmountEdge', keepsColours: true },
        { ...stroked, stroke: 'ink', keepsColours: true },
      ];
    }),
    labels: placed.flatMap(({ label, at }): PlacedLabel[] =>
      label ? [{ ...label, at, colour: 'accent' }] : []
    ),
  };
}

/** The load is counted out, and written under the beam, where it cannot pass for more load. */
function asCounters(pan: Pan, room: Room): Contents {
  const [load, change] = [pan.load, pan.change].map((slot) => slotSize(slot, room));
  const cell = load.height - 3;
  const width = Math.max(pan.counters[0].length * cell, load.width + change.width);
  return {
    width,
    height: pan.counters.length * cell + GAP,
    below: 2 * TILT + load.height,
    place([x, y]) {
      const { shapes, labels } = placeCounters(pan, [x, y], cell);
      const join: Point = [x + (load.width - change.width) / 2, y + POST + TILT + load.height / 2];
      const written = [
        ...placeSlot(pan.load, join, { align: 'right' }),
        ...placeSlot(pan.change, join, { align: 'left' }),
      ];
      return { shapes, labels: [...labels, ...written] };
    },
  };
}

export function drawBalance({ pans, tilt }: BalancePicture, room: Room): Drawing {
  const contents = pans.map((pan) => (pan.counters.length > 0 ? asCounters : asBlock)(pan, room));
  const needed = contents.map(({ width }) => width + 2 * LIP);
  const half = (Math.min(room.width, WIDEST * room.points) - BETWEEN_PANS) / 2;
  const equal = Math.max(half, ...needed);
  // A long side takes room from a short one only once its text is as small as it may be.
  const widths = room.tight && 2 * equal + BETWEEN_PANS > room.width ? needed : [equal, equal];
  const width = total(widths) + BETWEEN_PANS;
  const level = TILT + Math.max(...contents.map(({ height }) => height)) + 2;
  const floors: Point[] = [
    [widths[0] / 2, level + tilt * TILT],
    [width - widths[1] / 2, level - tilt * TILT],
  ];

  const dishes = floors.map(([x, y], side) => {
    const reach = widths[side] / 2 - 2;
    return stroke(
      [x - reach, y - LIP],
      [x - reach + 5, y],
      [x + reach - 5, y],
      [x + reach, y - LIP]
    );
  });
  const [left, right] = floors;
  const beam = stroke(left, [left[0], left[1] + POST], [right[0], right[1] + POST], right);
  const [x, y] = [(left[0] + right[0]) / 2, level + POST + 2];
  const pivot = stroke([x, y], [x + 14, y + PIVOT - 2], [x - 14, y + PIVOT - 2]);
  const layers = contents.map(({ place }, side) => place([floors[side][0], floors[side][1] - 2]));
  return {
    width,
    height: y + Math.max(PIVOT, ...contents.map(({ below }) => below)),
    shapes: [
      { d: [...dishes, beam], weight: 3 },
      { d: `${pivot}z`, fill: 'quiet', stroke: 'quiet' },
      ...layers.flatMap(({ shapes }) => shapes),
    ],
    labels: layers.flatMap(({ labels }) => labels),
  };
}
