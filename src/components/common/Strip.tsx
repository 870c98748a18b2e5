import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStage } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import { useSumlight } from '@/store';
import { ROUND, SPACE, TYPE, useLook } from '@/theme';

import { arrange } from './arrange';
import { Print } from './Print';
import { Tap, type TapProps } from './Tap';
import { TextScaleLimit } from './TextScaleLimit';

/** Its text grows only in a window that is larger than this, each way. */
const SMALL_WINDOW = 320;

interface Props {
  readonly text: string;
  readonly action?: TapProps;
  readonly onClose: () => void;
}

/** A low, dark bar. It stays until it is dealt with: nothing in the app is timed. */
export function Strip({ text, action, onClose }: Props): ReactElement {
  const { t } = useWording();
  const { palette } = useLook();
  const { width, height } = useStage();
  return (
    <View testID="snackbar" style={[styles.strip, { backgroundColor: palette.ink }]}>
      <TextScaleLimit most={Math.min(width, height) / SMALL_WINDOW}>
        <Print size={TYPE.small} tone="onAccent" style={styles.text}>
          {text}
        </Print>
        {action && (
          <Tap style={[arrange.middle, styles.action]} {...action}>
            <Print size={TYPE.small} strong tone="working">
              {action.label}
            </Print>
          </Tap>
        )}
      </TextScaleLimit>
      <Tap label={t('common.close')} onPress={onClose} style={arrange.middle}>
        <X size={22} color={palette.onAccent} />
      </Tap>
    </View>
  );
}

/** The app's one notice. Each screen has a place for it where it moves no key. */
export const NoticeStrip = memo(function NoticeStrip(): ReactElement | null {
  const { t } = useWording();
  const notice = useSumlight((state) => state.notice);
  const notify = useSumlight((state) => state.notify);
  return notice && <Strip text={t(notice)} onClose={() => notify(null)} />;
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.tight,
    marginVertical: SPACE.hair,
    paddingLeft: SPACE.snug,
    borderRadius: ROUND.key,
  },
  text: { flex: 1, paddingVertical: SPACE.hair },
  action: { paddingLeft: SPACE.tight },
});
