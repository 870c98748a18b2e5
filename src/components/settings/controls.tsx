/** Controls that are each bound to one setting. */
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import {
  Card,
  Chip,
  flexStyles,
  Heading,
  LabelledRadioGroup,
  NumberStepper,
  Toggle,
} from '@/components/common';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { useAppTheme } from '@/theme';
import type { KeyTaking } from '@/types/phrase';
import { CHOICES, type Choices, LONGEST_TEXT, RANGES } from '@/types/settings';

import { LimitedField } from './LimitedField';

interface SectionProps extends PropsWithChildren {
  readonly icon: LucideIcon;
  readonly title: KeyTaking;
}

export function Section({ icon: Icon, title, children }: SectionProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={flexStyles.stack}>
      <View style={flexStyles.row}>
        <Icon size={22} color={useAppTheme().palette.accent} />
        <Heading>{t(title)}</Heading>
      </View>
      <Card>{children}</Card>
    </View>
  );
}

export function GreetingSetting(): ReactElement {
  const { t } = useTranslator();
  const [greeting, setGreeting] = useSetting('greeting');
  return (
    <LimitedField
      label={t('settings.greeting')}
      placeholder={t('calculator.hello')}
      value={greeting}
      longest={LONGEST_TEXT.greeting}
      onChangeText={setGreeting}
    />
  );
}

type Chipped = Exclude<
  keyof Choices,
  'language' | 'currency' | 'appearance' | 'shadeColor' | 'layout'
>;
type ChoiceKey = { [Name in Chipped]: `settings.${Name}.${Choices[Name]}` }[Chipped];

export function ChipSetting({ name }: { readonly name: Chipped }): ReactElement {
  const { t } = useTranslator();
  const [chosen, choose] = useSetting(name);
  return (
    <LabelledRadioGroup label={t(`settings.${name}.title`)}>
      {CHOICES[name].map((value) => (
        <Chip
          key={value}
          label={t(`settings.${name}.${value}` as ChoiceKey)}
          chosen={value === chosen}
          onPress={() => choose(value)}
        />
      ))}
    </LabelledRadioGroup>
  );
}

type Switched = 'readAloud' | 'simpleKeypad' | 'wordsOnKeys' | 'numbersInWords' | 'vibration';

export function SwitchSetting({ name }: { readonly name: Switched }): ReactElement {
  const { t } = useTranslator();
  const [on, set] = useSetting(name);
  return (
    <Toggle
      label={t(`settings.${name}.title`)}
      helper={t(`settings.${name}.${on ? 'on' : 'off'}`)}
      on={on}
      onChange={set}
    />
  );
}

interface RangeProps {
  readonly name: keyof typeof RANGES;
  /** A word for each value, from the least, in place of its number. */
  readonly words?: readonly string[];
}

export function RangeSetting({ name, words }: RangeProps): ReactElement {
  const { t } = useTranslator();
  const [value, set] = useSetting(name);
  const { least, most, by } = RANGES[name];
  return (
    <NumberStepper
      label={t(`settings.${name}.title`)}
      shown={words?.[Math.round((value - least) / by)] ?? String(value)}
      onStep={(way) => set(Math.max(least, Math.min(most, (Math.round(value / by) + way) * by)))}
    />
  );
}
