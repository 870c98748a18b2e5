/**
 * A number line or timeline with jumps, drawn to scale. Labels that would collide move apart, each
 * tied to its place by a thin line. It runs downwards when they would not fit across.
 */
import type { ReactElement } from 'react';

import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { type AppTheme, useAppTheme } from '@/theme';
import type { PictureOf } from '@/types/pictures';

import { Canvas, type Label, labelHeight, labelPoints, labelWidth, Shape } from './Canvas';
import { type ScaledLine, scaleLine, spreadOut, total } from './lineScale';
import { arrowhead, disc, type Point, stroke } from './paths';

/** How far from the line an arc reaches, and where the labels of hops and of stops begin. */
const ARC = 26;
const HOP_LABELS = ARC + 8;
const STOP_LABELS = 14;
/** The room that each hop needs on average. */
const HOP_ROOM = 38;
const LABEL_GAP = 4;
const WIDEST = 460;
/** Half the length of the zigzag that marks a break. */
const BREAK = 9;

interface Texts {
  readonly stops: readonly string[];
  /** Empty where there is no jump. */
  readonly hops: readonly string[];
  readonly shares: readonly number[];
}

interface Plan {
  readonly width: number;
  readonly height: number;
  readonly length: number;
  readonly line: ScaledLine;
  /** The labels' centres, along the line. */
  readonly stopCentres: readonly number[];
  readonly hopCentres: readonly number[];
  /** `out` is the distance from the line, positive on the side of the arcs. */
  pointAt(along: number, out: number): Point;
  /** A label whose edge nearest to the line is at that point. */
  labelAt(text: string, along: number, out: number): Label;
}

function across({ stops, hops, shares }: Texts, maxWidth: number, theme: AppTheme): Plan | null {
  const [stopWidths, hopWidths] = [stops, hops].map((texts) =>
    texts.map((text) => labelWidth(text, theme) + LABEL_GAP)
  );
  const [before, after] = [stopWidths[0] / 2, stopWidths[hops.length] / 2];
  const needed = Math.max(
    total(stopWidths),
    total(hopWidths),
    before + hops.length * HOP_ROOM + after
  );
  const width = Math.min(maxWidth, Math.max(WIDEST, needed));
  if (needed > width) return null;

  const row = labelHeight(theme);
  const y = row + HOP_LABELS;
  const line = scaleLine(shares, before, width - after);
  return {
    width,
    height: y + STOP_LABELS + row,
    length: width,
    line,
    stopCentres: spreadOut(line.stops, stopWidths, width),
    hopCentres: spreadOut(line.middles, hopWidths, width),
    pointAt: (along, out) => [along, y - out],
    labelAt: (text, along, out) => ({ text, x: along, y: y - out - (Math.sign(out) * row) / 2 }),
  };
}

function downwards({ stops, hops, shares }: Texts, maxWidth: number, theme: AppTheme): Plan {
  const widest = (labels: readonly string[]): number =>
    Math.max(...labels.map((text) => labelWidth(text, theme)));
  const forLabels = maxWidth - STOP_LABELS - HOP_LABELS;
  // "2 h 15 min" takes two lines before any label gets smaller.
  const tight = widest(stops) + widest(hops) > forLabels;
  const wrapped = (text: string): string => (tight ? text.replace(' ', '\n') : text);
  const [left, right] = [stops, hops].map((labels) => widest(labels.map(wrapped)));
  const squeeze = Math.min(1, forLabels / (left + right));
  const points = Math.floor(labelPoints(theme) * squeeze);
  const row = labelHeight(theme) * (tight ? 2 : 1) + LABEL_GAP;
  const height = row + hops.length * Math.max(1.5 * HOP_ROOM, row + 12);
  const x = left * squeeze + STOP_LABELS;
  const line = scaleLine(shares, row / 2, height - row / 2);
  const spread = (wanted: readonly number[]): number[] =>
    spreadOut(
      wanted,
      wanted.map(() => row),
      height
    );
  return {
    width: x + HOP_LABELS + right * squeeze,
    height,
    length: height,
    line,
    stopCentres: spread(line.stops),
    hopCentres: spread(line.middles),
    pointAt: (along, out) => [x + out, along],
    labelAt(text, along, out) {
      const half = (labelWidth(wrapped(text), theme) * squeeze) / 2;
      return { text: wrapped(text), points, x: x + out + Math.sign(out) * half, y: along };
    },
  };
}

