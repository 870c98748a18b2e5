/** An equation as a level balance. What is taken away is crossed out; dashes mean "unknown". */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { workingGlyphs } from '@/components/notation/glyphs';
import { NotationLabel } from '@/components/notation/Notation';
import { useAvailableWidth } from '@/hooks/useLayout';
import { RADII, SPACE, useAppTheme } from '@/theme';
import type { Load, Pans } from '@/types/pictures';

import { Canvas, Shape } from './Canvas';
import { CounterShapes } from './Counters';
import { stroke } from './paths';

const LIP = 8;
const BLOCK_SIDES = 16;

interface Props {
  readonly pans: Pans;
  readonly inFractions: boolean;
}

interface LoadProps extends Pick<Props, 'inFractions'> {
  readonly load: Load;
  readonly width: number;
}

function Weight({ load, width, inFractions }: LoadProps): ReactElement {
  const { palette, scaleFont } = useAppTheme();
  const cell = Math.min(24, Math.floor(width / 5.6));
  if (load.kind === 'counter') {
    return (
      <Canvas width={cell} height={cell}>
        <CounterShapes
          spots={[{ at: [cell / 2, cell / 2], fill: load.fill }]}
          radius={cell * 0.4}
        />
      </Canvas>
    );
  }
  const text = load.kind === 'unknown' ? '?' : load.text;
  const glyphs = workingGlyphs(text, inFractions);
  const points = scaleFont(text.length > 7 ? 'small' : 'lead');
  const label = <NotationLabel glyphs={glyphs} points={points} wrapAt={width - BLOCK_SIDES} />;
  if (load.kind === 'unknown') return label;
  const changing = load.kind === 'change' || load.gone;
  const colours = {
    backgroundColor: palette[changing ? 'stepHighlight' : 'accentSoft'],
    borderColor: palette[changing ? 'stepHighlightEdge' : 'accent'],
  };
  return (
    <View style={[styles.block, colours]}>
      {label}
      {load.gone && <View style={[styles.crossing, { backgroundColor: palette.ink }]} />}
    </View>
  );
}

export function Balance({ pans, inFractions }: Props): ReactElement {
  const width = Math.min(useAvailableWidth(), 380);
  const pan = width / 2 - SPACE.tight;
  const dish = (x: number): string =>
    stroke([x + 2, 2], [x + LIP, LIP + 2], [x + pan - LIP, LIP + 2], [x + pan - 2, 2]);
  const [left, right] = [pan / 2, width - pan / 2];
  const beam = stroke([left, LIP + 2], [left, 24], [right, 24], [right, LIP + 2]);
  const pivot = stroke([width / 2, 26], [width / 2 + 14, 46], [width / 2 - 14, 46]);
  return (
    <View testID="picture-balance" style={{ width }}>
      <View style={styles.pans}>
        {pans.map((rows, side) => (
          <View key={side} style={[styles.pan, { width: pan }]}>
            {rows.map((loads, row) => (
              <View key={row} style={styles.row}>
                {loads.map((load, at) => (
                  <Weight key={at} load={load} width={pan - 2 * LIP} inFractions={inFractions} />
                ))}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Canvas width={width} height={48}>
        <Shape d={[dish(0), dish(width - pan), beam]} weight={3} />
        <Shape d={`${pivot}z`} fill="quiet" stroke="quiet" />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  pans: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    marginBottom: 1 - LIP,
  },
  pan: { paddingHorizontal: LIP, gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignItems: 'flex-end' },
  block: {
    maxWidth: '100%',
    paddingHorizontal: BLOCK_SIDES / 2 - 2,
    borderWidth: 2,
    borderRadius: RADII.small,
  },
  crossing: {
    position: 'absolute',
    left: -4,
    right: -4,
    top: '48%',
    height: 2,
    transform: [{ rotate: '-18deg' }],
  },
});
