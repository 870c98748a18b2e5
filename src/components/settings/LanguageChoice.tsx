import type { ReactElement } from 'react';

import { Chip } from '@/components/common/Chip';
import { LabelledRadioGroup } from '@/components/common/RadioGroup';
import { template, useTranslator } from '@/i18n';
import { useStoreApi } from '@/store';
import { CHOICES, type Language, LONGEST_TEXT } from '@/types/settings';

export function LanguageChoice(): ReactElement {
  const { t, language: current } = useTranslator();
  const store = useStoreApi();

  /** A greeting that still starts with the usual hello gets the new language's hello. */
  function chooseLanguage(language: Language): void {
    const { settings, updateSettings } = store.getState();
    const hello = `${t('calculator.hello')},`;
    const moved = `${template(language, 'calculator.hello')},${settings.greeting.slice(hello.length)}`;
    const moves = settings.greeting.startsWith(hello) && moved.length <= LONGEST_TEXT.greeting;
    updateSettings({ language, greeting: moves ? moved : settings.greeting });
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
