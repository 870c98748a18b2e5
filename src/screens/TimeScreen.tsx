/** The Time tab: when it ends, when to leave, how long it is, and how long altogether. */
import type { ReactElement } from 'react';

import { Body, Chip, Heading, RadioGroup, SegmentedControl, TabPage } from '@/components/common';
import { Form } from '@/components/forms/Form';
import { useIsWide } from '@/hooks/useLayout';
import { useQuestionForm } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import { modesOf } from '@/services/questions';
import { useStoreSelector } from '@/store';

export function TimeScreen(): ReactElement {
  const { t } = useTranslator();
  const mode = useStoreSelector((state) => state.timeMode);
  const setMode = useStoreSelector((state) => state.setTimeMode);
  const form = useQuestionForm(mode);
  const group = mode === 'countBack' ? 'elapsed' : mode;
  return (
    <TabPage broad={useIsWide()} title={t('tab.time')}>
      <Body>
        <SegmentedControl
          label={t('form.kind')}
          choices={modesOf('time').filter((name) => name !== 'countBack')}
          chosen={group}
          nameOf={(name) => t(`time.${name}.name`)}
          onChoose={setMode}
        />
        <Form form={form}>
          <Heading>{t(`ask.${mode}.title`)}</Heading>
          {group === 'elapsed' && (
            <RadioGroup label={t('time.direction')}>
              {(['elapsed', 'countBack'] as const).map((way) => (
                <Chip
                  key={way}
                  label={t(`time.${way}.way`)}
                  chosen={way === mode}
                  onPress={() => setMode(way)}
                />
              ))}
            </RadioGroup>
          )}
        </Form>
      </Body>
    </TabPage>
  );
}
