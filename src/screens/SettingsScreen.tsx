/** The Settings tab, in the order that supporters need it. Every change applies at once. */
import Info from 'lucide-react-native/icons/info';
import Percent from 'lucide-react-native/icons/percent';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { AppText, BesideOrBelow, Body, Caption, TabPage, UndoSnackbar } from '@/components/common';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { CollapsiblePresets } from '@/components/settings/CollapsiblePresets';
import { Section } from '@/components/settings/controls';
import {
  KeysSection,
  LearningSection,
  LookSection,
  MoneyAndTimeSection,
  NumbersSection,
  ReadAloudSection,
} from '@/components/settings/sections';
import { useIsWide } from '@/hooks/useLayout';
import { useUndo } from '@/hooks/useUndo';
import { useTranslator } from '@/i18n';
import { useStoreApi } from '@/store';

import { version } from '../../package.json';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslator();
  const wide = useIsWide();
  const { resetSettings, restorePreset } = useStoreApi().getState();
  const undo = useUndo(restorePreset);

  function reset(): void {
    resetSettings();
    undo.dismiss();
  }

  const keysAndFormats = (
    <>
      <KeysSection />
      <MoneyAndTimeSection />
      <NumbersSection />
    </>
  );
  const aboutAndReset = (
    <>
      <Section icon={Info} title="settings.section.about">
        <AppText bold>{t('settings.version', { version: { text: version } })}</AppText>
        <AppText>{t('settings.privacy')}</AppText>
        <Caption>{t('settings.credits')}</Caption>
      </Section>
      <ConfirmButton about="settings.reset" icon={RotateCcw} onConfirm={reset} />
    </>
  );

  return (
    <TabPage broad={wide} title={t('tab.settings')}>
      <Body>
        <BesideOrBelow beside={wide} right={keysAndFormats}>
          <LearningSection />
          <ReadAloudSection />
          <LookSection />
        </BesideOrBelow>
        <BesideOrBelow beside={wide} right={aboutAndReset}>
          <Section icon={Percent} title="percent.title">
            <CollapsiblePresets list="taxPresets" startsOpen onDeleted={undo.offer} />
            <CollapsiblePresets list="percentPresets" onDeleted={undo.offer} />
          </Section>
        </BesideOrBelow>
      </Body>
      <UndoSnackbar undo={undo} />
    </TabPage>
  );
}
