/** A number field that says its number in words and offers the last answer. */
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/common';
import type { FormField } from '@/hooks/useQuestionForm';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { unitAround } from '@/i18n/fieldUnit';
import { type NumberFieldSpec, withBothCents } from '@/services/forms';

import { LastAnswerChip } from './LastAnswerChip';
import { WithMessage } from './WithMessage';

type BoxProps = FormField<NumberFieldSpec> & Pick<TextFieldProps, 'placeholder' | 'endsForm'>;

export function NumberBox(field: BoxProps): ReactElement {
  const { spec, input, placeholder, endsForm, onChange, onSubmit } = field;
  const translator = useTranslator();
  const [inWords] = useSetting('numbersInWords');
  const parsed = spec.parse(input, translator);
  return (
    <TextField
      keypad={spec.keypad}
      label={translator.t(spec.label)}
      placeholder={placeholder}
      endsForm={endsForm}
      value={input}
      formatted={spec.holdsMoney && parsed.ok ? withBothCents(input) : undefined}
      {...unitAround(spec, input, translator)}
      helper={
        inWords && parsed.ok ? translator.toWords(spec.shown(parsed.value, translator)) : undefined
      }
      onChangeText={onChange}
      onEnter={onSubmit}
    />
  );
}

export function NumberField(field: FormField<NumberFieldSpec>): ReactElement {
  const { spec, input, error, onChange } = field;
  const translator = useTranslator();
  return (
    <>
      <WithMessage error={error} onMend={onChange}>
        <NumberBox {...field} />
      </WithMessage>
      {input.trim() === '' && (
        <LastAnswerChip suggest={(last) => spec.suggest(last, translator)} onChange={onChange} />
      )}
    </>
  );
}
