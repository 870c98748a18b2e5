/** A clock whose hands can be dragged. A drag takes the hand whose tip is nearer. */
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { type StoreApi, useStore } from 'zustand';

import { AccessibleGroup } from '@/components/common';
import { Canvas, Shape } from '@/components/pictures/Canvas';
import { ClockDial, HANDS } from '@/components/pictures/ClockDial';
import { disc, type Point, stroke, towards } from '@/components/pictures/paths';
import { useTranslator } from '@/i18n';
import { draggedTo, type Hand, handAngle } from '@/services/time';
import { SPACE } from '@/theme';

const BOTH_HANDS: readonly Hand[] = ['hour', 'minute'];

function tipOf(hand: Hand, minutes: number, size: number): Point {
  const length = (size / 2 - SPACE.snug) * HANDS[hand].reach;
  return towards([size / 2, size / 2], length, handAngle(minutes, hand));
}

function dragging(pickedTime: StoreApi<number>, size: number): PanGesture {
  let hand: Hand = 'minute';
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .withTestId('hands')
    .onBegin(({ x, y }) => {
      const [toHour, toMinute] = BOTH_HANDS.map((name) => {
        const tip = tipOf(name, pickedTime.getState(), size);
        return Math.hypot(tip[0] - x, tip[1] - y);
      });
      hand = toHour < toMinute ? 'hour' : 'minute';
    })
    .onUpdate(({ x, y }) => {
      const angle = (Math.atan2(x - size / 2, size / 2 - y) * 180) / Math.PI;
      pickedTime.setState((minutes) => draggedTo(minutes, hand, angle));
    });
}

interface Props {
  readonly pickedTime: StoreApi<number>;
  readonly size: number;
}

function Hands({ pickedTime, size }: Props): ReactElement {
  const minutes = useStore(pickedTime);
  return (
    <Canvas width={size} height={size}>
      {BOTH_HANDS.map((hand) => {
        const { colour, weight } = HANDS[hand];
        const tip = tipOf(hand, minutes, size);
        const path = [stroke([size / 2, size / 2], tip), disc(tip, 6)];
        return <Shape key={hand} d={path} fill={colour} stroke={colour} weight={weight} />;
      })}
    </Canvas>
  );
}

export function DraggableClock({ pickedTime, size }: Props): ReactElement {
  const { t } = useTranslator();
  const gesture = useMemo(() => dragging(pickedTime, size), [pickedTime, size]);
  return (
    <GestureDetector gesture={gesture}>
      <AccessibleGroup
        role="img"
        collapsable={false}
        label={t('time.dragHands')}
        testID="hand-clock"
      >
        <ClockDial size={size} />
        <View style={StyleSheet.absoluteFill}>
          <Hands pickedTime={pickedTime} size={size} />
        </View>
      </AccessibleGroup>
    </GestureDetector>
  );
}
