/** An endless wheel of hours or minutes, with the middle row bold. A tapped row goes there. */
import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { type StoreApi, useStore } from 'zustand';

import { AppText } from '@/components/common';
import { useWindowLayout } from '@/hooks/useLayout';
import { type Slide, useSlide } from '@/hooks/useSlide';
import { useTranslator } from '@/i18n';
import { onKeys } from '@/services/device';
import { dialHour, halfPhrase, HOUR, hoursAndMinutes, twoDigits, wrapped } from '@/services/time';
import { FONT_SIZES, RADII, SPACE, useAppTheme } from '@/theme';

import { dragOrTap } from './dragOrTap';

const ROW = 40;
const LOW_WINDOW = 600;
const OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
/** A flick faster than this, in points a second, coasts on for a few rows. */
const FLICK = 900;
const COAST_SECONDS = 0.12;

function turning(slide: Slide, onTurn: (rows: number) => void): PanGesture {
  let grabbedAt = 0;
  let turned = 0;
  return Gesture.Pan()
    .runOnJS(true)
    .onBegin(({ absoluteY }) => {
      grabbedAt = absoluteY;
      turned = 0;
    })
    .onUpdate(({ absoluteY }) => {
      const rows = Math.round((grabbedAt - absoluteY) / ROW);
      if (rows !== turned) onTurn(rows - turned);
      turned = rows;
      slide.offset.setValue(absoluteY - grabbedAt + rows * ROW);
    })
    .onEnd(({ velocityY }) => {
      if (Math.abs(velocityY) > FLICK) onTurn(Math.round((-velocityY * COAST_SECONDS) / ROW));
      slide.springBack();
    });
}

interface RowProps {
  readonly name: string;
  readonly half?: string;
  readonly middle: boolean;
}

const Row = memo(function Row({ name, half, middle }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        points={middle ? FONT_SIZES.title : FONT_SIZES.lead}
        bold={middle}
        colour={middle ? 'accent' : 'quiet'}
      >
        {name}
      </AppText>
      {half && (
        <AppText size="small" bold={middle} colour={middle ? 'accent' : 'quiet'}>
          {half}
        </AppText>
      )}
    </View>
  );
});

interface Props {
  readonly pickedTime: StoreApi<number>;
  readonly unit: 'hours' | 'minutes';
}

export function Wheel({ pickedTime, unit }: Props): ReactElement {
  const { t, toFigures, language, uses24Hours } = useTranslator();
  const { boxColours } = useAppTheme();
  const label = t(`time.${unit}`);
  const [part, size, count] = unit === 'hours' ? [0, HOUR, 24] : [1, 1, HOUR];
  const value = useStore(pickedTime, (minutes) => hoursAndMinutes(minutes)[part]);
  const hasHalves = unit === 'hours' && !uses24Hours;
  const nameOf = (shown: number): string =>
    hasHalves ? String(dialHour(shown)) : twoDigits(shown);
  const halfAt = (shown: number): string | undefined =>
    hasHalves ? toFigures(halfPhrase(shown * HOUR)) : undefined;
  // A wheel changes only its own part; the steppers carry into the hour.
  const onTurn = useCallback(
    (rows: number) =>
      pickedTime.setState((minutes) => {
        const old = hoursAndMinutes(minutes)[part];
        return minutes + (wrapped(old + rows, count) - old) * size;
      }),
    [pickedTime, part, count, size]
  );
  const slide = useSlide();
  const height = ROW * (useWindowLayout().height < LOW_WINDOW ? 3 : 5);
  const gesture = useMemo(
    () =>
      dragOrTap(label, turning(slide, onTurn), ({ y }) =>
        onTurn(Math.round((y - height / 2) / ROW))
      ),
    [slide, onTurn, label, height]
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityLanguage={language}
        accessibilityRole="adjustable"
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onTurn(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={count - 1}
        aria-valuenow={value}
        aria-valuetext={[nameOf(value), halfAt(value)].join(' ').trim()}
        tabIndex={0}
        {...onKeys({ ArrowUp: () => onTurn(1), ArrowDown: () => onTurn(-1) })}
        style={[styles.wheel, hasHalves && styles.wide, { height }]}
      >
        <View style={[styles.band, boxColours('accentSoft', 'accent')]} />
        <Animated.View style={[styles.rows, { transform: [{ translateY: slide.offset }] }]}>
          {OFFSETS.map((offset) => wrapped(value + offset, count)).map((shown) => (
            <Row key={shown} name={nameOf(shown)} half={halfAt(shown)} middle={shown === value} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, maxWidth: 130, justifyContent: 'center', overflow: 'hidden' },
  wide: { flex: 2, maxWidth: 260 },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW,
    borderWidth: 1,
    borderRadius: RADII.key,
  },
  // Rows come and go as the wheel turns, and a touch that began on one would go with it.
  rows: { pointerEvents: 'none' },
  row: {
    height: ROW,
    flexDirection: 'row',
    gap: SPACE.tight,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
