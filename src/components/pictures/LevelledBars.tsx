/** Upright bars with a line at their mean. What sticks out above it would fill the gaps below. */
import type { ReactElement } from 'react';

import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { useAppTheme } from '@/theme';
import type { PictureOf } from '@/types/pictures';

import { Canvas, type Label, labelHeight, labelWidth, Shape } from './Canvas';
import { box, each, stroke } from './paths';

const HEIGHT = 140;
const TOP = 12;
const WIDEST_PITCH = 84;
const BAR_SHARE = 0.7;
const STRIPE = 8;

export function LevelledBars({ bars, level, zero }: PictureOf<'levelled'>): ReactElement {
  const theme = useAppTheme();
  const { toFigures } = useTranslator();
  const left = zero === undefined ? 2 : labelWidth('0', theme) + 4;
  const pitch = Math.min(WIDEST_PITCH, (useAvailableWidth() - left - 2) / bars.length);
  const right = left + pitch * bars.length;
  const width = pitch * BAR_SHARE;
  const xOf = (at: number): number => left + (at + 0.5) * pitch - width / 2;
  const yOf = (share: number): number => TOP + HEIGHT * (1 - share);
  const across = (share: number): string => stroke([left, yOf(share)], [right, yOf(share)]);
  const stretches = (ends: (share: number) => [low: number, high: number]): string[] =>
    bars.flatMap(({ share }, at) => {
      const [low, high] = ends(share);
      return high > low ? box(xOf(at), yOf(high), width, HEIGHT * (high - low)) : [];
    });
  const stripes = bars.flatMap(({ share }, at) =>
    each(Math.floor((HEIGHT * (share - level)) / STRIPE), (step) => {
      const y = yOf(level) - step * STRIPE;
      return stroke([xOf(at), y], [xOf(at) + width, y - STRIPE]);
    })
  );

  const row = labelHeight(theme);
  const numbers = bars.map(({ label }, at): Label => ({
    text: toFigures(label),
    x: xOf(at) + width / 2,
    y: yOf(0) + 4 + row / 2,
  }));
  // They are all in the list above, so where one has no room none is written.
  const numbered = numbers.every(({ text }) => labelWidth(text, theme) <= pitch);
  const zeroLabel = zero === undefined ? [] : [{ text: '0', x: left / 2, y: yOf(zero) }];
  const weight = Math.min(1.5, width / 6);
  return (
    <Canvas
      width={right + 2}
      height={yOf(0) + 4 + (numbered ? row : 0)}
      labels={[...(numbered ? numbers : []), ...zeroLabel]}
    >
      <Shape d={stretches((share) => [share, level])} fill="card" weight={weight} />
      <Shape
        d={stretches((share) => [0, Math.min(share, level)])}
        fill="firstAmount"
        weight={weight}
      />
      <Shape d={stretches((share) => [level, share])} fill="secondAmount" weight={weight} />
      <Shape d={stripes} stroke="secondAmountEdge" weight={1} />
      <Shape d={across(zero ?? 0)} />
      <Shape d={across(level)} stroke="accent" weight={3.5} />
    </Canvas>
  );
}
