/** A method on ten-frames, from what each move does to the counters. */
import { inTurn } from '@/services/numbers';
import type { PictureLabel, TenFrameCounter } from '@/types/moves';
import type { KeyTaking } from '@/types/phrase';

import {
  foundBy,
  type MethodPlan,
  type Moment,
  type MovePlan,
  planMethod,
  say,
  shownIn,
} from '../builders';
import { resultOf, type Sum } from './sum';

export const FRAME = 10;

type Cells = readonly TenFrameCounter['cell'][];

export interface FrameMove {
  readonly move: MovePlan;
  /** Where every counter now is, if any has moved. */
  readonly cells?: Cells;
  /** The cells that this move crosses out, and those that it points at. */
  readonly crossed?: readonly number[];
  readonly marked?: readonly number[];
  /** Writes a frame's total, where that is not just its count. */
  readonly worthOf?: (count: number) => string;
}

interface FramePlan {
  readonly sum: Sum;
  /** The counters of each number, from the left. A subtraction has only one. */
  readonly counts: readonly number[];
  readonly moves: readonly FrameMove[];
  readonly place?: number;
  /** The facts on the way, unless given. */
  readonly lines?: (now: Moment) => PictureLabel[];
}

export const cellsFrom = (first: number, count: number): number[] =>
  Array.from({ length: count }, (_, at) => first + at);

const framesFor = (count: number): number => Math.ceil(count / FRAME);

/** The counters after each move. Each number starts in frames of its own. */
function countersAfter({ counts: [first, second = 0], moves }: FramePlan): TenFrameCounter[][] {
  let counters = [...cellsFrom(0, first), ...cellsFrom(framesFor(first) * FRAME, second)].map(
    (cell, at): TenFrameCounter => ({
      cell,
      amount: at < first ? 'first' : 'second',
      state: 'plain',
    })
  );
  return moves.map(({ cells, crossed = [] }) => {
    counters = counters.map(({ cell, amount, gone }, at) => {
      if (cells && cells[at] !== cell)
        return { cell: cells[at], cameFrom: cell, amount, state: 'new' };
      const goes = cell !== null && crossed.includes(cell);
      return { cell, amount, gone: gone || goes, state: goes ? 'new' : 'plain' };
    });
    return counters;
  });
}

/** What is written under each frame after each move. An empty frame has nothing. */
function totalsAfter(plan: FramePlan, stages: readonly TenFrameCounter[][]): string[][] {
  const frames = plan.counts.reduce((all, count) => all + framesFor(count), 0);
  const result = plan.sum.textOf(resultOf(plan.sum));
  return plan.moves.map(({ worthOf = String }, at) => {
    const held = stages[at].flatMap(({ cell, gone }) => (gone ? [] : (cell ?? [])));
    const totals = cellsFrom(0, frames)
      .map((frame) => held.filter((cell) => Math.floor(cell / FRAME) === frame).length)
      .map((count) => (count > 0 ? worthOf(count) : ''));
    // The 10 in 17 would give 17 − 7 away.
    return at === 0 && totals.includes(result) ? totals.fill('') : totals;
  });
}

function totalLabel(now: Moment, move: MovePlan, total: string, before?: string): PictureLabel {
  if (!total) return { state: 'absent', sizedAs: total };
  if (total !== before && total === foundBy(move)) return now.found(move);
  const isUsed = move.fact?.calculation?.operands.includes(total) && total === before;
  return isUsed ? now.marked(now.label(total), move) : now.label(total);
}

export function onFrames(name: KeyTaking, plan: FramePlan): MethodPlan {
  const moves = plan.moves.map(({ move }) => move);
  const stages = countersAfter(plan);
  const texts = totalsAfter(plan, stages);
  const [widest] = texts.flat().sort((a, b) => b.length - a.length);

  return planMethod(name, moves, (now) => {
    const at = Math.max(0, moves.filter(now.reached).length - 1);
    const { move, marked = [] } = plan.moves[at];
    const isCurrent = now.item(move).state === 'new';
    const totals = texts[at].map((total, frame) => ({
      ...totalLabel(now, move, total, texts[at - 1]?.[frame]),
      sizedAs: now.label(widest).sizedAs,
    }));
    const lines = plan.lines?.(now) ?? moves.slice(1, -1).map((middle) => now.fact(middle));
    const [amounts, working] = [inTurn(shownIn(totals)), shownIn(lines)];
    const frames =
      shownIn(totals).length > 0
        ? say('moves.adding.frames.says', { amounts })
        : say('moves.adding.frames.saysAlone');
    return {
      kind: 'tenFrames',
      place: plan.place ?? 0,
      adding: plan.counts.length > 1,
      totals,
      counters: isCurrent
        ? stages[at]
        : stages[at].map(({ cell, amount, gone }) => ({ cell, amount, gone, state: 'plain' })),
      marked: { state: isCurrent ? 'new' : 'absent', cells: marked },
      lines,
      says:
        working.length > 0
          ? say('moves.adding.frames.saysWorking', { frames, lines: inTurn(working) })
          : frames,
    };
  });
}
