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

import { AppText } from '@/components/common/AppText';
import { Collapsible } from '@/components/common/Collapsible';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { ReadButton } from '@/components/common/ReadButton';
import { Sentence } from '@/components/notation/Sentence';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { answerLine, explain } from '@/services/questions';
import { fixedPlaces, useStoreSelector } from '@/store';
import { FONT_SIZES, RADII, SPACE, useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';
import { LONGEST_TEXT, RANGES } from '@/types/settings';

import { ChipSetting, RangeSetting, Section, SwitchSetting } from './controls';
import { KeyLabelEditor } from './KeyLabelEditor';
import { LanguageChoice } from './LanguageChoice';
import { LimitedField } from './LimitedField';
import { Presets } from './Presets';
import { LayoutChoice, TintChoice } from './PreviewChoices';
import { version } from '../../../package.json';

function You(): ReactElement {
  const { t } = useTranslator();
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
  const { t } = useTranslator();
  const [layout] = useSetting('layout');
  return (
    <Section icon={Keyboard} title="settings.section.keys">
      <LayoutChoice />
      <KeyLabelEditor />
      <Collapsible label={t('settings.moreKeys')}>
        {layout === 'magnitude' && <ChipSetting name="digitKeys" />}
        <ChipSetting name="signs" />
        <ChipSetting name="afterEquals" />
        <SwitchSetting name="simpleKeypad" />
        <SwitchSetting name="wordsOnKeys" />
        <SwitchSetting name="vibration" />
      </Collapsible>
    </Section>
  );
}

function Aloud(): ReactElement {
  const { t } = useTranslator();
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
        speechText={({ toSpeechText }) => toSpeechText(phrase('settings.testWords'))}
      />
      <AppText size={FONT_SIZES.small} colour="quiet">
        {t('settings.testHint')}
      </AppText>
    </Section>
  );
}

/** One answer that ends and one that does not, which between them show every format. */
const PREVIEW_SUMS = ['2469/2', '2/3'];

function Numbers(): ReactElement {
  const { t } = useTranslator();
  const places = useStoreSelector(fixedPlaces);
  return (
    <Section icon={Hash} title="settings.section.numbers">
      <View
        testID="number-preview"
        style={[styles.preview, { backgroundColor: useAppTheme().palette.page }]}
      >
        {PREVIEW_SUMS.map((text) => {
          const outcome = explain({ mode: 'sum', text });
          return (
            outcome.ok && (
              <Sentence
                key={text}
                value={text + answerLine(outcome, places)}
                size={FONT_SIZES.lead}
                bold
              />
            )
          );
        })}
      </View>
      <ChipSetting name="decimalMode" />
      {places !== null && <RangeSetting name="decimalPlaces" />}
      <ChipSetting name="decimalSeparator" />
      <Collapsible label={t('settings.moreNumbers')}>
        <SwitchSetting name="numbersInWords" />
        <ChipSetting name="clock" />
      </Collapsible>
    </Section>
  );
}

function Rates(): ReactElement {
  const { t } = useTranslator();
  return (
    <Section icon={Percent} title="percent.title">
      {(['taxPresets', 'percentPresets'] as const).map((list) => (
        <Collapsible
          key={list}
          label={t(`settings.${list}.title`)}
          startsOpen={list === 'taxPresets'}
        >
          <Presets list={list} />
        </Collapsible>
      ))}
    </Section>
  );
}

function About(): ReactElement {
  const { t } = useTranslator();
  const resetSettings = useStoreSelector((state) => state.resetSettings);
  return (
    <>
      <ConfirmButton about="settings.reset" icon={RotateCcw} onConfirm={resetSettings} />
      <Section icon={Info} title="settings.section.about">
        <AppText bold>{t('settings.version', { version: { text: version } })}</AppText>
        <AppText>{t('settings.privacy')}</AppText>
        <AppText size={FONT_SIZES.small} colour="quiet">
          {t('settings.credits')}
        </AppText>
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

const styles = StyleSheet.create({ preview: { padding: SPACE.snug, borderRadius: RADII.key } });
