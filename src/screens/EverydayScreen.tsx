/** Every question, named in plain words and sorted into groups. */
import { Fragment, type ReactElement } from 'react';

import { Body, Heading, PushedPage } from '@/components/common';
import { QuestionTiles } from '@/components/everyday/QuestionTiles';
import { StoryCard } from '@/components/everyday/StoryCard';
import { useTranslator } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { GROUPS, modesIn } from '@/services/questions';

export function EverydayScreen({ navigation }: ScreenProps<'Everyday'>): ReactElement {
  const { t } = useTranslator();
  return (
    <PushedPage title={t('everyday.title')}>
      <Body>
        <StoryCard
          story="putTogether"
          title={t('story.title')}
          detail={t('story.pick')}
          onPress={() => navigation.navigate('WhichSum')}
        />
        {GROUPS.map((group) => (
          <Fragment key={group}>
            <Heading>{t(`everyday.group.${group}`)}</Heading>
            <QuestionTiles
              modes={modesIn(group)}
              onChoose={(mode) => navigation.navigate('EverydayQuestion', { mode })}
            />
          </Fragment>
        ))}
      </Body>
    </PushedPage>
  );
}
