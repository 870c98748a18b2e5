/** "= 14", large. Tapping it shows what the number means. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HorizontalScroller, LabelledPressable } from '@/components/common';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { answerLine, shownAnswer } from '@/services/questions';
import { fixedPlaces, useStoreSelector } from '@/store';
import { FONT_SIZES, useAppTheme } from '@/theme';
import type { Explained } from '@/types/outcome';
import { phrase } from '@/types/phrase';

import { glyphsOf } from './glyphs';
import { OPERATOR_GAP, sizeThatFits } from './measure';
import { Notation } from './Notation';

const SIZES = [FONT_SIZES.huge, FONT_SIZES.big, FONT_SIZES.title];
/** A long answer gives up the user's text size, and shrinks this far, before it scrolls. */
const LAST_SIZES = [FONT_SIZES.title, FONT_SIZES.lead, 18, FONT_SIZES.body];

interface Props {
  readonly answer: Explained;
  readonly largest?: number;
  readonly dense?: boolean;
}

export function AnswerLine({ answer, largest = FONT_SIZES.huge, dense }: Props): ReactElement {
  const theme = useAppTheme();
  const { toSpeechText } = useTranslator();
  const navigation = useNavigation();
  const places = useStoreSelector(fixedPlaces);
  const line = answerLine(answer, places);
  const glyphs = glyphsOf(line);
  const sizes = SIZES.map((size) => Math.min(size, largest));
  const width = useAvailableWidth();
  const fitting =
    sizeThatFits(glyphs, sizes, width, theme) ??
    sizeThatFits(glyphs, LAST_SIZES, width, theme.scaledUpTo(1));
  const points = fitting ?? theme.scaleFont('lead');
  const marginLeft = fitting && glyphs[0].kind === 'operator' ? -points * OPERATOR_GAP : 0;
  const button = (
    <LabelledPressable
      testID="answer-line"
      label={toSpeechText(line, phrase('meaning.open'))}
      onPress={() => navigation.navigate('Meaning', { number: shownAnswer(answer, places) })}
      style={[styles.answer, { marginLeft }]}
    >
      <Notation glyphs={glyphs} points={points} colour="accent" found />
    </LabelledPressable>
  );
  if (fitting) return button;
  return (
    <HorizontalScroller dense={dense} key={line}>
      {button}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  answer: { marginRight: 'auto', justifyContent: 'center' },
});
