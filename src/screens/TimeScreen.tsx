/** The Time tab: when it ends, when to leave, how long it is, and how long altogether. */
import { type ReactElement, useState } from 'react';

import { Chip, OneOf } from '@/components/common/Chip';
import { Heading } from '@/components/common/Heading';
import { TabPage } from '@/components/common/Page';
import { Segments } from '@/components/common/Segments';
import { FormBody } from '@/components/forms/FormBody';
import { FormCard } from '@/components/forms/FormCard';
import { MidnightPrompt } from '@/components/time/MidnightPrompt';
import { useQuestionForm } from '@/hooks/useQuestionForm';
import { useWording } from '@/i18n';
import type { TimeQuestion } from '@/types/question';

export function TimeScreen(): ReactElement {
  const { t } = useWording();
  const [mode, setMode] = useState<TimeQuestion['mode']>('difference');
  const form = useQuestionForm(mode);
  const group = mode === 'countBack' ? 'elapsed' : mode;
  return (
    <TabPage title={t('tab.time')}>
      <FormBody form={form}>
        <Segments
          label={t('form.kind')}
          choices={['elapsed', 'difference', 'addDurations']}
          chosen={group}
          nameOf={(name) => t(`time.${name}.name`)}
          onChoose={setMode}
        />
        <FormCard form={form}>
          <Heading level={2}>{t(`time.${mode}.title`)}</Heading>
          {group === 'elapsed' && (
            <OneOf label={t('time.direction')}>
              {(['elapsed', 'countBack'] as const).map((way) => (
                <Chip
                  key={way}
                  label={t(`time.${way}.way`)}
                  chosen={way === mode}
                  onPress={() => setMode(way)}
                />
              ))}
            </OneOf>
          )}
        </FormCard>
      </FormBody>
      {form.doubt && <MidnightPrompt form={form} doubt={form.doubt} />}
    </TabPage>
  );
}
