import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useLayout';
import type { Undo } from '@/hooks/useUndo';
import { useTranslator } from '@/i18n';
import { useStoreApi, useStoreSelector } from '@/store';
import { RADII, SPACE, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { flexStyles } from './flexStyles';
import { LabelledPressable, type LabelledPressableProps } from './LabelledPressable';
import { TextScaleLimit } from './TextScaleLimit';

/** Its text grows only in a window that is larger than this, each way. */
const SMALL_WINDOW = 320;

interface Props {
  readonly text: string;
  readonly action?: LabelledPressableProps;
  readonly onClose: () => void;
}

/** A low bar. It stays until it is dealt with: nothing in the app is timed. */
function Snackbar({ text, action, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { palette } = useAppTheme();
  const { width, height } = useWindowLayout();
  return (
    <View testID="snackbar" style={[styles.bar, { backgroundColor: palette.inverse }]}>
      <TextScaleLimit most={Math.min(width, height) / SMALL_WINDOW}>
        <AppText size="small" colour="onInverse" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <LabelledPressable style={[flexStyles.middle, styles.action]} {...action}>
            <AppText size="small" bold colour="inverseAccent">
              {action.label}
            </AppText>
          </LabelledPressable>
        )}
      </TextScaleLimit>
      <LabelledPressable label={t('common.close')} onPress={onClose} style={flexStyles.middle}>
        <X size={22} color={palette.onInverse} />
      </LabelledPressable>
    </View>
  );
}

/** The app's one notice. Each screen has a place for it where it moves no key. */
export const NoticeSnackbar = memo(function NoticeSnackbar(): ReactElement | null {
  const { t } = useTranslator();
  const notice = useStoreSelector((state) => state.notice);
  const { notify } = useStoreApi().getState();
  return notice && <Snackbar text={t(notice)} onClose={() => notify(null)} />;
});

export function UndoSnackbar({ undo }: { readonly undo: Undo<unknown> }): ReactElement | null {
  const { t } = useTranslator();
  if (!undo.message) return null;
  const action = { label: t('common.undo'), onPress: undo.restoreLast };
  return <Snackbar text={t(undo.message)} action={action} onClose={undo.dismiss} />;
}

const styles = StyleSheet.create({
  bar: {
    ...flexStyles.gaplessRow,
    marginHorizontal: SPACE.tight,
    marginVertical: SPACE.hair,
    paddingLeft: SPACE.snug,
    borderRadius: RADII.key,
  },
  text: { flex: 1, paddingVertical: SPACE.hair },
  action: { paddingLeft: SPACE.tight },
});
