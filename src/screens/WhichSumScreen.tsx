/** "Which sum do I do?": five pictures, each with a story. */
import type { ReactElement } from 'react';

import { AppText, Body, PushedPage } from '@/components/common';
import { StoryCard } from '@/components/everyday/StoryCard';
import { useTranslator } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { isStory, modesIn } from '@/services/questions';

export function WhichSumScreen({ navigation }: ScreenProps<'WhichSum'>): ReactElement {
  const { t } = useTranslator();
  return (
    <PushedPage title={t('story.title')}>
      <Body>
        <AppText colour="quiet">{t('story.pick')}</AppText>
        {modesIn('whichSum')
          .filter(isStory)
          .map((mode) => (
            <StoryCard
              key={mode}
              story={mode}
              title={t(`ask.${mode}.title`)}
              detail={t(`ask.${mode}.example`)}
              onPress={() => navigation.navigate('EverydayQuestion', { mode })}
            />
          ))}
      </Body>
    </PushedPage>
  );
}
