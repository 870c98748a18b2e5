/** Checks that the everyday questions share. */
import {
  CENT_PLACES,
  isWhole,
  LIMITS,
  placesOf,
  type Rational,
  refuse,
  requireAmount,
} from '@/services/numbers';
import { phrase } from '@/types/phrase';

export function requirePeople(field: string, plain: string): bigint {
  const people = requireAmount(field, plain, {
    zero: 'everyday.noPeople',
    most: [LIMITS.people, 'everyday.tooManyPeople'],
  });
  return isWhole(people) ? people.numerator : refuse(phrase('everyday.wholePeople'), { field });
}

/** Money that changes hands comes in whole cents. */
export function requireCash(field: string, plain: string): Rational {
  const cash = requireAmount(field, plain);
  return placesOf(cash) <= CENT_PLACES ? cash : refuse(phrase('everyday.wholeCents'), { field });
}
