/** A clock whose hands can be dragged. A drag takes the hand whose tip is nearer. */
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { type StoreApi, useStore } from 'zustand';

import { Voiced } from '@/components/common/Voiced';
import { Canvas, Shape } from '@/components/pictures/Canvas';
import { Dial, HANDS } from '@/components/pictures/Dial';
import { disc, type Point, stroke, towards } from '@/components/pictures/paths';
import { useRoom, useStage } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import { draggedTo, type Hand, handAngle } from '@/services/time';
import { SPACE } from '@/theme';

const SMALLEST = 160;
const LARGEST = 260;
const REST_OF_DIALOG = 390;
const BOTH_HANDS: readonly Hand[] = ['hour', 'minute'];

const tipOf = (hand: Hand, minutes: number, size: number): Point =>
  towards(
    [size / 2, size / 2],
    (size / 2 - SPACE.snug) * HANDS[hand].reach,
    handAngle(minutes, hand)
  );

function dragging(held: StoreApi<number>, size: number): PanGesture {
  let hand: Hand = 'minute';
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .withTestId('hands')
    .onBegin(({ x, y }) => {
      const [toHour, toMinute] = BOTH_HANDS.map((name) => {
        const tip = tipOf(name, held.getState(), size);
        return Math.hypot(tip[0] - x, tip[1] - y);
      });
      hand = toHour < toMinute ? 'hour' : 'minute';
    })
    .onUpdate(({ x, y }) => {
      const angle = (Math.atan2(x - size / 2, size / 2 - y) * 180) / Math.PI;
      held.setState((minutes) => draggedTo(minutes, hand, angle));
    });
}

interface Props {
  readonly held: StoreApi<number>;
}

function Hands({ held, size }: Props & { readonly size: number }): ReactElement {
  const minutes = useStore(held);
  return (
    <Canvas width={size} height={size}>
      {BOTH_HANDS.map((hand) => {
        const { tone, weight } = HANDS[hand];
        const tip = tipOf(hand, minutes, size);
        return (
          <Shape
            key={hand}
            d={[stroke([size / 2, size / 2], tip), disc(tip, 6)]}
            fill={tone}
            stroke={tone}
            weight={weight}
          />
        );
      })}
    </Canvas>
  );
}

export function HandClock({ held }: Props): ReactElement {
  const { t } = useWording();
  const size = Math.min(LARGEST, useRoom(), Math.max(SMALLEST, useStage().height - REST_OF_DIALOG));
  const gesture = useMemo(() => dragging(held, size), [held, size]);
  return (
    <GestureDetector gesture={gesture}>
      <Voiced role="img" collapsable={false} words={t('time.dragHands')} testID="hand-clock">
        <Dial size={size} />
        <View style={StyleSheet.absoluteFill}>
          <Hands held={held} size={size} />
        </View>
      </Voiced>
    </GestureDetector>
  );
}
