/** A date, which is picked on a calendar and never typed. */
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption, flexStyles, LabelledPressable } from '@/components/common';
import { DatePickerDialog } from '@/components/dates/DatePickerDialog';
import { useFieldFocus } from '@/hooks/useKeypadDock';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import { type DateFieldSpec, TODAY } from '@/services/forms';
import { MIN_TAP_SIZE, RADII, SPACE, useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';

import { LastAnswerChip } from './LastAnswerChip';
import { PickerField } from './PickerField';

export function DateField(field: FormField<DateFieldSpec>): ReactElement {
  const { name, spec, input, error, onChange } = field;
  const translator = useTranslator();
  const { t, toFigures, toSpeechText } = translator;
  const { palette, boxColours } = useAppTheme();
  const { leaveField } = useFieldFocus().getState();
  const [picking, setPicking] = useState(false);
  const parsed = spec.parse(input, translator);
  const date = parsed.ok ? parsed.value : undefined;
  const written = date ? { date } : phrase('date.pick');
  const lines = input === TODAY ? [phrase('date.today'), written] : [written];
  const label = t(spec.label);

  function openPicker(): void {
    leaveField();
    setPicking(true);
  }

  return (
    <>
      <PickerField label={label} error={error} onMend={onChange}>
        <LabelledPressable
          testID={`pick-${name}`}
          label={`${label}: ${toSpeechText(...lines)}`}
          onPress={openPicker}
          style={[styles.box, boxColours('card', 'edge')]}
        >
          <View style={flexStyles.fill}>
            <AppText bold={parsed.ok} colour={parsed.ok ? 'ink' : 'quiet'}>
              {toFigures(lines[0])}
            </AppText>
            {lines[1] && <Caption>{toFigures(lines[1])}</Caption>}
          </View>
          <CalendarDays size={24} color={palette.accent} />
        </LabelledPressable>
      </PickerField>
      {input === spec.blank && (
        <LastAnswerChip
          suggest={(last) =>
            last.kind === 'date' ? { shown: { date: last.date }, input: last.date } : null
          }
          onChange={onChange}
        />
      )}
      {picking && (
        <DatePickerDialog
          title={label}
          chosen={date}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    ...flexStyles.row,
    minHeight: MIN_TAP_SIZE + 6,
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.hair,
    borderWidth: 1,
    borderRadius: RADII.key,
  },
});
