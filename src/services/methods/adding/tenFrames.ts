/** Adding and taking away within 20: seen at once, or by way of ten. */
import { type Fact, fact, type MethodPlan, missingSecond, say, whole } from '../builders';
import { cellsFrom, FRAME, type FrameMove, onFrames } from './framePicture';
import { biggerFirst, firstMove, lastMove, splitMove, type Sum } from './sum';

export const countsIn = ({ a, b }: Sum): number[] => [a.numerator, b.numerator].map(Number);

export const countFact = (a: number, operator: Sum['operator'], b: number): Fact =>
  fact(whole(a), operator, whole(b));

/** Fills the first frame from the top of the second. */
export function together(first: number, second: number): number[] {
  const moved = Math.min(second, FRAME - first);
  return [...cellsFrom(0, first), ...cellsFrom(FRAME, second - moved), ...cellsFrom(first, moved)];
}

const splitCount = (count: number, first: number): FrameMove['move'] =>
  splitMove(String(count), [first, count - first].map(String), 1);

const tenAndMore = (sum: Sum, more: number): FrameMove => ({
  move: lastMove(sum, {
    sentence: say('moves.adding.frames.tenAndMore', { more }),
    question: say('moves.adding.frames.askAll'),
    fact: countFact(FRAME, 'add', more),
  }),
});

function addingMoves(sum: Sum, big: number, small: number): FrameMove[] {
  const cells = cellsFrom(0, big + small);
  const [gap, rest] = [FRAME - big, big + small - FRAME];
  if (rest <= 0) {
    const sentence = say(`moves.adding.frames.${rest === 0 ? 'fill' : 'together'}`);
    const question = say('moves.adding.frames.askAll');
    return [{ move: lastMove(sum, { sentence, question }), cells }];
  }
  if (gap === 0) return [tenAndMore(sum, rest)];
  if (gap < 0) {
    const ones = {
      sentence: say('moves.adding.frames.ones.add', { size: small }),
      question: say('moves.adding.frames.askOnes'),
      fact: countFact(big - FRAME, 'add', small),
    };
    return [{ move: ones, cells }, tenAndMore(sum, rest)];
  }
  const needs = {
    sentence: say('moves.adding.frames.needs', { number: big, gap }),
    question: say('moves.adding.frames.askNeeds'),
    fact: missingSecond(whole(big), 'add', whole(gap)),
  };
  return [
    { move: needs, marked: cellsFrom(big, gap) },
    { move: splitCount(small, gap), cells: together(big, small) },
    tenAndMore(sum, rest),
  ];
}

export function addOnFrames(sum: Sum): MethodPlan {
  const ordered = biggerFirst(sum);
  const [first, second] = countsIn(ordered);
  const sentence =
    ordered === sum
      ? say('moves.adding.frames.both', { first, second })
      : say('moves.adding.startBigger', { start: first });
  return onFrames('moves.adding.name.frames', {
    sum,
    counts: [first, second],
    moves: [{ move: firstMove(sum, sentence) }, ...addingMoves(sum, first, second)],
  });
}

function takingMoves(sum: Sum, all: number, taken: number): FrameMove[] {
  const [ones, left] = [all - FRAME, all - taken];
  const question = say('moves.adding.frames.askLeft');
  const fullTen = cellsFrom(0, FRAME);
  const takeRest = (size: number, firstCell: number): FrameMove => ({
    move: lastMove(sum, {
      sentence: say('moves.adding.frames.crossRest', { size }),
      question,
      fact: countFact(left + size, 'subtract', size),
    }),
    crossed: cellsFrom(firstCell, size),
  });

  if (ones <= 0 || [all, ones, FRAME].includes(taken)) {
    const sentence = say('moves.adding.frames.cross', { size: taken });
    const crossed = taken === FRAME ? fullTen : cellsFrom(left, taken);
    return [{ move: lastMove(sum, { sentence, question }), crossed }];
  }
  if (taken < ones) {
    const fromOnes = {
      sentence: say('moves.adding.frames.ones.subtract', { size: taken }),
      question: say('moves.adding.frames.askOnes'),
      fact: countFact(ones, 'subtract', taken),
    };
    return [{ move: fromOnes, crossed: cellsFrom(left, taken) }, tenAndMore(sum, left - FRAME)];
  }
  if (taken > FRAME) {
    const sentence = say('moves.adding.frames.crossTen');
    const rest = taken - FRAME;
    return [
      { move: splitCount(taken, FRAME), marked: [...fullTen, ...cellsFrom(all - rest, rest)] },
      { move: { sentence, question, fact: countFact(all, 'subtract', FRAME) }, crossed: fullTen },
      takeRest(rest, all - rest),
    ];
  }
  const toTen = {
    sentence: say('moves.adding.frames.downToTen', { size: ones }),
    question: say('moves.adding.frames.askDownToTen'),
    fact: missingSecond(whole(all), 'subtract', whole(ones)),
  };
  return [
    { move: toTen, crossed: cellsFrom(FRAME, ones) },
    { move: splitCount(taken, ones), marked: cellsFrom(left, taken - ones) },
    takeRest(taken - ones, left),
  ];
}

export function takeOnFrames(sum: Sum): MethodPlan {
  const [all, taken] = countsIn(sum);
  const start = firstMove(sum, say('moves.adding.frames.start', { start: all }));
  const moves = [{ move: start }, ...takingMoves(sum, all, taken)];
  return onFrames('moves.adding.name.frames', { sum, counts: [all], moves });
}
