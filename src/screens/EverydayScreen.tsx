/** Every question, named in plain words and sorted into groups. */
import { Fragment, type ReactElement } from 'react';

import { BelowFold, Body, Heading, PushedPage } from '@/components/common';
import { QuestionTiles } from '@/components/everyday/QuestionTiles';
import { StoryCard } from '@/components/everyday/StoryCard';
import { useRowsInSight } from '@/hooks/useRowsInSight';
import { useTranslator } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { GROUPS, modesIn } from '@/services/questions';

/** The first groups are at least this high, on average. */
const GROUP_HEIGHT = 270;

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
        <BelowFold inSight={useRowsInSight(GROUP_HEIGHT)}>
          {GROUPS.map((group) => (
            <Fragment key={group}>
              <Heading>{t(`everyday.group.${group}`)}</Heading>
              <QuestionTiles
                modes={modesIn(group)}
                onChoose={(mode) => navigation.navigate('EverydayQuestion', { mode })}
              />
            </Fragment>
          ))}
        </BelowFold>
      </Body>
    </PushedPage>
  );
}
