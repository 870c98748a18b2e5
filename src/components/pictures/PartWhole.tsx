/** Parts of a whole: the 100-square, bars, and the legend that names their fills. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { flexStyles } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useAppTheme } from '@/theme';
import type { Fill, LegendRow, PictureOf, Portion } from '@/types/pictures';

import { Canvas, FILL_COLOURS, Shape } from './Canvas';
import { box, each, lattice, stroke } from './paths';

type Area = readonly [x: number, y: number, width: number, height: number];

const STRIPE = 12;
const BAR = 32;
/** With less room than this beside its picture, a legend goes below it. */
const LEGEND_EMS = 9;

interface FilledProps {
  readonly areas: readonly Area[];
  readonly fill: Fill;
  readonly outlined?: boolean;
}

/** The second fill is striped as well as yellow, and what has gone is crossed out. */
export function Filled({ areas, fill, outlined }: FilledProps): ReactElement {
  const boxes = areas.map((area) => box(...area));
  const stripes = (fill === 'second' ? areas : []).flatMap(([x, y, width, height]) => {
    const pitch = outlined ? STRIPE : height;
    return each(Math.floor(width / pitch + 1e-6), (at) =>
      stroke([x + at * pitch + 2, y + height - 2], [x + (at + 1) * pitch - 2, y + 2])
    );
  });
  const crosses = (fill === 'gone' ? areas : []).flatMap(([x, y, width, height]) => [
    stroke([x, y], [x + width, y + height]),
    stroke([x, y + height], [x + width, y]),
  ]);
  return (
    <>
      <Shape d={boxes} fill={FILL_COLOURS[fill]} weight={outlined ? 1.5 : 0} />
      <Shape d={[...stripes, ...crosses]} stroke="secondAmountEdge" weight={1} />
    </>
  );
}

/** Each portion with the share of the whole that lies before it. */
export const laidEndToEnd = (portions: readonly Portion[]): (Portion & { from: number })[] =>
  portions.map((portion, at) => ({
    ...portion,
    from: portions.slice(0, at).reduce((sum, { share }) => sum + share, 0),
  }));

export function HundredSquare({ portions }: PictureOf<'square'>): ReactElement {
  const cell = Math.min(15, Math.floor((useAvailableWidth() - 2) / 10));
  const rowsOf = (from: number, to: number): Area[] =>
    each(10, (row): Area => {
      const [start, end] = [from, to].map((share) =>
        Math.max(0, Math.min(10, share * 100 - row * 10))
      );
      return [1 + start * cell, 1 + row * cell, (end - start) * cell, cell];
    }).filter((area) => area[2] > 0);
  return (
    <Canvas width={10 * cell + 2} height={10 * cell + 2}>
      {laidEndToEnd(portions).map(({ from, share, fill }) => (
        <Filled key={fill} fill={fill} areas={rowsOf(from, from + share)} />
      ))}
      <Shape d={lattice([1, 1], 10, 10, cell)} weight={0.8} />
    </Canvas>
  );
}

export function Bars({ bars }: PictureOf<'bars'>): ReactElement {
  const length = useAvailableWidth() - 2;
  return (
    <View style={[flexStyles.stack, { width: length + 2 }]}>
      {bars.map(({ label, portions }, row) => (
        <View key={row}>
          <Sentence value={label} size="small" bold={typeof label === 'string'} silent />
          <Canvas width={length + 2} height={BAR + 2}>
            {laidEndToEnd(portions).map(({ from, share, fill }, at) => (
              <Filled
                key={at}
                fill={fill}
                outlined
                areas={[[1 + from * length, 1, share * length, BAR]]}
              />
            ))}
          </Canvas>
        </View>
      ))}
    </View>
  );
}

export function Legend({ rows }: { readonly rows: readonly LegendRow[] }): ReactElement {
  const flexBasis = useAppTheme().scaleFont('small') * LEGEND_EMS;
  return (
    <View style={[flexStyles.stack, flexStyles.inWrap, { flexBasis }]}>
      {rows.map(({ fill, title, detail }) => (
        <View key={fill} style={flexStyles.row}>
          <Canvas width={16} height={20}>
            <Filled fill={fill} outlined areas={[[1, 1, 14, 18]]} />
          </Canvas>
          <View style={flexStyles.fill}>
            <Sentence value={title} size="small" bold={detail !== undefined} />
            {detail && <Sentence value={detail} size="small" colour="quiet" />}
          </View>
        </View>
      ))}
    </View>
  );
}
