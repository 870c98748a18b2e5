import type { ReactElement } from 'react';

import { Chip, LabelledRadioGroup, RadioGroup } from '@/components/common';
import { RefusalMessage } from '@/components/notation/RefusalMessage';
import { useFieldLabel } from '@/hooks/useFieldLabel';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { ChoiceFieldSpec } from '@/services/forms';

export function ChoiceField(field: FormField<ChoiceFieldSpec>): ReactElement {
  const { spec, input, inputs, error, onChange } = field;
  const translator = useTranslator();
  const label = translator.t(spec.label);
  const { isShown, spoken } = useFieldLabel(label);
  const Choices = isShown ? LabelledRadioGroup : RadioGroup;
  return (
    <>
      <Choices label={isShown ? label : spoken}>
        {spec.choices(translator, inputs).map((choice) => (
          <Chip
            key={choice}
            label={translator.toFigures(spec.nameOf(choice))}
            chosen={choice === input}
            onPress={() => onChange(choice)}
          />
        ))}
      </Choices>
      {error && <RefusalMessage error={error} onMend={onChange} />}
    </>
  );
}
