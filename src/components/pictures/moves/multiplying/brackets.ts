/** Labelled brackets around a drawing that is cut into columns and rows. */
import type { Bracket } from '@/types/moves';

import { total } from '../../lineScale';
import { each, type Point, stroke } from '../../paths';
import { type Drawing, type Room, unmarked } from '../drawing';
import { largestOf, middleOf, type Span } from './parts';

type Side = Bracket['side'];

/** From the drawing to a bracket's tips, to its back, and to its label. */
const TIPS = 3;
const BACK = 7;
const LABEL = 9;

const isUpright = (side: Side): boolean => side === 'left' || side === 'right';

export interface Brackets extends Record<Side, number> {
  /** `corner` is the drawing's top left, where heads stand before its first column and row. */
  around(
    columns: readonly Span[],
    rows: readonly Span[],
    corner?: Point
  ): Pick<Drawing, 'shapes' | 'labels'>;
}

/** The margin that they need on each side, and a way to place them. */
export function measureBrackets(brackets: readonly Bracket[], room: Room): Brackets {
  function thickness(some: readonly Bracket[]): number {
    if (some.length === 0) return 0;
    const { width, height } = largestOf(
      some.map(({ label }) => label),
      room
    );
    return LABEL + (isUpright(some[0].side) ? width : height);
  }
  const deepest = Math.max(0, ...brackets.map(({ depth }) => depth));
  const reach = (side: Side, depths: number = deepest + 1): number =>
    total(
      each(depths, (at) =>
        thickness(brackets.filter((one) => one.side === side && one.depth === at))
      )
    );

  const around: Brackets['around'] = (columns, rows, corner = [columns[0][0], rows[0][0]]) => {
    const placed = brackets.map((bracket) => {
      const { side, from, to, depth, label } = bracket;
      const [spans, across, near] = isUpright(side)
        ? [rows, columns, corner[0]]
        : [columns, rows, corner[1]];
      const [edge, away] =
        side === 'left' || side === 'top' ? [near, -1] : [across[across.length - 1][1], 1];
      const base = edge + away * reach(side, depth);
      const point = (along: number, out: number): Point =>
        isUpright(side) ? [base + away * out, along] : [along, base + away * out];
      const [start, end] = [spans[from][0] + 2, spans[to][1] - 2];
      const d = stroke(point(start, TIPS), point(start, BACK), point(end, BACK), point(end, TIPS));
      return {
        shape: { d, state: unmarked(label.state), stroke: 'quiet' as const },
        label: { ...label, at: point(middleOf([start, end]), (LABEL + thickness([bracket])) / 2) },
      };
    });
    return { shapes: placed.map(({ shape }) => shape), labels: placed.map(({ label }) => label) };
  };
  return {
    top: reach('top'),
    bottom: reach('bottom'),
    left: reach('left'),
    right: reach('right'),
    around,
  };
}
