/** The amounts to measure out, with the exact ones a tap away. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup, AppText, Collapsible } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { useTranslator } from '@/i18n';
import { listedAmounts } from '@/services/questions';
import { SPACE, useAppTheme } from '@/theme';
import type { NamedAmount } from '@/types/outcome';

function Rows({ rows }: { readonly rows: readonly NamedAmount[] }): ReactElement {
  const { toFigures, toSpeechText } = useTranslator();
  const ruled = { borderTopWidth: 1, borderColor: useAppTheme().palette.hairline };
  return (
    <View>
      {rows.map(({ name, amount }, at) => (
        <AccessibleGroup
          key={at}
          label={toSpeechText(name, amount)}
          style={[styles.row, at > 0 && ruled]}
        >
          <AppText>{toFigures(name)}</AppText>
          <Sentence value={amount} size="lead" bold silent />
        </AccessibleGroup>
      ))}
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
