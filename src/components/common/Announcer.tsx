/** Tells screen readers about answers, messages and notices. */
import { type ReactElement, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { NO_BREAK, useWording } from '@/i18n';
import { useSumlight } from '@/store';

import { LiveRegion } from './LiveRegion';
import { Print } from './Print';

export function Announcer(): ReactElement {
  const { t } = useWording();
  const { words, turn } = useSumlight((state) => state.announcement);
  const announce = useSumlight((state) => state.announce);
  const notice = useSumlight((state) => state.notice && t(state.notice));
  useEffect(() => (notice ? announce(notice) : undefined), [notice, announce]);
  // A live region speaks only when its text changes.
  const text = turn % 2 === 0 ? words : words + NO_BREAK;
  return (
    <LiveRegion words={text} style={styles.unseen} testID="announcer">
      {Platform.OS !== 'ios' && <Print>{text}</Print>}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
