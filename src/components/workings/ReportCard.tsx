/** The answer to a time, percent, tax or everyday question: a sentence first, then pictures. */
import { StackActions, useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/common/arrange';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { InWords } from '@/components/common/InWords';
import { Print } from '@/components/common/Print';
import { ReadButton } from '@/components/common/ReadButton';
import { Tap } from '@/components/common/Tap';
import { Voiced } from '@/components/common/Voiced';
import { Sentence } from '@/components/notation/Sentence';
import { Illustration } from '@/components/pictures/Illustration';
import { useRoom } from '@/hooks/useRoom';
import { useWording } from '@/i18n';
import { asDecimal, asWorking } from '@/services/numbers';
import { reportSentences } from '@/services/questions';
import { afterReceiving } from '@/services/typing';
import { useSumlightStore } from '@/store';
import { SPACE, TARGET, TYPE, useLook } from '@/theme';
import type { Explained, Report } from '@/types/working';

function Headlines({ report: { headlines, found } }: { readonly report: Report }): ReactElement {
  const look = useLook();
  const { write, say } = useWording();
  const navigation = useNavigation();
  const room = useRoom() - TARGET;
  const size = headlines.length > 1 ? TYPE.title : 28;
  const points = Math.max(TYPE.body, look.fitted(headlines.map(write).join(' '), size, room));
  const isNumber = typeof found === 'string';
  const lines = headlines.map((line, at) => (
    <Sentence key={at} value={line} points={points} strong tone="accent" silent={isNumber} />
  ));
  if (!isNumber) return <View style={styles.headlines}>{lines}</View>;
  return (
    <Tap
      label={say(...headlines, { key: 'meaning.open' })}
      onPress={() => navigation.navigate('Meaning', { number: found })}
      style={styles.headlines}
    >
      {lines}
    </Tap>
  );
}

function Receipt({ rows }: { readonly rows: NonNullable<Report['receipt']> }): ReactElement {
  const { write, say } = useWording();
  const { palette } = useLook();
  return (
    <View>
      {rows.map(({ label, amount }, at) => (
        <Voiced
          key={label.key}
          words={say(label, amount)}
          style={[
            arrange.wrap,
            styles.row,
            at === rows.length - 1 && [styles.total, { borderColor: palette.ink }],
          ]}
        >
          <Print style={arrange.shrink}>{write(label)}</Print>
          <Print strong style={styles.amount}>
            {write(amount)}
          </Print>
        </Voiced>
      ))}
    </View>
  );
}

interface Props {
  readonly answer: Explained;
  readonly report: Report;
}

export function ReportCard({ answer, report }: Props): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const { changePad, openTab } = useSumlightStore().getState();
  const { found, onward } = report;

  function sendToCalculator(result: string): void {
    changePad((pad) => afterReceiving(pad, { ...answer, result }));
    openTab('calculator');
    navigation.dispatch(StackActions.popTo('Tabs'));
  }

  return (
    <Card testID="answer-card">
      <View>
        <Sentence value={report.asked} />
        <View style={styles.top}>
          <Headlines report={report} />
          <ReadButton
            label={t('form.readAnswer')}
            script={({ say }) => say(...reportSentences(report))}
          />
        </View>
        {(typeof found === 'string' || 'minutes' in found) && <InWords value={found} />}
        {report.notes?.map((note) => (
          <Sentence key={note.key} value={note} />
        ))}
      </View>
      {report.receipt && <Receipt rows={report.receipt} />}
      {report.pictures.map((picture) => (
        <Illustration key={picture.kind} picture={picture} />
      ))}
      {onward && (
        <Button
          icon={Calculator}
          label={t('form.toCalculator', {
            number:
              answer.inFractions || !onward.includes('|')
                ? asWorking(onward, true)
                : asDecimal(onward),
          })}
          onPress={() => sendToCalculator(onward)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACE.tight },
  headlines: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  row: { paddingVertical: SPACE.hair, rowGap: 0 },
  total: { borderTopWidth: 2 },
  amount: { marginLeft: 'auto', flexShrink: 1 },
});
