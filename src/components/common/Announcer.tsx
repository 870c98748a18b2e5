/** Tells screen readers about answers and messages, and shows the app's one notice. */
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { NO_BREAK, useWording } from '@/i18n';
import { useSumlight, useSumlightStore } from '@/store';

import { Print } from './Print';
import { Strip } from './Strip';

export function Announcer(): ReactElement | null {
  const { words, turn } = useSumlight((state) => state.announcement);
  useEffect(() => {
    if (Platform.OS === 'ios' && turn > 0)
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words, turn]);
  if (Platform.OS === 'ios') return null;
  return (
    <View aria-live="polite" collapsable={false} style={styles.unseen} testID="announcer">
      {/* A live region speaks only when its text changes. */}
      <Print>{turn % 2 === 0 ? words : words + NO_BREAK}</Print>
    </View>
  );
}

export function NoticeStrip(): ReactElement | null {
  const { t } = useWording();
  const { notify, announce } = useSumlightStore().getState();
  const notice = useSumlight((state) => state.notice);
  const text = notice && t(notice);
  useEffect(() => {
    if (text) announce(text);
  }, [text, announce]);
  return text ? <Strip text={text} action={t('common.ok')} onAction={() => notify(null)} /> : null;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
