/** Base-ten blocks: cubes of a thousand, squares of a hundred, rods of ten, and ones. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { flexStyles } from '@/components/common';
import type { PictureOf } from '@/types/pictures';

import { Canvas, Shape } from './Canvas';
import { box, each, lattice, stroke } from './paths';

const DEPTH = 14;

export function Blocks({ thousands, hundreds, tens, ones }: PictureOf<'blocks'>): ReactElement {
  const unit = thousands + hundreds > 0 ? 5.5 : 10;
  const side = 10 * unit;
  const pitch = unit + 4;
  // A wider gap after five lets a row be seen without counting.
  const xOf = (at: number): number => 1 + at * pitch + (at >= 5 ? unit : 0);
  const oneAt = (at: number): string =>
    box(1 + Math.floor(at / 5) * pitch, 1 + side - unit - (at % 5) * pitch, unit, unit);
  const [near, front, far] = [DEPTH + 1, side + 1, side + DEPTH + 1];
  const outline = stroke([1, near], [near, 1], [far, 1], [far, front], [front, far], [front, near]);
  const cubeSides = [`${outline}z`, stroke([front, near], [far, 1])];
  return (
    <View style={[flexStyles.centredWrap, styles.floor]}>
      {each(thousands + hundreds, (at) => {
        const depth = at < thousands ? DEPTH : 0;
        return (
          <Canvas key={at} width={side + depth + 2} height={side + depth + 2}>
            {depth > 0 && <Shape d={cubeSides} fill="accent" weight={1} />}
            <Shape
              d={[box(1, depth + 1, side, side), lattice([1, depth + 1], 10, 10, unit)]}
              fill="firstAmount"
              weight={0.6}
            />
          </Canvas>
        );
      })}
      {tens > 0 && (
        <Canvas width={xOf(tens - 1) + unit + 1} height={side + 2}>
          <Shape
            d={each(tens, (at) => box(xOf(at), 1, unit, side) + lattice([xOf(at), 1], 1, 10, unit))}
            fill="firstAmount"
            weight={0.8}
          />
        </Canvas>
      )}
      {ones > 0 && (
        <Canvas width={2 * pitch} height={side + 2}>
          <Shape d={each(ones, oneAt)} fill="secondAmount" weight={0.8} />
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ floor: { alignItems: 'flex-end' } });
