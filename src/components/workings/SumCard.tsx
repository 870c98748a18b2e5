/** A sum with its answer in figures, in words and at a glance. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextFormChip, SumFormChips } from '@/components/answer/FormChips';
import { MeaningButton } from '@/components/answer/MeaningButton';
import { AccessibleGroup, Card, flexStyles, InWords } from '@/components/common';
import { AnswerLine } from '@/components/notation/AnswerLine';
import { typedGlyphs } from '@/components/notation/glyphs';
import { rowWidth } from '@/components/notation/measure';
import { NotationLabel } from '@/components/notation/Notation';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { useFirstOnOneLine } from '@/hooks/useFirstThatFits';
import { AvailableWidthContext, useAvailableWidth } from '@/hooks/useLayout';
import type { AnsweredSum } from '@/hooks/useShownAnswer';
import { useTranslator } from '@/i18n';
import { asWorking } from '@/services/numbers';
import { answerSentence, shownSum } from '@/services/questions';
import { thumbnailFor } from '@/services/sums';
import { FONT_SIZES, SPACE, useAppTheme } from '@/theme';
import type { Explained } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

const THUMBNAIL_WIDTH = 108;

export function AskedSum({ question }: { readonly question: SumQuestion }): ReactElement {
  return (
    <AccessibleGroup label={useTranslator().toSpeechText(shownSum(question))} style={styles.asked}>
      <NotationLabel
        glyphs={typedGlyphs(question)}
        points={useAppTheme().scaleFont('lead')}
        wrapAt={useAvailableWidth()}
      />
    </AccessibleGroup>
  );
}

interface Props {
  readonly shown: AnsweredSum;
  /** Leaves out the answer's details. */
  readonly brief?: boolean;
}

export function AnswerDetails({ shown }: Pick<Props, 'shown'>): ReactElement {
  const theme = useAppTheme();
  const { question, answer, value } = shown;
  const solved = answer.kind === 'unknown';
  const thumbnail = !solved && typeof value === 'string' && thumbnailFor(value);
  return (
    <>
      <SumFormChips shown={shown} />
      <View style={flexStyles.wrap}>
        <View style={[flexStyles.inWrap, { flexBasis: theme.scaleFont('body') * 11 }]}>
          <View style={[flexStyles.wrap, styles.words]}>
            <View style={flexStyles.inWrap}>
              <InWords value={solved ? answerSentence(question, answer, shown) : value} />
            </View>
            <MeaningButton number={shown.exact} />
          </View>
        </View>
        {thumbnail && (
          <View style={{ width: THUMBNAIL_WIDTH }}>
            <AvailableWidthContext value={THUMBNAIL_WIDTH}>
              <Illustration picture={thumbnail} />
            </AvailableWidthContext>
          </View>
        )}
      </View>
    </>
  );
}

export function SumCard({ shown, brief }: Props): ReactElement {
  const theme = useAppTheme();
  const { question, answer, value } = shown;
  const solved = answer.kind === 'unknown';
  // Only "= 25" reads on from its sum. "? = 2" and "3, with 2 left over" start a line.
  const readsOn = !solved && typeof value === 'string';
  const beside = readsOn ? rowWidth(typedGlyphs(question), theme.scaleFont('lead'), theme) : 0;
  const offersForm = Boolean(brief) && shown.forms.length > 1;
  const [iconOnly, { rowProps, childRef }] = useFirstOnOneLine([false, true], shown);
  const line = (
    <AnswerLine
      shown={shown}
      largest={offersForm ? FONT_SIZES.headline : FONT_SIZES.big}
      beside={beside}
    />
  );
  return (
    <Card testID="answer-card" style={styles.card}>
      <View
        style={[flexStyles.wrap, styles.close, !readsOn && !offersForm && styles.stacked]}
        {...(offersForm && rowProps)}
      >
        <AskedSum question={question} />
        {readsOn && line}
        {offersForm && (
          <View ref={childRef} collapsable={false} style={styles.corner}>
            <NextFormChip shown={shown} iconOnly={iconOnly} />
          </View>
        )}
      </View>
      {!readsOn && <View style={styles.under}>{line}</View>}
      {!brief && <AnswerDetails shown={shown} />}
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

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 6, gap: SPACE.hair },
  asked: { maxWidth: '100%', paddingVertical: SPACE.hair },
  close: { rowGap: 0 },
  stacked: { paddingTop: SPACE.hair },
  under: { marginTop: -SPACE.hair },
  corner: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginLeft: 'auto',
    marginRight: -SPACE.tight,
    paddingTop: SPACE.hair,
  },
  words: { rowGap: SPACE.hair },
});
