/** A clock with both hands, a shaded arc whose ends are labelled, or both. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { flexStyles } from '@/components/common';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { useAppTheme } from '@/theme';
import type { ClockArc, PictureOf } from '@/types/pictures';

import { Canvas, labelHeight, labelPoints, labelWidth, Shape } from './Canvas';
import { BOTH_HANDS, ClockDial, HANDS, RIM } from './ClockDial';
import { spreadOut, total } from './lineScale';
import { arc, arrowhead, disc, type Point, stroke, towards, wedge } from './paths';

const SIZE = 190;
const CENTRE: Point = [SIZE / 2, SIZE / 2];
const RADIUS = SIZE / 2 - RIM;
/** Between the dial and a row of labels. */
const TIE = 10;

interface End {
  readonly text: string;
  readonly onRim: Point;
  readonly above: boolean;
}

/** The labels on one side of the dial, each tied to its end of the arc by a thin line. */
function EndLabels({ ends }: { readonly ends: readonly End[] }): ReactElement | null {
  const theme = useAppTheme();
  const width = Math.max(SIZE, useAvailableWidth());
  if (ends.length === 0) return null;
  const places = ends.map(({ onRim }) => onRim[0] + (width - SIZE) / 2);
  const wanted = ends.map(({ text }) => labelWidth(text, theme) + labelPoints(theme));
  const squeeze = Math.min(1, width / total(wanted));
  const widths = wanted.map((full) => full * squeeze);
  const centres = spreadOut(places, widths, width);
  const row = labelHeight(theme);
  const fromDial = (distance: number): number => (ends[0].above ? row + TIE - distance : distance);
  const labels = ends.map(({ text }, at) => ({
    text,
    x: centres[at],
    y: fromDial(TIE + row / 2),
    points: Math.floor(labelPoints(theme) * squeeze),
  }));
  const ties = places.map((x, at) => stroke([x, fromDial(0)], [centres[at], fromDial(TIE)]));
  return (
    <Canvas width={width} height={row + TIE} labels={labels}>
      <Shape d={ties} stroke="annotation" />
    </Canvas>
  );
}

function ShadedArc({ from, sweep }: ClockArc): ReactElement {
  const orbit = RADIUS * 0.56;
  const tip = arrowhead(towards(CENTRE, orbit, from + sweep), from + sweep + 85);
  return (
    <>
      <Shape d={wedge(CENTRE, RADIUS, from, sweep)} fill="secondAmount" weight={0} />
      <Shape d={arc(CENTRE, RADIUS, from, sweep)} stroke="secondAmountEdge" weight={8} />
      <Shape d={[arc(CENTRE, orbit, from, sweep), tip]} stroke="annotation" weight={2} />
    </>
  );
}

export function ClockPicture({ hands, arc: shaded }: PictureOf<'clock'>): ReactElement {
  const { toFigures } = useTranslator();
  const ends = (
    shaded?.ends.map((label, at): End => {
      const onRim = towards(CENTRE, RADIUS, shaded.from + at * shaded.sweep);
      return { text: toFigures(label), onRim, above: onRim[1] < CENTRE[1] + 1 };
    }) ?? []
  ).sort((a, b) => a.onRim[0] - b.onRim[0]);
  const ties = ends.map(({ onRim, above }) => stroke(onRim, [onRim[0], above ? 0 : SIZE]));
  return (
    <View style={flexStyles.middle}>
      <EndLabels ends={ends.filter(({ above }) => above)} />
      <ClockDial size={SIZE}>
        {shaded && <ShadedArc {...shaded} />}
        <Shape d={ties} stroke="annotation" />
        {hands &&
          BOTH_HANDS.map((hand) => {
            const { reach, weight, colour } = HANDS[hand];
            const pointer = stroke(CENTRE, towards(CENTRE, RADIUS * reach, hands[hand]));
            return (
              <Shape key={hand} d={[pointer, disc(CENTRE, 2)]} stroke={colour} weight={weight} />
            );
          })}
      </ClockDial>
      <EndLabels ends={ends.filter(({ above }) => !above)} />
    </View>
  );
}
