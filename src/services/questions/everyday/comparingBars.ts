/** Two amounts as bars of matching length. */
import { compare, listOf, type Rational, shareOf } from '@/services/numbers';
import { phrase, type Phrase } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

type Labelled = readonly [label: Phrase, amount: Rational];

export function barsComparing(first: Labelled, second: Labelled): Picture {
  const longest = compare(first[1], second[1]) > 0 ? first[1] : second[1];
  return {
    kind: 'bars',
    bars: [first, second].map(([label, amount], at) => ({
      label,
      portions: [{ share: shareOf(amount, longest), fill: at === 0 ? 'first' : 'second' }],
    })),
    says: phrase('picture.bars', { bars: listOf([first[0], second[0]]) }),
  };
}
