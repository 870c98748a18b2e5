/** The dialog that picks a date on a calendar. A tap on a day is the choice. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Chip,
  flexStyles,
  IconButton,
  LiveRegion,
  TextScaleLimit,
} from '@/components/common';
import { Dialog } from '@/components/common/Dialog';
import { type CalendarPages, useCalendarPages } from '@/hooks/useCalendarPages';
import { AvailableWidthContext, useAvailableWidth, useWindowLayout } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { WEEK } from '@/services/dates';
import { TODAY } from '@/services/forms';
import { FONT_SIZES, MIN_TAP_SIZE, SPACE, useAppTheme } from '@/theme';

import { CalendarGrid } from './CalendarGrid';
import { WeekdayRow } from './WeekdayRow';

/** The dialog fills a window this high, so text grows only in a higher one. */
const LOW_WINDOW = 550;
const MOST_WEEKS = 6;
const CHEVRON = 16;

interface PagesProps {
  readonly pages: CalendarPages;
}

interface ViewButtonProps extends PagesProps {
  readonly opens: 'months' | 'years';
  readonly text: string;
  readonly points?: number;
}

function ViewButton({ pages, opens, text, points }: ViewButtonProps): ReactElement {
  const { t } = useTranslator();
  const isOpen = pages.view === opens;
  return (
    <Chip
      label={t(`date.picker.open.${opens}`, { name: { text } })}
      aria-expanded={isOpen}
      testID={`open-${opens}`}
      onPress={() => pages.show(isOpen ? 'days' : opens)}
      style={styles.viewButton}
    >
      <AppText points={points} bold colour="accent">
        {text}
      </AppText>
      <ChevronDown size={CHEVRON} color={useAppTheme().palette.accent} />
    </Chip>
  );
}

function PageTurner({ pages, half }: PagesProps & { readonly half: boolean }): ReactElement {
  const { t } = useTranslator();
  const { view, heading, year } = pages;
  const room = useAvailableWidth() / (half ? 2 : 1) - 2 * (MIN_TAP_SIZE + SPACE.snug) - CHEVRON;
  const points = useAppTheme().shrinkToFit(heading, FONT_SIZES.lead, room);
  const arrow = (way: 1 | -1): ReactElement => (
    <IconButton
      repeatable
      icon={way < 0 ? ChevronLeft : ChevronRight}
      label={t(`date.picker.${way < 0 ? 'earlier' : 'later'}.${view}`)}
      disabled={!pages.canTurn(way)}
      onPress={() => pages.turn(way)}
    />
  );
  return (
    <View style={styles.turner}>
      {arrow(-1)}
      <LiveRegion words={view === 'days' ? `${heading} ${year}` : heading} style={flexStyles.fill}>
        {view === 'days' ? (
          <ViewButton pages={pages} opens="months" text={heading} points={points} />
        ) : (
          <AppText points={points} bold style={flexStyles.centred}>
            {heading}
          </AppText>
        )}
      </LiveRegion>
      {arrow(1)}
    </View>
  );
}

interface ColumnProps extends PropsWithChildren {
  /** Takes the left half, on a phone on its side. */
  readonly beside?: ReactNode;
}

/** It takes most of the dialog's margins, so that each day is as wide as it can be. */
function CalendarColumn({ beside, children }: ColumnProps): ReactElement {
  const onSide = useWindowLayout().shape === 'side';
  const whole = useAvailableWidth() + 2 * SPACE.snug;
  const width = onSide ? Math.max(whole / 2, WEEK * MIN_TAP_SIZE) : whole;
  return (
    <View style={styles.column}>
      {onSide && <View style={styles.beside}>{beside}</View>}
      <View style={{ width }}>
        <AvailableWidthContext value={width}>{children}</AvailableWidthContext>
      </View>
    </View>
  );
}

function Page({ pages }: PagesProps): ReactElement {
  const { view, heading, cells, columns, viewChanged } = pages;
  const { scaleFont, fontSpec } = useAppTheme();
  // Every page is as high as the longest month, so that the arrows stay under the finger.
  const forWeekdays = view === 'days' ? 0 : Math.round(scaleFont('small') * fontSpec.leading);
  return (
    <View style={{ minHeight: MOST_WEEKS * MIN_TAP_SIZE + forWeekdays }}>
      <CalendarGrid
        key={view}
        label={heading}
        cells={cells}
        columns={columns}
        takesFocus={viewChanged}
      />
    </View>
  );
}

interface Props {
  readonly title: string;
  readonly chosen?: string;
  /** With a date, or `TODAY`. */
  readonly onPick: (input: string) => void;
  readonly onClose: () => void;
}

export function DatePickerDialog({ title, chosen, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { shape, height } = useWindowLayout();
  const onSide = shape === 'side';

  function finish(input: string): void {
    onPick(input);
    onClose();
  }
  const pages = useCalendarPages(chosen, finish);
  const turner = <PageTurner pages={pages} half={onSide} />;
  const yearButton = <ViewButton pages={pages} opens="years" text={pages.year} />;

  return (
    <TextScaleLimit most={height / LOW_WINDOW}>
      <Dialog
        broad={onSide}
        title={title}
        besideTitle={onSide ? turner : yearButton}
        pinned={
          <CalendarColumn>
            {!onSide && turner}
            {pages.view === 'days' && <WeekdayRow />}
          </CalendarColumn>
        }
        onClose={onClose}
        confirm={{ kind: 'outlined', label: t('date.today'), onPress: () => finish(TODAY) }}
      >
        <CalendarColumn beside={yearButton}>
          <Page pages={pages} />
        </CalendarColumn>
      </Dialog>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'row', marginHorizontal: -SPACE.snug },
  beside: { flex: 1, paddingHorizontal: SPACE.snug },
  turner: { ...flexStyles.gaplessRow, paddingVertical: SPACE.hair },
  viewButton: { paddingHorizontal: SPACE.tight },
});
