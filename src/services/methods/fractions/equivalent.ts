/** Equivalent fractions: the same amount in other pieces. */
import {
  inTurn,
  parseNumber,
  type Rational,
  roughSize,
  writeNumeral,
  type WrittenNumber,
} from '@/services/numbers';
import type { CutWhole, PictureLabel } from '@/types/moves';

import {
  equation,
  type MethodPlan,
  missingSecond,
  type MovePlan,
  planMethod,
  say,
  shownIn,
  whole,
  wrapMethod,
} from '../builders';
import { beforeAndAfter, shownIf } from './labels';
import {
  askPieces,
  asOneFraction,
  asWritten,
  mixedNumber,
  movesOf,
  type Pieces,
  piecesOf,
  simplified,
  stage,
  type Stage,
} from './pieces';
import { stripsAt } from './strips';

/** Their strips stand side by side. */
const MOST_WHOLES = 5;
const MOST_PIECES_IN_LINE = 60;

/** The move before a change of size, which finds what to multiply or divide by. */
function findFactor(from: Pieces, to: Pieces): MovePlan | undefined {
  if (to.size === from.size) return undefined;
  if (to.size < from.size) {
    const values = { top: from.count, bottom: from.size, factor: from.size / to.size };
    return { sentence: say('moves.fractions.equivalent.inTable', values) };
  }
  return {
    sentence: say('moves.fractions.equivalent.bottoms'),
    question: say('moves.fractions.equivalent.askFactor'),
    fact: missingSecond(whole(from.size), 'multiply', whole(to.size / from.size)),
  };
}

function withArrows(
  name: 'simplify' | 'equivalent' | 'sameTops',
  start: Pieces,
  changes: readonly Stage[],
  value: Rational
): MethodPlan {
  const amounts = [start, ...changes.map(({ amount }) => amount)];
  const stages = changes.map((own, at) => ({ ...own, lead: findFactor(amounts[at], own.amount) }));
  const opening: MovePlan = { sentence: say(`moves.fractions.equivalent.start.${name}`) };
  const moves = [opening, ...movesOf(stages)];
  const drawn =
    roughSize(value) <= MOST_WHOLES &&
    amounts.every(
      ({ size }) => Number(size) * Math.max(1, Math.ceil(roughSize(value))) <= MOST_PIECES_IN_LINE
    );

  return planMethod(`moves.fractions.name.${name}`, moves, (now) => {
    const { before, after } = beforeAndAfter(now, opening, start, stages);
    const factor: PictureLabel[] = [];
    const wanted: PictureLabel[] = [];
    stages.forEach(({ lead, move, amount }, at) => {
      const until = moves[moves.indexOf(move) + 1];
      const topless = now.label(`?|${amount.size}`, undefined, move);
      if (name === 'sameTops') wanted.push(topless);
      if (lead?.fact) {
        factor.push({ ...now.found(lead, undefined, until), sign: '*' });
        wanted.push(shownIf(now.reached(lead), topless));
      } else if (lead) {
        factor.push({ ...now.label(amounts[at].size / amount.size, lead, until), sign: '/' });
      }
    });
    const right = [...after, ...wanted];
    const second = (): CutWhole[] =>
      stripsAt(now, { start, stages }).map((strip) =>
        now.reached(stages[0].move) ? strip : { ...strip, state: 'absent' }
      );
    return {
      kind: 'equivalent',
      before,
      equals: shownIf(shownIn(right).length > 0, now.label('=')),
      after: right,
      factor,
      rows: drawn ? [stripsAt(now, { start, stages: [] }), second()] : [],
      says: say('moves.fractions.says.equivalent', {
        amounts: inTurn(shownIn([...before, ...right])),
      }),
    };
  });
}

export function bySimplifying(number: WrittenNumber): MethodPlan {
  const bare = parseNumber(number.figures);
  const start = piecesOf(bare);
  const stages = simplified(start);
  if (stages.length === 0) {
    const plainest = mixedNumber(start.wholes, start.count, start.size);
    stages.push(stage(start.text, plainest, say('moves.fractions.moreSimply')));
  }
  const plan = withArrows('simplify', start, stages, bare.value);
  if (bare.plain === number.plain) return plan;
  const putBack: MovePlan = {
    sentence: say('moves.fractions.equivalent.signBack'),
    question: say('moves.signs.askSigned'),
    fact: equation(number.plain, writeNumeral({ ...number, figures: plan.result }).plain),
    note: (found) => `${number.plain}=${found}`,
  };
  const leaveOut = { sentence: say('moves.fractions.equivalent.signAside'), note: number.plain };
  return wrapMethod([leaveOut], plan, [putBack]);
}

/** One size goes into the other, and neither number is negative. */
export function inOtherPieces(from: WrittenNumber, to: WrittenNumber): MethodPlan {
  const [start, end] = [from, to].map(asWritten);
  if (start.size === end.size)
    return withArrows('equivalent', start, asOneFraction(start), to.value);
  const sentence =
    end.size > start.size
      ? say('moves.fractions.topAndBottom.multiply', { factor: end.size / start.size })
      : say('moves.fractions.topAndBottom.divide', { factor: start.size / end.size });
  const question = end.size > 1n ? askPieces(end.size) : undefined;
  return withArrows('equivalent', start, [stage(start.text, end, sentence, question)], to.value);
}

/** Reads the top of `?|4` from an equal fraction in quarters. */
export function byMatchingTops(known: WrittenNumber): MethodPlan {
  const start = asWritten(known);
  const { move, ...matched } = stage(start.text, start, say('moves.fractions.equivalent.sameTops'));
  const finds = { sentence: move.sentence, question: move.question, finds: move.fact?.found };
  return withArrows('sameTops', start, [{ ...matched, move: finds }], known.value);
}
