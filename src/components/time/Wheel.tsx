/** An endless wheel of hours or minutes, with the middle row bold. A tapped row goes there. */
import { memo, type PropsWithChildren, type ReactElement, useCallback, useMemo } from 'react';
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

const PARTS = {
  hours: { part: 0, size: HOUR, count: 24 },
  minutes: { part: 1, size: 1, count: HOUR },
};

/** The value in the middle row, and what any value is called. */
function useValue({
  pickedTime,
  unit,
}: Props): [number, (shown: number) => Omit<RowProps, 'middle'>] {
  const { toFigures, uses24Hours } = useTranslator();
  return [
    useStore(pickedTime, (minutes) => hoursAndMinutes(minutes)[PARTS[unit].part]),
    (shown) =>
      unit === 'hours' && !uses24Hours
        ? { name: String(dialHour(shown)), half: toFigures(halfPhrase(shown * HOUR)) }
        : { name: twoDigits(shown) },
  ];
}

function Rows(wheel: Props): ReactElement[] {
  const [value, wordsFor] = useValue(wheel);
  return OFFSETS.map((offset) => wrapped(value + offset, PARTS[wheel.unit].count)).map((shown) => (
    <Row key={shown} {...wordsFor(shown)} middle={shown === value} />
  ));
}

interface AdjustableProps extends Props, PropsWithChildren {
  readonly label: string;
  readonly onTurn: (rows: number) => void;
}

/** The wheel as a screen reader or a keyboard knows it. */
function Adjustable({ label, onTurn, children, ...wheel }: AdjustableProps): ReactElement {
  const [value, wordsFor] = useValue(wheel);
  const { name, half } = wordsFor(value);
  return (
    <View
      accessible
      accessibilityLanguage={useTranslator().language}
      accessibilityRole="adjustable"
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onTurn(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={PARTS[wheel.unit].count - 1}
      aria-valuenow={value}
      aria-valuetext={[name, half].join(' ').trim()}
      tabIndex={0}
      {...onKeys({ ArrowUp: () => onTurn(1), ArrowDown: () => onTurn(-1) })}
      style={[styles.wheel, half !== undefined && styles.wide]}
    >
      {children}
    </View>
  );
}

/** It does not follow the value itself, so a turn sets up neither the gesture nor the slide again. */
export function Wheel({ pickedTime, unit }: Props): ReactElement {
  const { boxColours } = useAppTheme();
  const label = useTranslator().t(`time.${unit}`);
  const { part, size, count } = PARTS[unit];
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
    <Adjustable pickedTime={pickedTime} unit={unit} label={label} onTurn={onTurn}>
      <GestureDetector gesture={gesture}>
        <View style={[styles.frame, { height }]}>
          <View style={[styles.band, boxColours('accentSoft', 'accent')]} />
          <Animated.View style={[styles.rows, { transform: [{ translateY: slide.offset }] }]}>
            <Rows pickedTime={pickedTime} unit={unit} />
          </Animated.View>
        </View>
      </GestureDetector>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, maxWidth: 130, overflow: 'hidden' },
  wide: { flex: 2, maxWidth: 260 },
  frame: { justifyContent: 'center' },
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
