import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslator } from '@/i18n';

import { Button } from './Button';
import { flexStyles } from './flexStyles';

/** For what is too wide to wrap: it scrolls from its start, and a button shows that there is more. */
export function HorizontalScroller({ children }: { readonly children: ReactNode }): ReactElement {
  const { t } = useTranslator();
  const scroller = useRef<ScrollView>(null);
  const seen = useRef({ offset: 0, availableWidth: 0, length: Infinity });

  function showMore(): void {
    const { offset, availableWidth, length } = seen.current;
    const atEnd = offset + availableWidth >= length - 1;
    scroller.current?.scrollTo({ x: atEnd ? 0 : offset + availableWidth * 0.7, animated: false });
  }

  return (
    <View style={[flexStyles.row, flexStyles.fullWidth]}>
      <ScrollView
        ref={scroller}
        horizontal
        persistentScrollbar
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (seen.current.offset = nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent }) => (seen.current.availableWidth = nativeEvent.layout.width)}
        onContentSizeChange={(length) => (seen.current.length = length)}
      >
        {children}
      </ScrollView>
      <Button iconOnly icon={ChevronsRight} label={t('common.seeRest')} onPress={showMore} />
    </View>
  );
}
