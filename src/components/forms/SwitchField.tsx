import type { ReactElement } from 'react';

import { Toggle } from '@/components/common';
import { RefusalMessage } from '@/components/notation/RefusalMessage';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { SwitchFieldSpec } from '@/services/forms';

export function SwitchField(field: FormField<SwitchFieldSpec>): ReactElement {
  const { spec, input, inputs, error, onChange } = field;
  const translator = useTranslator();
  return (
    <>
      <Toggle
        label={translator.t(spec.label)}
        on={spec.isOn(input, translator, inputs)}
        onChange={(on) => onChange({ on })}
      />
      {error && <RefusalMessage error={error} onMend={onChange} />}
    </>
  );
}
