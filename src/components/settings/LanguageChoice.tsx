import type { ReactElement } from 'react';

import { Chip, TitledChoices } from '@/components/common/Chip';
import { template, useWording } from '@/i18n';
import { useSumlightStore } from '@/store';
import { CHOICES, type Language, LONGEST_TEXT } from '@/types/settings';

export function LanguageChoice(): ReactElement {
  const { t, language: current } = useWording();
  const store = useSumlightStore();

  /** A greeting that still starts with the usual hello gets the new language's hello. */
  function chooseLanguage(language: Language): void {
    const { settings, choose } = store.getState();
    const hello = `${t('calculator.hello')},`;
    const moved = `${template(language, 'calculator.hello')},${settings.greeting.slice(hello.length)}`;
    const moves = settings.greeting.startsWith(hello) && moved.length <= LONGEST_TEXT.greeting;
    choose({ language, greeting: moves ? moved : settings.greeting });
  }

  return (
    <TitledChoices label={t('settings.language.title')}>
      {CHOICES.language.map((language) => (
        <Chip
          key={language}
          label={t(`settings.language.${language}`)}
          accessibilityLanguage={language}
          chosen={language === current}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </TitledChoices>
  );
}
