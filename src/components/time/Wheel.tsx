/** An endless wheel of a few rows with the middle one bold. */
import { memo, type ReactElement, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/common/AppText';
import { useWindowLayout } from '@/hooks/useLayout';
import { type Slide, useSlide } from '@/hooks/useSlide';
import { useTranslator } from '@/i18n';
import { onKeys } from '@/services/device';
import { wrapped } from '@/services/time';
import { FONT_SIZES, RADII, useAppTheme } from '@/theme';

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
    .minDistance(2)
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

const Row = memo(function Row({
  name,
  middle,
}: {
  readonly name: string;
  readonly middle: boolean;
}): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        points={middle ? FONT_SIZES.title : FONT_SIZES.lead}
        bold={middle}
        colour={middle ? 'accent' : 'quiet'}
      >
        {name}
      </AppText>
    </View>
  );
});

interface Props {
  readonly label: string;
  readonly value: number;
  readonly count: number;
  readonly nameOf: (value: number) => string;
  readonly onTurn: (rows: number) => void;
}

export function Wheel({ label, value, count, nameOf, onTurn }: Props): ReactElement {
  const { palette } = useAppTheme();
  const slide = useSlide();
  const gesture = useMemo(() => turning(slide, onTurn).withTestId(label), [slide, onTurn, label]);

  return (
    <GestureDetector gesture={gesture}>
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
        aria-valuemax={count - 1}
        aria-valuenow={value}
        aria-valuetext={nameOf(value)}
        tabIndex={0}
        {...onKeys({ ArrowUp: () => onTurn(1), ArrowDown: () => onTurn(-1) })}
        style={[styles.wheel, { height: ROW * (useWindowLayout().height < LOW_WINDOW ? 3 : 5) }]}
      >
        <View
          style={[
            styles.band,
            { backgroundColor: palette.accentSoft, borderColor: palette.accent },
          ]}
        />
        <Animated.View style={[styles.rows, { transform: [{ translateY: slide.offset }] }]}>
          {OFFSETS.map((offset) => wrapped(value + offset, count)).map((shown) => (
            <Row key={shown} name={nameOf(shown)} middle={shown === value} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, maxWidth: 130, justifyContent: 'center', overflow: 'hidden' },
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
  row: { height: ROW, alignItems: 'center', justifyContent: 'center' },
});
