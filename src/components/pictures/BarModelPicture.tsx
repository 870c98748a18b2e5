/** A whole and its parts as two bars, with "?" on the one that is to be found. */
import type { ReactElement } from 'react';

import { useAvailableWidth } from '@/hooks/useLayout';
import type { PartWholeBars, Portion } from '@/types/pictures';

import { Canvas, Shape } from './Canvas';
import { Filled, laidEndToEnd } from './PartWhole';
import { disc, type Point, stroke } from './paths';

const GAP = 4;
const TIE = 14;
/** The middles of the boxes that stand beside the parts, and of the one beside the whole. */
const BOX_PLACES = { first: 0.25, second: 0.75, whole: 0.5 };

interface Props extends PartWholeBars {
  readonly barHeight?: number;
  /** Draws a line from each amount towards its box. */
  readonly tied?: boolean;
}

export function BarModelPicture({ barHeight = 32, tied, ...model }: Props): ReactElement {
  const { wholeFill, wholeFirst, parts, unknown } = model;
  const length = useAvailableWidth() - 2;
  const margin = 1 + (tied ? TIE : 0);
  const height = 2 * (margin + barHeight) + GAP;
  const places = { ...model.places, whole: BOX_PLACES.whole };
  const isAbove = (name: keyof typeof places): boolean => (name === 'whole') === wholeFirst;
  const topOf = (above: boolean): number => margin + (above ? 0 : barHeight + GAP);

  function middleOf(name: keyof typeof places): Point | undefined {
    const place = places[name];
    if (place === undefined) return undefined;
    return [1 + place * length, topOf(isAbove(name)) + barHeight / 2];
  }

  const bar = (portions: readonly Portion[], above: boolean): ReactElement[] =>
    laidEndToEnd(portions).map(({ from, share, fill }, at) => (
      <Filled
        key={at}
        fill={fill}
        outlined
        areas={[[1 + from * length, topOf(above), share * length, barHeight]]}
      />
    ));
  const ties = (['first', 'second', 'whole'] as const).flatMap((name) => {
    const from = tied && middleOf(name);
    if (!from) return [];
    const [edge, end] = isAbove(name) ? [margin, 0] : [height - margin, height];
    return stroke([from[0], edge], [1 + BOX_PLACES[name] * length, end]);
  });
  const radius = 0.4 * barHeight;
  const middle = unknown && middleOf(unknown);
  const marks: Point[] =
    middle && Math.abs(middle[0] - 1 - length / 2) < length / 2 - radius ? [middle] : [];
  const labels = marks.map(([x, y]) => ({ text: '?', x, y, points: Math.round(1.3 * radius) }));
  return (
    <Canvas width={length + 2} height={height} labels={labels}>
      {bar([{ share: 1, fill: wholeFill }], wholeFirst)}
      {bar(parts, !wholeFirst)}
      <Shape d={ties} stroke="quiet" />
      <Shape d={marks.map((mark) => disc(mark, radius))} fill="card" weight={0} />
    </Canvas>
  );
}
