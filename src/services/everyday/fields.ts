/** Checks that the everyday questions share. */
import {
  amountIn,
  CENT_PLACES,
  isWhole,
  LIMITS,
  placesOf,
  type Ratio,
  refuse,
} from '@/services/numbers';

export function peopleIn(field: string, plain: string): bigint {
  const people = amountIn(field, plain, {
    zero: 'everyday.noPeople',
    most: [LIMITS.people, 'everyday.tooManyPeople'],
  });
  return isWhole(people) ? people.top : refuse({ key: 'everyday.wholePeople', field });
}

/** Money that changes hands comes in whole cents. */
export function cashIn(field: string, plain: string): Ratio {
  const cash = amountIn(field, plain);
  return placesOf(cash) <= CENT_PLACES ? cash : refuse({ key: 'everyday.wholeCents', field });
}
