/** A number field that says its number in words and offers the last answer. */
import type { ReactElement } from 'react';
import type { InputModeOptions } from 'react-native';

import { TextField } from '@/components/common';
import { RefusalMessage } from '@/components/notation/RefusalMessage';
import type { FormField } from '@/hooks/useQuestionForm';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import type { NumberFieldSpec, NumberUse } from '@/services/forms';

import { LastAnswerChip } from './LastAnswerChip';

/** A decimal keypad has no slash for a measure's fraction. */
const INPUT_MODES: Partial<Record<NumberUse, InputModeOptions>> = {
  count: 'numeric',
  measure: 'text',
};

export function NumberField(field: FormField<NumberFieldSpec>): ReactElement {
  const { spec, input, error, onChange, onSubmit } = field;
  const translator = useTranslator();
  const [inWords] = useSetting('numbersInWords');
  const parsed = spec.parse(input, translator);
  return (
    <>
      <TextField
        figures
        label={translator.t(spec.label)}
        value={input}
        inputMode={INPUT_MODES[spec.use] ?? 'decimal'}
        after={spec.unit || undefined}
        helper={inWords && parsed.ok ? translator.toWords(parsed.value + spec.unit) : undefined}
        onChangeText={onChange}
        onEnter={onSubmit}
      />
      {input.trim() === '' && (
        <LastAnswerChip suggest={(last) => spec.suggest(last, translator)} onChange={onChange} />
      )}
      {error && <RefusalMessage error={error} onMend={onChange} />}
    </>
  );
}
