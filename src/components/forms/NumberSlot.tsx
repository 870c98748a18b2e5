/** A number field that says its number in words and offers the last answer. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import { asDecimal, CENT_PLACES, readNumber } from '@/services/numbers';
import { briefOf } from '@/services/questions';
import { useSumlight } from '@/store';

import type { SlotProps } from './slots';

function LastAnswer({ slot, form }: SlotProps): ReactElement | null {
  const { t, typed } = useWording();
  const newest = useSumlight(({ history }) => history[0]);
  // Decimal hours are no price or amount.
  const result = newest && newest.kind !== 'time' && briefOf(newest, null).onward;
  if (!result || result[0] === '-') return null;
  const value = asDecimal(result, slot.kind === 'cash' ? CENT_PLACES : null);
  const isRate = slot.kind === 'percent' || slot.kind === 'tax';
  const suits = slot.kind === 'count' ? /^\d+$/.test(value) : isRate === value.endsWith('%');
  if (!suits) return null;
  const use = (): void => form.enter({ [slot.label]: typed(value.replace('%', '')) });
  return <Chip label={t('form.useLast', { value })} onPress={use} style={styles.offer} />;
}

export function NumberSlot({ slot, form }: SlotProps): ReactElement {
  const { t, spell, decimalSeparator } = useWording();
  const [inWords] = useSetting('numbersInWords');
  const text = form.entryOf(slot) as string;
  const reading = readNumber(text, decimalSeparator);
  const unit = slot.kind === 'percent' || slot.kind === 'tax' ? '%' : '';
  return (
    <View style={arrange.stack}>
      <Field
        figures
        label={t(slot.label)}
        value={text}
        // A decimal keypad has no slash for a fraction.
        inputMode={slot.kind === 'measure' ? 'text' : slot.kind === 'count' ? 'numeric' : 'decimal'}
        after={unit || undefined}
        helper={inWords && reading.ok ? spell(reading.value + unit) : undefined}
        onChangeText={(typed) => form.enter({ [slot.label]: typed })}
        onEnter={() => form.submit()}
      />
      {text === '' && <LastAnswer slot={slot} form={form} />}
    </View>
  );
}

const styles = StyleSheet.create({ offer: { alignSelf: 'flex-start' } });
