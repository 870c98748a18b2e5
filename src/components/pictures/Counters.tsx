/** Pictures made of counters: ten-frames, rows of dots and equal groups. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { flexStyles } from '@/components/common';
import { useAvailableWidth } from '@/hooks/useLayout';
import { SPACE } from '@/theme';
import type { Fill, PictureOf } from '@/types/pictures';

import { Canvas, Shape } from './Canvas';
import { disc, each, lattice, type Point, stroke, towards } from './paths';

interface PlacedCounter {
  readonly at: Point;
  readonly fill: Fill;
}

interface ShapesProps {
  readonly spots: readonly PlacedCounter[];
  readonly radius: number;
}

/** The first amount is solid, the second is ringed, and what is taken away is crossed out. */
export function CounterShapes({ spots, radius }: ShapesProps): ReactElement {
  const at = (...fills: Fill[]): Point[] =>
    spots.filter(({ fill }) => fills.includes(fill)).map((spot) => spot.at);
  const counter = (centre: Point): string => disc(centre, radius);
  const crossing = (centre: Point): string =>
    stroke(towards(centre, radius * 1.25, 45), towards(centre, radius * 1.25, 225));
  return (
    <>
      <Shape d={at('first').map(counter)} fill="accent" stroke="accent" />
      <Shape d={at('second', 'gone').map(counter)} fill="secondAmount" stroke="secondAmountEdge" />
      <Shape d={at('gone').map(crossing)} weight={2.5} />
    </>
  );
}

const cellCentre = (index: number, inRow: number, cell: number, margin: number): Point => [
  margin + ((index % inRow) + 0.5) * cell,
  margin + (Math.floor(index / inRow) + 0.5) * cell,
];

export function TenFramePicture({ counters }: PictureOf<'frames'>): ReactElement {
  const cell = Math.max(21, Math.min(32, Math.floor((useAvailableWidth() - SPACE.tight - 4) / 10)));
  return (
    <View style={flexStyles.centredWrap}>
      {each(Math.max(1, Math.ceil(counters.length / 10)), (frame) => (
        <Canvas key={frame} width={5 * cell + 2} height={2 * cell + 2}>
          <Shape d={lattice([1, 1], 5, 2, cell)} stroke="edge" />
          <CounterShapes
            radius={cell * 0.32}
            spots={counters
              .slice(frame * 10, frame * 10 + 10)
              .map((fill, at) => ({ fill, at: cellCentre(at, 5, cell, 1) }))}
          />
        </Canvas>
      ))}
    </View>
  );
}
