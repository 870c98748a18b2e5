/** One past question. A tap reopens it; a swipe or the bin deletes it. */
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CircleIcon, flexStyles, LabelledPressable } from '@/components/common';
import { QUESTION_ICONS } from '@/components/forms/QuestionCards';
import { Sentence } from '@/components/notation/Sentence';
import { AvailableWidthContext, useAvailableWidth } from '@/hooks/useLayout';
import { useFormChoice } from '@/hooks/useShownAnswer';
import { useTranslator } from '@/i18n';
import { summariseEntry } from '@/services/questions';
import type { HistoryEntry } from '@/store/savedData';
import { MIN_TAP_SIZE, RADII, SPACE, useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';

import { SwipeToDelete } from './SwipeToDelete';

/** A question keeps the icon that it was chosen by. */
function iconFor({ kind, tokens }: HistoryEntry): LucideIcon {
  if (tokens.mode !== 'sum') return QUESTION_ICONS[tokens.mode];
  return kind === 'unknown' ? Scale : Calculator;
}

interface Props {
  readonly entry: HistoryEntry;
  /** Whether it starts or ends its day's card. */
  readonly first: boolean;
  readonly last: boolean;
  /** Its workings are beside the list. */
  readonly chosen: boolean;
  readonly onOpen: (entry: HistoryEntry) => void;
  readonly onDelete: (entry: HistoryEntry) => void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  first,
  last,
  chosen,
  onOpen,
  onDelete,
}: Props): ReactElement {
  const { palette, boxColours } = useAppTheme();
  const { toSpeechText } = useTranslator();
  const colours = boxColours(chosen ? 'accentSoft' : 'card', 'hairline');
  const { asked, found } = summariseEntry(entry, useFormChoice(entry.tokens));
  return (
    <View testID="history-row" style={[styles.clip, first && styles.first, last && styles.last]}>
      <SwipeToDelete testID={`swipe-${entry.id}`} onSwiped={() => onDelete(entry)}>
        <View style={[styles.row, !last && styles.ruled, colours]}>
          {chosen && <View style={[styles.mark, boxColours('accent')]} />}
          <LabelledPressable
            testID="history-open"
            aria-current={chosen}
            accessibilityState={{ selected: chosen }}
            label={toSpeechText(asked, found)}
            onPress={() => onOpen(entry)}
            style={styles.opener}
          >
            <CircleIcon icon={iconFor(entry)} />
            <View style={flexStyles.fill}>
              <AvailableWidthContext value={useAvailableWidth() - 2 * MIN_TAP_SIZE}>
                <Sentence value={asked} silent />
                <Sentence value={found} size="lead" bold colour="accent" silent />
              </AvailableWidthContext>
            </View>
          </LabelledPressable>
          <LabelledPressable
            testID="history-delete"
            label={toSpeechText(phrase('common.delete', { name: asked }))}
            onPress={() => onDelete(entry)}
            style={flexStyles.middle}
          >
            <Trash size={20} color={palette.quiet} />
          </LabelledPressable>
        </View>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    marginBottom: SPACE.snug,
  },
  row: { ...flexStyles.gaplessRow, padding: SPACE.hair },
  ruled: { borderBottomWidth: 1 },
  mark: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 6 },
  opener: { ...flexStyles.row, flex: 1, gap: SPACE.snug, padding: SPACE.tight },
});
