/** Doubles, near doubles and halves, seen as pairs on ten-frames. */
import { type MethodPlan, say } from '../builders';
import { cellsFrom, FRAME, type FrameMove, onFrames } from './framePicture';
import { firstMove, lastMove, splitMove, type Sum } from './sum';
import { countFact, countsIn } from './tenFrames';

/** The numbers are below ten, and equal or one apart. */
export function byDoubling(sum: Sum): MethodPlan {
  const counts = countsIn(sum);
  const [first, second] = counts;
  const half = Math.min(first, second);
  const arranged = (
    cellOf: (side: number, at: number) => number,
    extra: number | null = null
  ): FrameMove['cells'] =>
    counts.flatMap((count, side) =>
      cellsFrom(0, count).map((at) => (at < half ? cellOf(side, at) : extra))
    );
  const inPairs = (side: number, at: number): number => 2 * at + side;
  const pair = {
    sentence: say('moves.adding.doubles.pair', { half }),
    question: say('moves.adding.doubles.ask', { half }),
    fact: countFact(half, 'add', half),
  };

  if (first === second) {
    const start = firstMove(sum, say('moves.adding.doubles.same'));
    const moves = [{ move: start }, { move: lastMove(sum, pair), cells: arranged(inPairs) }];
    return onFrames('moves.adding.name.double', { sum, counts, moves });
  }

  const aside = {
    ...splitMove(String(half + 1), [String(half), '1'], 0),
    sentence: say('moves.adding.doubles.aside'),
  };
  const oneMore = lastMove(sum, {
    sentence: say('moves.adding.doubles.oneMore'),
    question: say('moves.adding.frames.askAll'),
    fact: countFact(2 * half, 'add', 1),
  });
  const moves = [
    { move: firstMove(sum, say('moves.adding.doubles.near')) },
    { move: aside, cells: arranged((side, at) => side * FRAME + at) },
    { move: pair, cells: arranged(inPairs) },
    { move: oneMore, cells: arranged(inPairs, 2 * half) },
  ];
  return onFrames('moves.adding.name.nearDouble', { sum, counts, moves });
}

/** The first number is double the second, and at most 20. */
export function byHalving(sum: Sum): MethodPlan {
  const [all, half] = countsIn(sum);
  const start = firstMove(sum, say('moves.adding.doubles.isDouble', { all, half }));
  const cross = lastMove(sum, {
    sentence: say('moves.adding.doubles.halve'),
    question: say('moves.adding.frames.askLeft'),
  });
  const crossed = cellsFrom(0, half).map((pair) => 2 * pair + 1);
  const moves = [{ move: start }, { move: cross, crossed }];
  return onFrames('moves.adding.name.double', { sum, counts: [all], moves });
}
