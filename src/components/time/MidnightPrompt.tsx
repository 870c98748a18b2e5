/** Asks about midnight when the end is before the start. "No" offers what else may be meant. */
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Print } from '@/components/common/Print';
import { Prompt } from '@/components/common/Prompt';
import type { QuestionForm } from '@/hooks/useQuestionForm';
import { useWording, wordingFor } from '@/i18n';
import type { Asking } from '@/types/question';
import type { Refused } from '@/types/working';

interface Props {
  readonly form: QuestionForm;
  readonly doubt: Refused;
}

export function MidnightPrompt({ form, doubt }: Props): ReactElement {
  const wording = useWording();
  const { t, typed } = wording;
  const [saidNo, setSaidNo] = useState(false);
  const [overnight, ...others] = doubt.mends as Asking<'difference'>[];
  const close = (): void => form.enter({});

  const take = ({ start, end, nextDay }: Asking<'difference'>): void =>
    form.submit(
      {
        'field.from': typed({ time: start }),
        'field.to': typed({ time: end }),
      },
      { 'field.nextDay': nextDay }
    );

  // English says "5:00 pm" here whatever the clock setting is.
  const afternoon = wordingFor({
    ...wording,
    uses24Hours: wording.uses24Hours && wording.language !== 'en',
  });
  const offer = (mend: Asking<'difference'>): string =>
    mend.start === overnight.start
      ? afternoon.t('time.didYouMean', { time: { time: mend.end } })
      : t('time.swap');

  // Both questions share one Modal: iOS shows no second one while the first is leaving.
  if (saidNo) {
    return (
      <Prompt title={t('time.whatWasMeant')} onClose={close}>
        {others.map((mend) => (
          <Button key={mend.end} kind="filled" label={offer(mend)} onPress={() => take(mend)} />
        ))}
      </Prompt>
    );
  }
  return (
    <Prompt
      title={t('time.midnight')}
      onClose={close}
      decline={{ label: t('common.no'), onPress: () => setSaidNo(true) }}
      confirm={{ label: t('common.yes'), onPress: () => take(overnight) }}
    >
      <Print>
        {t('time.endIsEarlier', { start: { time: overnight.start }, end: { time: overnight.end } })}
      </Print>
    </Prompt>
  );
}
