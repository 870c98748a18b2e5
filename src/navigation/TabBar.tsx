/** The five tabs: along the bottom, or down the left of a phone on its side. */
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Clock from 'lucide-react-native/icons/clock';
import Percent from 'lucide-react-native/icons/percent';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles, LabelledPressable } from '@/components/common';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import { useWindowLayout } from '@/hooks/useLayout';
import { useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { type TabName, TABS } from '@/routes';
import { arrowsMoveFocus } from '@/services/device';
import { useStoreApi, useStoreSelector } from '@/store';
import { FONT_SIZES, RADII, useAppTheme } from '@/theme';

export const RAIL_WIDTH = 96;

const TAB_ICONS: Readonly<Record<TabName, LucideIcon>> = {
  calculator: Calculator,
  time: Clock,
  percent: Percent,
  history: History,
  settings: Settings,
};

/** Words shrink until the five tabs fit one line. Last of all, the icons stand alone. */
const WORD_POINTS = [24, 21, 18, 16, 15, 14, 13, 12, 11, 10, 0];

interface TabProps {
  readonly tab: TabName;
  /** The size of its word, or 0 for none. */
  readonly points: number;
  readonly ref?: Ref<View>;
}

function Tab({ tab, points, ref }: TabProps): ReactElement {
  const { t } = useTranslator();
  const { palette, boxColours } = useAppTheme();
  const { stopSpeech } = useSpeech();
  const chosen = useStoreSelector((state) => state.tab === tab);
  const { openTab } = useStoreApi().getState();
  const Icon = TAB_ICONS[tab];
  const colour = chosen ? 'accent' : 'quiet';

  function open(): void {
    stopSpeech();
    openTab(tab);
  }

  return (
    <LabelledPressable
      ref={ref}
      role="tab"
      aria-selected={chosen}
      testID={`tab-${tab}`}
      label={t(`tab.${tab}`)}
      onPress={open}
      style={[flexStyles.middle, styles.tab]}
    >
      <View style={[flexStyles.middle, styles.pill, chosen && boxColours('accentSoft', 'accent')]}>
        <Icon size={22} color={palette[colour]} />
      </View>
      {points > 0 && (
        <AppText points={points} colour={colour} style={styles.word}>
          {t(`tab.${tab}`)}
        </AppText>
      )}
    </LabelledPressable>
  );
}

export const TabBar = memo(function TabBar(): ReactElement {
  const { boxColours, scaleFont } = useAppTheme();
  const rail = useWindowLayout().shape === 'side';
  const [points, { rowProps, childRef }] = useFirstOnOneLine(
    rail ? [FONT_SIZES.tiny] : WORD_POINTS.filter((size) => size <= scaleFont('tiny')),
    rail
  );
  return (
    <View style={[rail ? styles.rail : styles.bar, boxColours('card', 'hairline')]}>
      <View
        role="tablist"
        style={rail ? flexStyles.fill : flexStyles.oneLine}
        {...rowProps}
        {...arrowsMoveFocus}
      >
        {TABS.map((tab, at) => (
          <Tab key={tab} ref={at === 0 ? childRef : undefined} tab={tab} points={points} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  rail: { width: RAIL_WIDTH, borderRightWidth: 1 },
  tab: { flexGrow: 1, paddingVertical: 4 },
  word: { textAlign: 'center', paddingHorizontal: 3 },
  pill: {
    width: 46,
    height: 30,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
