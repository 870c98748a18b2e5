/** The one dialog. It is shown for as long as it is drawn. */
import {
  type ComponentType,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { KeypadDock } from '@/components/keypad/KeypadDock';
import { useScaleThatFitsKeypad } from '@/hooks/useKeypadDock';
import { AvailableWidthContext, useAvailableWidth, useWindowLayout } from '@/hooks/useLayout';
import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { useTranslator } from '@/i18n';
import { createFieldFocus, dockedKeypad } from '@/store/fieldFocus';
import { RADII, SPACE, useAppTheme } from '@/theme';

import { Heading } from './AppText';
import { Button, type ButtonProps } from './Button';
import { flexStyles } from './flexStyles';
import { LiveRegion } from './LiveRegion';
import { ScrollArea } from './ScrollArea';
import { TextScaleLimit } from './TextScaleLimit';

const WIDEST = 420;

interface Props extends PropsWithChildren {
  readonly title: string;
  /** Twice as wide, for content in two columns. */
  readonly broad?: boolean;
  /** Shares the title's row, and keeps it in view. */
  readonly besideTitle?: ReactNode;
  /** Stays in view, with the title, while the rest scrolls. */
  readonly pinned?: ReactNode;
  /** The button that closes it, if that is not a plain Cancel. */
  readonly decline?: ButtonProps;
  readonly confirm?: ButtonProps;
  /**
   * `GestureHandlerRootView`, for content with gestures. An Android dialog is a window of its own,
   * and a root inside the scroll would lose its drags.
   */
  readonly gestureRoot?: ComponentType<PropsWithChildren>;
  readonly onClose: () => void;
}

function Sheet({
  title,
  broad,
  besideTitle,
  pinned,
  decline,
  confirm,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslator();
  const { palette } = useAppTheme();
  const scale = useScaleThatFitsKeypad();
  const width = Math.min((broad ? 2 : 1) * WIDEST, useAvailableWidth() - 2 * SPACE.snug);
  const place = { width, marginVertical: scale < 1 ? SPACE.hair : SPACE.snug };
  const titlePinned = Boolean(pinned || besideTitle);
  const heading = <Heading>{title}</Heading>;
  return (
    <View
      onAccessibilityEscape={onClose}
      style={[styles.sheet, place, { backgroundColor: palette.card }]}
    >
      <AvailableWidthContext value={width - 2 * SPACE.base}>
        {titlePinned && (
          <View style={styles.pinned}>
            <View style={flexStyles.row}>
              <View style={flexStyles.fill}>{heading}</View>
              {besideTitle && <View style={flexStyles.fill}>{besideTitle}</View>}
            </View>
            {pinned}
          </View>
        )}
        <ScrollArea cued focusable contentStyle={styles.content}>
          {!titlePinned && <LiveRegion words={title}>{heading}</LiveRegion>}
          {children}
        </ScrollArea>
      </AvailableWidthContext>
      <View style={[flexStyles.wrap, styles.answers]}>
        <TextScaleLimit most={scale}>
          <Button label={t('common.cancel')} onPress={onClose} style={styles.answer} {...decline} />
          {confirm && <Button kind="filled" style={styles.answer} {...confirm} />}
        </TextScaleLimit>
      </View>
    </View>
  );
}

export function Dialog({ gestureRoot: Root = Fragment, ...props }: Props): ReactElement {
  const { palette } = useAppTheme();
  const [focus] = useState(createFieldFocus);
  const docked = Boolean(useStore(focus, dockedKeypad));
  const { shape, width } = useWindowLayout();
  const insets = useSafeAreaInsets();
  // The keypad keeps clear of the edge that it stands at.
  const clear = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: docked && shape === 'side' ? 0 : insets.right,
    paddingBottom: docked && shape !== 'side' ? 0 : insets.bottom,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={usePrefersReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={docked ? focus.getState().leaveField : props.onClose}
    >
      <Root>
        <KeyboardAvoidingView
          behavior="padding"
          style={[flexStyles.fill, { backgroundColor: palette.scrim }]}
        >
          <AvailableWidthContext value={width}>
            <KeypadDock focus={focus} insets={insets}>
              <View style={[flexStyles.fill, flexStyles.middle, clear]}>
                <Sheet {...props} />
              </View>
            </KeypadDock>
          </AvailableWidthContext>
        </KeyboardAvoidingView>
      </Root>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderRadius: RADII.dialog, overflow: 'hidden', paddingTop: SPACE.snug },
  answers: { padding: SPACE.base, paddingTop: SPACE.tight },
  content: { paddingHorizontal: SPACE.base, paddingVertical: SPACE.hair, gap: SPACE.snug },
  pinned: { paddingHorizontal: SPACE.base, paddingBottom: SPACE.hair },
  answer: { flexGrow: 1, minWidth: 110 },
});
