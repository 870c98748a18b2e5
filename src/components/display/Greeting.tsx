import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, flexStyles } from '@/components/common';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { FONT_SIZES, SPACE, useAppTheme } from '@/theme';

import { EverydayButton } from './EverydayButton';

const LAYOUTS = [
  ...[FONT_SIZES.big, FONT_SIZES.lead, FONT_SIZES.body].map((most) => ({ most, iconOnly: false })),
  ...[FONT_SIZES.lead, FONT_SIZES.body, FONT_SIZES.small].map((most) => ({ most, iconOnly: true })),
];

export const Greeting = memo(function Greeting(): ReactElement {
  const { t } = useTranslator();
  const { scaleFont } = useAppTheme();
  const greeting = useSetting('greeting')[0].trim() || t('calculator.hello');
  const [layout, { rowProps, childRef }] = useFirstOnOneLine(LAYOUTS, greeting);
  return (
    <View style={[flexStyles.oneLine, styles.row]} {...rowProps}>
      <AppText
        role="heading"
        aria-level={1}
        bold
        points={Math.min(scaleFont('lead'), layout.most)}
        style={[styles.greeting, layout === LAYOUTS.at(-1) ? flexStyles.fill : flexStyles.inWrap]}
      >
        {greeting}
      </AppText>
      <EverydayButton ref={childRef} iconOnly={layout.iconOnly} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.base, gap: SPACE.tight },
  greeting: { alignSelf: 'center' },
});
