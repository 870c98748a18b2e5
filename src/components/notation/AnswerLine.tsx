/** "= 14", large. Tapping it shows what the number means. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, HorizontalScroller, LabelledPressable } from '@/components/common';
import { useAvailableWidth } from '@/hooks/useLayout';
import type { AnsweredSum } from '@/hooks/useShownAnswer';
import { useTranslator } from '@/i18n';
import { answerLine } from '@/services/questions';
import { FONT_SIZES, useAppTheme } from '@/theme';
import { phrase, type PhraseValue } from '@/types/phrase';

import { glyphsOf } from './glyphs';
import { OPERATOR_GAP, sizeThatFits } from './measure';
import { Notation } from './Notation';

const SIZES = [Infinity, FONT_SIZES.huge, FONT_SIZES.big, FONT_SIZES.headline, FONT_SIZES.title];
/** A long answer gives up the user's text size, and shrinks this far, before it scrolls. */
const LAST_SIZES = [FONT_SIZES.title, FONT_SIZES.lead, 18, FONT_SIZES.body];

interface Props {
  readonly shown: AnsweredSum;
  readonly largest: number;
  /** The width of a neighbour. The answer takes a smaller size if that keeps both on one line. */
  readonly beside?: number;
  readonly dense?: boolean;
}

export function AnswerLine({ shown, largest, beside = 0, dense }: Props): ReactElement {
  const theme = useAppTheme();
  const { toFigures, toSpeechText } = useTranslator();
  const navigation = useNavigation();
  const width = useAvailableWidth();
  const sizes = SIZES.map((size) => Math.min(size, largest));

  const pressable = (line: PhraseValue, drawn: ReactElement, marginLeft = 0): ReactElement => (
    <LabelledPressable
      testID="answer-line"
      label={toSpeechText(line, phrase('meaning.open'))}
      onPress={() => navigation.navigate('Meaning', { number: shown.exact })}
      style={[styles.answer, typeof line !== 'string' && styles.sentence, { marginLeft }]}
    >
      {drawn}
    </LabelledPressable>
  );

  if (typeof shown.value !== 'string') {
    const text = toFigures(shown.value);
    const oneLine = sizes
      .map(theme.scaleFont)
      .find((points) => theme.estimateTextWidth(text, points) <= width);
    return pressable(
      shown.value,
      <AppText size="lead" points={oneLine} bold colour="accent">
        {text}
      </AppText>
    );
  }

  const line = answerLine(shown.answer, shown.value);
  const glyphs = glyphsOf(line);
  const fitting =
    sizeThatFits(glyphs, sizes, width - beside, theme) ??
    sizeThatFits(glyphs, sizes, width, theme) ??
    sizeThatFits(glyphs, LAST_SIZES, width, theme.scaledUpTo(1));
  const points = fitting ?? theme.scaleFont('lead');
  const notation = <Notation glyphs={glyphs} points={points} colour="accent" found />;
  if (fitting)
    return pressable(line, notation, glyphs[0].kind === 'operator' ? -points * OPERATOR_GAP : 0);
  return (
    <HorizontalScroller dense={dense} key={line}>
      {pressable(line, notation)}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  answer: { marginRight: 'auto', justifyContent: 'center' },
  sentence: { maxWidth: '100%' },
});
