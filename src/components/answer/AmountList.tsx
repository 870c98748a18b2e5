/** The amounts to measure out, with the exact ones a tap away. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup, AppText, BelowFold, Collapsible } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useRowsInSight } from '@/hooks/useRowsInSight';
import { useTranslator } from '@/i18n';
import { listedAmounts } from '@/services/questions';
import { SPACE, useAppTheme } from '@/theme';
import type { NamedAmount } from '@/types/outcome';

const LEAST_ROW_HEIGHT = 66;
/** The question and the headline take the room of this many. */
const ROWS_ABOVE = 1;

function Row({ name, amount, ruled }: NamedAmount & { readonly ruled: boolean }): ReactElement {
  const { toFigures, toSpeechText } = useTranslator();
  const rule = { borderTopWidth: 1, borderColor: useAppTheme().palette.hairline };
  return (
    <AccessibleGroup label={toSpeechText(name, amount)} style={[styles.row, ruled && rule]}>
      <AppText>{toFigures(name)}</AppText>
      <Sentence value={amount} size="lead" bold silent />
    </AccessibleGroup>
  );
}

function Rows({ rows }: { readonly rows: readonly NamedAmount[] }): ReactElement {
  return (
    <View>
      <BelowFold inSight={useRowsInSight(LEAST_ROW_HEIGHT) - ROWS_ABOVE}>
        {rows.map((row, at) => (
          <Row key={at} {...row} ruled={at > 0} />
        ))}
      </BelowFold>
    </View>
  );
}

export function AmountList({
  amounts,
}: {
  readonly amounts: readonly NamedAmount[];
}): ReactElement {
  const { t } = useTranslator();
  const listed = listedAmounts(amounts);
  const unrounded = amounts.flatMap(({ name, exact }) => (exact ? { name, amount: exact } : []));
  return (
    <>
      {listed.length > 0 && <Rows rows={listed} />}
      {unrounded.length > 0 && (
        <Collapsible label={t('measure.exactly')}>
          <Rows rows={unrounded} />
        </Collapsible>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.tight } });
