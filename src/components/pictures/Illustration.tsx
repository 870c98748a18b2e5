/** Draws any picture, with its legend, its captions and its spoken description. */
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup, flexStyles } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useTranslator } from '@/i18n';
import { SPACE } from '@/theme';
import type { Picture, PictureOf } from '@/types/pictures';

import { BarModelPicture } from './BarModelPicture';
import { Blocks } from './Blocks';
import { Calendar } from './Calendar';
import { Cash } from './Cash';
import { ClockPicture } from './ClockPicture';
import { TenFramePicture } from './Counters';
import { DoubleNumberLine } from './DoubleNumberLine';
import { JumpLine } from './JumpLine';
import { LevelledBars } from './LevelledBars';
import { MovedDigits } from './MovedDigits';
import { Bars, HundredSquare, Legend } from './PartWhole';
import { Pies } from './Pies';
import { MarkedLine, RoundingLine } from './RoundingLine';

const DRAWERS: { readonly [Kind in Picture['kind']]: ComponentType<PictureOf<Kind>> } = {
  frames: TenFramePicture,
  jumps: JumpLine,
  between: RoundingLine,
  pair: MarkedLine,
  doubleLine: DoubleNumberLine,
  digits: MovedDigits,
  pies: Pies,
  cash: Cash,
  square: HundredSquare,
  bars: Bars,
  calendar: Calendar,
  levelled: LevelledBars,
  barModel: BarModelPicture,
  blocks: Blocks,
  clock: ClockPicture,
};

export function Illustration({ picture }: { readonly picture: Picture }): ReactElement {
  const translator = useTranslator();
  const Drawer = DRAWERS[picture.kind] as ComponentType<Picture>;
  const drawing = (
    <AccessibleGroup
      role="img"
      label={translator.toSpeechText(picture.says)}
      testID={`picture-${picture.kind}`}
      style={!picture.legend && styles.alone}
    >
      <Drawer {...picture} />
    </AccessibleGroup>
  );
  return (
    <View style={flexStyles.closeStack}>
      <View style={[flexStyles.wrap, flexStyles.middle, styles.withLegend]}>
        {drawing}
        {picture.legend && <Legend rows={picture.legend} />}
      </View>
      {picture.captions?.map((caption) => (
        <Sentence key={caption.key} value={caption} size="small" colour="quiet" centred />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  withLegend: { columnGap: SPACE.base },
  alone: { width: '100%', alignItems: 'center' },
});
