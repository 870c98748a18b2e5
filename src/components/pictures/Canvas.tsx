/** The drawing surface and marks that all pictures share. Labels are real text laid over it. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Print } from '@/components/common/Print';
import { type Look, type Palette, TYPE, useLook } from '@/theme';
import type { Fill } from '@/types/pictures';

export const FILL_TONES: Readonly<Record<Fill, keyof Palette>> = {
  first: 'fill',
  second: 'working',
  gone: 'working',
  empty: 'card',
};

export interface Label {
  readonly text: string;
  /** Its centre. */
  readonly x: number;
  readonly y: number;
  readonly tone?: keyof Palette;
  readonly points?: number;
}

const widestLine = (text: string, points: number, look: Look): number =>
  Math.max(...text.split('\n').map((line) => look.widthOf(line, points)));

export const labelPoints = (look: Look): number => look.sized(TYPE.small);
export const labelHeight = (look: Look): number =>
  Math.round(labelPoints(look) * look.face.leading);
export const labelWidth = (text: string, look: Look): number =>
  widestLine(text, labelPoints(look), look) + 6;

interface CanvasProps {
  readonly width: number;
  readonly height: number;
  readonly labels?: readonly Label[];
  readonly children: ReactNode;
}

export function Canvas({ width, height, labels = [], children }: CanvasProps): ReactElement {
  const look = useLook();
  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
      {labels.map(({ text, x, y, tone, points = labelPoints(look) }, at) => {
        const box = widestLine(text, points, look) + points;
        const place = {
          width: box,
          left: x - box / 2,
          top: y - (text.split('\n').length * points * look.face.leading) / 2,
        };
        return (
          <Print key={at} points={points} strong tone={tone} style={[styles.label, place]}>
            {text}
          </Print>
        );
      })}
    </View>
  );
}

interface ShapeProps {
  readonly d: string | readonly string[];
  readonly fill?: keyof Palette;
  readonly stroke?: keyof Palette;
  readonly weight?: number;
}

/** Many marks of one kind are drawn as one path, which is far cheaper than one element each. */
export function Shape({ d, fill, stroke = 'ink', weight = 1.5 }: ShapeProps): ReactElement | null {
  const { palette } = useLook();
  const path = typeof d === 'string' ? d : d.join('');
  if (path === '') return null;
  return (
    <Path
      d={path}
      fill={fill ? palette[fill] : 'none'}
      stroke={palette[stroke]}
      strokeWidth={weight}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', textAlign: 'center' } });
