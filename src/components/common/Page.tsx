/** The frame of a screen: a centred column with a title, and a body that scrolls. */
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, type Ref, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { RoomScope, useRoom } from '@/hooks/useRoom';
import { useVoice } from '@/hooks/useVoice';
import { useWording } from '@/i18n';
import { lendFocus, listenToKeyboard } from '@/services/device';
import { SPACE, TARGET, useLook, WIDEST_PAGE } from '@/theme';

import { arrange } from './arrange';
import { Heading } from './Heading';
import { Tap } from './Tap';

export function Column({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.column}>
      <RoomScope value={Math.min(useRoom(), WIDEST_PAGE) - 2 * SPACE.base}>{children}</RoomScope>
    </View>
  );
}

interface PageProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function TabPage({
  title,
  action,
  children,
}: PageProps & { readonly action?: ReactNode }): ReactElement {
  return (
    <Column>
      <View style={[arrange.spread, styles.header, styles.tabHeader]}>
        <Heading level={1}>{title}</Heading>
        {action}
      </View>
      {children}
    </Column>
  );
}

/** A screen on top of the tabs. It takes focus, gives it back, and stops any speech on leaving. */
export function PushedPage({ title, children }: PageProps): ReactElement {
  const { t } = useWording();
  const { hush } = useVoice();
  const navigation = useNavigation();
  const heading = useRef<View>(null);

  useEffect(() => (heading.current ? lendFocus(heading.current) : undefined), []);
  useEffect(() => hush, [hush]);
  useEffect(
    () =>
      listenToKeyboard({
        onKey(key) {
          const leaves = key === 'Escape' && navigation.isFocused();
          if (leaves) navigation.goBack();
          return leaves;
        },
      }),
    [navigation]
  );

  return (
    <Column>
      <View style={styles.header}>
        <Tap
          label={t('common.back')}
          onPress={navigation.goBack}
          testID="go-back"
          style={arrange.middle}
        >
          <ChevronLeft size={28} color={useLook().palette.ink} />
        </Tap>
        <View ref={heading} accessible tabIndex={-1} style={arrange.shrink}>
          <Heading level={1} beside={TARGET}>
            {title}
          </Heading>
        </View>
      </View>
      {children}
    </Column>
  );
}

export function Body(props: ScrollViewProps & { readonly ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={pageStyles.body}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export const pageStyles = StyleSheet.create({
  body: { flexGrow: 1, paddingHorizontal: SPACE.base, paddingBottom: SPACE.base, gap: SPACE.snug },
});

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: WIDEST_PAGE, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACE.hair,
  },
  tabHeader: { flexWrap: 'wrap', columnGap: SPACE.base, paddingHorizontal: SPACE.base },
});
