/** Where a number lies on the line between two round numbers. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { glyphsOf } from '@/components/notation/glyphs';
import { NotationLabel } from '@/components/notation/Notation';
import { useRoom } from '@/hooks/useRoom';
import { SPACE, TYPE, useLook } from '@/theme';
import type { PictureOf } from '@/types/pictures';

import { Canvas, Shape } from './Canvas';
import { disc, each, stroke } from './paths';

const MARGIN = 8;
const LINE = 24;

export function Between({ low, high, value, share, parts }: PictureOf<'between'>): ReactElement {
  const { sized } = useLook();
  const width = Math.min(useRoom(), 460);
  const xOf = (part: number): number => MARGIN + (width - 2 * MARGIN) * part;
  const ticks = each(parts + 1, (at) => {
    const reach = (2 * at) % parts === 0 ? 9 : 4;
    return stroke([xOf(at / parts), LINE - reach], [xOf(at / parts), LINE + reach]);
  });
  return (
    <View style={{ width }}>
      <View style={{ flexDirection: 'row' }}>
        <View style={{ flexGrow: share }} />
        <NotationLabel
          glyphs={glyphsOf(value)}
          points={sized(TYPE.body)}
          room={width}
          tone="accent"
        />
        <View style={{ flexGrow: 1 - share }} />
      </View>
      <Canvas width={width} height={LINE + 12}>
        <Shape d={[stroke([xOf(0), LINE], [xOf(1), LINE]), ...ticks]} weight={2} />
        <Shape
          d={stroke([xOf(share), 2], [xOf(share), LINE]) + disc([xOf(share), LINE], 5)}
          fill="accent"
          stroke="accent"
          weight={3}
        />
      </Canvas>
      <View style={[arrange.row, arrange.spread]}>
        {[low, high].map((end) => (
          <NotationLabel
            key={end}
            glyphs={glyphsOf(end)}
            points={sized(TYPE.small)}
            room={width / 2 - SPACE.tight}
          />
        ))}
      </View>
    </View>
  );
}
