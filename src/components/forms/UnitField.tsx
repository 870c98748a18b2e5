import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, flexStyles } from '@/components/common';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { UnitFieldSpec } from '@/services/forms';

import { UnitChip } from './UnitChip';
import { WithMessage } from './WithMessage';

export function UnitField(field: FormField<UnitFieldSpec>): ReactElement {
  const { spec, input, inputs, error, onChange } = field;
  const label = useTranslator().t(spec.label);
  return (
    <WithMessage error={error} onMend={onChange}>
      <View style={flexStyles.closeStack}>
        <AppText size="small" bold aria-hidden>
          {label}
        </AppText>
        <UnitChip
          inFull
          fieldName={label}
          units={spec.choices(inputs)}
          chosen={input ?? undefined}
          onChoose={onChange}
        />
      </View>
    </WithMessage>
  );
}
