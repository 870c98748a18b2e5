import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { flexStyles } from './flexStyles';
import { LabelledPressable } from './LabelledPressable';

interface Props extends PropsWithChildren {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly startsOpen?: boolean;
  /** For a parent that decides whether it is open. */
  readonly open?: boolean;
  readonly onToggle?: () => void;
  /** Shown above it until it is opened. */
  readonly whileCollapsed?: ReactNode;
}

/** Children are not drawn until it is opened. */
export function Collapsible({
  label,
  icon: Icon,
  startsOpen = false,
  open: given,
  onToggle,
  whileCollapsed,
  children,
}: Props): ReactElement {
  const { palette } = useAppTheme();
  const [opened, setOpened] = useState(startsOpen);
  const open = given ?? opened;
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <>
      {!open && whileCollapsed}
      <LabelledPressable
        label={label}
        aria-expanded={open}
        onPress={onToggle ?? (() => setOpened(!open))}
        style={[flexStyles.row, styles.head]}
      >
        {Icon && <Icon size={20} color={palette.accent} />}
        <AppText bold colour="accent" style={flexStyles.fill}>
          {label}
        </AppText>
        <Chevron size={22} color={palette.accent} />
      </LabelledPressable>
      {open && children}
    </>
  );
}

const styles = StyleSheet.create({ head: { marginVertical: -SPACE.tight + 2 } });
