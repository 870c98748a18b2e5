import * as fc from 'fast-check';

import { inNewFormat } from '@/services/forms';
import { inputsOf, QUESTIONS, submitForm } from '@/services/questions';

import { questionsFor } from '../../support/questions';
import { check, TRANSLATORS } from '../../support/sums';

const formats = TRANSLATORS.map((format) => ({ ...format, getCurrency: () => 'NZD' }));
const changes = fc.shuffledSubarray(formats, { minLength: 2, maxLength: 2 });

test.each(QUESTIONS)('$mode asks the same once its boxes are in a new format', (definition) => {
  const resultOf = (inputs, format) =>
    submitForm(definition.mode, inputs, format, { places: null }).answer?.result;
  check(
    fc.property(questionsFor(definition), changes, (question, [before, after]) => {
      const inputs = inputsOf(question, undefined, before);
      const result = resultOf(inputs, before);
      fc.pre(result !== undefined);
      expect(resultOf(inNewFormat(definition.fields, inputs, [before, after]), after)).toBe(result);
    }),
    60
  );
});
