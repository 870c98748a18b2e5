/** A form's yes-or-no question. Yes takes its first mend, and No offers the others. */
import { type ReactElement, useState } from 'react';

import { AppText, Button } from '@/components/common';
import { Dialog } from '@/components/common/Dialog';
import { createTranslator, useTranslator } from '@/i18n';
import type { FormQuestion } from '@/services/questions';
import { LANGUAGES } from '@/services/words';
import type { Refused } from '@/types/outcome';

interface Props {
  readonly clarification: Refused<FormQuestion>;
  readonly onChoose: (mend?: FormQuestion) => void;
}

export function ClarificationDialog({ clarification, onChoose }: Props): ReactElement {
  const { refusal, detail, mends, mendLabels } = clarification;
  const translator = useTranslator();
  const { t, toFigures, language, uses24Hours } = translator;
  const [saidNo, setSaidNo] = useState(false);
  const offers = createTranslator({
    ...translator,
    uses24Hours: uses24Hours && !LANGUAGES[language].saysAmPm,
  });

  // Both questions share one Modal: iOS shows no second one while the first is leaving.
  return saidNo ? (
    <Dialog title={t('time.whatWasMeant')} onClose={() => onChoose()}>
      {mendLabels?.slice(1).map((label, at) => (
        <Button
          key={at}
          kind="filled"
          label={offers.toFigures(label)}
          onPress={() => onChoose(mends[at + 1])}
        />
      ))}
    </Dialog>
  ) : (
    <Dialog
      title={toFigures(refusal)}
      onClose={() => onChoose()}
      decline={{ label: t('common.no'), onPress: () => setSaidNo(true) }}
      confirm={{ label: t('common.yes'), onPress: () => onChoose(mends[0]) }}
    >
      {detail && <AppText>{toFigures(detail)}</AppText>}
    </Dialog>
  );
}
