import type { ReactElement } from 'react';

import { Chip, LabelledRadioGroup } from '@/components/common';
import { translateGreeting, useTranslator } from '@/i18n';
import { useStoreApi } from '@/store';
import { CHOICES, type Language } from '@/types/settings';

export function LanguageChoice(): ReactElement {
  const { t, language: current } = useTranslator();
  const store = useStoreApi();

  function chooseLanguage(language: Language): void {
    const { settings, updateSettings } = store.getState();
    updateSettings({ language, greeting: translateGreeting(settings, language) });
  }

  return (
    <LabelledRadioGroup label={t('settings.language.title')}>
      {CHOICES.language.map((language) => (
        <Chip
          key={language}
          label={t(`settings.language.${language}`)}
          accessibilityLanguage={language}
          chosen={language === current}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </LabelledRadioGroup>
  );
}
