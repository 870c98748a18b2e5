/** "Which sum do I do?": five pictures, each with a story. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Body, flexStyles, PushedPage, ReadButton } from '@/components/common';
import { StoryCard } from '@/components/everyday/StoryCard';
import { useTranslator } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { isStory, modesIn } from '@/services/questions';
import { phrase } from '@/types/phrase';

export function WhichSumScreen({ navigation }: ScreenProps<'WhichSum'>): ReactElement {
  const { t } = useTranslator();
  const stories = modesIn('whichSum').filter(isStory);
  const spoken = stories.flatMap((mode) => [
    phrase(`ask.${mode}.title`),
    phrase(`ask.${mode}.example`),
  ]);
  return (
    <PushedPage title={t('story.title')}>
      <Body>
        <View style={flexStyles.row}>
          <AppText colour="quiet" style={flexStyles.fill}>
            {t('story.pick')}
          </AppText>
          <ReadButton label={t('story.read')} speechText={[phrase('story.pick'), ...spoken]} />
        </View>
        {stories.map((mode) => (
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
