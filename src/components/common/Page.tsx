/** The frame of a screen: a centred column with a title, and a body that scrolls. */
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScaleThatFitsKeypad } from '@/hooks/useKeypadDock';
import { AvailableWidthContext, useAvailableWidth, useWindowLayout } from '@/hooks/useLayout';
import { useOpeningFocus } from '@/hooks/useOpeningFocus';
import { useTranslator } from '@/i18n';
import { listenToKeyboard } from '@/services/device';
import { MIN_TAP_SIZE, SPACE, useAppTheme, WIDEST_PAGE } from '@/theme';

import { Heading } from './AppText';
import { flexStyles } from './flexStyles';
import { LabelledPressable } from './LabelledPressable';
import { ScrollArea } from './ScrollArea';
import { NoticeSnackbar } from './Snackbar';
import { TextScaleLimit } from './TextScaleLimit';

/** In a low window a title grows less, so that it leaves room for the page. */
const HEIGHT_PER_TITLE_SCALE = 400;

interface ColumnProps extends PropsWithChildren {
  /** Uses the whole width, for a screen that splits itself in two. */
  readonly broad?: boolean;
}

export function Column({ broad, children }: ColumnProps): ReactElement {
  const maxWidth = Math.min(useAvailableWidth(), (broad ? 2 : 1) * WIDEST_PAGE);
  return (
    <View style={[styles.column, { maxWidth }]}>
      <AvailableWidthContext value={maxWidth - 2 * SPACE.base}>{children}</AvailableWidthContext>
    </View>
  );
}

interface PageProps extends ColumnProps {
  /** Words, or a sum. */
  readonly title: string | ReactElement;
  /** Stands at the end of a tab's title row. */
  readonly action?: ReactNode;
}

/** It gives its room to the field in use when the keypad leaves little. */
function PageTitle({ title }: Pick<PageProps, 'title'>): ReactElement {
  const scale = Math.min(
    useScaleThatFitsKeypad(),
    useWindowLayout().height / HEIGHT_PER_TITLE_SCALE
  );
  return (
    <TextScaleLimit most={scale}>
      {typeof title === 'string' ? (
        <Heading level={1} size={scale < 1 ? 'body' : 'title'}>
          {title}
        </Heading>
      ) : (
        <View role="heading" aria-level={1}>
          {title}
        </View>
      )}
    </TextScaleLimit>
  );
}

export function TabPage({ title, action, broad, children }: PageProps): ReactElement {
  return (
    <Column broad={broad}>
      <NoticeSnackbar />
      <View style={[flexStyles.spread, styles.header, styles.tabHeader]}>
        <PageTitle title={title} />
        {action}
      </View>
      {children}
    </Column>
  );
}

/** A screen on top of the tabs. It takes focus, gives it back, and stops any speech on leaving. */
export function PushedPage({ title, broad, children }: Omit<PageProps, 'action'>): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const heading = useOpeningFocus();

  useEffect(() => {
    function onKey(key: string): boolean {
      const leaves = key === 'Escape' && navigation.isFocused();
      if (leaves) navigation.goBack();
      return leaves;
    }
    return listenToKeyboard({ onKey });
  }, [navigation]);

  return (
    <Column broad={broad}>
      <NoticeSnackbar />
      <View style={styles.header}>
        <LabelledPressable
          label={t('common.back')}
          onPress={navigation.goBack}
          testID="go-back"
          style={flexStyles.middle}
        >
          <ChevronLeft size={28} color={useAppTheme().palette.ink} />
        </LabelledPressable>
        <View ref={heading} accessible tabIndex={-1} style={flexStyles.shrink}>
          <AvailableWidthContext value={useAvailableWidth() - MIN_TAP_SIZE - SPACE.base}>
            <PageTitle title={title} />
          </AvailableWidthContext>
        </View>
      </View>
      {children}
    </Column>
  );
}

export function Body({ children }: PropsWithChildren): ReactElement {
  return <ScrollArea contentStyle={pageStyles.body}>{children}</ScrollArea>;
}

export const pageStyles = StyleSheet.create({
  body: { flexGrow: 1, paddingHorizontal: SPACE.base, paddingBottom: SPACE.base, gap: SPACE.snug },
});

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  header: { ...flexStyles.gaplessRow, minHeight: 56, paddingHorizontal: SPACE.hair },
  tabHeader: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACE.base,
    paddingHorizontal: SPACE.base,
  },
});
