/** Tells screen readers about answers, messages and notices. */
import { type ReactElement, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { NO_BREAK, useTranslator } from '@/i18n';
import { useStoreApi, useStoreSelector } from '@/store';

import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

export function Announcer(): ReactElement {
  const { t } = useTranslator();
  const { words, turn } = useStoreSelector((state) => state.announcement);
  const { announce } = useStoreApi().getState();
  const notice = useStoreSelector((state) => state.notice && t(state.notice));
  useEffect(() => (notice ? announce(notice) : undefined), [notice, announce]);
  // A live region speaks only when its text changes.
  const text = turn % 2 === 0 ? words : words + NO_BREAK;
  return (
    <LiveRegion words={text} style={styles.unseen} testID="announcer">
      {/* In a box one point wide, each letter would be laid out on a line of its own. */}
      {Platform.OS !== 'ios' && <AppText numberOfLines={1}>{text}</AppText>}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
