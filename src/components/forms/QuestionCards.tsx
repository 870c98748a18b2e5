/** A grid of questions in plain words, for someone who does not know which sum to do. */
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bus from 'lucide-react-native/icons/bus';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Coins from 'lucide-react-native/icons/coins';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tag from 'lucide-react-native/icons/tag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CircleIcon } from '@/components/common/CircleIcon';
import { LabelledPressable } from '@/components/common/LabelledPressable';
import { useTranslator } from '@/i18n';
import type { FormMode } from '@/services/questions';
import { FONT_SIZES, RADII, SPACE, useAppTheme } from '@/theme';

const ICONS: Readonly<Record<FormMode, LucideIcon>> = {
  elapsed: AlarmClock,
  countBack: Bus,
  difference: Hourglass,
  addDurations: ClockPlus,
  addTax: ReceiptText,
  removeTax: CircleMinus,
  of: Percent,
  whatPercent: ChartPie,
  change: TrendingUp,
  percentOff: Tag,
  percentOn: CirclePlus,
  findWhole: Grid2x2,
  split: Users,
  enough: Wallet,
  pay: Coins,
  recipe: CookingPot,
  cheaper: ShoppingBasket,
};

interface Props<Mode> {
  readonly modes: readonly Mode[];
  readonly onChoose: (mode: Mode) => void;
}

export function QuestionCards<Mode extends FormMode>({
  modes,
  onChoose,
}: Props<Mode>): ReactElement {
  const { t } = useTranslator();
  const { palette, scaleFont } = useAppTheme();
  const card = {
    flexBasis: scaleFont(FONT_SIZES.body) * 16,
    backgroundColor: palette.card,
    borderColor: palette.hairline,
  };
  return (
    <View style={styles.grid}>
      {modes.map((mode: Mode) => {
        const [title, example] = (['title', 'example'] as const).map((part) =>
          t(`ask.${mode as FormMode}.${part}`)
        );
        return (
          <LabelledPressable
            key={mode}
            label={`${title} ${example}`}
            onPress={() => onChoose(mode)}
            style={[styles.card, card]}
          >
            <CircleIcon icon={ICONS[mode]} />
            <View style={styles.words}>
              <AppText bold>{title}</AppText>
              <AppText size={FONT_SIZES.small} colour="quiet">
                {example}
              </AppText>
            </View>
          </LabelledPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    padding: SPACE.snug,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  words: { flex: 1 },
});
