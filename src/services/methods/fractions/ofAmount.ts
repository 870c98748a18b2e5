/** A fraction of an amount, on a bar: cut it into equal parts, and take some. */
import {
  dividedBy,
  inTurn,
  LIMITS,
  placesOf,
  repeated,
  type WrittenNumber,
  writtenPlaces,
} from '@/services/numbers';
import type { Patch } from '@/types/moves';

import {
  type MethodPlan,
  type MovePlan,
  planMethod,
  say,
  shownIn,
  whole,
  withoutEmpty,
} from '../builders';
import { inWriting } from './inWriting';
import { scalingFact, shownIf, textLike } from './labels';
import { asWholesAndPieces, movesOf, piecesOf } from './pieces';

const NAME = 'moves.fractions.name.ofAmount';

/** Applies where the share is below one, and its parts have no more places than the sum. */
export function ofAnAmount(share: WrittenNumber, of: WrittenNumber): MethodPlan | undefined {
  const pieces = piecesOf(share);
  const { wholes, count, size } = pieces;
  const part = dividedBy(of.value, whole(size));
  const places = Math.max(writtenPlaces(of.figures), share.fraction ? 0 : placesOf(share.value));
  if (of.fraction || wholes > 0n || count >= size || placesOf(part) > places) return undefined;

  const [amount, each] = [of.value, part].map(textLike(of));
  const sum = say('moves.fractions.of', { share, amount });
  const opening: MovePlan = { sentence: say('moves.fractions.timesMeansOf'), note: sum };
  const written = asWholesAndPieces(pieces);
  const cut: MovePlan = {
    sentence: say('moves.fractions.cutAmount', { amount, parts: size }),
    question: say('moves.fractions.ask.onePart'),
    fact: scalingFact(of.value, 'divide', whole(size), of),
  };
  const take = count > 1n && {
    sentence: say('moves.fractions.takeParts', { parts: count }),
    question: say('moves.fractions.ask.add'),
    fact: scalingFact(part, 'multiply', whole(count), of),
  };
  if (size > LIMITS.pieDenominator)
    return inWriting(NAME, sum, withoutEmpty(opening, ...movesOf(written), cut, take));

  const noted = written.map(({ move, write }) => ({
    ...move,
    note: (found: string) => `${share.plain}=${write?.(found)}`,
  }));
  const taken = Number(count) / Number(size);
  return planMethod(NAME, [opening, ...noted, cut, take], (now) => {
    const parts = [
      now.found(cut),
      ...repeated(shownIf(now.answered(cut), now.label(each)), size - 1n),
    ];
    const total = take ? { share: taken, label: now.found(take) } : undefined;
    const patches: Patch[] = [
      { state: 'plain', across: [0, 1], down: [0, 1], fill: 'empty' },
      { ...now.item(take || cut), across: [0, taken], down: [0, 1], fill: 'first' },
    ];
    const columns = now.reached(cut) ? Number(size) : 1;
    return {
      kind: 'amountBar',
      amount: now.label(amount),
      bar: { ...now.marked(now.item(), cut), columns, rows: 1, patches },
      parts,
      taken: total,
      says: say('moves.fractions.says.bar', {
        amounts: inTurn([amount, ...shownIn([parts[0], total?.label])]),
      }),
    };
  });
}
