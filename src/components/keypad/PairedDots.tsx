/** A digit's amount as dots in pairs, built up from the bottom. */
import type { ReactElement } from 'react';
import Svg, { type NumberProp } from 'react-native-svg';

import { Shape } from '@/components/pictures/Canvas';
import { each } from '@/components/pictures/paths';

interface Props {
  readonly amount: number;
  /** From the middle of one dot to the next. */
  readonly pitch: number;
  /** The dots shrink to fit this. */
  readonly width?: NumberProp;
}

export function PairedDots({ amount, pitch, width = 2 * pitch }: Props): ReactElement | null {
  if (amount === 0) return null;
  const rows = Math.ceil(amount / 2);
  const dot = (at: number): string =>
    `M${((at % 2) + 0.5) * pitch} ${(rows - Math.floor(at / 2) - 0.5) * pitch}h0.01`;
  return (
    <Svg
      width={width}
      height={rows * pitch}
      viewBox={`0 0 ${2 * pitch} ${rows * pitch}`}
      preserveAspectRatio="xMidYMax meet"
    >
      <Shape d={each(amount, dot)} stroke="accent" weight={pitch * 0.72} />
    </Svg>
  );
}
