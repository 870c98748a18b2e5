/** Chips under a row of fields that fill one of them: preset rates, and a cook's fractions. */
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { flexStyles } from '@/components/common/flexStyles';
import { RadioGroup } from '@/components/common/RadioGroup';
import { Sentence } from '@/components/notation/Sentence';
import { usePresets } from '@/hooks/useSetting';
import { type Translator, useTranslator } from '@/i18n';
import { parseTypedNumber } from '@/services/numbers';
import { type Preset, type PresetList, useStoreSelector } from '@/store';

import type { FormFieldProps } from './fieldProps';

const KITCHEN_FRACTIONS = ['1|4', '1|3', '1|2', '2|3', '3|4'];

export const presetName = ({ name, rate }: Preset, { toFigures }: Translator): string =>
  `${name} ${toFigures(`${rate}%`)}`.trim();

function Rates({
  field,
  form,
  list,
}: FormFieldProps & { readonly list: PresetList }): ReactElement {
  const translator = useTranslator();
  const presets = usePresets(list);
  const openTab = useStoreSelector((state) => state.openTab);
  const reading = parseTypedNumber(form.inputOf(field) as string, translator.decimalSeparator);
  const [tapped, setTapped] = useState<number>();
  // Two presets may have the same rate.
  const matches = presets.filter(({ rate }) => reading.ok && reading.value === rate);
  const chosen = matches.find(({ id }) => id === tapped) ?? matches[0];

  function pick({ id, rate }: Preset): void {
    setTapped(id);
    form.enter({ [field.label]: translator.toInputText(rate) });
  }

  if (presets.length === 0) {
    return (
      <Button
        kind="bare"
        label={translator.t('form.noRates')}
        onPress={() => openTab('settings')}
      />
    );
  }
  return (
    <RadioGroup
      label={translator.t(`settings.${list}.title`)}
      style={[flexStyles.wrap, styles.close]}
    >
      {presets.map((preset) => (
        <Chip
          key={preset.id}
          label={presetName(preset, translator)}
          chosen={preset === chosen}
          onPress={() => pick(preset)}
          style={styles.rate}
        />
      ))}
    </RadioGroup>
  );
}

function Fractions({ field, form }: FormFieldProps): ReactElement {
  const { toSpeechText, toInputText } = useTranslator();
  // A whole number that is already typed stays, and makes a mixed number.
  const whole = /^\s*(\d+)(\s|$)/.exec(form.inputOf(field) as string)?.[1];
  return (
    <View style={flexStyles.wrap}>
      {KITCHEN_FRACTIONS.map((fraction) => (
        <Chip
          key={fraction}
          label={toSpeechText(fraction)}
          onPress={() =>
            form.enter({ [field.label]: toInputText(whole ? `${whole}|${fraction}` : fraction) })
          }
        >
          <Sentence value={fraction} bold colour="accent" silent />
        </Chip>
      ))}
    </View>
  );
}

export function Shortcuts(props: FormFieldProps): ReactElement | null {
  const { kind } = props.field;
  if (kind === 'percent' || kind === 'tax') return <Rates {...props} list={`${kind}Presets`} />;
  return kind === 'measure' ? <Fractions {...props} /> : null;
}

const styles = StyleSheet.create({
  close: { gap: 6 },
  rate: { flexGrow: 1, paddingHorizontal: 8 },
});
