import type { ReactElement } from 'react';

import { Chip, LabelledRadioGroup } from '@/components/common';
import { RefusalMessage } from '@/components/notation/RefusalMessage';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { ChoiceFieldSpec } from '@/services/forms';

export function ChoiceField(field: FormField<ChoiceFieldSpec>): ReactElement {
  const { spec, input, inputs, error, onChange } = field;
  const translator = useTranslator();
  return (
    <>
      <LabelledRadioGroup label={translator.t(spec.label)}>
        {spec.choices(translator, inputs).map((choice) => (
          <Chip
            key={choice}
            label={translator.toFigures(spec.nameOf(choice))}
            chosen={choice === input}
            onPress={() => onChange(choice)}
          />
        ))}
      </LabelledRadioGroup>
      {error && <RefusalMessage error={error} onMend={onChange} />}
    </>
  );
}
