/** Dividing with fractions: how many fit, sharing one out, and flip and multiply. */
import {
  dividedBy,
  highestCommonFactor,
  isCount,
  isWhole,
  LIMITS,
  repeated,
  type WrittenNumber,
} from '@/services/numbers';

import { equation, finding, type MethodPlan, type MovePlan, say } from '../builders';
import { inWriting } from './inWriting';
import { asPlainFractions, multiplyAcross } from './multiply';
import {
  allPieces,
  amountAfter,
  asOneFraction,
  commonSize,
  cutInto,
  mixedNumber,
  movesOf,
  oneFraction,
  piecesOf,
  type Shading,
  simplified,
  stage,
  type Stage,
} from './pieces';
import { fitsStrips, inGroups, onStrips } from './strips';

const HOW_MANY_FIT = 'moves.fractions.name.howManyFit';
const MOST_TO_COUNT = 40;

/** Applies where a part fits a whole number of times, and they are few enough to count. */
export function byCountingFits(a: WrittenNumber, b: WrittenNumber): MethodPlan | undefined {
  const [first, second] = [a, b].map(piecesOf);
  const common = commonSize(first, second);
  // 0.2 is read as two tenths, not as a fifth.
  const size = common === 5n && !a.fraction && !b.fraction ? 10n : common;
  const fits = dividedBy(a.value, b.value);
  if (isWhole(b.value) || !isWhole(fits) || fits.numerator > MOST_TO_COUNT) return undefined;
  if (!fitsStrips([first, second], size, [a.value, b.value])) return undefined;

  const sum = `${a.plain}/${b.plain}`;
  const [cutFirst, cutSecond] = [first, second].map((start) => asOneFraction(start, size));
  const counted: Stage = {
    move: {
      sentence: say('moves.fractions.fit.count'),
      question: say('moves.fractions.fit.ask'),
      fact: equation(sum, String(fits.numerator)),
    },
    amount: amountAfter(first, cutFirst),
    shading: () => inGroups(fits.numerator, amountAfter(second, cutSecond).count),
  };
  const opening = { sentence: say('moves.fractions.fit.start', { a, b }) };
  return onStrips(
    HOW_MANY_FIT,
    sum,
    [opening, ...movesOf([...cutSecond, ...cutFirst, counted])],
    [
      { start: first, stages: [...cutFirst, counted], counted },
      { start: second, stages: cutSecond, fill: 'second' },
    ]
  );
}

/** Where it does not fit evenly: the pieces are laid into strips that are as long as the divisor. */
export function byMeasuring(a: WrittenNumber, b: WrittenNumber): MethodPlan | undefined {
  const pair = [a, b].map(piecesOf);
  const size = commonSize(pair[0], pair[1]);
  const fits = dividedBy(a.value, b.value);
  const [have, lot] = pair.map((own) => (allPieces(own) * size) / own.size);
  const longest = lot > size ? lot : size;
  if (isWhole(b.value) || isWhole(fits) || !fitsStrips(pair, longest, [a.value, b.value, fits]))
    return undefined;

  const cuts = pair.map((start) => asOneFraction(start, size));
  const [counts, answer] = [`${have}/${lot}`, oneFraction(have, lot)];
  const measure: MovePlan = {
    sentence: say('moves.fractions.fit.measure', { lot }),
    fact: equation(`${have}|${size}/${lot}|${size}`, counts),
  };
  const filled = say('moves.fractions.fit.eachPiece', { share: oneFraction(1n, lot).text });
  const stages = [stage(counts, answer, filled), ...simplified(answer)];
  const opening = { sentence: say('moves.fractions.fit.start', { a, b }) };
  const [whole, length] = [size, lot].map((pieces) => Number(pieces) / Number(longest));
  return onStrips(
    HOW_MANY_FIT,
    `${a.plain}/${b.plain}`,
    [opening, ...movesOf(cuts.flat()), measure, ...movesOf(stages)],
    [
      { start: pair[0], stages: cuts[0], length: whole },
      { start: pair[1], stages: cuts[1], length: whole, fill: 'second' },
      { start: { ...answer, text: counts }, stages, length, from: measure },
    ]
  );
}

