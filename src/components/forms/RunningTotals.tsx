/** A list's totals, which change without redrawing the rows around them. */
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { AccessibleGroup, AppText, useOnScroll } from '@/components/common';
import { useTranslator } from '@/i18n';
import {
  type ListFieldSpec,
  onlyChangedRow,
  type Rows,
  runningTotalsFor,
  type TotalAt,
} from '@/services/forms';
import { repeated } from '@/services/numbers';
import { phrase } from '@/types/phrase';

/** For each row, the totals that it takes its own from. */
type Totals = readonly TotalAt[];

const TotalsContext = createContext<StoreApi<Totals>>(null as never);

interface Props extends PropsWithChildren {
  readonly list: ListFieldSpec;
  readonly rows: Rows;
  /** The most rows that can be seen together. */
  readonly inSight: number;
}

/**
 * A key in the first row changes every total. The row that is being changed is in sight, so totals
 * more than a screen below it are not, and they wait until the page scrolls or has more room.
 */
export function WithRunningTotals({ list, rows, inSight, children }: Props): ReactElement {
  const translator = useTranslator();
  const totalsOf = useMemo(() => runningTotalsFor(list, translator), [list, translator]);
  const totals = useMemo(() => repeated(totalsOf(rows), rows.length), [totalsOf, rows]);
  const [shown] = useState(() => createStore<Totals>(() => totals));
  const rowsBefore = useRef(rows);

  useLayoutEffect(() => {
    const last = (onlyChangedRow(rowsBefore.current, rows) ?? Infinity) + inSight;
    rowsBefore.current = rows;
    shown.setState((before) => rows.map((_, at) => (at <= last ? totals : before)[at]), true);
  }, [rows, totals, inSight, shown]);
  useOnScroll(() => shown.setState(totals, true));

  return <TotalsContext value={shown}>{children}</TotalsContext>;
}

interface TotalProps extends Pick<Props, 'list'>, Pick<ViewProps, 'style'> {
  readonly at: number;
}

export function TotalSoFar({ list, at, style }: TotalProps): ReactElement | null {
  const translator = useTranslator();
  const total = useStore(
    useContext(TotalsContext),
    useShallow((totals) => totals.at(at)?.(at))
  );
  if (!total || !list.runningTotal) return null;
  const soFar = phrase('list.soFar', { total: list.runningTotal.shown(total, translator) });
  return (
    <AccessibleGroup label={translator.toSpeechText(soFar)} style={[styles.group, style]}>
      <AppText size="small" colour="quiet" style={styles.total}>
        {translator.runs(soFar).map((run, place) =>
          typeof run === 'string' ? (
            run
          ) : (
            <AppText key={place} size="small" colour="quiet" bold>
              {translator.toFigures(run.value)}
            </AppText>
          )
        )}
      </AppText>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({ group: { maxWidth: '100%' }, total: { textAlign: 'right' } });
