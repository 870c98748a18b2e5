/** Labels and facts that several of these pictures write alike. */
import {
  CENT_PLACES,
  exactText,
  fractionText,
  moneyText,
  type Rational,
  type WrittenNumber,
  writtenPlaces,
} from '@/services/numbers';
import type { LabelSlot, PictureLabel } from '@/types/moves';
import type { BasicOperator } from '@/types/outcome';

import { fact, type Fact, type Moment, type MovePlan } from '../builders';
import type { Pieces, Stage } from './pieces';

/** For a label that comes and goes without being marked. */
export const shownIf = (shown: boolean, label: PictureLabel): PictureLabel =>
  shown ? label : { ...label, value: undefined, state: 'absent' };

/** A fraction is a result even where only its top was asked for. */
export const asResult = (label: PictureLabel): PictureLabel =>
  label.state === 'new' ? { ...label, state: 'found' } : label;

export const isCurrent = (now: Moment, move: MovePlan): boolean => now.item(move).state === 'new';

/** An amount before and after its latest change. */
export function beforeAndAfter(
  now: Moment,
  opening: MovePlan,
  start: Pieces,
  all: readonly Stage[]
): Record<'before' | 'after', LabelSlot> {
  const stages = all.filter(({ write }) => write);
  const begins = stages.map(({ lead, move }) => lead ?? move);
  const earlier = [start, ...stages.map(({ amount }) => amount)];
  const later = stages.map(({ madeFrom }, at) =>
    shownIf(
      now.reached(begins[at]),
      now.label(madeFrom ?? earlier[at].text, undefined, begins[at + 1])
    )
  );
  return {
    before: [now.marked(now.label(start.text, undefined, begins[0]), opening), ...later],
    after: stages.map(({ move, write }, at) => asResult(now.found(move, write, begins[at + 1]))),
  };
}

/** Parts of an amount are written as it is: as fractions, as money or as decimals. */
export function textLike({ fraction, figures }: WrittenNumber): (value: Rational) => string {
  if (fraction) return fractionText;
  return writtenPlaces(figures) === CENT_PLACES ? moneyText : exactText;
}

/** Multiplies or divides a part of an amount by a plain number. */
export const scalingFact = (
  part: Rational,
  operator: BasicOperator,
  by: Rational,
  amount: WrittenNumber
): Fact =>
  fact(part, operator, by, (value) => (value === by ? exactText : textLike(amount))(value));
