/** A duration, as a box for hours and a box for minutes. */
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, flexStyles, InWords, TextField } from '@/components/common';
import { useFieldLabel } from '@/hooks/useFieldLabel';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import { type DurationFieldSpec, suggestDuration } from '@/services/forms';
import { isBlankDuration } from '@/services/time';
import { useAppTheme } from '@/theme';

import { LastAnswerChip } from './LastAnswerChip';
import { WithMessage } from './WithMessage';

/** It takes its width from the text inside `WithMessage`, which may have given way to the keypad. */
function BoxCell({ children }: PropsWithChildren): ReactElement {
  const flexBasis = 5 * useAppTheme().scaleFont('small');
  return <View style={[flexStyles.inWrap, { flexBasis }]}>{children}</View>;
}

export function DurationField(field: FormField<DurationFieldSpec>): ReactElement {
  const { spec, input, error, onChange, onSubmit } = field;
  const translator = useTranslator();
  const { t } = translator;
  const { isShown, spoken } = useFieldLabel(t(spec.label));
  const parsed = spec.parse(input, translator);
  return (
    <>
      <WithMessage error={error} onMend={onChange}>
        <View style={flexStyles.closeStack}>
          {isShown && <AppText bold>{t(spec.label)}</AppText>}
          <View style={flexStyles.wrap}>
            {(['hours', 'minutes'] as const).map((unit) => (
              <BoxCell key={unit}>
                <TextField
                  keypad={unit === 'hours' ? 'decimal' : 'whole'}
                  label={t(`time.${unit}`)}
                  aria-label={`${spoken}: ${t(`time.${unit}`)}`}
                  seldomUsed={unit === 'hours' && spec.usuallyMinutes}
                  value={input[unit]}
                  onChangeText={(text) => onChange({ ...input, [unit]: text })}
                  onEnter={onSubmit}
                />
              </BoxCell>
            ))}
          </View>
          {parsed.ok && <InWords value={{ minutes: parsed.value }} />}
        </View>
      </WithMessage>
      {isBlankDuration(input) && (
        <LastAnswerChip
          suggest={(last) =>
            last.kind === 'duration' ? suggestDuration(last.minutes, translator) : null
          }
          onChange={onChange}
        />
      )}
    </>
  );
}
