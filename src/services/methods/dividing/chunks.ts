/** Dividing by taking away easy lots of the divisor, then counting the lots. */
import { exactText, minus, placeParts, shareOf, times } from '@/services/numbers';

import {
  fact,
  isZero,
  type MethodPlan,
  type MovePlan,
  planMethod,
  say,
  totalFact,
} from '../builders';
import { type Division, leftOverMove, wholesAndLeft } from './ending';
import { lotsOf } from './labels';

const MOST_CHUNKS = 3;

export function byChunks(division: Division): MethodPlan | undefined {
  const { a, b, form } = division;
  const [wholes, left] = wholesAndLeft(division);
  const parts = placeParts(wholes);
  if (!isZero(left) && form !== 'leftOver') return undefined;
  if (parts.length < 2 || parts.length > MOST_CHUNKS) return undefined;

  const start: MovePlan = { sentence: say('moves.dividing.howMany', { a, b }) };
  const sizes = parts.map((lots) => times(lots, b));
  const chunks = parts.map((lots, at) => ({
    choose: {
      sentence: say(at === 0 ? 'moves.dividing.chunks.first' : 'moves.dividing.chunks.next', {
        lots: lotsOf(exactText(lots), b),
      }),
      question: say('moves.dividing.askProduct', { lots, b }),
      fact: fact(lots, 'multiply', b),
    },
    take: {
      sentence: say('moves.dividing.take', { used: sizes[at] }),
      question: say('moves.dividing.askLeft', { used: sizes[at] }),
      fact: fact(sizes.slice(0, at).reduce(minus, a), 'subtract', sizes[at]),
    },
  }));
  const count: MovePlan = {
    sentence: say('moves.dividing.chunks.count', { b }),
    question: say('moves.dividing.chunks.askCount', { b }),
    fact: totalFact(parts),
  };
  const end = form === 'leftOver' ? [leftOverMove(division)] : [];

  const moves = [start, ...chunks.flatMap(({ choose, take }) => [choose, take]), count, ...end];
  return planMethod('moves.dividing.name.chunks', moves, (now) => {
    const drawn = chunks.map(({ choose, take }, at) => ({
      share: shareOf(sizes[at], a),
      lots: now.marked(now.label(lotsOf(exactText(parts[at]), b), choose), count),
      taken: { ...now.found(choose), sign: '-' as const },
      left: now.marked(now.found(take), ...(at === parts.length - 1 ? end : [])),
    }));
    const lots = drawn.flatMap((chunk) => chunk.lots.value ?? []);
    return {
      kind: 'chunks',
      amount: now.marked(now.label(a), start),
      divisor: { ...now.label(b), sign: '/' },
      chunks: drawn,
      total: now.found(count, (found) => lotsOf(found, b)),
      says:
        lots.length === 0
          ? say('moves.dividing.barSays', { labels: a })
          : say('moves.dividing.chunks.says', { a, lots: { list: lots, joiner: 'then' } }),
    };
  });
}
