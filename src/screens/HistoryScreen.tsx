/** Past questions, newest first under their dates. On a tablet, one's workings are beside them. */
import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  Button,
  EmptyState,
  Heading,
  pageStyles,
  SideBySide,
  TabPage,
  UndoSnackbar,
} from '@/components/common';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { ChosenWorkings } from '@/components/history/ChosenWorkings';
import { HistoryRow } from '@/components/history/HistoryRow';
import { useIsWide } from '@/hooks/useLayout';
import { useUndo } from '@/hooks/useUndo';
import { useTranslator } from '@/i18n';
import { screenFor } from '@/routes';
import { localDate } from '@/services/device';
import { useStoreApi, useStoreSelector } from '@/store';
import type { HistoryEntry } from '@/store/savedData';
import { SPACE } from '@/theme';

const dateOf = (entry?: HistoryEntry): string =>
  entry ? localDate(new Date(entry.createdAt)) : '';

export function HistoryScreen(): ReactElement {
  const { t, toFigures } = useTranslator();
  const history = useStoreSelector((state) => state.history);
  const hasUnshown = useStoreSelector((state) => Boolean(state.unrecognised.history?.length));
  const { deleteHistoryEntry, deleteAllHistory, deleteAllLists, restoreHistoryEntry, openTab } =
    useStoreApi().getState();
  const undo = useUndo(restoreHistoryEntry);
  const { offer } = undo;

  const navigation = useNavigation();
  const wide = useIsWide();
  const split = wide && history.length > 0;
  const [tapped, setTapped] = useState<HistoryEntry>();
  // A new entry can take the id of a deleted one.
  const chosen = history.find(
    ({ id, createdAt }) => id === tapped?.id && createdAt === tapped.createdAt
  );

  const open = useCallback(
    (entry: HistoryEntry) =>
      split
        ? setTapped(entry)
        : navigation.navigate(screenFor(entry.kind), { question: entry.tokens }),
    [split, navigation]
  );

  const remove = useCallback(
    (entry: HistoryEntry) => {
      deleteHistoryEntry(entry.id);
      offer(entry, 'history.deleted');
    },
    [deleteHistoryEntry, offer]
  );

  function clear(): void {
    deleteAllHistory();
    deleteAllLists();
    undo.dismiss();
  }

  function renderRow({ item, index }: ListRenderItemInfo<HistoryEntry>): ReactElement {
    const first = dateOf(item) !== dateOf(history[index - 1]);
    const last = dateOf(item) !== dateOf(history[index + 1]);
    return (
      <>
        {first && (
          <View style={styles.day}>
            <Heading>{toFigures({ date: dateOf(item), style: 'relative' })}</Heading>
          </View>
        )}
        <HistoryRow
          entry={item}
          first={first}
          last={last}
          chosen={split && item === chosen}
          onOpen={open}
          onDelete={remove}
        />
      </>
    );
  }

  const beside = chosen ? (
    <ChosenWorkings key={chosen.id} entry={chosen} onDone={() => setTapped(undefined)} />
  ) : (
    split && <EmptyState icon={ListOrdered} text={t('history.choose')} />
  );

  return (
    <GestureHandlerRootView>
      <TabPage
        broad={wide}
        title={t('tab.history')}
        action={
          (history.length > 0 || hasUnshown) && (
            <ConfirmButton about="history.clear" kind="bare" onConfirm={clear} />
          )
        }
      >
        <SideBySide only={split ? undefined : 'left'} right={beside}>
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
        </SideBySide>
      </TabPage>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ list: { gap: 0 }, day: { paddingBottom: SPACE.tight } });
