/** Fractions as pies. Every whole is drawn, so seven quarters is two pies. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles } from '@/components/common';
import { glyphsOf } from '@/components/notation/glyphs';
import { NotationLabel } from '@/components/notation/Notation';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { SPACE, useAppTheme } from '@/theme';
import type { PictureOf, PieAmount } from '@/types/pictures';

import { Canvas, Shape } from './Canvas';
import { disc, each, type Point, stroke, towards, wedge } from './paths';

/** More pies than this are drawn smaller. */
const FEW_PIES = 4;

interface PieProps extends Pick<PieAmount, 'filled' | 'pieces'> {
  readonly size: number;
}

function Pie({ filled, pieces, size }: PieProps): ReactElement {
  const centre: Point = [size / 2, size / 2];
  const radius = size / 2 - 1;
  const cuts = each(pieces > 1 ? pieces : 0, (at) =>
    stroke(centre, towards(centre, radius, (at * 360) / pieces))
  );
  const slice = wedge(centre, radius, 0, (filled * 360) / pieces);
  return (
    <Canvas width={size} height={size}>
      {filled > 0 && <Shape d={slice} fill="firstAmount" weight={0} />}
      <Shape d={[disc(centre, radius), ...cuts]} />
    </Canvas>
  );
}

interface RowProps extends PieAmount {
  readonly large?: boolean;
}

function PieRow({ wholes, filled, pieces, large }: RowProps): ReactElement {
  const partPies = filled > 0 || wholes === 0 ? 1 : 0;
  const pies = wholes + partPies;
  const usual = pies > FEW_PIES ? 32 : 48;
  const size = large && pies === 1 ? 96 : usual;
  return (
    <>
      {each(wholes, (at) => (
        <Pie key={at} filled={pieces} pieces={pieces} size={size} />
      ))}
      {partPies > 0 && <Pie filled={filled} pieces={pieces} size={size} />}
    </>
  );
}

export function Pies({ amounts, sign, bare }: PictureOf<'pies'>): ReactElement {
  const { toFigures } = useTranslator();
  const points = useAppTheme().scaleFont('title');
  const width = useAvailableWidth();
  return (
    <View style={[flexStyles.centredWrap, !sign && styles.apart]}>
      {amounts.map((amount, at) => (
        <View key={at} style={[styles.amount, amount.wholes > 0 && styles.ownLine]}>
          {at > 0 && sign && (
            <AppText points={points} bold>
              {toFigures(sign)}
            </AppText>
          )}
          {!bare && <NotationLabel glyphs={glyphsOf(amount.text)} points={points} wrapAt={width} />}
          <PieRow {...amount} large={bare} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { columnGap: SPACE.loose },
  amount: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  ownLine: { width: '100%', flexWrap: 'wrap' },
});
