/** Days, months or years to pick from. Arrow keys move along its rows and columns. */
import { type ReactElement, type Ref, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles, LabelledPressable } from '@/components/common';
import type { CalendarCell } from '@/hooks/useCalendarPages';
import { useAvailableWidth } from '@/hooks/useLayout';
import { inRows } from '@/services/dates';
import { moveFocusTo, onKeys } from '@/services/device';
import { FONT_SIZES, RADII, SPACE, useAppTheme } from '@/theme';

interface CellProps {
  readonly cell: CalendarCell;
  readonly points: number;
  readonly ref: Ref<View>;
  readonly onArrow: (across: number, down: number) => void;
}

function Cell({ cell, points, ref, onArrow }: CellProps): ReactElement {
  const { chosen, current } = cell;
  const colours = useAppTheme().boxColours(chosen ? 'accent' : 'card', current ? 'ink' : undefined);
  return (
    <LabelledPressable
      ref={ref}
      role="radio"
      aria-checked={chosen}
      label={cell.label}
      testID={cell.id}
      onPress={cell.pick}
      style={[styles.cell, colours]}
      {...onKeys({
        ' ': cell.pick,
        ArrowLeft: () => onArrow(-1, 0),
        ArrowRight: () => onArrow(1, 0),
        ArrowUp: () => onArrow(0, -1),
        ArrowDown: () => onArrow(0, 1),
      })}
    >
      <AppText points={points} tight bold colour={chosen ? 'onAccent' : 'accent'}>
        {cell.text}
      </AppText>
    </LabelledPressable>
  );
}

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

  return (
    <View role="radiogroup" aria-label={label}>
      {inRows([...cells.keys()], columns).map((row) => (
        <View key={row[0]} style={flexStyles.columns}>
          {row.map((at) =>
            cells[at] ? (
              <Cell
                key={at}
                cell={cells[at]}
                points={points}
                ref={(view) => void (views.current[at] = view)}
                onArrow={(across, down) => focusCell(views.current[at + across + down * columns])}
              />
            ) : (
              <View key={at} style={[styles.cell, boxColours('card')]} />
            )
          )}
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
