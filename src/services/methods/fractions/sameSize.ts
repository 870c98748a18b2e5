/** Adding and subtracting fractions: make the pieces one size, then count them. */
import { listOf, plus, repeated, type WrittenNumber } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';

import {
  type AdditiveOperator,
  type MethodPlan,
  say,
  type Sayable,
  withoutEmpty,
} from '../builders';
import { inWriting, type WrittenMove } from './inWriting';
import { shownIf } from './labels';
import {
  allPieces,
  amountAfter,
  askPieces,
  asWholesAndPieces,
  commonSize,
  cutInto,
  makeWholes,
  mixedNumber,
  movesOf,
  named,
  type Pieces,
  piecesOf,
  simplified,
  stage,
  type Stage,
} from './pieces';
import { fitsStrips, onStrips } from './strips';

const NAME = 'moves.fractions.name.sameSize';
const MOST_LISTED = 5;

/** Why twelfths: where the two bottoms' times tables meet. */
const findCommonSize = (first: bigint, second: bigint, size: bigint): WrittenMove => ({
  sentence: say('moves.fractions.tablesMeet', { first, second, size }),
  question: say('moves.fractions.ask.tablesMeet', { first, second }),
  finds: String(size),
  line: (found) => listOf([first, second].map((own) => `${own}*${size / own}=${found}`)),
});

/** A times table's name, and its numbers below the one where it meets the other. */
function tableBefore(meeting: bigint, step: bigint): Sayable[] {
  const all = repeated(step, meeting / step - 1n).map((_, at) => step * BigInt(at + 1));
  const listed =
    all.length > MOST_LISTED
      ? [...all.slice(0, MOST_LISTED - 2), { text: '…' }, meeting - step]
      : all;
  return [say('moves.fractions.table', { step }), ...listed];
}

/** Exchanges until there are enough pieces, and enough wholes, to take from. */
function exchange(start: Pieces, taken: Pieces): Stage[] {
  const { wholes, count, size, text } = start;
  if (wholes < taken.wholes) return [makeWholes(start, taken.wholes - wholes)];
  if (count >= taken.count) return [];
  const broken = (taken.count - count + size - 1n) / size;
  const sentence = say('moves.fractions.breakWholes', { count: Number(broken), ...named(size) });
  const amount = mixedNumber(wholes - broken, count + broken * size, size);
  return [stage(text, amount, sentence, askPieces(size))];
}

/** `part` is only wholes, or only pieces. Wholes are drawn before pieces. */
function combine(start: Pieces, operator: AdditiveOperator, part: Pieces): Stage {
  const { size } = start;
  const way = operator === 'add' ? 1n : -1n;
  const amount = mixedNumber(
    start.wholes + way * part.wholes,
    start.count + way * part.count,
    size
  );
  const [kept, cutAs] = operator === 'add' ? [start, amount] : [amount, start];
  const isWholes = part.wholes > 0n;
  const sentence = isWholes
    ? say(`moves.fractions.wholes.${operator}`, { count: Number(part.wholes) })
    : say(`moves.fractions.pieces.${operator}`, { number: part.count, ...named(size) });
  const sum = start.text + KEY_SIGNS[operator] + part.text;
  const question = say(`moves.fractions.ask.${operator}`);
  const behind = isWholes ? kept.count : 0n;
  return {
    ...stage(sum, amount, sentence, question, isWholes ? 'wholes' : 'top'),
    cutAs,
    shading: () => [
      [allPieces(kept) - behind, 'first'],
      [allPieces(part), operator === 'add' ? 'second' : 'gone'],
      [behind, 'first'],
    ],
  };
}

/** The stages of each amount: the pieces go first, then the wholes. What is used fades from the second. */
function workOut(first: Pieces, operator: AdditiveOperator, second: Pieces): Stage[][] {
  const { wholes, count, size } = second;
  const working = operator === 'subtract' ? exchange(first, second) : [];
  const using: Stage[] = [];
  for (const part of [mixedNumber(0n, count, size), mixedNumber(wholes, 0n, size)]) {
    if (allPieces(part) === 0n) continue;
    const next = combine(amountAfter(first, working), operator, part);
    const waiting = (wholes - part.wholes) * size;
    working.push(next);
    using.push({
      move: next.move,
      amount: second,
      shading: () => [
        [waiting, 'second'],
        [allPieces(second) - waiting, 'empty'],
      ],
    });
  }
  return [[...working, ...simplified(amountAfter(first, working))], using];
}

function sizesOf(pair: readonly Pieces[]): 'same' | 'different' | 'withWholes' {
  if (pair.some(({ count }) => count === 0n)) return 'withWholes';
  return pair[0].size === pair[1].size ? 'same' : 'different';
}

/** `b` is more than zero, and the answer is not negative. */
export function bySameSizePieces(
  a: WrittenNumber,
  operator: AdditiveOperator,
  b: WrittenNumber
): MethodPlan {
  const pair = [a, b].map(piecesOf);
  const size = commonSize(pair[0], pair[1]);
  const most = operator === 'add' ? plus(a.value, b.value) : a.value;
  const drawn = fitsStrips(pair, size, [most, b.value]);
  const sign = KEY_SIGNS[operator];

  const written = pair.map(asWholesAndPieces);
  const cut = pair.map((start, at) => cutInto(amountAfter(start, written[at]), size, drawn));
  const [first, second] = pair.map((own) =>
    mixedNumber(own.wholes, (own.count * size) / own.size, size)
  );
  const worked = workOut(first, operator, second);
  const meeting = cut.flat().length === 2 && findCommonSize(pair[0].size, pair[1].size, size);
  const moves = withoutEmpty<WrittenMove>(
    { sentence: say(`moves.fractions.sizes.${sizesOf(pair)}`) },
    ...movesOf(written.flat()),
    meeting,
    ...movesOf([...cut.flat(), ...worked[0]])
  );
  const sum = a.plain + sign + b.plain;
  if (!drawn) return inWriting(NAME, sum, moves);

  const [top, bottom] = pair.map((start, at) => ({
    start,
    stages: [...written[at], ...cut[at], ...worked[at]],
  }));
  return onStrips(NAME, sum, moves, [top, { ...bottom, sign, fill: 'second' }], (now) => {
    if (!meeting) return [];
    const until = worked[0][0].move;
    return pair.map((own) => [
      ...tableBefore(size, own.size).map((entry) =>
        shownIf(now.reached(meeting), now.label(entry, undefined, until))
      ),
      now.found(meeting, undefined, until),
    ]);
  });
}
