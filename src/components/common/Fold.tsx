import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, useLook } from '@/theme';

import { arrange } from './arrange';
import { Print } from './Print';
import { Tap } from './Tap';

interface Props {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly startsOpen?: boolean;
  /** Shown above it until it is opened. */
  readonly whileShut?: ReactNode;
  readonly children: ReactNode;
}

/** Children are not drawn until it is opened. */
export function Fold({
  label,
  icon: Icon,
  startsOpen = false,
  whileShut,
  children,
}: Props): ReactElement {
  const { palette } = useLook();
  const [open, setOpen] = useState(startsOpen);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <>
      {!open && whileShut}
      <Tap
        label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[arrange.row, styles.head]}
      >
        {Icon && <Icon size={20} color={palette.accent} />}
        <Print strong tone="accent" style={arrange.fill}>
          {label}
        </Print>
        <Chevron size={22} color={palette.accent} />
      </Tap>
      {open && children}
    </>
  );
}

const styles = StyleSheet.create({ head: { marginVertical: -SPACE.tight + 2 } });
