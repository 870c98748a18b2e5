/** A sum with its answer in figures, in words and at a glance. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Card } from '@/components/common/Card';
import { InWords } from '@/components/common/InWords';
import { Voiced } from '@/components/common/Voiced';
import { AnswerLine } from '@/components/notation/AnswerLine';
import { typedGlyphs } from '@/components/notation/glyphs';
import { WrappedNotation } from '@/components/notation/Notation';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { RoomScope } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import { asWorking } from '@/services/numbers';
import { answerLine, answerSentence, shownAnswer, shownSum } from '@/services/questions';
import { glanceAt, otherFormOf } from '@/services/sums';
import { fixedPlaces, useSumlight } from '@/store';
import { TYPE, useLook } from '@/theme';
import type { SumQuestion } from '@/types/question';
import type { Explained } from '@/types/working';

const GLANCE_WIDTH = 108;

export function AskedSum({ question }: { readonly question: SumQuestion }): ReactElement {
  return (
    <Voiced words={useWording().say(shownSum(question))}>
      <WrappedNotation glyphs={typedGlyphs(question)} points={useLook().sized(TYPE.lead)} />
    </Voiced>
  );
}

interface Props {
  readonly question: SumQuestion;
  readonly answer: Explained;
}

export function SumCard({ question, answer }: Props): ReactElement {
  const { sized } = useLook();
  const places = useSumlight(fixedPlaces);
  const shown = shownAnswer(answer, places);
  const solved = answer.kind === 'unknown';
  const glance = solved ? undefined : glanceAt(shown);
  const otherForm = otherFormOf(answer, shown);
  return (
    <Card testID="answer-card" style={arrange.wrap}>
      <View style={[arrange.inWrap, { flexBasis: sized(TYPE.body) * 8 }]}>
        <AskedSum question={question} />
        <AnswerLine line={answerLine(answer, places)} />
        <InWords value={solved ? answerSentence(question, answer, places) : shown} />
        {otherForm && <Sentence value={otherForm} tone="quiet" />}
      </View>
      {glance && (
        <View style={{ width: GLANCE_WIDTH }}>
          <RoomScope value={GLANCE_WIDTH}>
            <Illustration picture={glance} />
          </RoomScope>
        </View>
      )}
    </Card>
  );
}

export function CheckCard({
  answer: { check, inFractions = false },
}: Pick<Props, 'answer'>): ReactElement | null {
  const { palette } = useLook();
  if (!check) return null;
  return (
    <Card testID="check-line" style={arrange.row}>
      <CircleCheck size={26} color={palette.becameEdge} />
      <View style={arrange.fill}>
        <Sentence
          value={{ key: 'workings.check', values: { sum: asWorking(check, inFractions) } }}
        />
      </View>
    </Card>
  );
}
