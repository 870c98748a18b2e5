/** The sign on a key. Operators are drawn, because fonts make + × ÷ small and alike. */
import Delete from 'lucide-react-native/icons/delete';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { Shape } from '@/components/pictures/Canvas';
import { disc } from '@/components/pictures/paths';
import { useTranslator } from '@/i18n';
import { type ColourRole, useAppTheme } from '@/theme';
import { KEY_SIGNS, type NamedKey, type SignKey } from '@/types/keys';

/** A stroke of no length, whose round ends make a dot. */
const dot = (x: number, y: number): string => `M${x} ${y - 0.3}v0.6M${x - 0.3} ${y}h0.6`;
const ring = (x: number, y: number, radius: number = 1.4): string => disc([x, y], radius);

const STROKES: Readonly<Record<SignKey, string>> = {
  add: 'M3 12h18M12 3v18',
  subtract: 'M3 12h18',
  multiply: 'M5 5l14 14M19 5L5 19',
  divide: `M3 12h18${dot(12, 5)}${dot(12, 19)}`,
  power: 'M5 15l7-8 7 8',
  root: 'M2 14l3-1.5 4 8L14 4h8',
  equals: 'M4 8h16M4 16h16',
  open: 'M15 3q-10 9 0 18',
  close: 'M9 3q10 9 0 18',
  unknown: `M7.5 6.5c1.5-5 10-4.5 9.5 1c-.3 3.5-5 3-5 7${dot(12, 20)}`,
  point: ring(12, 17),
  fraction: 'M5 12h14M9.5 2.5h5v5.5h-5zM9.5 16h5v5.5h-5z',
  percent: `M18.5 4l-13 16${ring(6, 6.5, 3)}${ring(18, 17.5, 3)}`,
};

/** For the signs that a setting changes, by the mark that is written. */
const OTHER_STROKES: Readonly<Record<string, string>> = {
  '·': ring(12, 12),
  ':': ring(12, 6) + ring(12, 18),
  ',': `${ring(12, 13)}M13.4 13.5q0 5-3 7`,
};

const ICONS = { delete: Delete, clear: Eraser, undo: Undo2 };

interface Props {
  readonly name: NamedKey;
  readonly size: number;
  readonly colour: ColourRole;
}

export function KeySign({ name, size, colour }: Props): ReactElement {
  const { palette } = useAppTheme();
  const { marks } = useTranslator();
  if (name === 'delete' || name === 'clear' || name === 'undo') {
    const Icon = ICONS[name];
    return <Icon size={size} color={palette[colour]} />;
  }
  const strokes = OTHER_STROKES[marks[KEY_SIGNS[name]] ?? ''] ?? STROKES[name];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Shape d={strokes} stroke={colour} weight={name === 'fraction' ? 2 : 2.8} />
    </Svg>
  );
}