/** The arc of a jump, and its arrowhead. Both stand a little off the line, clear of the stops. */
function hopPaths(start: number, end: number, { pointAt }: Plan): [arc: string, head: string] {
  const clear = 6;
  const [from, to] = [pointAt(start, clear), pointAt(end, clear)];
  const [x, y] = pointAt((start + end) / 2, 2 * ARC - clear);
  const heading = (Math.atan2(to[0] - x, y - to[1]) * 180) / Math.PI;
  return [`M${from.join(' ')}Q${x} ${y} ${to.join(' ')}`, `${arrowhead(to, heading)}z`];
}

function linePath({ line, length, pointAt }: Plan): string {
  const zigzags = line.breaks.flatMap((middle) => [
    pointAt(middle - BREAK, 0),
    pointAt(middle - BREAK / 2, BREAK),
    pointAt(middle + BREAK / 2, -BREAK),
    pointAt(middle + BREAK, 0),
  ]);
  return stroke(pointAt(1, 0), ...zigzags, pointAt(length - 1, 0));
}

const reversed = ({ stops, hops, shares }: Texts): Texts => ({
  stops: [...stops].reverse(),
  hops: [...hops].reverse(),
  shares: [...shares].reverse(),
});

export function JumpLine({ stops, hops, backwards }: PictureOf<'jumps'>): ReactElement {
  const theme = useAppTheme();
  const maxWidth = useAvailableWidth();
  const { toFigures } = useTranslator();
  const texts = {
    stops: stops.map(toFigures),
    hops: hops.map(({ sign = '', size = '' }) => toFigures(sign) + toFigures(size)),
    shares: hops.map(({ share }) => share),
  };
  const flat = across(texts, maxWidth, theme);
  // Downwards, the journey always starts at the top.
  const drawn = !flat && backwards ? reversed(texts) : texts;
  const plan = flat ?? downwards(drawn, maxWidth, theme);
  const { line, stopCentres, hopCentres, pointAt, labelAt } = plan;
  const jumped = drawn.hops.flatMap((text, at) => (text ? [at] : []));
  const labels = [
    ...drawn.stops.map((text, at) => labelAt(text, stopCentres[at], -STOP_LABELS)),
    ...jumped.map((at): Label => ({
      ...labelAt(drawn.hops[at], hopCentres[at], HOP_LABELS),
      colour: 'accent',
    })),
  ];
  const ties = [
    ...line.stops.flatMap((stop, at) =>
      drawn.stops[at] ? stroke(pointAt(stop, 0), pointAt(stopCentres[at], -STOP_LABELS)) : []
    ),
    ...jumped
      .filter((at) => Math.abs(hopCentres[at] - line.middles[at]) > LABEL_GAP)
      .map((at) => stroke(pointAt(line.middles[at], ARC), pointAt(hopCentres[at], HOP_LABELS))),
  ];
  const arcs = jumped.map((at) => {
    const [near, far] = line.stops.slice(at);
    return flat && backwards ? hopPaths(far, near, plan) : hopPaths(near, far, plan);
  });
  const arcsThatAre = (skipped: boolean): string[] =>
    arcs.flatMap(([arc], at) => (Boolean(hops[jumped[at]].skipped) === skipped ? arc : []));
  return (
    <Canvas width={plan.width} height={plan.height} labels={labels}>
      <Shape d={linePath(plan)} weight={2} />
      <Shape d={ties} stroke="quiet" weight={1} />
      <Shape d={arcsThatAre(false)} stroke="accent" weight={2.5} />
      <Shape d={arcsThatAre(true)} stroke="accent" dashed />
      <Shape d={arcs.map(([, head]) => head)} stroke="accent" fill="accent" />
      <Shape d={line.stops.map((stop) => disc(pointAt(stop, 0), 3))} fill="ink" />
    </Canvas>
  );
}
