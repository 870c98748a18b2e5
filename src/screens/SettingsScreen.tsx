/** The Settings tab. Every change applies at once, and rare choices fold away. */
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Palette from 'lucide-react-native/icons/palette';
import Percent from 'lucide-react-native/icons/percent';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Body,
  Caption,
  Collapsible,
  ReadButton,
  TabPage,
  UndoSnackbar,
} from '@/components/common';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { Sentence } from '@/components/notation/Sentence';
import { AppearanceChoice } from '@/components/settings/AppearanceChoice';
import { CollapsiblePresets } from '@/components/settings/CollapsiblePresets';
import {
  ChipSetting,
  GreetingSetting,
  RangeSetting,
  Section,
  SwitchSetting,
} from '@/components/settings/controls';
import { CurrencyChoice } from '@/components/settings/CurrencyChoice';
import { KeyLabelEditor } from '@/components/settings/KeyLabelEditor';
import { LanguageChoice } from '@/components/settings/LanguageChoice';
import { LayoutChoice, TintChoice } from '@/components/settings/PreviewChoices';
import { useSetting } from '@/hooks/useSetting';
import { useUndo } from '@/hooks/useUndo';
import { useTranslator } from '@/i18n';
import { explain, shownAnswer } from '@/services/questions';
import { fixedPlaces, useStoreApi, useStoreSelector } from '@/store';
import { RADII, SPACE, useAppTheme } from '@/theme';

import { version } from '../../package.json';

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

export function SettingsScreen(): ReactElement {
  const { t } = useTranslator();
  const [tint] = useSetting('shadeColor');
  const [layout] = useSetting('layout');
  const [decimalMode] = useSetting('decimalMode');
  const { resetSettings, restorePreset } = useStoreApi().getState();
  const undo = useUndo(restorePreset);

  function reset(): void {
    resetSettings();
    undo.dismiss();
  }

  return (
    <TabPage title={t('tab.settings')}>
      <Body>
        <Section icon={UserRound} title="settings.section.you">
          <GreetingSetting />
          <LanguageChoice />
        </Section>
        <Section icon={Palette} title="settings.section.look">
          <ChipSetting name="font" />
          <ChipSetting name="textSize" />
          <AppearanceChoice />
          <TintChoice />
          {tint !== 'none' && <RangeSetting name="shadeStrength" />}
        </Section>
        <Section icon={Keyboard} title="settings.section.keys">
          <LayoutChoice />
          <SwitchSetting name="simpleKeypad" />
          <KeyLabelEditor />
          <Collapsible label={t('settings.moreKeys')}>
            {layout === 'magnitude' && <ChipSetting name="digitKeys" />}
            <ChipSetting name="signs" />
            <ChipSetting name="afterEquals" />
            <SwitchSetting name="wordsOnKeys" />
            <SwitchSetting name="vibration" />
          </Collapsible>
        </Section>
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
        <Section icon={Hash} title="settings.section.numbers">
          <NumberPreview />
          <ChipSetting name="decimalMode" />
          {decimalMode === 'fixed' && <RangeSetting name="decimalPlaces" />}
          <ChipSetting name="decimalSeparator" />
          <CurrencyChoice />
          <Collapsible label={t('settings.moreNumbers')}>
            <SwitchSetting name="numbersInWords" />
            <ChipSetting name="clock" />
          </Collapsible>
        </Section>
        <Section icon={Percent} title="percent.title">
          <CollapsiblePresets list="taxPresets" startsOpen onDeleted={undo.offer} />
          <CollapsiblePresets list="percentPresets" onDeleted={undo.offer} />
        </Section>
        <ConfirmButton about="settings.reset" icon={RotateCcw} onConfirm={reset} />
        <Section icon={Info} title="settings.section.about">
          <AppText bold>{t('settings.version', { version: { text: version } })}</AppText>
          <AppText>{t('settings.privacy')}</AppText>
          <Caption>{t('settings.credits')}</Caption>
        </Section>
      </Body>
      <UndoSnackbar undo={undo} />
    </TabPage>
  );
}

const styles = StyleSheet.create({ preview: { padding: SPACE.snug, borderRadius: RADII.key } });
