/** A sum with its answer in figures, in words and at a glance. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccessibleGroup, Card, flexStyles, InWords } from '@/components/common';
import { AnswerLine } from '@/components/notation/AnswerLine';
import { typedGlyphs } from '@/components/notation/glyphs';
import { WrappedNotation } from '@/components/notation/Notation';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { AvailableWidthContext } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { asWorking } from '@/services/numbers';
import { answerSentence, shownAnswer, shownSum } from '@/services/questions';
import { otherFormOf, thumbnailFor } from '@/services/sums';
import { fixedPlaces, useStoreSelector } from '@/store';
import { useAppTheme } from '@/theme';
import type { Explained } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

const THUMBNAIL_WIDTH = 108;

export function AskedSum({ question }: { readonly question: SumQuestion }): ReactElement {
  return (
    <AccessibleGroup label={useTranslator().toSpeechText(shownSum(question))}>
      <WrappedNotation glyphs={typedGlyphs(question)} points={useAppTheme().scaleFont('lead')} />
    </AccessibleGroup>
  );
}

interface Props {
  readonly question: SumQuestion;
  readonly answer: Explained;
}

export function SumCard({ question, answer }: Props): ReactElement {
  const { scaleFont } = useAppTheme();
  const places = useStoreSelector(fixedPlaces);
  const shown = shownAnswer(answer, places);
  const solved = answer.kind === 'unknown';
  const thumbnail = solved ? undefined : thumbnailFor(shown);
  const otherForm = otherFormOf(answer, shown);
  return (
    <Card testID="answer-card" style={flexStyles.wrap}>
      <View style={[flexStyles.inWrap, { flexBasis: scaleFont('body') * 8 }]}>
        <AskedSum question={question} />
        <AnswerLine answer={answer} />
        <InWords value={solved ? answerSentence(question, answer, places) : shown} />
        {otherForm && <Sentence value={otherForm} colour="quiet" />}
      </View>
      {thumbnail && (
        <View style={{ width: THUMBNAIL_WIDTH }}>
          <AvailableWidthContext value={THUMBNAIL_WIDTH}>
            <Illustration picture={thumbnail} />
          </AvailableWidthContext>
        </View>
      )}
    </Card>
  );
}

export function CheckCard({ check, inFractions = false }: Explained): ReactElement | null {
  const { palette } = useAppTheme();
  if (!check) return null;
  return (
    <Card testID="check-line" style={flexStyles.row}>
      <CircleCheck size={26} color={palette.checkedIcon} />
      <View style={flexStyles.fill}>
        <Sentence value={phrase('workings.check', { sum: asWorking(check, inFractions) })} />
      </View>
    </Card>
  );
}
