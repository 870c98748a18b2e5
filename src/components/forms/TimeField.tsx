/** A time of day: typed in any usual way, or set on wheels or a clock. */
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { TimePickerDialog } from '@/components/time/TimePickerDialog';
import { useTranslator } from '@/i18n';
import { dayPartPhrase, HALF_DAY, minutesOf, parseTypedTime, timeText } from '@/services/time';

import type { FormFieldProps } from './fieldProps';

export function TimeField({ field, form }: FormFieldProps): ReactElement {
  const { t, toFigures, toInputText, uses24Hours } = useTranslator();
  const [picking, setPicking] = useState(false);
  const text = form.inputOf(field) as string;
  const reading = parseTypedTime(text);
  const minutes = reading.ok ? minutesOf(reading.value) : undefined;
  const label = t(field.label);
  const set = (time: number): void =>
    form.enter({ [field.label]: toInputText({ time: timeText(time) }) });

  return (
    <>
      <TextField
        figures
        label={label}
        value={text}
        inputMode="decimal"
        helper={minutes === undefined ? undefined : toFigures(dayPartPhrase(minutes))}
        onChangeText={(entry) => form.enter({ [field.label]: entry })}
        onEnter={() => form.submit()}
        after={
          <Button
            kind="bare"
            iconOnly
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
          chosen={minutes < HALF_DAY ? 'am' : 'pm'}
          nameOf={(half) => t(`time.${half}`)}
          onChoose={(half) => set((minutes % HALF_DAY) + (half === 'pm' ? HALF_DAY : 0))}
        />
      )}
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
