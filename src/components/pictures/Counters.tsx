/** An amount as counters on ten-frames. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { flexStyles } from '@/components/common';
import type { Fill, PictureOf } from '@/types/pictures';

import { Canvas, Shape } from './Canvas';
import { disc, each, lattice, type Point, stroke, towards } from './paths';
import { ACROSS, cellCentre, CELLS, DOWN } from './tenFrame';

interface PlacedCounter {
  readonly at: Point;
  readonly fill: Fill;
}

interface ShapesProps {
  readonly spots: readonly PlacedCounter[];
  readonly radius: number;
}

/** The first amount is solid, the second is ringed, and what is taken away is crossed out. */
function CounterShapes({ spots, radius }: ShapesProps): ReactElement {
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

const CELL = 22;
const CORNER: Point = [1, 1];

export function TenFramePicture({ counters }: PictureOf<'frames'>): ReactElement {
  return (
    <View style={flexStyles.centredWrap}>
      {each(Math.max(1, Math.ceil(counters.length / CELLS)), (frame) => (
        <Canvas key={frame} width={ACROSS * CELL + 2} height={DOWN * CELL + 2}>
          <Shape d={lattice(CORNER, ACROSS, DOWN, CELL)} stroke="edge" />
          <CounterShapes
            radius={CELL * 0.32}
            spots={counters
              .slice(frame * CELLS, (frame + 1) * CELLS)
              .map((fill, at) => ({ fill, at: cellCentre(at, CORNER, CELL) }))}
          />
        </Canvas>
      ))}
    </View>
  );
}
