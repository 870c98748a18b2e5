/** A number field that says its number in words and offers the last answer. */
import type { ReactElement } from 'react';

import { TextField } from '@/components/common';
import type { FormField } from '@/hooks/useQuestionForm';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { unitAround } from '@/i18n/fieldUnit';
import { type NumberFieldSpec, withBothCents } from '@/services/forms';

import { LastAnswerChip } from './LastAnswerChip';
import { WithMessage } from './WithMessage';

export function NumberField(field: FormField<NumberFieldSpec>): ReactElement {
  const { spec, input, error, onChange, onSubmit } = field;
  const translator = useTranslator();
  const [inWords] = useSetting('numbersInWords');
  const parsed = spec.parse(input, translator);
  return (
    <>
      <WithMessage error={error} onMend={onChange}>
        <TextField
          keypad={spec.keypad}
          label={translator.t(spec.label)}
          value={input}
          formatted={spec.holdsMoney && parsed.ok ? withBothCents(input) : undefined}
          {...unitAround(spec, input, translator)}
          helper={
            inWords && parsed.ok
              ? translator.toWords(spec.shown(parsed.value, translator))
              : undefined
          }
          onChangeText={onChange}
          onEnter={onSubmit}
        />
      </WithMessage>
      {input.trim() === '' && (
        <LastAnswerChip suggest={(last) => spec.suggest(last, translator)} onChange={onChange} />
      )}
    </>
  );
}
