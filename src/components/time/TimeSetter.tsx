/** The dialog that sets a time on wheels, on a clock, by steps, or to now. */
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore, type StoreApi, useStore } from 'zustand';

import { arrange } from '@/components/common/arrange';
import { Chip } from '@/components/common/Chip';
import { Nudger } from '@/components/common/Nudger';
import { Print } from '@/components/common/Print';
import { Prompt } from '@/components/common/Prompt';
import { Segments } from '@/components/common/Segments';
import { useStage } from '@/hooks/useRoom';
import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import { tick } from '@/services/device';
import {
  DAY,
  dialHour,
  HOUR,
  hoursAndMinutes,
  plainly,
  timeText,
  twoDigits,
  wrapped,
} from '@/services/time';
import { SPACE, TYPE } from '@/theme';

import { HandClock } from './HandClock';
import { Wheel } from './Wheel';

/** The time being set. Each part subscribes by itself, so a drag redraws only what it changes. */
type Held = StoreApi<number>;

function Readout({ held }: { readonly held: Held }): ReactElement {
  const { write } = useWording();
  const minutes = useStore(held);
  return (
    <View style={arrange.fill}>
      <Print testID="picked-time" aria-live="polite" points={TYPE.big} strong tone="accent">
        {write({ time: timeText(minutes) })}
      </Print>
      <Print size={TYPE.small} tone="quiet">
        {write(plainly(minutes))}
      </Print>
    </View>
  );
}

interface UnitProps {
  readonly held: Held;
  readonly unit: 'hours' | 'minutes';
}

function UnitWheel({ held, unit }: UnitProps): ReactElement {
  const { t, uses24Hours } = useWording();
  const [part, size, count] = unit === 'hours' ? [0, HOUR, 24] : [1, 1, HOUR];
  const value = useStore(held, (minutes) => hoursAndMinutes(minutes)[part]);
  const nameOf = (shown: number): string =>
    unit === 'minutes' || uses24Hours
      ? twoDigits(shown)
      : `${dialHour(shown)} ${t(shown < 12 ? 'time.am' : 'time.pm')}`;
  // A wheel changes only its own part; the steppers carry into the hour.
  const turn = useCallback(
    (rows: number) =>
      held.setState((minutes) => {
        const old = hoursAndMinutes(minutes)[part];
        return minutes + (wrapped(old + rows, count) - old) * size;
      }),
    [held, part, count, size]
  );
  return (
    <Wheel label={t(`time.${unit}`)} value={value} count={count} nameOf={nameOf} onTurn={turn} />
  );
}

interface Props {
  readonly title: string;
  readonly start: number;
  readonly onSet: (minutes: number) => void;
  readonly onClose: () => void;
}

export function TimeSetter({ title, start, onSet, onClose }: Props): ReactElement {
  const { t } = useWording();
  const onSide = useStage().shape === 'side';
  const [vibration] = useSetting('vibration');
  const [held] = useState(() => createStore(() => start));
  const [view, setView] = useState<'wheels' | 'clock'>('wheels');
  useEffect(() => (vibration ? held.subscribe(tick) : undefined), [held, vibration]);

  const moveBy = (change: number): void =>
    held.setState((minutes) => wrapped(minutes + change, DAY));

  function setToNow(): void {
    const now = new Date();
    held.setState(now.getHours() * HOUR + now.getMinutes());
  }

  function finish(): void {
    onSet(held.getState());
    onClose();
  }

  const chooser = (
    <Segments
      label={t('time.howToSet')}
      choices={['wheels', 'clock']}
      chosen={view}
      nameOf={(name) => t(`time.${name}`)}
      onChoose={setView}
    />
  );
  return (
    <Prompt
      broad={onSide}
      title={title}
      onClose={onClose}
      confirm={{ label: t('common.done'), onPress: finish }}
    >
      <View style={onSide ? arrange.row : arrange.stack}>
        {!onSide && chooser}
        {/* An Android dialog is a window of its own, and needs its own gesture root. */}
        <GestureHandlerRootView style={[styles.controls, onSide && arrange.fill]}>
          {view === 'clock' ? (
            <HandClock held={held} />
          ) : (
            <>
              <UnitWheel held={held} unit="hours" />
              <UnitWheel held={held} unit="minutes" />
            </>
          )}
        </GestureHandlerRootView>
        <View style={[arrange.stack, onSide && arrange.fill]}>
          {onSide && chooser}
          <View style={arrange.row}>
            <Readout held={held} />
            <Chip label={t('time.now')} onPress={setToNow} />
          </View>
          <Nudger label={t('time.hours')} onNudge={(way) => moveBy(way * HOUR)} />
          <Nudger label={t('time.minutes')} onNudge={moveBy} />
        </View>
      </View>
    </Prompt>
  );
}

const styles = StyleSheet.create({
  // The margins leave somewhere to scroll the dialog from.
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.tight,
    marginHorizontal: SPACE.tight,
  },
});
