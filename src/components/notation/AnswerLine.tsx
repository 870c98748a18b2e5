/** "= 14", large. Tapping it shows what the number means. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HorizontalScroller } from '@/components/common/HorizontalScroller';
import { LabelledPressable } from '@/components/common/LabelledPressable';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { FONT_SIZES, useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';

import { glyphsOf } from './glyphs';
import { OPERATOR_GAP, sizeThatFits } from './measure';
import { Notation } from './Notation';

interface Props {
  /** `=14` or `?=2`, as shown. */
  readonly line: string;
  readonly largest?: number;
}

export function AnswerLine({ line, largest = FONT_SIZES.huge }: Props): ReactElement {
  const theme = useAppTheme();
  const { toSpeechText } = useTranslator();
  const navigation = useNavigation();
  const glyphs = glyphsOf(line);
  const sizes = [FONT_SIZES.huge, FONT_SIZES.big, FONT_SIZES.title].map((size) =>
    Math.min(size, largest)
  );
  const fitting = sizeThatFits(glyphs, sizes, useAvailableWidth(), theme);
  const points = fitting ?? theme.scaleFont(sizes[1]);
  const answer = (
    <LabelledPressable
      testID="answer-line"
      label={toSpeechText(line, phrase('meaning.open'))}
      onPress={() => navigation.navigate('Meaning', { number: line.split('=')[1] })}
      style={[
        styles.answer,
        fitting && line[0] === '=' ? { marginLeft: -points * OPERATOR_GAP } : null,
      ]}
    >
      <Notation glyphs={glyphs} points={points} colour="accent" found />
    </LabelledPressable>
  );
  return fitting ? answer : <HorizontalScroller key={line}>{answer}</HorizontalScroller>;
}

const styles = StyleSheet.create({
  answer: { marginRight: 'auto', justifyContent: 'center' },
});
