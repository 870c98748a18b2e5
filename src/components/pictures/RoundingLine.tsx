/** Where a number lies on the line between two round numbers. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { flexStyles } from '@/components/common';
import { glyphsOf } from '@/components/notation/glyphs';
import { NotationLabel } from '@/components/notation/Notation';
import { useAvailableWidth } from '@/hooks/useLayout';
import { SPACE, useAppTheme } from '@/theme';
import type { PictureOf } from '@/types/pictures';

import { Canvas, Shape } from './Canvas';
import { disc, each, stroke } from './paths';

const MARGIN = 8;
const LINE = 24;

export function RoundingLine({
  low,
  high,
  value,
  share,
  parts,
}: PictureOf<'between'>): ReactElement {
  const { scaleFont } = useAppTheme();
  const width = Math.min(useAvailableWidth(), 460);
  const xOf = (part: number): number => MARGIN + (width - 2 * MARGIN) * part;
  const ticks = each(parts + 1, (at) => {
    const reach = (2 * at) % parts === 0 ? 9 : 4;
    return stroke([xOf(at / parts), LINE - reach], [xOf(at / parts), LINE + reach]);
  });
  return (
    <View style={{ width }}>
      <View style={flexStyles.columns}>
        <View style={{ flexGrow: share }} />
        <NotationLabel
          glyphs={glyphsOf(value)}
          points={scaleFont('body')}
          wrapAt={width}
          colour="accent"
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
      <View style={[flexStyles.row, flexStyles.spread]}>
        {[low, high].map((end) => (
          <NotationLabel
            key={end}
            glyphs={glyphsOf(end)}
            points={scaleFont('small')}
            wrapAt={width / 2 - SPACE.tight}
          />
        ))}
      </View>
    </View>
  );
}
