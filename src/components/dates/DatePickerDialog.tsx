/** The dialog that picks a date on a calendar. A tap on a day is the choice. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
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

function PageTurner({ pages }: PagesProps): ReactElement {
  const { t } = useTranslator();
  const { view, heading, year } = pages;
  const room = useAvailableWidth() - 2 * (MIN_TAP_SIZE + SPACE.snug) - CHEVRON;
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
    <View style={flexStyles.gaplessRow}>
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

/** It takes most of the dialog's margins, so that each day is as wide as it can be. */
function Pages({ pages, onSide }: PagesProps & { readonly onSide: boolean }): ReactElement {
  const { view, heading, cells, columns, viewChanged, year } = pages;
  const { scaleFont, fontSpec } = useAppTheme();
  const width = (useAvailableWidth() + 2 * SPACE.snug) / (onSide ? 2 : 1);
  // Every page is as high as the longest month, so that the arrows stay under the finger.
  const minHeight = MOST_WEEKS * MIN_TAP_SIZE + Math.round(scaleFont('small') * fontSpec.leading);
  return (
    <AvailableWidthContext value={width}>
      <View style={[styles.pages, onSide && flexStyles.columns]}>
        <View style={[flexStyles.stack, { width }]}>
          <PageTurner pages={pages} />
          {onSide && (
            <View style={styles.underMonth}>
              <ViewButton pages={pages} opens="years" text={year} />
            </View>
          )}
        </View>
        <View style={{ width, minHeight }}>
          {view === 'days' && <WeekdayRow />}
          <CalendarGrid
            key={view}
            label={heading}
            cells={cells}
            columns={columns}
            takesFocus={viewChanged}
          />
        </View>
      </View>
    </AvailableWidthContext>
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

  return (
    <TextScaleLimit most={height / LOW_WINDOW}>
      <Dialog
        broad={onSide}
        title={title}
        besideTitle={!onSide && <ViewButton pages={pages} opens="years" text={pages.year} />}
        onClose={onClose}
        confirm={{ kind: 'outlined', label: t('date.today'), onPress: () => finish(TODAY) }}
      >
        <Pages pages={pages} onSide={onSide} />
      </Dialog>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  pages: { marginHorizontal: -SPACE.snug, rowGap: SPACE.hair },
  viewButton: { paddingHorizontal: SPACE.tight },
  underMonth: { marginHorizontal: MIN_TAP_SIZE },
});
