/** The sum that is being typed, in figures and in words, with the buttons beside it. */
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/common';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { useStoreSelector } from '@/store';
import { MIN_TAP_SIZE, SPACE } from '@/theme';

import { EverydayButton } from './EverydayButton';
import type { DisplayLayout } from './layouts';
import { LoneNumberButton } from './LoneNumberButton';
import { PasteButton } from './PasteButton';
import { SumFigures } from './SumFigures';
import { SumWords } from './SumWords';

interface Props {
  readonly actions: CalculatorActions;
  readonly layout: DisplayLayout;
  readonly isLoneNumber: boolean;
  readonly onDrawn: () => void;
}

export function TypedSum({ actions, layout, isLoneNumber, onDrawn }: Props): ReactElement {
  const { t } = useTranslator();
  const [inWords] = useSetting('numbersInWords');
  const isEmpty = useStoreSelector(({ calculator }) => calculator.draft.text === '');
  const answer = useStoreSelector(({ calculator }) => calculator.answer);
  const message = useStoreSelector(({ calculator }) => calculator.message);
  const buttonBeside = !layout.buttonWords && !answer;
  // Everyday outlasts the greeting's row, except where a sum needs all the room.
  const everyday = !layout.greeting && (layout.formChips || isEmpty);
  const buttons = 1 + Number(buttonBeside) + Number(everyday);
  return (
    <>
      <View style={styles.top}>
        <SumFigures
          actions={actions}
          largest={layout.largestSum}
          width={useAvailableWidth() - MIN_TAP_SIZE * buttons}
          onDrawn={onDrawn}
        />
        {everyday && <EverydayButton iconOnly />}
        {buttonBeside && isLoneNumber && <LoneNumberButton kind="bare" iconOnly />}
        {buttonBeside && !isLoneNumber && (
          <PasteButton iconOnly onPress={actions.pasteFromClipboard} />
        )}
        <IconButton
          icon={Volume2}
          label={t('calculator.read')}
          onPress={actions.readAloud}
          style={styles.read}
        />
      </View>
      {isEmpty
        ? !message && layout.prompt && <AppText colour="quiet">{t('calculator.prompt')}</AppText>
        : inWords && layout.sumWords && <SumWords size={layout.wordSize} />}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  read: { marginRight: -SPACE.tight },
});
