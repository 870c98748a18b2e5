/** Asks about midnight when the end is before the start. "No" offers what else may be meant. */
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import type { QuestionForm } from '@/hooks/useQuestionForm';
import { createTranslator, useTranslator } from '@/i18n';
import type { Refused } from '@/types/outcome';
import type { QuestionOfMode } from '@/types/question';

interface Props {
  readonly form: QuestionForm;
  readonly doubt: Refused;
}

export function MidnightPrompt({ form, doubt }: Props): ReactElement {
  const translator = useTranslator();
  const { t, toInputText } = translator;
  const [saidNo, setSaidNo] = useState(false);
  const [overnight, ...others] = doubt.mends as QuestionOfMode<'difference'>[];
  const close = (): void => form.enter({});

  const take = ({ start, end, nextDay }: QuestionOfMode<'difference'>): void =>
    form.submit(
      {
        'field.from': toInputText({ time: start }),
        'field.to': toInputText({ time: end }),
      },
      { 'field.nextDay': nextDay }
    );

  // English says "5:00 pm" here whatever the clock setting is.
  const afternoon = createTranslator({
    ...translator,
    uses24Hours: translator.uses24Hours && translator.language !== 'en',
  });
  const offer = (mend: QuestionOfMode<'difference'>): string =>
    mend.start === overnight.start
      ? afternoon.t('time.didYouMean', { time: { time: mend.end } })
      : t('time.swap');

  // Both questions share one Modal: iOS shows no second one while the first is leaving.
  if (saidNo) {
    return (
      <Dialog title={t('time.whatWasMeant')} onClose={close}>
        {others.map((mend) => (
          <Button key={mend.end} kind="filled" label={offer(mend)} onPress={() => take(mend)} />
        ))}
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('time.midnight')}
      onClose={close}
      decline={{ label: t('common.no'), onPress: () => setSaidNo(true) }}
      confirm={{ label: t('common.yes'), onPress: () => take(overnight) }}
    >
      <AppText>
        {t('time.endIsEarlier', { start: { time: overnight.start }, end: { time: overnight.end } })}
      </AppText>
    </Dialog>
  );
}
