/** A time of day: typed in any usual way, or set on wheels or a clock. */
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Segments } from '@/components/common/Segments';
import type { SlotProps } from '@/components/forms/slots';
import { useWording } from '@/i18n';
import { HALF_DAY, minutesOf, plainly, readTime, timeText } from '@/services/time';

import { TimeSetter } from './TimeSetter';

export function TimeSlot({ slot, form }: SlotProps): ReactElement {
  const { t, write, typed, uses24Hours } = useWording();
  const [picking, setPicking] = useState(false);
  const text = form.entryOf(slot) as string;
  const reading = readTime(text);
  const minutes = reading.ok ? minutesOf(reading.value) : undefined;
  const label = t(slot.label);
  const set = (time: number): void => form.enter({ [slot.label]: typed({ time: timeText(time) }) });

  return (
    <>
      <Field
        figures
        label={label}
        value={text}
        inputMode="decimal"
        helper={minutes === undefined ? undefined : write(plainly(minutes))}
        onChangeText={(entry) => form.enter({ [slot.label]: entry })}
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
        <Segments
          label={label}
          choices={['am', 'pm']}
          chosen={minutes < HALF_DAY ? 'am' : 'pm'}
          nameOf={(half) => t(`time.${half}`)}
          onChoose={(half) => set((minutes % HALF_DAY) + (half === 'pm' ? HALF_DAY : 0))}
        />
      )}
      {picking && (
        <TimeSetter
          title={label}
          start={minutes ?? HALF_DAY}
          onSet={set}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
