/** Lengths of time as hours and minutes: one, an optional break, or a list to add up. */
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Advice } from '@/components/common/Advice';
import { arrange } from '@/components/common/arrange';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { InWords } from '@/components/common/InWords';
import { Print } from '@/components/common/Print';
import type { SlotProps } from '@/components/forms/slots';
import { MendButton } from '@/components/notation/MendButton';
import { useWording } from '@/i18n';
import { LIMITS } from '@/services/numbers';
import { hoursAndMinutes, readLength, type TypedLength } from '@/services/time';
import { NO_LENGTH } from '@/services/typing';
import { useSumlight } from '@/store';
import { SPACE, TYPE, useLook } from '@/theme';

function typedLength(length: number): TypedLength {
  const [hours, minutes] = hoursAndMinutes(length).map(String);
  return { hours, minutes };
}

function LastLength({ onUse }: { readonly onUse: (minutes: number) => void }): ReactElement | null {
  const { t } = useWording();
  const newest = useSumlight(({ history }) => history[0]);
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

export function LengthSlot({ slot, form }: SlotProps): ReactElement {
  const { t, decimalSeparator } = useWording();
  const { kind } = slot;
  const boxWidth = 5 * useLook().sized(TYPE.small);
  const rows = form.entryOf(slot) as readonly TypedLength[];
  const fault = form.faults[slot.name];
  const enter = (next: readonly TypedLength[]): void => form.enter({ [slot.label]: next });
  const change = (row: number, typed: TypedLength): void =>
    enter(rows.map((old, at) => (at === row ? typed : old)));

  const advice = fault && (
    <Advice message={fault.refusal}>
      {(fault.mends as number[]).map((minutes) => (
        <MendButton
          key={minutes}
          value={{ minutes }}
          onPress={() => change(fault.row ?? 0, typedLength(minutes))}
        />
      ))}
    </Advice>
  );

  function lengthRow(typed: TypedLength, row: number): ReactElement {
    const title = kind === 'lengths' ? `${t(slot.label)} ${row + 1}` : t(slot.label);
    const reading = readLength(typed, decimalSeparator);
    const removable = kind === 'break' || rows.length > 2;
    return (
      <View key={row} style={styles.length}>
        <View style={arrange.row}>
          <Print strong style={arrange.fill}>
            {title}
          </Print>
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
        <View style={arrange.wrap}>
          {(['hours', 'minutes'] as const).map((unit) => (
            <View key={unit} style={[arrange.inWrap, { flexBasis: boxWidth }]}>
              <Field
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
        {kind !== 'break' && rows.indexOf(NO_LENGTH) === row && (
          <LastLength onUse={(minutes) => change(row, typedLength(minutes))} />
        )}
        {fault?.row === row && advice}
      </View>
    );
  }

  const full = rows.length >= (kind === 'lengths' ? LIMITS.durationRows : 1);
  return (
    <View style={styles.lengths} testID={`slot-${slot.name}`}>
      {rows.map(lengthRow)}
      {fault?.row === undefined && advice}
      {!full && (
        <Button
          kind="bare"
          icon={Plus}
          label={t(kind === 'break' ? 'time.addBreak' : 'time.addRow')}
          onPress={() => enter([...rows, NO_LENGTH])}
          style={styles.start}
        />
      )}
      {full && kind === 'lengths' && (
        <Advice message={{ key: 'time.tooManyRows', values: { most: String(rows.length) } }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lengths: { gap: SPACE.snug },
  length: { gap: SPACE.hair },
  start: { alignSelf: 'flex-start' },
});
