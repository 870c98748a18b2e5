/** The dialog that sets a time on wheels, on a clock, by steps, or to now. */
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { arrange } from '@/components/common/arrange';
import { Chip } from '@/components/common/Chip';
import { LiveRegion } from '@/components/common/LiveRegion';
import { Nudger } from '@/components/common/Nudger';
import { Print } from '@/components/common/Print';
import { Prompt } from '@/components/common/Prompt';
import { Segments } from '@/components/common/Segments';
import { TextScaleLimit } from '@/components/common/TextScaleLimit';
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

/** The dialog fills a window this high, so text grows only in a higher one. */
const LOW_WINDOW = 540;

function Readout({ held }: { readonly held: Held }): ReactElement {
  const { write } = useWording();
  const minutes = useStore(held);
  const time = write({ time: timeText(minutes) });
  return (
    <View style={arrange.fill}>
      <LiveRegion words={time}>
        <Print testID="picked-time" points={TYPE.big} strong tone="accent">
          {time}
        </Print>
      </LiveRegion>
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
  const { shape, height } = useStage();
  const onSide = shape === 'side';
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
  const readout = (
    <View style={arrange.row}>
      <Readout held={held} />
      <Chip label={t('time.now')} onPress={setToNow} />
    </View>
  );
  return (
    <TextScaleLimit most={height / LOW_WINDOW}>
      <Prompt
        broad={onSide}
        title={title}
        pinned={!onSide && readout}
        onClose={onClose}
        confirm={{ label: t('common.done'), onPress: finish }}
      >
        <View style={onSide ? styles.sides : arrange.stack}>
          {!onSide && chooser}
          <View style={[styles.controls, onSide && arrange.fill]}>
            {view === 'clock' ? (
              <HandClock held={held} />
            ) : (
              <>
                <UnitWheel held={held} unit="hours" />
                <UnitWheel held={held} unit="minutes" />
              </>
            )}
          </View>
          <View style={[arrange.stack, onSide && arrange.fill]}>
            {onSide && readout}
            {onSide && chooser}
            <View style={[arrange.wrap, styles.steppers]}>
              <Nudger label={t('time.hours')} onNudge={(way) => moveBy(way * HOUR)} />
              <Nudger label={t('time.minutes')} onNudge={moveBy} />
            </View>
          </View>
        </View>
      </Prompt>
    </TextScaleLimit>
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
  sides: { flexDirection: 'row', alignItems: 'flex-start' },
  steppers: { justifyContent: 'center', columnGap: SPACE.wide },
});
