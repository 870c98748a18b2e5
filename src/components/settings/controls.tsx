/** Controls that are each bound to one setting. */
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Card } from '@/components/common/Card';
import { Chip, TitledChoices } from '@/components/common/Chip';
import { Heading } from '@/components/common/Heading';
import { Nudger } from '@/components/common/Nudger';
import { Toggle } from '@/components/common/Toggle';
import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import { SPACE, useLook } from '@/theme';
import type { MessageKey } from '@/types/phrase';
import { CHOICES, type Choices, RANGES } from '@/types/settings';

interface SectionProps {
  readonly icon: LucideIcon;
  readonly title: MessageKey;
  readonly children: ReactNode;
}

export function Section({ icon: Icon, title, children }: SectionProps): ReactElement {
  const { t } = useWording();
  return (
    <View style={arrange.stack}>
      <View style={arrange.row}>
        <Icon size={22} color={useLook().palette.accent} />
        <Heading level={2} beside={SPACE.wide}>
          {t(title)}
        </Heading>
      </View>
      <Card>{children}</Card>
    </View>
  );
}

type Chipped = Exclude<keyof Choices, 'language' | 'shadeColor' | 'layout'>;
type ChoiceKey = { [Name in Chipped]: `settings.${Name}.${Choices[Name]}` }[Chipped];

export function ChipSetting({ name }: { readonly name: Chipped }): ReactElement {
  const { t } = useWording();
  const [chosen, choose] = useSetting(name);
  return (
    <TitledChoices label={t(`settings.${name}.title`)}>
      {CHOICES[name].map((value) => (
        <Chip
          key={value}
          label={t(`settings.${name}.${value}` as ChoiceKey)}
          chosen={value === chosen}
          onPress={() => choose(value)}
        />
      ))}
    </TitledChoices>
  );
}

type Switched = 'readAloud' | 'simpleKeypad' | 'wordsOnKeys' | 'numbersInWords' | 'vibration';

export function SwitchSetting({ name }: { readonly name: Switched }): ReactElement {
  const { t } = useWording();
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
  const { t } = useWording();
  const [value, set] = useSetting(name);
  const { least, most, by } = RANGES[name];
  return (
    <Nudger
      label={t(`settings.${name}.title`)}
      shown={nameOf(value)}
      onNudge={(way) => set(Math.max(least, Math.min(most, (Math.round(value / by) + way) * by)))}
    />
  );
}
