/** A time of day: typed in any usual way, or set on wheels or a clock. */
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { IconButton, SegmentedControl, TextField } from '@/components/common';
import { RefusalMessage } from '@/components/notation/RefusalMessage';
import { TimePickerDialog } from '@/components/time/TimePickerDialog';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { TimeFieldSpec } from '@/services/forms';
import { dayPartPhrase, HALF_DAY, halfOf, inHalf, minutesOf, timeText } from '@/services/time';

export function TimeField(field: FormField<TimeFieldSpec>): ReactElement {
  const { spec, input, error, onChange, onSubmit } = field;
  const translator = useTranslator();
  const { t, toFigures, uses24Hours } = translator;
  const [picking, setPicking] = useState(false);
  const parsed = spec.parse(input, translator);
  const minutes = parsed.ok ? minutesOf(parsed.value) : undefined;
  const label = t(spec.label);
  const set = (time: number): void => onChange(spec.toInput(timeText(time), translator));

  return (
    <>
      <TextField
        figures
        label={label}
        value={input}
        helper={minutes === undefined ? undefined : toFigures(dayPartPhrase(minutes))}
        onChangeText={onChange}
        onEnter={onSubmit}
        after={
          <IconButton
            icon={Clock}
            label={t('time.pick', { name: { text: label } })}
            onPress={() => setPicking(true)}
          />
        }
      />
      {/* A number keypad has no letters for am and pm. */}
      {!uses24Hours && minutes !== undefined && (
        <SegmentedControl
          label={label}
          choices={['am', 'pm']}
          chosen={halfOf(minutes)}
          nameOf={(half) => t(`time.${half}`)}
          onChoose={(half) => set(inHalf(minutes, half))}
        />
      )}
      {error && <RefusalMessage error={error} onMend={onChange} />}
      {picking && (
        <TimePickerDialog
          title={label}
          start={minutes ?? HALF_DAY}
          onSet={set}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
