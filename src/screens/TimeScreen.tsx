/** The Time tab: when it ends, when to leave, how long it is, and how long altogether. */
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/common/Chip';
import { Heading } from '@/components/common/Heading';
import { TabPage } from '@/components/common/Page';
import { RadioGroup } from '@/components/common/RadioGroup';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FormBody } from '@/components/forms/FormBody';
import { FormCard } from '@/components/forms/FormCard';
import { useQuestionForm } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import { type FormMode, modesOf } from '@/services/questions';

export function TimeScreen(): ReactElement {
  const { t } = useTranslator();
  const [mode, setMode] = useState<FormMode<'time'>>('difference');
  const form = useQuestionForm(mode);
  const group = mode === 'countBack' ? 'elapsed' : mode;
  return (
    <TabPage title={t('tab.time')}>
      <FormBody form={form}>
        <SegmentedControl
          label={t('form.kind')}
          choices={modesOf('time').filter((name) => name !== 'countBack')}
          chosen={group}
          nameOf={(name) => t(`time.${name}.name`)}
          onChoose={setMode}
        />
        <FormCard form={form}>
          <Heading level={2}>{t(`ask.${mode}.title`)}</Heading>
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
        </FormCard>
      </FormBody>
    </TabPage>
  );
}