/** For too many wholes to draw: see how many single pieces fit into one of them. */
export function byFillingOneWhole(a: WrittenNumber, b: WrittenNumber): MethodPlan | undefined {
  const piece = piecesOf(b);
  const { wholes, count, size } = piece;
  const fits = dividedBy(a.value, b.value);
  if (a.fraction || wholes > 0n || count !== 1n || size > LIMITS.pieDenominator || !isWhole(fits))
    return undefined;
  const one = mixedNumber(1n, 0n, 1n);
  const [cutOne, cutPiece] = [one, piece].map((start) => asOneFraction(start, size));
  const moves: MovePlan[] = [
    { sentence: say('moves.fractions.fit.oneWhole') },
    ...movesOf([...cutPiece, ...cutOne]),
    {
      sentence: say('moves.fractions.fit.everyWhole', { size }),
      question: say('moves.fractions.fit.ask'),
      fact: equation(`${a.plain}*${size}`, String(fits.numerator)),
    },
  ];
  return onStrips(HOW_MANY_FIT, `${a.plain}/${b.plain}`, moves, [
    { start: one, stages: cutOne },
    { start: piece, stages: cutPiece, fill: 'second' },
  ]);
}

/** Applies where a fraction is divided by a whole number. */
export function bySharing(a: WrittenNumber, b: WrittenNumber): MethodPlan | undefined {
  if (!isCount(b) || isWhole(a.value)) return undefined;
  const shares = b.value.numerator;
  const start = piecesOf(a);
  const ready = asOneFraction(start);
  const all = amountAfter(start, ready);
  const factor = shares / highestCommonFactor(all.count, shares);
  const share = oneFraction((all.count * factor) / shares, all.size * factor);
  const drawn = fitsStrips([start], share.size, [a.value]);
  const cut = cutInto(all, share.size, drawn);
  const cutAs = amountAfter(all, cut);
  const sentence = say('moves.fractions.share.out', { shares });
  const shared: Stage = {
    ...stage(`${cutAs.text}/${b.plain}`, share, sentence, say('moves.fractions.share.ask')),
    cutAs,
    shading: () => [
      [share.count, 'second'],
      ...repeated<Shading>([share.count, 'first'], shares - 1n),
    ],
  };
  const stages = [...ready, ...cut, shared, ...simplified(share)];
  const moves = [{ sentence: say('moves.fractions.share.start', { shares }) }, ...movesOf(stages)];
  const name: MethodPlan['name'] = 'moves.fractions.name.share';
  const plan = [name, `${a.plain}/${b.plain}`, moves] as const;
  return drawn ? onStrips(...plan, [{ start, stages }]) : inWriting(...plan);
}

export function byFlipping(a: WrittenNumber, b: WrittenNumber): MethodPlan {
  const [[first, second], ready] = asPlainFractions(a, b);
  const flipped = oneFraction(second.size, second.count);
  const inOneWhole = stage(
    `1/${second.text}`,
    flipped,
    second.size === 1n
      ? say('moves.fractions.flip.shareWhole', { shares: second.count })
      : say('moves.fractions.flip.fillWhole', { size: second.size, lot: second.count })
  );
  const flip: MovePlan = {
    sentence: say('moves.fractions.flip.turn', { flipped: flipped.text }),
    question: say('moves.fractions.flip.ask'),
    fact: finding(
      String(second.size),
      (top) => `${first.text}/${second.text}=${first.text}*${top}|${second.count}`
    ),
  };
  return inWriting('moves.fractions.name.flip', `${a.plain}/${b.plain}`, [
    { sentence: say('moves.fractions.flip.start') },
    ...ready,
    inOneWhole.move,
    flip,
    ...multiplyAcross(first, flipped),
  ]);
}
