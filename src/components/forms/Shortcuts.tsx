/** Chips under a row of fields that fill one of them: preset rates, and a cook's fractions. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, flexStyles, RadioGroup } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useIsFieldInUse } from '@/hooks/useKeypadDock';
import type { FormField } from '@/hooks/useQuestionForm';
import { usePresets } from '@/hooks/useSetting';
import { type Translator, useTranslator } from '@/i18n';
import { type MeasureFieldSpec, type NumberFieldSpec, withFraction } from '@/services/forms';
import { isMetric } from '@/services/measures';
import { type Preset, useStoreApi } from '@/store';

type Props = FormField<NumberFieldSpec>;

const KITCHEN_FRACTIONS = ['1|4', '1|3', '1|2', '2|3', '3|4'];

export const presetName = ({ name, rate }: Preset, { toFigures }: Translator): string =>
  `${name} ${toFigures(`${rate}%`)}`.trim();

function Rates({ spec, input, onChange }: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const list = spec.use === 'tax' ? 'taxPresets' : 'percentPresets';
  const presets = usePresets(list);
  const navigation = useNavigation();
  const { openPresets } = useStoreApi().getState();
  const parsed = spec.parse(input, translator);
  const [tapped, setTapped] = useState<number>();
  // Two presets may have the same rate.
  const matches = presets.filter(({ rate }) => parsed.ok && parsed.value === rate);
  const chosen = matches.find(({ id }) => id === tapped) ?? matches[0];

  function pick({ id, rate }: Preset): void {
    setTapped(id);
    onChange(spec.toInput(rate, translator));
  }

  function goToList(): void {
    openPresets(list);
    navigation.dispatch(StackActions.popTo('Tabs'));
  }

  if (presets.length === 0) {
    return <Button kind="bare" label={t('form.noRates')} onPress={goToList} />;
  }
  return (
    <RadioGroup label={t(`settings.${list}.title`)} style={[flexStyles.wrap, styles.close]}>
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

/** For an ingredient that is still blank, or is being typed. Grams need none. */
export function KitchenFractions(field: FormField<MeasureFieldSpec>): ReactElement | null {
  const { spec, input, onChange } = field;
  const { toSpeechText, toInputText } = useTranslator();
  const inUse = useIsFieldInUse();
  const isWanted = (inUse || input.text === '') && !(input.unit && isMetric(input.unit));
  if (spec.keypad !== 'fraction' || !isWanted) return null;
  return (
    <View style={flexStyles.wrap}>
      {KITCHEN_FRACTIONS.map((fraction) => (
        <Chip
          key={fraction}
          label={toSpeechText(fraction)}
          onPress={() =>
            onChange({ ...input, text: toInputText(withFraction(input.text, fraction)) })
          }
        >
          <Sentence value={fraction} bold colour="accent" silent />
        </Chip>
      ))}
    </View>
  );
}

export function Shortcuts(field: Props): ReactElement | null {
  const { use } = field.spec;
  return use === 'percent' || use === 'tax' ? <Rates {...field} /> : null;
}

const styles = StyleSheet.create({
  close: { gap: 6 },
  rate: { flexGrow: 1, paddingHorizontal: 8 },
});
