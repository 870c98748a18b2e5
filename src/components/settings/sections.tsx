/** The sections of Settings, in order. Rare choices fold away. */
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Palette from 'lucide-react-native/icons/palette';
import Percent from 'lucide-react-native/icons/percent';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Confirm } from '@/components/common/Confirm';
import { Fold } from '@/components/common/Fold';
import { Print } from '@/components/common/Print';
import { ReadButton } from '@/components/common/ReadButton';
import { Sentence } from '@/components/notation/Sentence';
import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import { answerLine, explain } from '@/services/questions';
import { fixedPlaces, useSumlight } from '@/store';
import { ROUND, SPACE, TYPE, useLook } from '@/theme';
import { LONGEST_TEXT, RANGES } from '@/types/settings';

import { ChipSetting, RangeSetting, Section, SwitchSetting } from './controls';
import { KeyWords } from './KeyWords';
import { LanguageChoice } from './LanguageChoice';
import { LimitedField } from './LimitedField';
import { Presets } from './Presets';
import { LayoutChoice, TintChoice } from './TickedChoices';
import { version } from '../../../package.json';

function You(): ReactElement {
  const { t } = useWording();
  const [greeting, setGreeting] = useSetting('greeting');
  return (
    <Section icon={UserRound} title="settings.section.you">
      <LimitedField
        label={t('settings.greeting')}
        placeholder={t('calculator.hello')}
        value={greeting}
        longest={LONGEST_TEXT.greeting}
        onChangeText={setGreeting}
      />
      <LanguageChoice />
    </Section>
  );
}

function Looks(): ReactElement {
  const [tint] = useSetting('shadeColor');
  return (
    <Section icon={Palette} title="settings.section.look">
      <ChipSetting name="font" />
      <ChipSetting name="textSize" />
      <TintChoice />
      {tint !== 'none' && <RangeSetting name="shadeStrength" />}
    </Section>
  );
}

function KeyChoices(): ReactElement {
  const { t } = useWording();
  const [layout] = useSetting('layout');
  return (
    <Section icon={Keyboard} title="settings.section.keys">
      <LayoutChoice />
      <KeyWords />
      <Fold label={t('settings.moreKeys')}>
        {layout === 'magnitude' && <ChipSetting name="digitKeys" />}
        <ChipSetting name="signs" />
        <ChipSetting name="afterEquals" />
        <SwitchSetting name="simpleKeypad" />
        <SwitchSetting name="wordsOnKeys" />
        <SwitchSetting name="vibration" />
      </Fold>
    </Section>
  );
}

function Aloud(): ReactElement {
  const { t } = useWording();
  const { least, by } = RANGES.speechRate;
  const speeds = t('settings.speechRate.names').split('/');
  return (
    <Section icon={Volume2} title="settings.section.aloud">
      <SwitchSetting name="readAloud" />
      <RangeSetting name="speechRate" nameOf={(rate) => speeds[Math.round((rate - least) / by)]} />
      <ReadButton
        kind="outlined"
        iconOnly={false}
        label={t('settings.testVoice')}
        script={({ say }) => say({ key: 'settings.testWords' })}
      />
      <Print size={TYPE.small} tone="quiet">
        {t('settings.testHint')}
      </Print>
    </Section>
  );
}

/** One answer that ends and one that does not, which between them show every format. */
const PREVIEW_SUMS = ['2469/2', '2/3'];

function Numbers(): ReactElement {
  const { t } = useWording();
  const places = useSumlight(fixedPlaces);
  return (
    <Section icon={Hash} title="settings.section.numbers">
      <View
        testID="number-preview"
        style={[styles.preview, { backgroundColor: useLook().palette.page }]}
      >
        {PREVIEW_SUMS.map((text) => {
          const outcome = explain({ mode: 'sum', text });
          return (
            outcome.ok && (
              <Sentence
                key={text}
                value={text + answerLine(outcome, places)}
                size={TYPE.lead}
                strong
              />
            )
          );
        })}
      </View>
      <ChipSetting name="decimalMode" />
      {places !== null && <RangeSetting name="decimalPlaces" />}
      <ChipSetting name="decimalSeparator" />
      <Fold label={t('settings.moreNumbers')}>
        <SwitchSetting name="numbersInWords" />
        <ChipSetting name="clock" />
      </Fold>
    </Section>
  );
}

function Rates(): ReactElement {
  const { t } = useWording();
  return (
    <Section icon={Percent} title="percent.title">
      {(['taxPresets', 'percentPresets'] as const).map((list) => (
        <Fold key={list} label={t(`settings.${list}.title`)} startsOpen={list === 'taxPresets'}>
          <Presets list={list} />
        </Fold>
      ))}
    </Section>
  );
}

function About(): ReactElement {
  const { t } = useWording();
  const resetChoices = useSumlight((state) => state.resetChoices);
  return (
    <>
      <Confirm about="settings.reset" icon={RotateCcw} onConfirm={resetChoices} />
      <Section icon={Info} title="settings.section.about">
        <Print strong>{t('settings.version', { version: { text: version } })}</Print>
        <Print>{t('settings.privacy')}</Print>
        <Print size={TYPE.small} tone="quiet">
          {t('settings.credits')}
        </Print>
      </Section>
    </>
  );
}

export const SECTIONS: readonly ComponentType[] = [
  You,
  Looks,
  KeyChoices,
  Aloud,
  Numbers,
  Rates,
  About,
];

const styles = StyleSheet.create({ preview: { padding: SPACE.snug, borderRadius: ROUND.key } });
