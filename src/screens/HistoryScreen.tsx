/** Past questions, newest first under their dates. */
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement, useCallback } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  Button,
  EmptyState,
  Heading,
  pageStyles,
  TabPage,
  UndoSnackbar,
} from '@/components/common';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { HistoryRow } from '@/components/history/HistoryRow';
import { useUndo } from '@/hooks/useUndo';
import { dayName, useTranslator } from '@/i18n';
import { useStoreApi, useStoreSelector } from '@/store';
import type { HistoryEntry } from '@/store/savedData';
import { SPACE } from '@/theme';

const dayOf = (entry?: HistoryEntry): string | undefined =>
  entry && new Date(entry.createdAt).toDateString();

export function HistoryScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const history = useStoreSelector((state) => state.history);
  const hasUnshown = useStoreSelector((state) => Boolean(state.unrecognised.history?.length));
  const { deleteHistoryEntry, deleteAllHistory, restoreHistoryEntry, openTab } =
    useStoreApi().getState();
  // Read on every change to the store, so that "Today" is still right after midnight.
  const today = useStoreSelector(() => new Date().setHours(0, 0, 0, 0));
  const undo = useUndo(restoreHistoryEntry);
  const { offer } = undo;

  const remove = useCallback(
    (entry: HistoryEntry) => {
      deleteHistoryEntry(entry.id);
      offer(entry, 'history.deleted');
    },
    [deleteHistoryEntry, offer]
  );

  function clear(): void {
    deleteAllHistory();
    undo.dismiss();
  }

  function renderRow({ item, index }: ListRenderItemInfo<HistoryEntry>): ReactElement {
    const first = dayOf(item) !== dayOf(history[index - 1]);
    const last = dayOf(item) !== dayOf(history[index + 1]);
    return (
      <>
        {first && (
          <View style={styles.day}>
            <Heading>{dayName(new Date(item.createdAt), new Date(today), translator)}</Heading>
          </View>
        )}
        <HistoryRow entry={item} first={first} last={last} onDelete={remove} />
      </>
    );
  }

  return (
    <GestureHandlerRootView>
      <TabPage
        title={t('tab.history')}
        action={
          (history.length > 0 || hasUnshown) && (
            <ConfirmButton about="history.clear" kind="bare" onConfirm={clear} />
          )
        }
      >
        <FlatList
          testID="history-list"
          data={history}
          keyExtractor={({ id }) => String(id)}
          renderItem={renderRow}
          initialNumToRender={8}
          windowSize={5}
          contentContainerStyle={[pageStyles.body, styles.list]}
          ListEmptyComponent={
            <EmptyState icon={History} text={t('history.empty')}>
              <Button label={t('history.start')} onPress={() => openTab('calculator')} />
            </EmptyState>
          }
        />
        <UndoSnackbar undo={undo} />
      </TabPage>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ list: { gap: 0 }, day: { paddingBottom: SPACE.tight } });
