import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRoom } from '@/hooks/useRoom';
import { useWording } from '@/i18n';

import { Button } from './Button';

/** For what is too wide to wrap: it scrolls from its start, and a button shows that there is more. */
export function Sideways({ children }: { readonly children: ReactNode }): ReactElement {
  const { t } = useWording();
  const room = useRoom();
  const scroller = useRef<ScrollView>(null);
  const seen = useRef({ offset: 0, length: Infinity });

  function showMore(): void {
    const { offset, length } = seen.current;
    const atEnd = offset + room >= length - 1;
    scroller.current?.scrollTo({ x: atEnd ? 0 : offset + room * 0.7, animated: false });
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        horizontal
        persistentScrollbar
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (seen.current.offset = nativeEvent.contentOffset.x)}
        onContentSizeChange={(length) => (seen.current.length = length)}
      >
        {children}
      </ScrollView>
      <Button
        kind="bare"
        icon={ChevronsRight}
        iconAfter
        label={t('common.seeRest')}
        onPress={showMore}
        style={styles.cue}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%' }, cue: { alignSelf: 'flex-end' } });
