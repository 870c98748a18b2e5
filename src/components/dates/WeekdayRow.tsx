import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, flexStyles } from '@/components/common';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { WEEK } from '@/services/dates';
import { FONT_SIZES, useAppTheme } from '@/theme';

/** The heads of a calendar's columns. A screen reader hears the weekday with each date instead. */
export function WeekdayRow(): ReactElement {
  const names = useTranslator().t('date.shortWeekdays').split('/');
  const column = useAvailableWidth() / WEEK;
  const points = useAppTheme().shrinkToFit(names.join(' '), FONT_SIZES.small, column * 0.9);
  return (
    <View aria-hidden style={flexStyles.columns}>
      {names.map((name) => (
        <AppText
          key={name}
          points={points}
          bold
          colour="quiet"
          style={[flexStyles.fill, flexStyles.centred]}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}
