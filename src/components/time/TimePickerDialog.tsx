/** The dialog that sets a time on wheels, on a clock, by steps, or to now. */
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore, type StoreApi, useStore } from 'zustand';

import {
  AppText,
  Caption,
  Chip,
  flexStyles,
  LiveRegion,
  NumberStepper,
  SegmentedControl,
  TextScaleLimit,
} from '@/components/common';
import { Dialog } from '@/components/common/Dialog';
import { useWindowLayout } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { playHaptic } from '@/services/device';
import { DAY, dayPartPhrase, HOUR, timeOfDay, timeText, wrapped } from '@/services/time';
import { FONT_SIZES, SPACE } from '@/theme';

import { DraggableClock } from './DraggableClock';
import { Wheel } from './Wheel';

/** The time being set. Each part subscribes by itself, so a drag redraws only what it changes. */
type PickedTime = StoreApi<number>;

/** The dialog fills a window this high, so text grows only in a higher one. */
const LOW_WINDOW = 550;
/** The clock grows with what a window has beyond that. */
const SMALLEST_CLOCK = 160;
const LARGEST_CLOCK = 260;

function Readout({ pickedTime }: { readonly pickedTime: PickedTime }): ReactElement {
  const { toFigures } = useTranslator();
  const minutes = useStore(pickedTime);
  const time = toFigures({ time: timeText(minutes) });
  // A part of the day is left to the caption: here it would wrap, and move the clock in mid-drag.
  const short = toFigures({ time: timeText(minutes), style: 'short' });
  return (
    <View style={flexStyles.fill}>
      <LiveRegion words={time}>
        <AppText testID="picked-time" points={FONT_SIZES.big} bold colour="accent">
          {short}
        </AppText>
      </LiveRegion>
      <Caption>{toFigures(dayPartPhrase(minutes))}</Caption>
    </View>
  );
}

export type PickerView = 'wheels' | 'clock';

interface Props {
  readonly title: string;
  readonly opensOn: PickerView;
  readonly start: number;
  readonly onSet: (minutes: number) => void;
  readonly onClose: () => void;
}

export function TimePickerDialog({ title, opensOn, start, onSet, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { shape, height } = useWindowLayout();
  const onSide = shape === 'side';
  const clockSize = Math.min(LARGEST_CLOCK, SMALLEST_CLOCK + Math.max(0, height - LOW_WINDOW));
  const [vibration] = useSetting('vibration');
  const [pickedTime] = useState(() => createStore(() => start));
  const [view, setView] = useState(opensOn);
  useEffect(
    () => (vibration ? pickedTime.subscribe(playHaptic) : undefined),
    [pickedTime, vibration]
  );

  const moveBy = (change: number): void =>
    pickedTime.setState((minutes) => wrapped(minutes + change, DAY));

  const setToNow = (): void => pickedTime.setState(timeOfDay(new Date()));

  function finish(): void {
    onSet(pickedTime.getState());
    onClose();
  }

  const chooser = (
    <SegmentedControl
      label={t('time.howToSet')}
      choices={['wheels', 'clock']}
      chosen={view}
      nameOf={(name) => t(`time.${name}`)}
      onChoose={setView}
    />
  );
  const readout = (
    <View style={flexStyles.row}>
      <Readout pickedTime={pickedTime} />
      <Chip label={t('time.now')} onPress={setToNow} />
    </View>
  );
  return (
    <TextScaleLimit most={height / LOW_WINDOW}>
      <Dialog
        broad={onSide}
        title={title}
        besideTitle={onSide && chooser}
        pinned={!onSide && readout}
        gestureRoot={GestureHandlerRootView}
        onClose={onClose}
        confirm={{ label: t('common.done'), onPress: finish }}
      >
        <View style={onSide ? flexStyles.columns : flexStyles.stack}>
          {!onSide && chooser}
          {/* Wheels take the clock's height, so that choosing one or the other moves nothing. */}
          <View style={[styles.controls, { height: clockSize }, onSide && flexStyles.fill]}>
            {view === 'clock' ? (
              <DraggableClock pickedTime={pickedTime} size={clockSize} />
            ) : (
              <>
                <Wheel pickedTime={pickedTime} unit="hours" />
                <Wheel pickedTime={pickedTime} unit="minutes" />
              </>
            )}
          </View>
          <View style={onSide && [flexStyles.fill, flexStyles.spread]}>
            {onSide && readout}
            <View testID="time-steppers" style={[flexStyles.wrap, styles.steppers]}>
              <NumberStepper label={t('time.hours')} onStep={(way) => moveBy(way * HOUR)} />
              <NumberStepper label={t('time.minutes')} onStep={moveBy} />
            </View>
          </View>
        </View>
      </Dialog>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  // The margins leave somewhere to scroll the dialog from.
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    marginHorizontal: SPACE.tight,
  },
  steppers: { justifyContent: 'center', columnGap: SPACE.wide },
});
