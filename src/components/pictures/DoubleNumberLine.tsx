/** Two number lines in different units, on which equal amounts line up. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { flexStyles } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { SPACE, useAppTheme } from '@/theme';
import type { PictureOf } from '@/types/pictures';
import type { Measure } from '@/types/units';

import { Canvas, type Label, labelHeight, labelWidth, Shape } from './Canvas';
import { spreadOut } from './lineScale';
import { disc, each, stroke } from './paths';

const WIDEST = 460;
const MARGIN = 8;
const TICK = 6;
const BETWEEN_LINES = 28;

type Span = readonly [centre: number, size: number];

const areApart = (a: Span, b: Span): boolean => Math.abs(a[0] - b[0]) >= (a[1] + b[1]) / 2;

export function DoubleNumberLine({ parts, mark, labelled }: PictureOf<'doubleLine'>): ReactElement {
  const theme = useAppTheme();
  const { toFigures } = useTranslator();
  const width = Math.min(useAvailableWidth(), WIDEST);
  const xOf = (share: number): number => MARGIN + (width - 2 * MARGIN) * share;
  const row = labelHeight(theme);
  const lines = [row + TICK, row + TICK + BETWEEN_LINES];
  const height = lines[1] + TICK + row;
  const markX = xOf(mark.share);

  // A pair of numbers is left out where it would touch the mark or an earlier pair.
  const taken: Span[] = [[markX, SPACE.hair]];
  const labels = labelled.flatMap(({ top, bottom, share }) => {
    const texts = [top, bottom].map(({ measure }) => toFigures(measure));
    const size = Math.max(...texts.map((text) => labelWidth(text, theme))) + SPACE.tight;
    const [x] = spreadOut([xOf(share)], [size], width);
    if (size > width / 2 || !taken.every((span) => areApart(span, [x, size]))) return [];
    taken.push([x, size]);
    const ys = [row / 2, height - row / 2];
    return texts.map((text, at): Label => ({ text, x, y: ys[at], colour: 'quiet' }));
  });

  function renderAmount(amount: Measure): ReactElement {
    const wanted = theme.estimateTextWidth(toFigures(amount), theme.scaleFont('body'));
    const size = Math.min(width, Math.ceil(wanted) + SPACE.snug);
    const [centre] = spreadOut([markX], [size], width);
    return (
      <View style={[flexStyles.columns, { width: size, marginLeft: centre - size / 2 }]}>
        <Sentence value={amount} bold colour="accent" centred silent />
      </View>
    );
  }

  const scales = lines.flatMap((y) => [
    stroke([xOf(0), y], [xOf(1), y]),
    ...each(parts + 1, (at) => stroke([xOf(at / parts), y - TICK], [xOf(at / parts), y + TICK])),
  ]);
  return (
    <View style={{ width }}>
      {renderAmount(mark.top)}
      <Canvas width={width} height={height} labels={labels}>
        <Shape d={scales} weight={2} />
        <Shape d={stroke([markX, 2], [markX, height - 2])} stroke="accent" weight={2} />
        <Shape d={lines.map((y) => disc([markX, y], 5))} fill="accent" stroke="accent" weight={3} />
      </Canvas>
      {renderAmount(mark.bottom)}
    </View>
  );
}
