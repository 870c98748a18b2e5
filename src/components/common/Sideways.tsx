import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useWording } from '@/i18n';

import { arrange } from './arrange';
import { Button } from './Button';

/** For what is too wide to wrap: it scrolls from its start, and a button shows that there is more. */
export function Sideways({ children }: { readonly children: ReactNode }): ReactElement {
  const { t } = useWording();
  const scroller = useRef<ScrollView>(null);
  const seen = useRef({ offset: 0, room: 0, length: Infinity });

  function showMore(): void {
    const { offset, room, length } = seen.current;
    const atEnd = offset + room >= length - 1;
    scroller.current?.scrollTo({ x: atEnd ? 0 : offset + room * 0.7, animated: false });
  }

  return (
    <View style={[arrange.row, arrange.fullWidth]}>
      <ScrollView
        ref={scroller}
        horizontal
        persistentScrollbar
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (seen.current.offset = nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent }) => (seen.current.room = nativeEvent.layout.width)}
        onContentSizeChange={(length) => (seen.current.length = length)}
      >
        {children}
      </ScrollView>
      <Button iconOnly icon={ChevronsRight} label={t('common.seeRest')} onPress={showMore} />
    </View>
  );
}
