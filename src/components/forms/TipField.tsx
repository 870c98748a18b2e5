/** A tip as a percent, with the usual ones a tap away, or as an amount. */
import type { ReactElement } from 'react';

import { Chip, flexStyles, RadioGroup, SegmentedControl } from '@/components/common';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import { TIP_BOXES, TIP_UNITS, type TipFieldSpec, withTipText } from '@/services/forms/tipField';

import { NumberField } from './NumberField';

const USUAL_PERCENTS = ['10', '15', '20'];

export function TipField({
  input,
  error,
  onChange,
  ...field
}: FormField<TipFieldSpec>): ReactElement {
  const { t, toFigures } = useTranslator();
  const { unit, text } = input;
  const setText = (typed: string): void => onChange(withTipText(input, typed));
  const mends = error?.mends.map((mend) => ({ ...mend, input: mend.input.text })) ?? [];
  return (
    <>
      <SegmentedControl
        label={t('ask.split.tipAs.title')}
        choices={TIP_UNITS}
        chosen={unit}
        nameOf={(name) => t(`ask.split.tipAs.${name}`)}
        // 15% must not turn into $15.
        onChoose={(chosen) => onChange({ unit: chosen, text: chosen === unit ? text : '' })}
      />
      {unit === 'percent' && (
        <RadioGroup label={t('ask.split.usualTips')}>
          {USUAL_PERCENTS.map((percent) => (
            <Chip
              key={percent}
              label={toFigures(`${percent}%`)}
              chosen={text === percent}
              onPress={() => setText(percent)}
              style={flexStyles.grow}
            />
          ))}
        </RadioGroup>
      )}
      <NumberField
        {...field}
        spec={TIP_BOXES[unit]}
        input={text}
        error={error && { ...error, mends }}
        onChange={setText}
      />
    </>
  );
}
