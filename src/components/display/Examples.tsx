/** Sums to tap, for someone who has not yet made one. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption, Chip, flexStyles } from '@/components/common';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import { SPACE } from '@/theme';
import { phrase } from '@/types/phrase';

import type { DisplayLayout } from './layouts';

const EXAMPLES = ['8+5', '3+?=10', '80-10%'];
/** The simple keypad has no % key. */
const SIMPLE_EXAMPLES = ['8+5', '3+?=10', '6*4'];

interface Props {
  readonly actions: CalculatorActions;
  readonly layout: DisplayLayout;
}

export function Examples({ actions, layout }: Props): ReactElement {
  const { t, toFigures, toSpeechText } = useTranslator();
  const [simple] = useSetting('simpleKeypad');
  return (
    <View testID="examples" style={flexStyles.closeStack}>
      {layout.prompt && <Caption>{t('calculator.examples')}</Caption>}
      <View style={[flexStyles.wrap, styles.chips]}>
        {(simple ? SIMPLE_EXAMPLES : EXAMPLES).slice(0, layout.examples).map((text) => (
          <Chip
            key={text}
            label={toSpeechText(phrase('calculator.example', { sum: text }))}
            onPress={() => actions.mend({ mode: 'sum', text })}
          >
            <AppText
              size={layout.prompt ? 'body' : 'small'}
              bold
              colour="accent"
              style={flexStyles.shrink}
            >
              {toFigures(text)}
            </AppText>
          </Chip>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 6, rowGap: SPACE.hair } });
