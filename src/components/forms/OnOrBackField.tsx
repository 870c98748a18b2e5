import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/common';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { OnOrBackFieldSpec } from '@/services/forms';

import { NumberField } from './NumberField';

export function OnOrBackField(field: FormField<OnOrBackFieldSpec>): ReactElement {
  const { spec, input, error, onChange } = field;
  const { t } = useTranslator();
  const mends = error?.mends ?? [];
  // The box knows only its text, and a mend may change the direction too.
  const setText = (text: string): void =>
    onChange(mends.find((mend) => mend.input.text === text)?.input ?? { ...input, text });
  const boxMends = mends.map((mend) => ({ ...mend, input: mend.input.text }));
  return (
    <>
      <SegmentedControl
        label={t('date.whichWay')}
        choices={['on', 'back']}
        chosen={input.direction}
        nameOf={(direction) => t(`date.count.${direction}`)}
        onChoose={(direction) => onChange({ ...input, direction })}
      />
      <NumberField
        {...field}
        spec={spec.box}
        input={input.text}
        error={error && { ...error, mends: boxMends }}
        onChange={setText}
      />
    </>
  );
}
