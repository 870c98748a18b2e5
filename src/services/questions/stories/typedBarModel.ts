/** The bars for what is typed so far, so that the picture in the form is to scale. */
import { type FormInputs, type InputFormat, NUMBER_FIELD, parseField } from '@/services/forms';
import { parseRational } from '@/services/numbers';
import type { PartWholeBars } from '@/types/pictures';

import { submitForm } from '../submitForm';
import { barModelOf, type StoryMode, type StoryNumber } from './barModels';

export function typedBarModel(
  mode: StoryMode,
  inputs: FormInputs,
  format: InputFormat
): PartWholeBars {
  const unknown = (Object.keys(inputs) as StoryNumber[]).filter((name) => !inputs[name]).at(-1);
  const [picture] =
    submitForm(mode, inputs, format, { places: null }).answer?.summary?.pictures ?? [];
  if (picture?.kind === 'barModel') return { ...picture, unknown };
  // The number of groups can be drawn before anything else is known.
  const first = parseField(NUMBER_FIELD, String(inputs.first), format);
  const value = first.ok ? parseRational(first.value) : undefined;
  return barModelOf(mode, value && value.numerator > 0n ? { first: value } : {}, unknown);
}
