/** Which of two numbers is bigger, however each is written. */
import { signedField } from '@/services/forms';
import {
  absRational,
  compare,
  minus,
  parseNumber,
  plus,
  type Rational,
  rational,
  times,
  unitOf,
  type WrittenNumber,
  writtenPlaces,
  ZERO,
} from '@/services/numbers';
import { phrase } from '@/types/phrase';

import { defineQuestion } from '../defineQuestion';
import { comparingPicture } from './comparingPicture';
import { comparingSteps, smallestFirst } from './comparingSteps';

/** A number marked ≈ may be out by half a unit of its last place. */
function doubtIn({ approximate, figures, percent }: WrittenNumber): Rational {
  const lastPlace = -writtenPlaces(figures) - (percent ? 2 : 0);
  return approximate ? times(unitOf(lastPlace), rational(1n, 2n)) : ZERO;
}

export const bigger = defineQuestion({
  mode: 'compare',
  topic: 'everyday',
  group: 'numbers',
  fields: { first: signedField('field.firstNumber'), second: signedField('field.secondNumber') },
  solve({ first, second }) {
    const numbers = [first.text, second.text].map(parseNumber);
    const doubt = numbers.map(doubtIn).reduce(plus);
    if (doubt.numerator > 0n && compare(absRational(minus(first.value, second.value)), doubt) <= 0)
      return { refusal: phrase('ask.compare.tooClose'), field: 'second' };

    const order = compare(first.value, second.value);
    const [smaller, larger] = smallestFirst(numbers);
    const headline =
      order === 0
        ? phrase('ask.compare.same')
        : phrase('ask.compare.bigger', { number: larger.plain });
    return {
      result: ['<', '=', '>'][order + 1],
      steps: comparingSteps(numbers),
      summary: {
        asked: phrase('ask.compare.asked', { first: first.text, second: second.text }),
        found: headline,
        headlines: [headline],
        pictures: [comparingPicture(smaller, larger)],
      },
    };
  },
});
