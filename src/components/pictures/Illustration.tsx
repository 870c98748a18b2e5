/** Draws any picture, with its key, its captions and its spoken description. */
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Sideways } from '@/components/common/Sideways';
import { Voiced } from '@/components/common/Voiced';
import { Sentence } from '@/components/notation/Sentence';
import { useRoom } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import { SPACE, TYPE, useLook } from '@/theme';
import type { Picture, PictureOf } from '@/types/pictures';

import { Between } from './Between';
import { Blocks } from './Blocks';
import { Columns, Grid, leastWidth, Shift } from './Charts';
import { Dots, Frames, Groups } from './Counters';
import { SpanClock } from './Dial';
import { Jumps } from './Jumps';
import { Pies } from './Pies';
import { Bars, Legend, Square } from './Shares';

const DRAWERS: { readonly [Kind in Picture['kind']]: ComponentType<PictureOf<Kind>> } = {
  frames: Frames,
  jumps: Jumps,
  between: Between,
  columns: Columns,
  dots: Dots,
  grid: Grid,
  shift: Shift,
  groups: Groups,
  pies: Pies,
  square: Square,
  bars: Bars,
  blocks: Blocks,
  clock: SpanClock,
};

export function Illustration({ picture }: { readonly picture: Picture }): ReactElement {
  const wording = useWording();
  const tooWide = leastWidth(picture, useLook(), wording) > useRoom();
  const Drawer = DRAWERS[picture.kind] as ComponentType<Picture>;
  const drawing = (
    <Voiced
      role="img"
      words={wording.say(picture.says)}
      testID={`picture-${picture.kind}`}
      style={!tooWide && !picture.legend && styles.alone}
    >
      <Drawer {...picture} />
    </Voiced>
  );
  return (
    <View style={styles.whole}>
      <View style={[arrange.wrap, arrange.middle, styles.withKey]}>
        {tooWide ? <Sideways>{drawing}</Sideways> : drawing}
        {picture.legend && <Legend rows={picture.legend} />}
      </View>
      {picture.captions?.map((caption) => (
        <Sentence key={caption.key} value={caption} size={TYPE.small} tone="quiet" centred />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: SPACE.hair },
  withKey: { columnGap: SPACE.base },
  alone: { width: '100%', alignItems: 'center' },
});
