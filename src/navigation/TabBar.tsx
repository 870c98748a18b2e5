/** The five tabs: along the bottom, or down the left of a phone on its side. */
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Clock from 'lucide-react-native/icons/clock';
import Percent from 'lucide-react-native/icons/percent';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { flexStyles } from '@/components/common/flexStyles';
import { LabelledPressable } from '@/components/common/LabelledPressable';
import { useWindowLayout } from '@/hooks/useLayout';
import { useSpeech } from '@/hooks/useSpeech';
import { useTranslator } from '@/i18n';
import { arrowsMoveFocus } from '@/services/device';
import { useStoreSelector } from '@/store';
import { FONT_SIZES, MIN_TAP_SIZE, RADII, useAppTheme } from '@/theme';
import { type TabName, TABS } from '@/routes';

export const RAIL_WIDTH = 96;

const TAB_ICONS: Readonly<Record<TabName, LucideIcon>> = {
  calculator: Calculator,
  time: Clock,
  percent: Percent,
  history: History,
  settings: Settings,
};

const SMALLEST_WORD = 10;

interface TabProps {
  readonly tab: TabName;
  /** The size of its word, or 0 for none. */
  readonly points: number;
  readonly width?: number;
}

function Tab({ tab, points, width }: TabProps): ReactElement {
  const { t } = useTranslator();
  const { palette } = useAppTheme();
  const { stopSpeech } = useSpeech();
  const chosen = useStoreSelector((state) => state.tab === tab);
  const openTab = useStoreSelector((state) => state.openTab);
  const Icon = TAB_ICONS[tab];
  const colour = chosen ? 'accent' : 'quiet';

  function open(): void {
    stopSpeech();
    openTab(tab);
  }

  return (
    <LabelledPressable
      role="tab"
      aria-selected={chosen}
      testID={`tab-${tab}`}
      label={t(`tab.${tab}`)}
      onPress={open}
      style={[flexStyles.middle, styles.tab, { flexBasis: width }]}
    >
      <View
        style={[
          flexStyles.middle,
          styles.pill,
          chosen && { backgroundColor: palette.accentSoft, borderColor: palette.accent },
        ]}
      >
        <Icon size={22} color={palette[colour]} />
      </View>
      {points > 0 && (
        <AppText points={points} bold={chosen} colour={colour} style={flexStyles.centred}>
          {t(`tab.${tab}`)}
        </AppText>
      )}
    </LabelledPressable>
  );
}

export const TabBar = memo(function TabBar(): ReactElement {
  const { t } = useTranslator();
  const { palette, scaleFont, estimateTextWidth } = useAppTheme();
  const { shape, width } = useWindowLayout();

  const rail = shape === 'side';

  // Tabs share the bar by the length of their words. If those cannot fit, the icons stand alone.
  const widthsAt = (size: number): number[] =>
    TABS.map((tab) => Math.max(MIN_TAP_SIZE, estimateTextWidth(t(`tab.${tab}`), size) + 4));
  const fits = (size: number): boolean =>
    rail
      ? Math.max(...widthsAt(size)) <= RAIL_WIDTH
      : widthsAt(size).reduce((a, b) => a + b) <= width;
  let points = scaleFont(FONT_SIZES.tiny);
  while (points >= SMALLEST_WORD && !fits(points)) points--;
  const worded = points >= SMALLEST_WORD;
  const widths = widthsAt(worded ? points : 0);

  return (
    <View
      role="tablist"
      style={[
        rail ? styles.rail : styles.bar,
        { backgroundColor: palette.card, borderColor: palette.hairline },
      ]}
      {...arrowsMoveFocus}
    >
      {TABS.map((tab, at) => (
        <Tab
          key={tab}
          tab={tab}
          points={worded ? points : 0}
          width={rail ? undefined : widths[at]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { width: RAIL_WIDTH, borderRightWidth: 1 },
  tab: { flexGrow: 1, paddingVertical: 4 },
  pill: {
    width: 46,
    height: 30,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
