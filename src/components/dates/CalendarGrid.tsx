/** Days, months or years to pick from. Arrow keys move along its rows and columns. */
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles, LabelledPressable } from '@/components/common';
import type { CalendarCell } from '@/hooks/useCalendarPages';
import { useAvailableWidth } from '@/hooks/useLayout';
import { inRows } from '@/services/dates';
import { moveFocusTo, onKeys } from '@/services/device';
import { FONT_SIZES, RADII, SPACE, useAppTheme } from '@/theme';

interface Props {
  readonly label: string;
  readonly cells: readonly (CalendarCell | null)[];
  readonly columns: number;
  /** It has replaced the grid that had the focus. */
  readonly takesFocus: boolean;
}

export function CalendarGrid({ label, cells, columns, takesFocus }: Props): ReactElement {
  const { boxColours, shrinkToFit } = useAppTheme();
  const texts = cells.map((cell) => cell?.text).join(' ');
  const points = shrinkToFit(texts, FONT_SIZES.body, useAvailableWidth() / columns - SPACE.tight);
  const views = useRef<(View | null)[]>([]);
  const [start] = useState(() => (takesFocus ? cells.findIndex((cell) => cell?.start) : -1));
  useEffect(() => focusCell(views.current[start]), [start]);

  function renderCell(at: number): ReactElement {
    const cell = cells[at];
    if (!cell) return <View key={at} style={[styles.cell, boxColours('card')]} />;
    const { chosen, current } = cell;
    const moveBy = (places: number) => () => focusCell(views.current[at + places]);
    return (
      <LabelledPressable
        key={at}
        ref={(view) => void (views.current[at] = view)}
        role="radio"
        aria-checked={chosen}
        label={cell.label}
        testID={cell.id}
        onPress={cell.pick}
        style={[styles.cell, boxColours(chosen ? 'accent' : 'card', current ? 'ink' : undefined)]}
        {...onKeys({
          ' ': cell.pick,
          ArrowLeft: moveBy(-1),
          ArrowRight: moveBy(1),
          ArrowUp: moveBy(-columns),
          ArrowDown: moveBy(columns),
        })}
      >
        <AppText points={points} tight bold colour={chosen ? 'onAccent' : 'accent'}>
          {cell.text}
        </AppText>
      </LabelledPressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label}>
      {inRows([...cells.keys()], columns).map((row) => (
        <View key={row[0]} style={flexStyles.columns}>
          {row.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

function focusCell(view?: View | null): void {
  if (view) moveFocusTo(view);
}

const styles = StyleSheet.create({
  // Seven days share a narrow phone's width, so they have no dead space between them.
  cell: { ...flexStyles.middle, flex: 1, minWidth: 0, borderWidth: 2, borderRadius: RADII.dialog },
});
