/** A drawing's shapes. Those that arrive get a layer of their own, so that the phone can move it. */
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { Shape } from '../Canvas';
import type { Point } from '../paths';
import { Arriving } from './Arriving';
import { type Drawing, isMarked, isSameData, MARK_COLOURS, type PlacedShape } from './drawing';

const SMALLEST = 0.2;
/** A mark is heavier as well as coloured, so that colour never stands alone. */
const MARKED_WEIGHT = 1.5;

const motionOf = ({ state, slidesBy, growsFrom }: PlacedShape): string =>
  isMarked(state) ? `${slidesBy} ${growsFrom}` : 'still';

/** Neighbours that move alike share a layer, which keeps the order of painting. */
function inLayers(shapes: readonly PlacedShape[]): PlacedShape[][] {
  const layers: PlacedShape[][] = [];
  for (const shape of shapes.filter(({ state, d }) => state !== 'absent' && d.length > 0)) {
    const last = layers[layers.length - 1];
    if (last && motionOf(last[0]) === motionOf(shape)) last.push(shape);
    else layers.push([shape]);
  }
  return layers;
}

function renderShape(shape: PlacedShape, key: number): ReactElement {
  const { d, state, fill, stroke = 'ink', weight = 1.5, keepsColours } = shape;
  if (!isMarked(state) || keepsColours)
    return <Shape key={key} d={d} fill={fill} stroke={stroke} weight={weight} />;
  const mark = MARK_COLOURS[state];
  const isHidden = state === 'hidden';
  return (
    <Shape
      key={key}
      d={d}
      // What is all one colour, such as an arrowhead, stays so.
      fill={fill && (fill === stroke && !isHidden ? mark.stroke : mark.fill)}
      stroke={mark.stroke}
      weight={weight * MARKED_WEIGHT}
      dashed={isHidden}
    />
  );
}

type Props = Omit<Drawing, 'labels'>;

const Layer = memo(function Layer({ shapes, width, height }: Props): ReactElement {
  const [{ state, slidesBy, growsFrom }] = shapes;
  const drawn = (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {shapes.map(renderShape)}
    </Svg>
  );
  if (!isMarked(state)) return drawn;
  // A view scales about its centre, so it is shifted to keep the point of growth still.
  const offset: Point | undefined = growsFrom
    ? [(growsFrom[0] - width / 2) * (1 - SMALLEST), (growsFrom[1] - height / 2) * (1 - SMALLEST)]
    : slidesBy;
  return (
    <Arriving
      key={shapes.map(({ d }) => d).join()}
      offset={offset}
      scale={growsFrom && SMALLEST}
      style={StyleSheet.absoluteFill}
    >
      {drawn}
    </Arriving>
  );
}, isSameData);

export function ShapeLayers({ shapes, ...size }: Props): ReactElement[] {
  return inLayers(shapes).map((layer, at) => <Layer key={at} shapes={layer} {...size} />);
}
