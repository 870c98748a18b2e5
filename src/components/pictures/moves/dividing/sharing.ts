/** A pile of counters in fives, above the groups that they are dealt into in pairs. */
import type { SharingPicture } from '@/types/moves';

import { total } from '../../lineScale';
import { disc, each, type Point, wedge } from '../../paths';
import type { Drawing, PlacedShape, Room } from '../drawing';
import { roundedBox } from '../marks';

const EDGE = 2;
const GROUP_PADDING = 2;
const GROUP_GAP = 3;
/** Between the pile and the groups, and after each five in the pile. */
const PILE_GAP = 12;
const FIVES_GAP = 5;
const SHELF_GAP = 6;
const LEAST_PITCH = 9;
/** Counters in a row of the pile, and rows of groups. The one with the largest counters is used. */
const LAYOUTS = [10, 20].flatMap((inRow) => [1, 2].map((shelves) => [inRow, shelves]));

const COUNTER = { fill: 'firstAmount', stroke: 'accent', weight: 1.2 } as const;

interface Table {
  readonly width: number;
  readonly height: number;
  readonly radius: number;
  readonly labelAt: Point;
  inPile(index: number): Point;
  inGroup(group: number, index: number): Point;
  outline(group: number): string;
}

function tableFor({ groups, pile, rounds, left, cutting }: SharingPicture, room: Room): Table {
  const dealt = total(rounds.map((round) => round.each));
  const count = dealt * groups + left.count;
  const groupRows = Math.max(1, Math.ceil((dealt + (cutting ? 1 : 0)) / 2));
  const label = room.sizeOf(pile[0]);
  const around = 2 * GROUP_PADDING;

  const [{ inRow, rows, gaps, across, shelves, pitch }] = LAYOUTS.map(([most, shelves]) => {
    const inRow = Math.max(1, Math.min(most, count));
    const rows = Math.max(1, Math.ceil(count / inRow));
    const gaps = Math.ceil(inRow / 5) * FIVES_GAP;
    const across = Math.ceil(groups / shelves);
    const down = room.height - PILE_GAP - shelves * (around + SHELF_GAP) - EDGE;
    const fitting = Math.min(
      2 * room.points,
      (room.width - label.width - gaps - 2 * EDGE) / inRow,
      ((room.width - 2 * EDGE) / across - GROUP_GAP - around) / 2.2,
      down / (rows + shelves * groupRows),
      (down - label.height) / (shelves * groupRows)
    );
    return {
      inRow,
      rows,
      gaps,
      across,
      shelves,
      pitch: Math.max(LEAST_PITCH, Math.floor(fitting)),
    };
  })
    .filter((layout) => layout.shelves === 1 || groups > 5)
    .sort((a, b) => b.pitch - a.pitch || a.shelves - b.shelves || a.rows - b.rows);

  const group = { width: 2 * pitch + around, height: groupRows * pitch + around };
  const pileWidth = label.width + gaps + inRow * pitch;
  const pileHeight = Math.max(label.height, rows * pitch);
  const width = Math.max(room.width, pileWidth, across * (group.width + GROUP_GAP));
  const pileLeft = (width - pileWidth) / 2 + label.width;
  const pileTop = EDGE + (pileHeight - rows * pitch) / 2;
  const shelfAt = (shelf: number): number =>
    EDGE + pileHeight + PILE_GAP + shelf * (group.height + SHELF_GAP);
  const stride = Math.min((width - 2 * EDGE) / across, group.width + pitch);
  const leftOf = (at: number): number =>
    width / 2 + ((at % across) - (across - 1) / 2) * stride - group.width / 2;
  const topOf = (at: number): number => shelfAt(Math.floor(at / across));
  return {
    width,
    height: shelfAt(shelves),
    radius: 0.4 * pitch,
    labelAt: [pileLeft - label.width / 2, EDGE + pileHeight / 2],
    inPile: (index) => [
      pileLeft +
        ((index % inRow) + 0.5) * pitch +
        (Math.floor((index % inRow) / 5) + 1) * FIVES_GAP,
      pileTop + (Math.floor(index / inRow) + 0.5) * pitch,
    ],
    inGroup: (at, index) => [
      leftOf(at) + GROUP_PADDING + ((index % 2) + 0.5) * pitch,
      topOf(at) + GROUP_PADDING + (groupRows - Math.floor(index / 2) - 0.5) * pitch,
    ],
    outline: (at) => roundedBox([leftOf(at), topOf(at)], group),
  };
}

export function drawSharing(picture: SharingPicture, room: Room): Drawing {
  const { groups, pile, rounds, left, cutting, answer } = picture;
  const { width, height, radius, labelAt, inPile, inGroup, outline } = tableFor(picture, room);
  const inEach = (some: SharingPicture['rounds']): number => total(some.map((round) => round.each));
  const dealt = inEach(rounds);
  const waiting = groups * inEach(rounds.filter(({ state }) => state === 'absent'));
  const piled = each(groups * dealt + left.count, (at) => disc(inPile(at), radius));
  const pieces = (centre: Point, count: number): string[] =>
    each(count, (at) => wedge(centre, radius, (360 * at) / groups, 360 / groups));
  const slidesBy: Point = [0, -height / 3];

  const counters = rounds.map((round, at): PlacedShape => {
    const before = inEach(rounds.slice(0, at));
    const d = each(groups, (group) =>
      each(round.each, (index) => disc(inGroup(group, before + index), radius))
    );
    return { ...COUNTER, state: round.state, d: d.flat(), slidesBy };
  });
  const cut: PlacedShape[] = cutting
    ? [
        {
          ...COUNTER,
          ...cutting.cuts,
          weight: 0.8,
          d: each(left.count, (at) => pieces(inPile(at), groups)).flat(),
        },
        {
          ...COUNTER,
          ...cutting.pieces,
          weight: 0.8,
          d: each(groups, (group) => pieces(inGroup(group, dealt), left.count)).flat(),
          slidesBy,
        },
      ]
    : [];
  return {
    width,
    height,
    shapes: [
      { d: piled, stroke: 'hairline', weight: 1 },
      { d: each(groups, outline), stroke: 'edge' },
      { ...answer, d: outline(0), fill: 'card' },
      { ...COUNTER, d: piled.slice(left.count, left.count + waiting) },
      ...counters,
      { ...COUNTER, state: left.state, d: piled.slice(0, left.count) },
      ...cut,
    ],
    labels: pile.map((label) => ({ ...label, at: labelAt })),
  };
}
