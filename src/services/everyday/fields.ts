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

export function requirePeople(field: string, plain: string): bigint {
  const people = requireAmount(field, plain, {
    zero: 'everyday.noPeople',
    most: [LIMITS.people, 'everyday.tooManyPeople'],
  });
  return isWhole(people) ? people.numerator : refuse({ key: 'everyday.wholePeople', field });
}

/** Money that changes hands comes in whole cents. */
export function requireCash(field: string, plain: string): Rational {
  const cash = requireAmount(field, plain);
  return placesOf(cash) <= CENT_PLACES ? cash : refuse({ key: 'everyday.wholeCents', field });
}
