/** The groups of settings. In each, what supporters change most comes first. */
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hash from 'lucide-react-native/icons/hash';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Palette from 'lucide-react-native/icons/palette';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Collapsible, ReadButton } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { explain, shownAnswer } from '@/services/questions';
import { fixedPlaces, useStoreSelector } from '@/store';
import { RADII, SPACE, useAppTheme } from '@/theme';

import { AppearanceChoice } from './AppearanceChoice';
import { ChipSetting, GreetingSetting, RangeSetting, Section, SwitchSetting } from './controls';
import { CurrencyChoice } from './CurrencyChoice';
import { KeyLabelEditor } from './KeyLabelEditor';
import { LanguageChoice } from './LanguageChoice';
import { LayoutChoice, TintChoice } from './PreviewChoices';

/** One answer that ends and one that does not, which between them show every format. */
const PREVIEW_SUMS = ['2469/2', '2/3'];
/** A real sum, so that it is said with the words chosen for the keys. */
const VOICE_TEST_SUM = '7+4=11';

function NumberPreview(): ReactElement {
  const places = useStoreSelector(fixedPlaces);
  return (
    <View testID="number-preview" style={[styles.preview, useAppTheme().boxColours('page')]}>
      {PREVIEW_SUMS.map((text) => {
        const outcome = explain({ mode: 'sum', text });
        if (!outcome.ok) return null;
        const line = `${text}=${shownAnswer(outcome, places)}`;
        return <Sentence key={text} value={line} size="lead" bold />;
      })}
    </View>
  );
}

export function LearningSection(): ReactElement {
  return (
    <Section icon={GraduationCap} title="settings.section.learning">
      <LanguageChoice />
      <ChipSetting name="afterEquals" />
      <SwitchSetting name="numbersInWords" />
    </Section>
  );
}

export function ReadAloudSection(): ReactElement {
  const { t } = useTranslator();
  return (
    <Section icon={Volume2} title="settings.section.aloud">
      <SwitchSetting name="readAloud" />
      <RangeSetting name="speechRate" words={t('settings.speechRate.names').split('/')} />
      <ReadButton
        kind="outlined"
        iconOnly={false}
        label={t('settings.testVoice')}
        speechText={[VOICE_TEST_SUM]}
      />
      <Caption>{t('settings.testHint')}</Caption>
    </Section>
  );
}

export function LookSection(): ReactElement {
  const [tint] = useSetting('shadeColor');
  return (
    <Section icon={Palette} title="settings.section.look">
      <ChipSetting name="textSize" />
      <ChipSetting name="font" />
      <TintChoice />
      {tint !== 'none' && <RangeSetting name="shadeStrength" />}
      <AppearanceChoice />
      <GreetingSetting />
    </Section>
  );
}

export function KeysSection(): ReactElement {
  const { t } = useTranslator();
  const [layout] = useSetting('layout');
  return (
    <Section icon={Keyboard} title="settings.section.keys">
      <LayoutChoice />
      {layout === 'magnitude' && <ChipSetting name="digitKeys" />}
      <SwitchSetting name="simpleKeypad" />
      <SwitchSetting name="wordsOnKeys" />
      <KeyLabelEditor />
      <Collapsible label={t('settings.moreKeys')}>
        <ChipSetting name="signs" />
        <SwitchSetting name="vibration" />
      </Collapsible>
    </Section>
  );
}

export function MoneyAndTimeSection(): ReactElement {
  return (
    <Section icon={Wallet} title="settings.section.moneyAndTime">
      <CurrencyChoice />
      <ChipSetting name="clock" />
    </Section>
  );
}

export function NumbersSection(): ReactElement {
  const [decimalMode] = useSetting('decimalMode');
  return (
    <Section icon={Hash} title="settings.section.numbers">
      <NumberPreview />
      <ChipSetting name="decimalMode" />
      {decimalMode === 'fixed' && <RangeSetting name="decimalPlaces" />}
      <ChipSetting name="decimalSeparator" />
    </Section>
  );
}

const styles = StyleSheet.create({ preview: { padding: SPACE.snug, borderRadius: RADII.key } });
