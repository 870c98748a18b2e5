/** The weeks that a span covers. Whole weeks are boxed, days left over are not, and its ends are ringed. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles } from '@/components/common';
import { WeekdayRow } from '@/components/dates/WeekdayRow';
import { AvailableWidthContext, useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { WEEK } from '@/services/dates';
import { type ColourRole, FONT_SIZES, RADII, useAppTheme } from '@/theme';
import type { CalendarDay, PictureOf } from '@/types/pictures';

const WIDEST_COLUMN = 52;
const GAP = 2;
/** The share of a day's width that its number may take and stay inside a ring. */
const NUMBER_SHARE = 0.66;

const COLOURS = {
  none: { fill: 'card', edge: 'card', ring: 'ink' },
  week: { fill: 'accentSoft', edge: 'chipEdge', ring: 'accent' },
  leftOver: { fill: 'secondAmount', edge: 'secondAmount', ring: 'secondAmountEdge' },
} as const satisfies Record<string, Record<string, ColourRole>>;

export function Calendar({ months }: PictureOf<'calendar'>): ReactElement {
  const { toFigures } = useTranslator();
  const { boxColours, shrinkToFit } = useAppTheme();
  const column = Math.min(WIDEST_COLUMN, Math.floor(useAvailableWidth() / WEEK));
  const place = { width: column - GAP, height: column - GAP, margin: GAP / 2 };
  const points = shrinkToFit('28', FONT_SIZES.body, place.width * NUMBER_SHARE);

  function renderDay(day: CalendarDay | null, at: number): ReactElement {
    if (!day) return <View key={at} style={place} />;
    const { fill, edge, ring } = COLOURS[day.shading ?? 'none'];
    const colours = boxColours(fill, day.ringed ? ring : edge);
    return (
      <View key={at} style={[styles.day, place, colours, day.ringed && styles.ringed]}>
        <AppText points={points} tight bold={day.ringed || Boolean(day.shading)}>
          {String(day.number)}
        </AppText>
      </View>
    );
  }

  return (
    <AvailableWidthContext value={column * WEEK}>
      <View style={[flexStyles.stack, { width: column * WEEK }]}>
        {months.map(({ title, weeks }, month) => (
          <View key={month}>
            <AppText bold>{toFigures(title)}</AppText>
            <WeekdayRow />
            {weeks.map((week, row) => (
              <View key={row} style={flexStyles.columns}>
                {week.map(renderDay)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </AvailableWidthContext>
  );
}

const styles = StyleSheet.create({
  day: { ...flexStyles.middle, borderWidth: 1.5, borderRadius: RADII.small },
  ringed: { borderWidth: 3, borderRadius: RADII.pill },
});
