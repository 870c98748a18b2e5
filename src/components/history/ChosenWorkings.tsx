/** The workings that stand beside the list on a tablet. They take focus, and give it back. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, flexStyles, Heading } from '@/components/common';
import { ReservedHeightContext } from '@/components/workings/room';
import { Workings } from '@/components/workings/Workings';
import { useOpeningFocus } from '@/hooks/useOpeningFocus';
import { useTranslator } from '@/i18n';
import { timeOfDay, timeText } from '@/services/time';
import type { HistoryEntry } from '@/store/savedData';
import { SPACE } from '@/theme';
import type { KeyTaking } from '@/types/phrase';

const HEADING_AND_TABS_HEIGHT = 100;

function titleFor({ kind, tokens }: HistoryEntry): KeyTaking {
  if (tokens.mode !== 'sum') return `ask.${tokens.mode}.title`;
  return kind === 'unknown' ? 'workings.solve' : 'workings.title';
}

interface Props {
  readonly entry: HistoryEntry;
  readonly onDone: () => void;
}

export function ChosenWorkings({ entry, onDone }: Props): ReactElement {
  const { t } = useTranslator();
  const time = timeText(timeOfDay(new Date(entry.createdAt)));
  return (
    <>
      <View ref={useOpeningFocus()} accessible tabIndex={-1} style={styles.heading}>
        <Heading>{t(titleFor(entry))}</Heading>
        <Caption>{t('history.doneAt', { time: { time } })}</Caption>
      </View>
      <ReservedHeightContext value={HEADING_AND_TABS_HEIGHT}>
        <Workings question={entry.tokens} onDone={onDone} />
      </ReservedHeightContext>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...flexStyles.wrap,
    ...flexStyles.spread,
    rowGap: 0,
    paddingHorizontal: SPACE.base,
    paddingBottom: SPACE.tight,
  },
});
