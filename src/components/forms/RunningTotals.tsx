/** A list's totals, which change without redrawing the rows around them. */
import {
  createContext,
  memo,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useMemo,
} from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { AppText } from '@/components/common';
import { useTranslator } from '@/i18n';
import { type ListFieldSpec, type Rows, runningTotalsFor } from '@/services/forms';
import type { Rational } from '@/services/numbers';
import { phrase } from '@/types/phrase';

const TotalsContext = createContext<readonly (Rational | undefined)[]>([]);

interface Props extends PropsWithChildren {
  readonly list: ListFieldSpec;
  readonly rows: Rows;
}

export function WithRunningTotals({ list, rows, children }: Props): ReactElement {
  const translator = useTranslator();
  const totalsOf = useMemo(() => runningTotalsFor(list, translator), [list, translator]);
  const totals = useMemo(() => totalsOf(rows), [totalsOf, rows]);
  return <TotalsContext value={totals}>{children}</TotalsContext>;
}

type TotalProps = Pick<Props, 'list'> & Pick<TextProps, 'style'>;

// A key in the first row changes 49 of these, so each is one text and no more.
const Total = memo(function Total(props: TotalProps & Rational): ReactElement {
  const { list, style, ...sum } = props;
  const translator = useTranslator();
  const soFar = phrase('list.soFar', { total: list.runningTotal!.shown(sum, translator) });
  return (
    <AppText size="small" colour="quiet" style={[styles.total, style]}>
      {translator.runs(soFar).map((run, at) =>
        typeof run === 'string' ? (
          run
        ) : (
          <AppText key={at} size="small" colour="quiet" bold>
            {translator.toFigures(run.value)}
          </AppText>
        )
      )}
    </AppText>
  );
});

export function TotalSoFar({
  at,
  ...rest
}: TotalProps & { readonly at: number }): ReactElement | undefined {
  const total = useContext(TotalsContext)[at];
  return total && <Total {...rest} {...total} />;
}

const styles = StyleSheet.create({ total: { textAlign: 'right', maxWidth: '100%' } });
