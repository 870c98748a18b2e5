/** Stands in for a message whose offers do not fit the display, so that none is chosen unseen. */
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, flexStyles, InlineMessage } from '@/components/common';
import { Dialog } from '@/components/common/Dialog';
import { MendButton } from '@/components/notation/RefusalMessage';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useTranslator } from '@/i18n';
import { type CalculatorState, shownMend } from '@/services/typing';
import { phrase } from '@/types/phrase';

interface Props {
  readonly message: NonNullable<CalculatorState['message']>;
  readonly onMend: CalculatorActions['mend'];
}

export function MessageInDialog({ message, onMend }: Props): ReactElement {
  const { t, toFigures } = useTranslator();
  const [open, setOpen] = useState(false);
  return (
    <>
      <InlineMessage dense testID="result-line" message={phrase('typing.needsChoice')}>
        <Button
          testID="see-question"
          label={t('typing.seeChoices')}
          onPress={() => setOpen(true)}
          style={flexStyles.fullWidth}
        />
      </InlineMessage>
      {open && (
        <Dialog title={t('time.whatWasMeant')} onClose={() => setOpen(false)}>
          <AppText>{toFigures(message.refusal)}</AppText>
          <View style={flexStyles.wrap}>
            {message.mends.map((mend, at) => (
              <MendButton key={at} shown={shownMend(mend)} onPress={() => onMend(mend)} />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
