/** Lengths of time as hours and minutes: one, an optional break, or a list to add up. */
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { flexStyles } from '@/components/common/flexStyles';
import { InlineMessage } from '@/components/common/InlineMessage';
import { InWords } from '@/components/common/InWords';
import { TextField } from '@/components/common/TextField';
import { MendButton } from '@/components/notation/MendButton';
import { useTranslator } from '@/i18n';
import { LIMITS } from '@/services/numbers';
import { type DurationInput, hoursAndMinutes, parseDuration } from '@/services/time';
import { BLANK_DURATION } from '@/services/typing';
import { useStoreSelector } from '@/store';
import { FONT_SIZES, SPACE, useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';

import type { FormFieldProps } from './fieldProps';

function toDurationInput(length: number): DurationInput {
  const [hours, minutes] = hoursAndMinutes(length).map(String);
  return { hours, minutes };
}

function LastDuration({
  onUse,
}: {
  readonly onUse: (minutes: number) => void;
}): ReactElement | null {
  const { t } = useTranslator();
  const newest = useStoreSelector(({ history }) => history[0]);
  if (newest?.kind !== 'time' || !/^\d+$/.test(newest.result)) return null;
  const minutes = Number(newest.result);
  return (
    <Chip
      label={t('form.useLast', { value: { minutes } })}
      onPress={() => onUse(minutes)}
      style={styles.start}
    />
  );
}

export function DurationField({ field, form }: FormFieldProps): ReactElement {
  const { t, decimalSeparator } = useTranslator();
  const { kind } = field;
  const boxWidth = 5 * useAppTheme().scaleFont(FONT_SIZES.small);
  const rows = form.inputOf(field) as readonly DurationInput[];
  const fault = form.fieldErrors[field.name];
  const enter = (next: readonly DurationInput[]): void => form.enter({ [field.label]: next });
  const change = (row: number, typed: DurationInput): void =>
    enter(rows.map((old, at) => (at === row ? typed : old)));

  const advice = fault && (
    <InlineMessage message={fault.refusal}>
      {(fault.mends as number[]).map((minutes) => (
        <MendButton
          key={minutes}
          value={{ minutes }}
          onPress={() => change(fault.row ?? 0, toDurationInput(minutes))}
        />
      ))}
    </InlineMessage>
  );

  function lengthRow(typed: DurationInput, row: number): ReactElement {
    const title = kind === 'lengths' ? `${t(field.label)} ${row + 1}` : t(field.label);
    const reading = parseDuration(typed, decimalSeparator);
    const removable = kind === 'break' || rows.length > 2;
    return (
      <View key={row} style={styles.length}>
        <View style={flexStyles.row}>
          <AppText bold style={flexStyles.fill}>
            {title}
          </AppText>
          {removable && (
            <Button
              kind="bare"
              iconOnly
              icon={X}
              label={t('common.remove', { name: { text: title } })}
              onPress={() => enter(rows.filter((_, at) => at !== row))}
            />
          )}
        </View>
        <View style={flexStyles.wrap}>
          {(['hours', 'minutes'] as const).map((unit) => (
            <View key={unit} style={[flexStyles.inWrap, { flexBasis: boxWidth }]}>
              <TextField
                figures
                label={t(`time.${unit}`)}
                aria-label={`${title}: ${t(`time.${unit}`)}`}
                value={typed[unit]}
                inputMode="decimal"
                onChangeText={(text) => change(row, { ...typed, [unit]: text })}
                onEnter={() => form.submit()}
              />
            </View>
          ))}
        </View>
        {reading.ok && <InWords value={{ minutes: reading.value }} />}
        {kind !== 'break' && rows.indexOf(BLANK_DURATION) === row && (
          <LastDuration onUse={(minutes) => change(row, toDurationInput(minutes))} />
        )}
        {fault?.row === row && advice}
      </View>
    );
  }

  const full = rows.length >= (kind === 'lengths' ? LIMITS.durationRows : 1);
  return (
    <View style={styles.lengths} testID={`field-${field.name}`}>
      {rows.map(lengthRow)}
      {fault?.row === undefined && advice}
      {!full && (
        <Button
          kind="bare"
          icon={Plus}
          label={t(kind === 'break' ? 'time.addBreak' : 'time.addRow')}
          onPress={() => enter([...rows, BLANK_DURATION])}
          style={styles.start}
        />
      )}
      {full && kind === 'lengths' && (
        <InlineMessage message={phrase('time.tooManyRows', { most: rows.length })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lengths: { gap: SPACE.snug },
  length: { gap: SPACE.hair },
  start: { alignSelf: 'flex-start' },
});
