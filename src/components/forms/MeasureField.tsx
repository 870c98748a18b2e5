/** An amount with its unit chip beside it, and both said in words beneath. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { flexStyles, NumberWords, TextField } from '@/components/common';
import { useFieldLabel, useRowAround } from '@/hooks/useFieldLabel';
import type { FormField } from '@/hooks/useQuestionForm';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { deviceRegion } from '@/services/device';
import {
  type MeasureFieldSpec,
  measureSoFar,
  restUnitIn,
  suggestMeasure,
  unitIn,
  withText,
  withUnit,
} from '@/services/forms';
import { unitName } from '@/services/measures';
import { SPACE, useAppTheme } from '@/theme';

import { LastAnswerChip } from './LastAnswerChip';
import { UnitChip } from './UnitChip';
import { WithMessage } from './WithMessage';

const LEAST_EMS = 2.2;
const BOX_PADDING = SPACE.snug + SPACE.tight;

export function MeasureField(field: FormField<MeasureFieldSpec>): ReactElement {
  const { spec, input, error, onChange, onSubmit } = field;
  const translator = useTranslator();
  const { t } = translator;
  const [inWords] = useSetting('numbersInWords');
  const { scaleFont, estimateTextWidth } = useAppTheme();
  const points = scaleFont('lead');
  // The chip goes under the box before it would hide a digit.
  const flexBasis =
    Math.max(LEAST_EMS * points, estimateTextWidth(input.text, points)) + BOX_PADDING;
  const { spoken } = useFieldLabel(t(spec.label));
  const hasWords = !useRowAround()?.hasOwnWords && inWords;
  const soFar = hasWords && measureSoFar(spec, input, translator);
  const restUnit = restUnitIn(spec, input);
  return (
    <>
      <WithMessage error={error} onMend={onChange}>
        <View style={flexStyles.closeStack}>
          <View style={styles.row}>
            <View style={[flexStyles.inWrap, { flexBasis }]}>
              <TextField
                keypad={spec.keypad}
                label={t(spec.label)}
                value={input.text}
                onChangeText={(text) => onChange(withText(spec, input, text, deviceRegion()))}
                onEnter={onSubmit}
              />
            </View>
            <View style={styles.chip}>
              <UnitChip
                fieldName={spoken}
                units={spec.units}
                chosen={unitIn(spec, input)}
                optional={!spec.unitField}
                onChoose={(unit) => onChange(withUnit(input, unit))}
              />
            </View>
          </View>
          {restUnit && (
            <TextField
              keypad="decimal"
              label={t('measure.rest', { unit: unitName(restUnit) })}
              value={input.rest}
              onChangeText={(rest) => onChange({ ...input, rest })}
              onEnter={onSubmit}
            />
          )}
          {soFar && <NumberWords size="small">{translator.toWords(soFar)}</NumberWords>}
        </View>
      </WithMessage>
      {input.text.trim() === '' && (
        <LastAnswerChip
          suggest={(last) => suggestMeasure(spec, input, last, translator)}
          onChange={onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...flexStyles.grid, alignItems: 'flex-end', gap: SPACE.hair },
  // Level with the middle of the box, whose edge is this thick.
  chip: { maxWidth: '100%', paddingBottom: 3 },
});
