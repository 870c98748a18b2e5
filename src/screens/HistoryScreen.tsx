/** Past questions, newest first under their dates. */
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button, EmptyState, Heading, pageStyles, Snackbar, TabPage } from '@/components/common';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { HistoryRow } from '@/components/history/HistoryRow';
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
  const { deleteHistoryEntry, deleteAllHistory, restoreHistoryEntry, announce, openTab } =
    useStoreApi().getState();
  // Read on every change to the store, so that "Today" is still right after midnight.
  const today = useStoreSelector(() => new Date().setHours(0, 0, 0, 0));
  // Newest first, so that undo can take back several deletions in turn.
  const [deleted, setDeleted] = useState<readonly HistoryEntry[]>([]);

  const remove = useCallback(
    (entry: HistoryEntry) => {
      deleteHistoryEntry(entry.id);
      setDeleted((earlier) => [entry, ...earlier]);
      announce(t('history.deleted'));
    },
    [deleteHistoryEntry, announce, t]
  );

  function undo(): void {
    restoreHistoryEntry(deleted[0]);
    setDeleted(deleted.slice(1));
  }

  function clear(): void {
    deleteAllHistory();
    setDeleted([]);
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
          history.length > 0 && (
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
        {deleted.length > 0 && (
          <Snackbar
            text={t('history.deleted')}
            action={{ label: t('history.undo'), onPress: undo }}
            onClose={() => setDeleted([])}
          />
        )}
      </TabPage>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ list: { gap: 0 }, day: { paddingBottom: SPACE.tight } });
