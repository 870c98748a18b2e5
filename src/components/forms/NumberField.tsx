/** A number field that says its number in words and offers the last answer. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { flexStyles } from '@/components/common/flexStyles';
import { TextField } from '@/components/common/TextField';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { asDecimal, CENT_PLACES, parseTypedNumber } from '@/services/numbers';
import { summariseEntry } from '@/services/questions';
import { useStoreSelector } from '@/store';

import type { FormFieldProps } from './fieldProps';

function LastAnswer({ field, form }: FormFieldProps): ReactElement | null {
  const { t, toInputText } = useTranslator();
  const newest = useStoreSelector(({ history }) => history[0]);
  // Decimal hours are no price or amount.
  const result = newest && newest.kind !== 'time' && summariseEntry(newest, null).reusableValue;
  if (!result || result[0] === '-') return null;
  const value = asDecimal(result, field.kind === 'cash' ? CENT_PLACES : null);
  const isRate = field.kind === 'percent' || field.kind === 'tax';
  const suits = field.kind === 'count' ? /^\d+$/.test(value) : isRate === value.endsWith('%');
  if (!suits) return null;
  const use = (): void => form.enter({ [field.label]: toInputText(value.replace('%', '')) });
  return <Chip label={t('form.useLast', { value })} onPress={use} style={styles.offer} />;
}

export function NumberField({ field, form }: FormFieldProps): ReactElement {
  const { t, toWords, decimalSeparator } = useTranslator();
  const [inWords] = useSetting('numbersInWords');
  const text = form.inputOf(field) as string;
  const reading = parseTypedNumber(text, decimalSeparator);
  const unit = field.kind === 'percent' || field.kind === 'tax' ? '%' : '';
  return (
    <View style={flexStyles.stack}>
      <TextField
        figures
        label={t(field.label)}
        value={text}
        // A decimal keypad has no slash for a fraction.
        inputMode={
          field.kind === 'measure' ? 'text' : field.kind === 'count' ? 'numeric' : 'decimal'
        }
        after={unit || undefined}
        helper={inWords && reading.ok ? toWords(reading.value + unit) : undefined}
        onChangeText={(typed) => form.enter({ [field.label]: typed })}
        onEnter={() => form.submit()}
      />
      {text === '' && <LastAnswer field={field} form={form} />}
    </View>
  );
}

const styles = StyleSheet.create({ offer: { alignSelf: 'flex-start' } });
