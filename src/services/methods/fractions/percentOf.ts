/** A percentage of an amount, built from easy parts beside the 100-square. */
import {
  dividedBy,
  exactText,
  fitsSquare,
  HUNDRED,
  inTurn,
  minus,
  placesOf,
  plus,
  type Rational,
  times,
  type WrittenNumber,
  ZERO,
} from '@/services/numbers';
import type { SquareLine } from '@/types/moves';
import type { Phrase } from '@/types/phrase';
import type { Fill } from '@/types/pictures';

import {
  equation,
  fact,
  type Fact,
  isSame,
  isZero,
  type MethodPlan,
  type Moment,
  type MovePlan,
  planMethod,
  say,
  shownIn,
  totalFact,
} from '../builders';
import { easyParts, isNearlyAll, type PercentLink, routeTo } from './easyPercents';
import { hundredSquare, type ShadedSquares } from './hundredSquare';
import { inWriting } from './inWriting';
import { scalingFact, textLike } from './labels';

const NAME = 'moves.fractions.name.easyParts';
/** Fractions are twice as tall, so only this many found ones fit beside the square. */
const MOST_FRACTIONS = 2;

/** A move that finds one percentage of the amount. */
interface Share {
  readonly rate: Rational;
  readonly sentence: Phrase;
  readonly fact: Fact;
  /** Where its squares start, and their fill. Unless it is `kept`, it only leads to the next share. */
  readonly from?: Rational;
  readonly fill?: Fill;
  readonly kept?: boolean;
}

const percentText = (rate: Rational): string => `${exactText(rate)}%`;

const partAt = (rate: Rational, of: WrittenNumber): Rational =>
  dividedBy(times(rate, of.value), HUNDRED);

const factAround =
  (share: Share) =>
  (found: string): string =>
    share.fact.asked.replace('?', found);

function followLink({ way, from, to }: PercentLink, of: WrittenNumber): Share {
  const by = way === 'multiply' ? dividedBy(to, from) : dividedBy(from, to);
  const [percent, easy] = [to, from].map(percentText);
  const sentences = {
    divide: say('moves.fractions.percent.divide', { percent, by }),
    halve: say('moves.fractions.percent.halve', { percent, easy }),
    multiply: say('moves.fractions.percent.multiply', { percent, by, easy }),
  };
  const operator = way === 'multiply' ? way : 'divide';
  return {
    rate: to,
    sentence: sentences[way],
    fact: scalingFact(partAt(from, of), operator, by, of),
  };
}

function byTakingOff(rate: Rational, of: WrittenNumber): Share[] {
  const rest = minus(HUNDRED, rate);
  const finding = routeTo(rest).map((link): Share => ({
    ...followLink(link, of),
    from: minus(HUNDRED, link.to),
    fill: isSame(link.to, rest) ? 'gone' : 'second',
    kept: isSame(link.to, rest),
  }));
  const sentence = say('moves.fractions.percent.takeOff', { percent: percentText(rest) });
  const left = fact(of.value, 'subtract', partAt(rest, of), textLike(of));
  return [...finding, { rate, sentence, fact: left, from: ZERO, fill: 'first', kept: true }];
}

function byAddingParts(rate: Rational, of: WrittenNumber): Share[] {
  const parts = easyParts(rate);
  const shares: Share[] = [];
  parts.forEach((part, at) => {
    const from = parts.slice(0, at).reduce(plus, ZERO);
    const fill = at % 2 === 0 ? 'first' : 'second';
    for (const link of routeTo(part)) {
      if (!shares.some((known) => isSame(known.rate, link.to)))
        shares.push({ ...followLink(link, of), from, fill, kept: isSame(link.to, part) });
    }
  });
  if (parts.length === 1) return shares;
  const total = totalFact(
    parts.map((part) => partAt(part, of)),
    textLike(of)
  );
  const sentence = say('moves.fractions.percent.total', { percent: percentText(rate) });
  return [...shares, { rate, sentence, fact: total }];
}

function sharesFor(rate: Rational, of: WrittenNumber): Share[] {
  if (!isZero(rate) && !isSame(rate, HUNDRED))
    return isNearlyAll(rate) ? byTakingOff(rate, of) : byAddingParts(rate, of);
  const [amount, part] = [of.value, partAt(rate, of)].map(textLike(of));
  const sentence = say(`moves.fractions.percent.${isZero(rate) ? 'none' : 'all'}`);
  const stated = equation(`${percentText(rate)}*${amount}`, part);
  return [{ rate, sentence, fact: stated, from: ZERO, fill: 'first' }];
}

function shadingAt(
  now: Moment,
  shares: readonly Share[],
  moves: readonly MovePlan[]
): ShadedSquares[] {
  return shares.flatMap(({ rate, from, fill, kept }, at) => {
    const item = now.item(moves[at], kept ? undefined : moves[at + 1]);
    return from && fill ? { ...item, from, to: plus(from, rate), fill } : [];
  });
}

/** Neither number is negative. */
export function byEasyParts(percent: WrittenNumber, of: WrittenNumber): MethodPlan {
  const rate = times(percent.value, HUNDRED);
  const amount = textLike(of)(of.value);
  const shares = sharesFor(rate, of);
  const asMove = (share: Share): MovePlan => ({
    sentence: share.sentence,
    question: say('moves.fractions.percent.ask', { percent: percentText(share.rate) }),
    fact: share.fact,
  });
  const isEndless = (share: Share): boolean =>
    [share.rate, partAt(share.rate, of)].some((value) => placesOf(value) === Infinity);
  const isTall = shares.length > MOST_FRACTIONS && (of.fraction || shares.some(isEndless));

  const sum = say('moves.fractions.of', { share: percent, amount });
  const build = say('moves.fractions.percent.build', { percent });
  if (isTall) {
    return inWriting(NAME, sum, [
      { sentence: build },
      // With no list of percentages in view, naming one could give its amount away.
      ...shares.map((share) => ({
        ...asMove(share),
        question: say('moves.fractions.ask.missing'),
      })),
    ]);
  }

  const opening: MovePlan = {
    sentence: fitsSquare(percent) ? say('moves.fractions.percent.start', { amount }) : build,
    note: sum,
  };
  const moves = shares.map((share) => ({ ...asMove(share), note: factAround(share) }));
  return planMethod(NAME, [opening, ...moves], (now) => {
    const lines = shares.map((share, at): SquareLine => ({
      name: now.guide(percentText(share.rate)),
      amount: [now.found(moves[at])],
      fill: share.kept && fitsSquare(percent) ? share.fill : undefined,
    }));
    const spoken = lines.flatMap((line, at) =>
      shownIn(line.amount).map((part) =>
        say('moves.fractions.says.share', { percent: percentText(shares[at].rate), part })
      )
    );
    const list = [{ name: now.guide('100%'), amount: [now.label(amount)] }, ...lines];
    if (!fitsSquare(percent)) {
      const says = say('moves.written.says', { lines: inTurn([amount, ...spoken]) });
      return { kind: 'unitSquare', lines: list, says };
    }
    return hundredSquare(
      [{ state: 'plain', from: ZERO, to: rate, fill: 'empty' }, ...shadingAt(now, shares, moves)],
      list,
      [amount, ...spoken]
    );
  });
}
