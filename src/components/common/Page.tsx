/** The frame of a screen: a centred column with a title, and a body that scrolls. */
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoomScope, useRoom } from '@/hooks/useRoom';
import { useVoice } from '@/hooks/useVoice';
import { useWording } from '@/i18n';
import { lendFocus, listenToKeyboard } from '@/services/device';
import { SPACE, TARGET, useLook, WIDEST_PAGE } from '@/theme';

import { arrange } from './arrange';
import { Heading } from './Heading';
import { ScrollArea } from './ScrollArea';
import { NoticeStrip } from './Strip';
import { Tap } from './Tap';

interface ColumnProps {
  /** Uses the whole width, for a screen that splits itself in two. */
  readonly broad?: boolean;
  readonly children: ReactNode;
}

export function Column({ broad, children }: ColumnProps): ReactElement {
  const maxWidth = Math.min(useRoom(), (broad ? 2 : 1) * WIDEST_PAGE);
  return (
    <View style={[styles.column, { maxWidth }]}>
      <RoomScope value={maxWidth - 2 * SPACE.base}>{children}</RoomScope>
    </View>
  );
}

const LEFT_SHARE = 0.45;

/** Two columns inside a broad page. */
export function SideBySide({
  children,
  right,
}: Record<'children' | 'right', ReactNode>): ReactElement {
  const width = useRoom() + 2 * SPACE.base;
  return (
    <View style={styles.sides}>
      {[LEFT_SHARE, 1 - LEFT_SHARE].map((flex, side) => (
        <View key={side} style={{ flex }}>
          <RoomScope value={Math.floor(width * flex) - 2 * SPACE.base}>
            {side === 0 ? children : right}
          </RoomScope>
        </View>
      ))}
    </View>
  );
}

interface PageProps extends ColumnProps {
  readonly title: string;
}

export function TabPage({
  title,
  action,
  children,
}: PageProps & { readonly action?: ReactNode }): ReactElement {
  return (
    <Column>
      <NoticeStrip />
      <View style={[arrange.spread, styles.header, styles.tabHeader]}>
        <Heading level={1}>{title}</Heading>
        {action}
      </View>
      {children}
    </Column>
  );
}

/** A screen on top of the tabs. It takes focus, gives it back, and stops any speech on leaving. */
export function PushedPage({ title, broad, children }: PageProps): ReactElement {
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
    <Column broad={broad}>
      <NoticeStrip />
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
          <Heading level={1} beside={TARGET - SPACE.base}>
            {title}
          </Heading>
        </View>
      </View>
      {children}
    </Column>
  );
}

export function Body({ children }: { readonly children: ReactNode }): ReactElement {
  return <ScrollArea contentStyle={pageStyles.body}>{children}</ScrollArea>;
}

export const pageStyles = StyleSheet.create({
  body: { flexGrow: 1, paddingHorizontal: SPACE.base, paddingBottom: SPACE.base, gap: SPACE.snug },
});

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  sides: { flex: 1, flexDirection: 'row' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACE.hair,
  },
  tabHeader: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACE.base,
    paddingHorizontal: SPACE.base,
  },
});
