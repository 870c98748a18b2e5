/** Controls that are each bound to one setting. */
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { flexStyles } from '@/components/common/flexStyles';
import { Heading } from '@/components/common/Heading';
import { NumberStepper } from '@/components/common/NumberStepper';
import { LabelledRadioGroup } from '@/components/common/RadioGroup';
import { Toggle } from '@/components/common/Toggle';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { useAppTheme } from '@/theme';
import type { KeyTaking } from '@/types/phrase';
import { CHOICES, type Choices, RANGES } from '@/types/settings';

interface SectionProps {
  readonly icon: LucideIcon;
  readonly title: KeyTaking;
  readonly children: ReactNode;
}

export function Section({ icon: Icon, title, children }: SectionProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={flexStyles.stack}>
      <View style={flexStyles.row}>
        <Icon size={22} color={useAppTheme().palette.accent} />
        <Heading level={2}>{t(title)}</Heading>
      </View>
      <Card>{children}</Card>
    </View>
  );
}

type Chipped = Exclude<keyof Choices, 'language' | 'shadeColor' | 'layout'>;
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
  readonly nameOf?: (value: number) => string;
}

export function RangeSetting({ name, nameOf = String }: RangeProps): ReactElement {
  const { t } = useTranslator();
  const [value, set] = useSetting(name);
  const { least, most, by } = RANGES[name];
  return (
    <NumberStepper
      label={t(`settings.${name}.title`)}
      shown={nameOf(value)}
      onStep={(way) => set(Math.max(least, Math.min(most, (Math.round(value / by) + way) * by)))}
    />
  );
}
