import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTranslator } from '@/i18n';

import { Button } from './Button';
import { flexStyles } from './flexStyles';
import { TextScaleLimit } from './TextScaleLimit';

interface Props extends PropsWithChildren {
  /** Saves a row: the button is an icon beside the content. */
  readonly dense?: boolean;
}

/** For what is too wide to wrap: it scrolls from its start, and a button shows that there is more. */
export function HorizontalScroller({ dense, children }: Props): ReactElement {
  const { t } = useTranslator();
  const scroller = useRef<ScrollView>(null);
  const seen = useRef({ offset: 0, width: 0, length: Infinity });

  function showMore(): void {
    const { offset, width, length } = seen.current;
    const atEnd = offset + width >= length - 1;
    scroller.current?.scrollTo({ x: atEnd ? 0 : offset + width * 0.7, animated: false });
  }

  return (
    <View style={[dense && flexStyles.row, flexStyles.fullWidth]}>
      <ScrollView
        ref={scroller}
        horizontal
        persistentScrollbar
        tabIndex={0}
        style={!dense && styles.above}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (seen.current.offset = nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent }) => (seen.current.width = nativeEvent.layout.width)}
        onContentSizeChange={(length) => (seen.current.length = length)}
      >
        {children}
      </ScrollView>
      <TextScaleLimit most={1}>
        <Button
          kind="bare"
          iconOnly={dense}
          iconAfter
          style={!dense && styles.below}
          icon={ChevronsRight}
          label={t('common.seeRest')}
          onPress={showMore}
        />
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({ above: { flexGrow: 0 }, below: { alignSelf: 'flex-end' } });
