/** Chips under a row of fields that fill one of them: preset rates, and a cook's fractions. */
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Button } from '@/components/common/Button';
import { Chip, OneOf } from '@/components/common/Chip';
import { Sentence } from '@/components/notation/Sentence';
import { usePresets } from '@/hooks/useSetting';
import { useWording, type Wording } from '@/i18n';
import { readNumber } from '@/services/numbers';
import { type Preset, type PresetList, useSumlight } from '@/store';

import type { SlotProps } from './slots';

const KITCHEN_FRACTIONS = ['1|4', '1|3', '1|2', '2|3', '3|4'];

export const presetName = ({ name, rate }: Preset, { write }: Wording): string =>
  `${name} ${write(`${rate}%`)}`.trim();

function Rates({ slot, form, list }: SlotProps & { readonly list: PresetList }): ReactElement {
  const wording = useWording();
  const presets = usePresets(list);
  const openTab = useSumlight((state) => state.openTab);
  const reading = readNumber(form.entryOf(slot) as string, wording.decimalSeparator);
  const [tapped, setTapped] = useState<number>();
  // Two presets may have the same rate.
  const matches = presets.filter(({ rate }) => reading.ok && reading.value === rate);
  const chosen = matches.find(({ id }) => id === tapped) ?? matches[0];

  function pick({ id, rate }: Preset): void {
    setTapped(id);
    form.enter({ [slot.label]: wording.typed(rate) });
  }

  if (presets.length === 0) {
    return (
      <Button kind="bare" label={wording.t('form.noRates')} onPress={() => openTab('settings')} />
    );
  }
  return (
    <OneOf label={wording.t(`settings.${list}.title`)} style={[arrange.wrap, styles.close]}>
      {presets.map((preset) => (
        <Chip
          key={preset.id}
          label={presetName(preset, wording)}
          chosen={preset === chosen}
          onPress={() => pick(preset)}
          style={styles.rate}
        />
      ))}
    </OneOf>
  );
}

function Fractions({ slot, form }: SlotProps): ReactElement {
  const { say, typed } = useWording();
  // A whole number that is already typed stays, and makes a mixed number.
  const whole = /^\s*(\d+)(\s|$)/.exec(form.entryOf(slot) as string)?.[1];
  return (
    <View style={arrange.wrap}>
      {KITCHEN_FRACTIONS.map((fraction) => (
        <Chip
          key={fraction}
          label={say(fraction)}
          onPress={() =>
            form.enter({ [slot.label]: typed(whole ? `${whole}|${fraction}` : fraction) })
          }
        >
          <Sentence value={fraction} strong tone="accent" silent />
        </Chip>
      ))}
    </View>
  );
}

export function Shortcuts(props: SlotProps): ReactElement | null {
  const { kind } = props.slot;
  if (kind === 'percent' || kind === 'tax') return <Rates {...props} list={`${kind}Presets`} />;
  return kind === 'measure' ? <Fractions {...props} /> : null;
}

const styles = StyleSheet.create({
  close: { gap: 6 },
  rate: { flexGrow: 1, paddingHorizontal: 8 },
});
