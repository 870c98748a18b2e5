/** Where one or two numbers lie on the line between two round numbers. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { flexStyles } from '@/components/common';
import { glyphsOf } from '@/components/notation/glyphs';
import { rowWidth } from '@/components/notation/measure';
import { MARK_WIDTH, Marked, Notation, NotationLabel } from '@/components/notation/Notation';
import { useAvailableWidth } from '@/hooks/useLayout';
import { SPACE, useAppTheme } from '@/theme';
import type { LineMark, LineScale, PictureOf } from '@/types/pictures';

import { Canvas, Shape } from './Canvas';
import { spreadOut, total } from './lineScale';
import { disc, each, stroke } from './paths';

const MARGIN = 8;
const LINE = 28;
/** Where the line from a label that had to move aside turns straight down. */
const BEND = 14;

function ScaleLabels({ width, ...scale }: LineScale & { readonly width: number }): ReactElement {
  const theme = useAppTheme();
  const points = theme.scaleFont('small');
  const { halfway, nearer } = scale;
  const sizeOf = (text: string): number => rowWidth(glyphsOf(text), points, theme);
  const roomFor = (end: 'low' | 'high'): number =>
    width / 2 - SPACE.tight - (end === nearer ? MARK_WIDTH : 0);
  const spare =
    2 * Math.min(roomFor('low') - sizeOf(scale.low), roomFor('high') - sizeOf(scale.high));

  function renderEnd(end: 'low' | 'high'): ReactElement {
    const label = (
      <NotationLabel glyphs={glyphsOf(scale[end])} points={points} wrapAt={roomFor(end)} />
    );
    return (
      <View style={styles[end]}>
        {end === nearer ? <Marked as="became">{label}</Marked> : label}
      </View>
    );
  }

  return (
    <View style={flexStyles.gaplessRow}>
      {renderEnd('low')}
      {halfway && sizeOf(halfway) <= spare && (
        <Notation glyphs={glyphsOf(halfway)} points={points} colour="quiet" light />
      )}
      {renderEnd('high')}
    </View>
  );
}

interface Props extends LineScale {
  readonly marks: readonly LineMark[];
}

export function MarkedLine({ marks, ...scale }: Props): ReactElement {
  const theme = useAppTheme();
  const { parts, nearer } = scale;
  const width = Math.min(useAvailableWidth(), 460);
  const xOf = (part: number): number => MARGIN + (width - 2 * MARGIN) * part;
  const ticks = each(parts + 1, (at) => {
    const reach = (2 * at) % parts === 0 ? 9 : 4;
    return stroke([xOf(at / parts), LINE - reach], [xOf(at / parts), LINE + reach]);
  });

  const points = theme.scaleFont('body');
  const labels = marks.map(({ value }) => glyphsOf(value));
  const wanted = labels.map((glyphs) => Math.ceil(rowWidth(glyphs, points, theme)) + SPACE.snug);
  const sizes = wanted.map((size) =>
    total(wanted) > width ? Math.min(size, width / marks.length) : size
  );
  const places = marks.map(({ share }) => xOf(share));
  const centres = spreadOut(places, sizes, width);
  const gapBefore = (at: number): number =>
    centres[at] - sizes[at] / 2 - (at === 0 ? 0 : centres[at - 1] + sizes[at - 1] / 2);

  return (
    <View style={{ width }}>
      <View style={styles.labels}>
        {labels.map((glyphs, at) => (
          <View
            key={at}
            style={[flexStyles.middle, { width: sizes[at], marginLeft: gapBefore(at) }]}
          >
            <NotationLabel
              glyphs={glyphs}
              points={points}
              wrapAt={sizes[at] - SPACE.snug}
              colour="accent"
            />
          </View>
        ))}
      </View>
      <Canvas width={width} height={LINE + 12}>
        <Shape d={[stroke([xOf(0), LINE], [xOf(1), LINE]), ...ticks]} weight={2} />
        {nearer && (
          <Shape
            d={stroke([places[0], LINE], [xOf(nearer === 'low' ? 0 : 1), LINE])}
            stroke="resultHighlightEdge"
            weight={7}
          />
        )}
        <Shape
          d={places.map((x, at) => stroke([centres[at], 2], [x, BEND], [x, LINE]))}
          stroke="accent"
          weight={2}
        />
        <Shape d={places.map((x) => disc([x, LINE], 5))} fill="accent" stroke="accent" weight={3} />
      </Canvas>
      <ScaleLabels {...scale} width={width} />
    </View>
  );
}

export function RoundingLine({ value, share, ...scale }: PictureOf<'between'>): ReactElement {
  return <MarkedLine {...scale} marks={[{ value, share }]} />;
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'flex-end' },
  low: { flex: 1, alignItems: 'flex-start' },
  high: { flex: 1, alignItems: 'flex-end' },
});
