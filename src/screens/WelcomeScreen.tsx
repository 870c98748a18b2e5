/** The first launch: a name, a language and a layout, all of which can be skipped. */
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Body,
  Button,
  Caption,
  Column,
  flexStyles,
  Heading,
  Logo,
  NoticeSnackbar,
} from '@/components/common';
import { LanguageChoice } from '@/components/settings/LanguageChoice';
import { LimitedField } from '@/components/settings/LimitedField';
import { LayoutChoice } from '@/components/settings/PreviewChoices';
import { useTranslator } from '@/i18n';
import { useStoreApi } from '@/store';
import { SPACE, useAppTheme } from '@/theme';
import { LONGEST_TEXT } from '@/types/settings';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslator();
  const { palette } = useAppTheme();
  const { updateSettings } = useStoreApi().getState();
  const [name, setName] = useState('');
  const greeting = name.trim() && `${t('calculator.hello')}, ${name.trim()}`;

  return (
    <Column>
      <NoticeSnackbar />
      <Body>
        <View style={[flexStyles.wrap, flexStyles.spread, styles.top]}>
          <Logo />
          <Button
            kind="bare"
            testID="welcome-skip"
            label={t('welcome.skip')}
            onPress={() => updateSettings({ onboarded: true })}
          />
        </View>
        <View>
          <Heading level={1} size="headline">
            {t('welcome.title')}
          </Heading>
          <AppText colour="quiet">{t('welcome.tagline')}</AppText>
        </View>
        <LimitedField
          label={t('welcome.name')}
          value={name}
          longest={LONGEST_TEXT.name}
          onChangeText={setName}
        />
        <LanguageChoice />
        <LayoutChoice />
        <View style={[flexStyles.row, styles.promise]}>
          <ShieldCheck size={20} color={palette.quiet} />
          <Caption style={flexStyles.fill}>{t('welcome.privacy')}</Caption>
        </View>
      </Body>
      <Button
        kind="filled"
        icon={ArrowRight}
        iconAfter
        label={t('welcome.start')}
        onPress={() => updateSettings({ greeting, onboarded: true })}
        style={styles.start}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: SPACE.base },
  start: { marginHorizontal: SPACE.base, marginVertical: SPACE.tight },
  promise: { marginTop: 'auto' },
});
