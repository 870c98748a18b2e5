/** Labels and notes that several ways of dividing share. */
import { inTurn } from '@/services/numbers';
import type { Described, LotsBarPicture, PictureLabel } from '@/types/moves';
import type { Phrase } from '@/types/phrase';

import { type Fact, type Moment, type MovePlan, say, type Sayable, shownIn } from '../builders';

export const withFactAsNote = (move: MovePlan & { readonly fact: Fact }): MovePlan => ({
  ...move,
  note: (found) => move.fact.asked.replace('?', found),
});

/** A label that follows from a move's number, and so waits until the learner has given that. */
export const onceAnswered = (
  now: Moment,
  value: Sayable,
  move: MovePlan,
  until?: MovePlan
): PictureLabel => now.label(value, move, now.answered(move) ? until : move);

/** "30 lots of 24" */
export const lotsOf = (lots: string, size: Sayable): Phrase =>
  say('moves.dividing.lots', { lots, size, count: lots === '1' ? 1 : 2 });

export function lotsBar(bar: Omit<LotsBarPicture, 'kind'>): Described<LotsBarPicture> {
  const labels = inTurn(shownIn([...bar.whole, ...bar.spans.map(({ label }) => label)]));
  return { kind: 'lotsBar', ...bar, says: say('moves.dividing.barSays', { labels }) };
}
