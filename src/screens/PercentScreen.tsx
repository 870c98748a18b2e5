/** The Percent & Tax tab. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import {
  Body,
  Button,
  Chip,
  flexStyles,
  Heading,
  RadioGroup,
  SegmentedControl,
  TabPage,
} from '@/components/common';
import { Dialog } from '@/components/common/Dialog';
import { Form } from '@/components/forms/Form';
import { QuestionCards } from '@/components/forms/QuestionCards';
import { useIsWide } from '@/hooks/useLayout';
import { useQuestionForm } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import { type FormMode, modesOf } from '@/services/questions';

export function PercentScreen(): ReactElement {
  const { t } = useTranslator();
  const [topic, setTopic] = useState<'percent' | 'tax'>('percent');
  const [percentMode, setPercentMode] = useState<FormMode<'percent'>>('of');
  const [taxMode, setTaxMode] = useState<FormMode<'tax'>>('addTax');
  const [choosing, setChoosing] = useState(false);
  const mode = topic === 'percent' ? percentMode : taxMode;
  const form = useQuestionForm(mode);
  const title = t(`ask.${mode}.title`);

  function choose(chosen: typeof percentMode): void {
    setPercentMode(chosen);
    setChoosing(false);
  }

  return (
    <TabPage broad={useIsWide()} title={t('percent.title')}>
      <Body>
        <SegmentedControl
          label={t('form.kind')}
          choices={['percent', 'tax']}
          chosen={topic}
          nameOf={(name) => t(`percent.topic.${name}`)}
          onChoose={setTopic}
        />
        <Form form={form}>
          {topic === 'percent' ? (
            <Button
              icon={ChevronDown}
              iconAfter
              label={title}
              aria-label={`${title} ${t('form.changeQuestion')}`}
              onPress={() => setChoosing(true)}
              style={flexStyles.spread}
            />
          ) : (
            <>
              <Heading>{title}</Heading>
              <RadioGroup label={t('percent.topic.tax')}>
                {modesOf('tax').map((way) => (
                  <Chip
                    key={way}
                    label={t(`ask.${way}.way`)}
                    chosen={way === taxMode}
                    onPress={() => setTaxMode(way)}
                  />
                ))}
              </RadioGroup>
            </>
          )}
        </Form>
      </Body>
      {choosing && (
        <Dialog title={t('form.whichQuestion')} onClose={() => setChoosing(false)}>
          <QuestionCards modes={modesOf('percent')} onChoose={choose} />
        </Dialog>
      )}
    </TabPage>
  );
}
