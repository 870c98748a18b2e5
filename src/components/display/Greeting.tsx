import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Button } from '@/components/common/Button';
import { Print } from '@/components/common/Print';
import { useRoom } from '@/hooks/useRoom';
import { useSetting } from '@/hooks/useSetting';
import { useWording } from '@/i18n';
import { SPACE, TARGET, TYPE, useLook } from '@/theme';

export const Greeting = memo(function Greeting(): ReactElement {
  const { t } = useWording();
  const { widthOf, sized } = useLook();
  const navigation = useNavigation();
  const room = useRoom() - 3 * SPACE.tight - TARGET;
  const greeting = useSetting('greeting')[0].trim() || t('calculator.hello');
  const label = t('everyday.title');
  const beside = room - widthOf(label, sized(TYPE.body));
  const iconOnly = widthOf(greeting, TYPE.body) > beside;
  const fitting = Math.floor(
    ((iconOnly ? room : beside) * TYPE.body) / widthOf(greeting, TYPE.body)
  );
  return (
    <View style={[arrange.row, styles.greeting]}>
      <Print
        role="heading"
        aria-level={1}
        strong
        points={Math.max(TYPE.small, Math.min(sized(TYPE.lead), fitting))}
        style={arrange.fill}
      >
        {greeting}
      </Print>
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
