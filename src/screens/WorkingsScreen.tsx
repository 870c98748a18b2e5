/** Workings and Solve: a question's workings on a page of their own. */
import type { ReactElement } from 'react';

import { PushedPage } from '@/components/common';
import { Workings } from '@/components/workings/Workings';
import { useWindowLayout } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import type { ScreenProps } from '@/routes';

export function WorkingsScreen({
  route,
  navigation,
}: ScreenProps<'Workings' | 'Solve'>): ReactElement {
  const { t } = useTranslator();
  const split = useWindowLayout().shape !== 'tall';
  const title = t(route.name === 'Solve' ? 'workings.solve' : 'workings.title');
  return (
    <PushedPage broad={split} title={title}>
      <Workings question={route.params.question} split={split} onDone={navigation.goBack} />
    </PushedPage>
  );
}
