/** A time of day: typed in any usual way, or set on wheels, on a clock or to now. */
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, flexStyles, IconButton, SegmentedControl, TextField } from '@/components/common';
import { type PickerView, TimePickerDialog } from '@/components/time/TimePickerDialog';
import { useFieldLabel, useRowAround } from '@/hooks/useFieldLabel';
import { useFieldFocus } from '@/hooks/useKeypadDock';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { TimeFieldSpec, TimeInput } from '@/services/forms';
import {
  DAY,
  HALF_DAY,
  halfOf,
  halfPhrase,
  inHalf,
  minutesOf,
  timeOfDay,
  timeText,
} from '@/services/time';

import { LastAnswerChip } from './LastAnswerChip';
import { WithMessage } from './WithMessage';

export function TimeField(field: FormField<TimeFieldSpec>): ReactElement {
  const { spec, input, inputs, error, onChange, onSubmit } = field;
  const translator = useTranslator();
  const { t, toFigures, uses24Hours } = translator;
  const { leaveField } = useFieldFocus().getState();
  const [picking, setPicking] = useState<PickerView>();
  const parsed = spec.parse(input, translator, inputs);
  const minutes = parsed.ok ? minutesOf(parsed.value) % DAY : undefined;
  const label = useFieldLabel(t(spec.label)).spoken;
  // Two more chips in every row would crowd a list.
  const hasChips = !useRowAround();
  const inputAt = (time: number): TimeInput => spec.toInput(timeText(time), translator);
  // The picker has no 24:00, so a time that it leaves unchanged is kept.
  const pick = (time: number): void =>
    onChange(
      parsed.ok && time === minutes ? spec.toInput(parsed.value, translator) : inputAt(time)
    );

  function openPicker(view: PickerView): void {
    leaveField();
    setPicking(view);
  }

  return (
    <>
      <WithMessage error={error} onMend={onChange}>
        <TextField
          keypad="time"
          label={t(spec.label)}
          value={input.text}
          formatted={parsed.ok ? spec.toInput(parsed.value, translator).text : undefined}
          helper={
            parsed.ok ? toFigures({ time: parsed.value, style: 'spokenWithDayPart' }) : undefined
          }
          onChangeText={(text) => onChange({ text, tappedHalf: input.tappedHalf })}
          onEnter={onSubmit}
          after={
            <IconButton
              icon={Clock}
              label={t('time.pick', { name: { text: label } })}
              onPress={() => openPicker(spec.copiesClock ? 'clock' : 'wheels')}
            />
          }
        />
        {/* The keypad has no letters for am and pm. */}
        {(!uses24Hours || spec.copiesClock) && minutes !== undefined && (
          <SegmentedControl
            label={label}
            choices={['am', 'pm']}
            chosen={halfOf(minutes)}
            nameOf={(half) => toFigures(halfPhrase(inHalf(minutes, half)))}
            onChoose={(half) => onChange({ ...inputAt(inHalf(minutes, half)), tappedHalf: half })}
          />
        )}
      </WithMessage>
      {hasChips && (
        <View style={[flexStyles.wrap, styles.chips]}>
          {spec.copiesClock && (
            <Chip label={t('time.copyClock')} onPress={() => openPicker('clock')} />
          )}
          <Chip
            label={t('time.now')}
            aria-label={`${t('time.now')}: ${label}`}
            onPress={() => onChange(inputAt(timeOfDay(new Date())))}
          />
          {input.text.trim() === '' && (
            <LastAnswerChip
              suggest={(last) =>
                last.kind === 'time'
                  ? { shown: { time: timeText(last.minutes) }, input: inputAt(last.minutes) }
                  : null
              }
              onChange={onChange}
            />
          )}
        </View>
      )}
      {picking && (
        <TimePickerDialog
          title={label}
          opensOn={picking}
          start={minutes ?? HALF_DAY}
          onSet={pick}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}

// Level with its neighbour's, however many lines of words each box has.
const styles = StyleSheet.create({ chips: { marginTop: 'auto' } });
