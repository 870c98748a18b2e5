/** A clock whose hands can be dragged. A tap on a numeral sets the hour. */
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type StoreApi, useStore } from 'zustand';

import { AccessibleGroup } from '@/components/common';
import { Canvas, Shape } from '@/components/pictures/Canvas';
import { BOTH_HANDS, ClockDial, HANDS } from '@/components/pictures/ClockDial';
import { disc, type Point, stroke, towards } from '@/components/pictures/paths';
import { useTranslator } from '@/i18n';
import {
  type DialPoint,
  draggedTo,
  type Hand,
  handAngle,
  touchedHand,
  withTappedHour,
} from '@/services/time';
import { SPACE } from '@/theme';

import { dragOrTap, type Touch } from './dragOrTap';

const KNOB = 6;

const lengthOf = (hand: Hand, size: number): number => (size / 2 - SPACE.snug) * HANDS[hand].reach;

const tipOf = (hand: Hand, minutes: number, size: number): Point =>
  towards([size / 2, size / 2], lengthOf(hand, size), handAngle(minutes, hand));

function setting(pickedTime: StoreApi<number>, size: number): ComposedGesture {
  const withKnob = (hand: Hand): number => lengthOf(hand, size) + KNOB;
  const onDial = ({ x, y }: Touch): DialPoint => ({
    angle: (Math.atan2(x - size / 2, size / 2 - y) * 180) / Math.PI,
    distance: Math.hypot(x - size / 2, y - size / 2),
  });
  let hand: Hand = 'minute';
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onBegin((touch) => {
      hand = touchedHand(pickedTime.getState(), onDial(touch), withKnob);
    })
    .onUpdate((touch) => {
      pickedTime.setState((minutes) => draggedTo(minutes, hand, onDial(touch).angle));
    });
  return dragOrTap('hands', drag, (touch) => {
    const { angle, distance } = onDial(touch);
    // The numerals lie beyond the longer hand.
    if (distance > withKnob('minute'))
      pickedTime.setState((minutes) => withTappedHour(minutes, angle));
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
        const path = [stroke([size / 2, size / 2], tip), disc(tip, KNOB)];
        return <Shape key={hand} d={path} fill={colour} stroke={colour} weight={weight} />;
      })}
    </Canvas>
  );
}

export function DraggableClock({ pickedTime, size }: Props): ReactElement {
  const { t } = useTranslator();
  const gesture = useMemo(() => setting(pickedTime, size), [pickedTime, size]);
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
