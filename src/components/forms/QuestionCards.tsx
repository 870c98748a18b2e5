/** A grid of questions in plain words, for someone who does not know which sum to do. */
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlignStartVertical from 'lucide-react-native/icons/align-start-vertical';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Boxes from 'lucide-react-native/icons/boxes';
import Bus from 'lucide-react-native/icons/bus';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Clock from 'lucide-react-native/icons/clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Coins from 'lucide-react-native/icons/coins';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Merge from 'lucide-react-native/icons/merge';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Split from 'lucide-react-native/icons/split';
import Tag from 'lucide-react-native/icons/tag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption, CircleIcon, flexStyles, LabelledPressable } from '@/components/common';
import { useTranslator } from '@/i18n';
import type { FormMode } from '@/services/questions';
import { RADII, SPACE, useAppTheme } from '@/theme';

export const QUESTION_ICONS: Readonly<Record<FormMode, LucideIcon>> = {
  elapsed: AlarmClock,
  countBack: Bus,
  difference: Hourglass,
  addDurations: ClockPlus,
  tellTime: Clock,
  daysBetween: CalendarDays,
  dateAfter: CalendarPlus,
  addTax: ReceiptText,
  removeTax: CircleMinus,
  of: Percent,
  whatPercent: ChartPie,
  change: TrendingUp,
  percentOff: Tag,
  percentOn: CirclePlus,
  findWhole: Grid2x2,
  split: Users,
  enough: ShoppingBasket,
  coins: Coins,
  pay: Wallet,
  convert: Ruler,
  recipe: CookingPot,
  cheaper: Scale,
  compare: ArrowLeftRight,
  putTogether: Merge,
  takeAway: Scissors,
  howManyMore: AlignStartVertical,
  equalGroups: Boxes,
  shareOut: Split,
  round: EqualApproximately,
  average: ChartNoAxesColumn,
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
  const { boxColours, scaleFont } = useAppTheme();
  const flexBasis = scaleFont('body') * 16;
  return (
    <View style={flexStyles.grid}>
      {modes.map((mode: Mode) => {
        const title = t(`ask.${mode as FormMode}.title`);
        const example = t(`ask.${mode as FormMode}.example`);
        return (
          <LabelledPressable
            key={mode}
            label={`${title} ${example}`}
            onPress={() => onChoose(mode)}
            style={[styles.card, boxColours('card', 'hairline'), { flexBasis }]}
          >
            <CircleIcon icon={QUESTION_ICONS[mode]} />
            <View style={flexStyles.fill}>
              <AppText bold>{title}</AppText>
              <Caption>{example}</Caption>
            </View>
          </LabelledPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...flexStyles.row,
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACE.snug,
    padding: SPACE.snug,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
