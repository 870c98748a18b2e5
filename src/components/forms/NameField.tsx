import type { ReactElement } from 'react';

import { TextField } from '@/components/common';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { NameFieldSpec } from '@/services/forms';

import { WithMessage } from './WithMessage';

export function NameField(field: FormField<NameFieldSpec>): ReactElement {
  const { spec, input, error, onChange, onSubmit } = field;
  const { t } = useTranslator();
  return (
    <WithMessage error={error} onMend={onChange}>
      <TextField label={t(spec.label)} value={input} onChangeText={onChange} onEnter={onSubmit} />
    </WithMessage>
  );
}
