/** The one dialog. It is shown for as long as it is drawn. */
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoomScope, useStage } from '@/hooks/useRoom';
import { useStillness } from '@/hooks/useStillness';
import { useWording } from '@/i18n';
import { ROUND, SPACE, useLook } from '@/theme';

import { arrange } from './arrange';
import { Button, type ButtonProps } from './Button';
import { Heading } from './Heading';

const WIDEST = 420;

interface Props {
  readonly title: string;
  /** Twice as wide, for content in two columns. */
  readonly broad?: boolean;
  /** The button that closes it, if that is not a plain Cancel. */
  readonly decline?: ButtonProps;
  readonly confirm?: ButtonProps;
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

export function Prompt({ title, broad, decline, confirm, onClose, children }: Props): ReactElement {
  const { t } = useWording();
  const { palette } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min((broad ? 2 : 1) * WIDEST, useStage().width - 2 * SPACE.snug);
  const place = { width, marginTop: top + SPACE.snug, marginBottom: bottom + SPACE.snug };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useStillness() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[arrange.fill, arrange.middle, { backgroundColor: palette.veil }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, place, { backgroundColor: palette.card }]}
        >
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <RoomScope value={width - 2 * SPACE.base}>
              <Heading level={2}>{title}</Heading>
              {children}
            </RoomScope>
          </ScrollView>
          <View style={[arrange.wrap, styles.answers]}>
            <Button
              label={t('common.cancel')}
              onPress={onClose}
              style={styles.answer}
              {...decline}
            />
            {confirm && <Button kind="filled" style={styles.answer} {...confirm} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderRadius: ROUND.dialog, overflow: 'hidden' },
  answers: { padding: SPACE.base, paddingTop: SPACE.tight },
  content: { padding: SPACE.base, paddingBottom: SPACE.hair, gap: SPACE.snug },
  answer: { flexGrow: 1, minWidth: 110 },
});
