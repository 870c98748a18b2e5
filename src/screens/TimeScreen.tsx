/** The Time tab: when it ends, when to leave, how long it is, and how long altogether. */
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Body, Heading, TabPage, useScrollIntoView } from '@/components/common';
import { Form } from '@/components/forms/Form';
import { TimeModes } from '@/components/time/TimeModes';
import { useIsWide } from '@/hooks/useLayout';
import { useQuestionForm } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { FormMode } from '@/services/questions';
import { useStoreSelector } from '@/store';

interface TitleProps {
  readonly mode: FormMode<'time'>;
  readonly tapped: boolean;
}

/** In large text the modes fill the window, so tapping one brings its form into view. */
function QuestionTitle({ mode, tapped }: TitleProps): ReactElement {
  return (
    <View ref={useScrollIntoView(tapped && mode)}>
      <Heading>{useTranslator().t(`ask.${mode}.title`)}</Heading>
    </View>
  );
}

export function TimeScreen(): ReactElement {
  const { t } = useTranslator();
  const mode = useStoreSelector((state) => state.timeMode);
  const setMode = useStoreSelector((state) => state.setTimeMode);
  const form = useQuestionForm(mode);
  const [tapped, setTapped] = useState(false);

  function choose(chosen: FormMode<'time'>): void {
    setMode(chosen);
    setTapped(true);
  }

  return (
    <TabPage broad={useIsWide()} title={t('tab.time')}>
      <Body>
        <TimeModes chosen={mode} onChoose={choose} />
        <Form form={form}>
          <QuestionTitle mode={mode} tapped={tapped} />
        </Form>
      </Body>
    </TabPage>
  );
}
