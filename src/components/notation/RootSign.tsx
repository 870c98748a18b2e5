/** The two parts of a root sign: the tick in front, and the bar that runs on from its top. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Shape } from '@/components/pictures/Canvas';
import { useAppTheme } from '@/theme';

import type { NotationStyle } from './Figures';
import type { Glyph, Root } from './glyphs';
import { levelPoints, liftOf, ROOT_WIDTH, rootReach } from './measure';

const strokeWeight = ({ points, light }: NotationStyle): number =>
  Math.max(1.5, Math.round(points * (light ? 0.06 : 0.08)));

interface SignProps extends NotationStyle {
  readonly glyph: Glyph;
  readonly root: Root;
}

/** `points` is the size of the line, even for a root in an exponent. */
export function RootSign({ glyph, root, ...style }: SignProps): ReactElement {
  const { above, below } = rootReach(root, style.points, useAppTheme());
  const em = levelPoints(style.points, glyph.level);
  const weight = strokeWeight(style);
  const width = em * ROOT_WIDTH;
  const foot = above + below - 0.28 * em;
  const hook = `M${0.08 * em} ${foot - 0.36 * em}l${0.11 * em} ${-0.06 * em}`;
  const d = `${hook}L${0.36 * em} ${foot}L${0.62 * em} ${weight / 2}H${width}`;
  return (
    <Svg width={width} height={2 * (above - liftOf(glyph, style.points))}>
      <Shape d={d} stroke={style.colour} weight={weight} />
    </Svg>
  );
}

interface BarsProps extends NotationStyle {
  readonly glyph?: Glyph;
}

/** Draws the bars over a glyph across the whole of a parent that is centred on the line. */
export function RootBars({ glyph, ...style }: BarsProps): ReactElement | null {
  const theme = useAppTheme();
  if (!glyph?.under?.length) return null;
  const heights = glyph.under.map((root) => rootReach(root, style.points, theme).above);
  const ink = {
    height: strokeWeight(style),
    backgroundColor: theme.palette[style.colour ?? 'ink'],
  };
  return (
    // A number that breaks over lines has its bar above the first.
    <View style={[StyleSheet.absoluteFill, style.breakAt === undefined && styles.centred]}>
      <View style={{ height: 2 * heights[0] }}>
        {heights.map((height, at) => (
          <View
            key={at}
            testID="root-bar"
            style={[styles.bar, ink, { top: heights[0] - height }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  // The pieces of a bar overlap, so that rounding leaves no seam.
  bar: { position: 'absolute', left: -0.5, right: -0.5 },
});
