/** The workings that stand beside the list on a tablet. They take focus, and give it back. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/common';
import { Workings } from '@/components/workings/Workings';
import { useOpeningFocus } from '@/hooks/useOpeningFocus';
import { useTranslator } from '@/i18n';
import type { HistoryEntry } from '@/store/savedData';
import { SPACE } from '@/theme';

interface Props {
  readonly entry: HistoryEntry;
  readonly onDone: () => void;
}

export function ChosenWorkings({ entry, onDone }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <>
      <View ref={useOpeningFocus()} accessible tabIndex={-1} style={styles.heading}>
        <Heading>{t(entry.kind === 'unknown' ? 'workings.solve' : 'workings.title')}</Heading>
      </View>
      <Workings question={entry.tokens} onDone={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.base, paddingBottom: SPACE.tight },
});
