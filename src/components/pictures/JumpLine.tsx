/** A number line or timeline with jumps. It runs downwards when its labels would not fit across. */
import type { ReactElement } from 'react';

import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { type AppTheme, useAppTheme } from '@/theme';
import type { PictureOf } from '@/types/pictures';

import { Canvas, type Label, labelHeight, labelPoints, labelWidth, Shape } from './Canvas';
import { arrowhead, disc, type Point, stroke } from './paths';

const ARC = 30;
const LEAST_HOP = 38;
const WIDEST = 460;

interface Texts {
  readonly stops: readonly string[];
  /** Empty where there is no jump. */
  readonly hops: readonly string[];
  readonly shares: readonly number[];
}

interface Plan {
  readonly width: number;
  readonly height: number;
  readonly line: string;
  readonly points: readonly Point[];
  readonly stopLabels: readonly Label[];
  readonly hopLabels: readonly Label[];
  /** How far, and which way, an arc's control point stands from the line. */
  readonly bulge: Point;
}

function across({ stops, hops, shares }: Texts, maxWidth: number, theme: AppTheme): Plan | null {
  const widths = stops.map((text) => labelWidth(text, theme));
  const least = hops.map((text, at) =>
    Math.max(LEAST_HOP, labelWidth(text, theme), (widths[at] + widths[at + 1]) / 2 + 4)
  );
  const needed = least.reduce((a, b) => a + b, (widths[0] + widths[widths.length - 1]) / 2);
  const width = Math.min(maxWidth, Math.max(WIDEST, needed));
  if (needed > width) return null;

  const row = labelHeight(theme);
  const y = row + ARC + 4;
  const xs = [widths[0] / 2];
  least.forEach((gap, at) => xs.push(xs[at] + gap + (width - needed) * shares[at]));
  return {
    width,
    height: y + 8 + row,
    line: stroke([1, y], [width - 1, y]),
    points: xs.map((x) => [x, y]),
    bulge: [0, -2 * ARC],
    stopLabels: stops.map((text, at) => ({ text, x: xs[at], y: y + 8 + row / 2 })),
    hopLabels: hops.map((text, at) => ({ text, x: (xs[at] + xs[at + 1]) / 2, y: row / 2 })),
  };
}

function downwards(texts: Texts, maxWidth: number, theme: AppTheme): Plan {
  const widest = (labels: readonly string[]): number =>
    Math.max(...labels.map((text) => labelWidth(text, theme)));
  // "2 h 15 min" takes two lines before any label gets smaller.
  const tight = widest(texts.stops) + widest(texts.hops) > maxWidth - ARC - 12;
  const [stops, hops] = [texts.stops, texts.hops].map((labels) =>
    labels.map((text) => (tight ? text.replace(' ', '\n') : text))
  );
  const [left, right] = [stops, hops].map(widest);
  const lines = labelHeight(theme) * (tight ? 2 : 1);
  const squeeze = Math.min(1, (maxWidth - ARC - 12) / (left + right));
  const points = Math.floor(labelPoints(theme) * squeeze);
  const half = (text: string): number => (labelWidth(text, theme) * squeeze) / 2;
  const pitch = Math.max(LEAST_HOP + 6, lines + 12);
  const x = left * squeeze + 8;
  const hopsX = x + ARC + 4;
  const yOf = (at: number): number => lines / 2 + at * pitch;
  const height = yOf(hops.length) + yOf(0);
  return {
    width: hopsX + right * squeeze,
    height,
    line: stroke([x, 1], [x, height - 1]),
    points: stops.map((_, at) => [x, yOf(at)]),
    bulge: [2 * ARC, 0],
    stopLabels: stops.map((text, at) => ({ text, points, x: x - 8 - half(text), y: yOf(at) })),
    hopLabels: hops.map((text, at) => ({ text, points, x: hopsX + half(text), y: yOf(at + 0.5) })),
  };
}

/** The arc of a jump, and its arrowhead. Both stand a little off the line, clear of the stops. */
function hopPaths(start: Point, end: Point, bulge: Point): [arc: string, head: string] {
  const [from, to] = [start, end].map(([x, y]): Point => [x + bulge[0] / 10, y + bulge[1] / 10]);
  const [x, y] = [0, 1].map((axis) => (from[axis] + to[axis]) / 2 + bulge[axis] * 0.8);
  const heading = (Math.atan2(to[0] - x, y - to[1]) * 180) / Math.PI;
  return [`M${from.join(' ')}Q${x} ${y} ${to.join(' ')}`, `${arrowhead(to, heading)}z`];
}

const reversed = ({ stops, hops, shares }: Texts): Texts => ({
  stops: [...stops].reverse(),
  hops: [...hops].reverse(),
  shares,
});

export function JumpLine({ stops, hops, backwards }: PictureOf<'jumps'>): ReactElement {
  const theme = useAppTheme();
  const maxWidth = useAvailableWidth();
  const { toFigures } = useTranslator();
  const texts = {
    stops: stops.map(toFigures),
    hops: hops.map((hop) => (hop ? toFigures(hop.sign ?? '') + toFigures(hop.size) : '')),
    shares: hops.map((hop) => (hops.includes(null) ? 1 / hops.length : (hop?.share ?? 0))),
  };
  const flat = across(texts, maxWidth, theme);
  // Downwards, the journey always starts at the top.
  const drawn = !flat && backwards ? reversed(texts) : texts;
  const { width, height, line, points, stopLabels, hopLabels, bulge } =
    flat ?? downwards(drawn, maxWidth, theme);
  const labels = [...stopLabels, ...hopLabels.map((hop): Label => ({ ...hop, colour: 'accent' }))];
  const arcs = drawn.hops.flatMap((text, at) => {
    const [from, to] =
      flat && backwards ? [points[at + 1], points[at]] : [points[at], points[at + 1]];
    return text ? [hopPaths(from, to, bulge)] : [];
  });
  return (
    <Canvas width={width} height={height} labels={labels}>
      <Shape d={line} weight={2} />
      <Shape d={arcs.map(([arc]) => arc)} stroke="accent" weight={2.5} />
      <Shape d={arcs.map(([, head]) => head)} stroke="accent" fill="accent" />
      <Shape d={points.map((point) => disc(point, 3))} fill="ink" />
    </Canvas>
  );
}
