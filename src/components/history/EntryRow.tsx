/** One past question. A tap reopens it; a swipe or the bin deletes it. */
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Clock from 'lucide-react-native/icons/clock';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Roundel } from '@/components/common/Roundel';
import { Tap } from '@/components/common/Tap';
import { Sentence } from '@/components/notation/Sentence';
import { RoomScope, useRoom } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import { briefOf } from '@/services/questions';
import { fixedPlaces, useSumlight } from '@/store';
import { ROUND, SPACE, TARGET, TYPE, useLook } from '@/theme';
import type { HistoryEntry } from '@/types/saved';

import { SwipeAway } from './SwipeAway';

const KIND_ICONS: Readonly<Record<HistoryEntry['kind'], LucideIcon>> = {
  arithmetic: Calculator,
  unknown: Scale,
  time: Clock,
  percent: Percent,
  tax: ReceiptText,
  everyday: Lightbulb,
};

interface Props {
  readonly entry: HistoryEntry;
  /** Whether it starts or ends its day's card. */
  readonly first: boolean;
  readonly last: boolean;
  readonly onOpen: (entry: HistoryEntry) => void;
  readonly onDelete: (entry: HistoryEntry) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  first,
  last,
  onOpen,
  onDelete,
}: Props): ReactElement {
  const { palette } = useLook();
  const { say } = useWording();
  const { asked, found } = briefOf(entry, useSumlight(fixedPlaces));
  return (
    <View testID="history-row" style={[styles.clip, first && styles.first, last && styles.last]}>
      <SwipeAway testID={`swipe-${entry.id}`} onSwiped={() => onDelete(entry)}>
        <View
          style={[
            styles.row,
            !last && styles.ruled,
            { backgroundColor: palette.card, borderColor: palette.rule },
          ]}
        >
          <Tap label={say(asked, found)} onPress={() => onOpen(entry)} style={styles.opener}>
            <Roundel icon={KIND_ICONS[entry.kind]} />
            <View style={arrange.fill}>
              <RoomScope value={useRoom() - 2 * TARGET}>
                <Sentence value={asked} silent />
                <Sentence value={found} size={TYPE.lead} strong tone="accent" silent />
              </RoomScope>
            </View>
          </Tap>
          <Tap
            testID="history-delete"
            label={say({ key: 'common.delete', values: { name: asked } })}
            onPress={() => onDelete(entry)}
            style={arrange.middle}
          >
            <Trash size={20} color={palette.quiet} />
          </Tap>
        </View>
      </SwipeAway>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  first: { borderTopLeftRadius: ROUND.card, borderTopRightRadius: ROUND.card },
  last: {
    borderBottomLeftRadius: ROUND.card,
    borderBottomRightRadius: ROUND.card,
    marginBottom: SPACE.snug,
  },
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.hair },
  ruled: { borderBottomWidth: 1 },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    padding: SPACE.tight,
  },
});
