/** The five tabs: along the bottom, or down the left of a phone on its side. */
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Clock from 'lucide-react-native/icons/clock';
import Percent from 'lucide-react-native/icons/percent';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Print } from '@/components/common/Print';
import { Tap } from '@/components/common/Tap';
import { useStage } from '@/hooks/useRoom';
import { useVoice } from '@/hooks/useVoice';
import { useWording } from '@/i18n';
import { arrowsMoveFocus } from '@/services/device';
import { useSumlight } from '@/store';
import { ROUND, TARGET, TYPE, useLook } from '@/theme';
import { type TabName, TABS } from '@/types/routes';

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
  const { t } = useWording();
  const { palette } = useLook();
  const { hush } = useVoice();
  const chosen = useSumlight((state) => state.tab === tab);
  const openTab = useSumlight((state) => state.openTab);
  const Icon = TAB_ICONS[tab];
  const tone = chosen ? 'accent' : 'quiet';

  function open(): void {
    hush();
    openTab(tab);
  }

  return (
    <Tap
      role="tab"
      aria-selected={chosen}
      testID={`tab-${tab}`}
      label={t(`tab.${tab}`)}
      onPress={open}
      style={[arrange.middle, styles.tab, { flexBasis: width }]}
    >
      <View
        style={[
          arrange.middle,
          styles.pill,
          chosen && { backgroundColor: palette.wash, borderColor: palette.accent },
        ]}
      >
        <Icon size={22} color={palette[tone]} />
      </View>
      {points > 0 && (
        <Print points={points} strong={chosen} tone={tone} style={arrange.centred}>
          {t(`tab.${tab}`)}
        </Print>
      )}
    </Tap>
  );
}

export const TabBar = memo(function TabBar(): ReactElement {
  const { t } = useWording();
  const { palette, sized, widthOf } = useLook();
  const { shape, width } = useStage();

  const rail = shape === 'side';

  // Tabs share the bar by the length of their words. If those cannot fit, the icons stand alone.
  const widthsAt = (size: number): number[] =>
    TABS.map((tab) => Math.max(TARGET, widthOf(t(`tab.${tab}`), size) + 4));
  const fits = (size: number): boolean =>
    rail
      ? Math.max(...widthsAt(size)) <= RAIL_WIDTH
      : widthsAt(size).reduce((a, b) => a + b) <= width;
  let points = sized(TYPE.tiny);
  while (points >= SMALLEST_WORD && !fits(points)) points--;
  const worded = points >= SMALLEST_WORD;
  const widths = widthsAt(worded ? points : 0);

  return (
    <View
      role="tablist"
      style={[
        rail ? styles.rail : styles.bar,
        { backgroundColor: palette.card, borderColor: palette.rule },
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
    borderRadius: ROUND.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
