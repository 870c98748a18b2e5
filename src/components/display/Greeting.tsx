import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { flexStyles } from '@/components/common/flexStyles';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { FONT_SIZES, MIN_TAP_SIZE, SPACE, useAppTheme } from '@/theme';

export const Greeting = memo(function Greeting(): ReactElement {
  const { t } = useTranslator();
  const { estimateTextWidth, scaleFont } = useAppTheme();
  const navigation = useNavigation();
  const availableWidth = useAvailableWidth() - 3 * SPACE.tight - MIN_TAP_SIZE;
  const greeting = useSetting('greeting')[0].trim() || t('calculator.hello');
  const label = t('everyday.title');
  const beside = availableWidth - estimateTextWidth(label, scaleFont(FONT_SIZES.body));
  const iconOnly = estimateTextWidth(greeting, FONT_SIZES.body) > beside;
  const fitting = Math.floor(
    ((iconOnly ? availableWidth : beside) * FONT_SIZES.body) /
      estimateTextWidth(greeting, FONT_SIZES.body)
  );
  return (
    <View style={[flexStyles.row, styles.greeting]}>
      <AppText
        role="heading"
        aria-level={1}
        bold
        points={Math.max(FONT_SIZES.small, Math.min(scaleFont(FONT_SIZES.lead), fitting))}
        style={flexStyles.fill}
      >
        {greeting}
      </AppText>
      <Button
        kind="bare"
        icon={Lightbulb}
        iconOnly={iconOnly}
        label={label}
        onPress={() => navigation.navigate('Everyday')}
      />
    </View>
  );
});

const styles = StyleSheet.create({ greeting: { paddingHorizontal: SPACE.base } });
