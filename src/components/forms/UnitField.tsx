import type { ReactElement } from 'react';

import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { UnitFieldSpec } from '@/services/forms';

import { PickerField } from './PickerField';
import { UnitChip } from './UnitChip';

export function UnitField(field: FormField<UnitFieldSpec>): ReactElement {
  const { spec, input, inputs, error, onChange } = field;
  const label = useTranslator().t(spec.label);
  return (
    <PickerField label={label} error={error} onMend={onChange}>
      <UnitChip
        inFull
        fieldName={label}
        units={spec.choices(inputs)}
        chosen={input ?? undefined}
        onChoose={onChange}
      />
    </PickerField>
  );
}
