/** The drawing surface and marks that all pictures share. Labels are real text laid over it. */
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common';
import { type AppTheme, type ColourRole, useAppTheme } from '@/theme';
import type { Fill } from '@/types/pictures';

export const FILL_COLOURS: Readonly<Record<Fill, ColourRole>> = {
  first: 'firstAmount',
  second: 'secondAmount',
  gone: 'secondAmount',
  empty: 'card',
};

export interface Label {
  readonly text: string;
  /** Its centre. */
  readonly x: number;
  readonly y: number;
  readonly colour?: ColourRole;
  readonly points?: number;
}

export const widestLine = (text: string, points: number, theme: AppTheme): number =>
  Math.max(...text.split('\n').map((line) => theme.estimateTextWidth(line, points)));

export const labelPoints = (theme: AppTheme): number => theme.scaleFont('small');
export const labelHeight = (theme: AppTheme): number =>
  Math.round(labelPoints(theme) * theme.fontSpec.leading);
export const labelWidth = (text: string, theme: AppTheme): number =>
  widestLine(text, labelPoints(theme), theme) + 6;

interface CanvasProps extends PropsWithChildren {
  readonly width: number;
  readonly height: number;
  readonly labels?: readonly Label[];
}

export function Canvas({ width, height, labels = [], children }: CanvasProps): ReactElement {
  const theme = useAppTheme();
  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
      {labels.map(({ text, x, y, colour, points = labelPoints(theme) }, at) => {
        const box = widestLine(text, points, theme) + points;
        const place = {
          width: box,
          left: x - box / 2,
          top: y - (text.split('\n').length * points * theme.fontSpec.leading) / 2,
        };
        return (
          <AppText key={at} points={points} bold colour={colour} style={[styles.label, place]}>
            {text}
          </AppText>
        );
      })}
    </View>
  );
}

interface ShapeProps {
  readonly d: string | readonly string[];
  readonly fill?: ColourRole;
  readonly stroke?: ColourRole;
  readonly weight?: number;
  readonly dashed?: boolean;
}

/** Most shapes of a picture stay as they are from one move to the next. */
const MemoPath = memo(Path);

/** Many marks of one kind are drawn as one path, which is far cheaper than one element each. */
export function Shape({
  d,
  fill,
  stroke = 'ink',
  weight = 1.5,
  dashed,
}: ShapeProps): ReactElement | null {
  const { palette } = useAppTheme();
  const path = typeof d === 'string' ? d : d.join('');
  if (path === '') return null;
  return (
    <MemoPath
      d={path}
      fill={fill ? palette[fill] : 'none'}
      stroke={palette[stroke]}
      strokeWidth={weight}
      strokeDasharray={dashed ? [5, 5] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', textAlign: 'center' } });
