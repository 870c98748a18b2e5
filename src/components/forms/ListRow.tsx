/** One row of a list, with the total so far and the button that removes it. */
import { memo, type ReactElement, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { flexStyles } from '@/components/common';
import { type RowAround, RowAroundContext } from '@/hooks/useFieldLabel';
import type { RowActions } from '@/hooks/useListRows';
import type { FormField } from '@/hooks/useQuestionForm';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslator } from '@/i18n';
import { hasOneBox, type ListFieldSpec, rowName } from '@/services/forms';
import { SPACE, useAppTheme } from '@/theme';

import { InOrder, LoneField } from './FieldGrid';
import type { WithErrorRef } from './fieldParts';
import { RemoveButton, RowHeading } from './rowControls';
import { TotalSoFar } from './RunningTotals';

/** The least width of a box, and of the total beside it. */
const BOX_EMS = 5.8;
const TOTAL_EMS = 4.4;
/** What a box needs beside its figures, for its padding and a currency sign. */
const SIGN_EMS = 2.6;
/** The edge of a box, which the button beside it lacks. */
const BOX_EDGE = 3;
const NO_INPUTS = {};

interface Props
  extends
    Pick<FormField, 'input' | 'error' | 'onSubmit'>,
    Pick<RowAround, 'offersLastAnswer' | 'addRow'>,
    Pick<RowActions, 'change' | 'remove'>,
    WithErrorRef {
  readonly list: ListFieldSpec;
  readonly at: number;
  readonly isOnly: boolean;
}

function Row(props: Props): ReactElement {
  const { list, at, isOnly, offersLastAnswer, addRow, change, remove, ...field } = props;
  const translator = useTranslator();
  const { scaleFont, estimateTextWidth, palette } = useAppTheme();
  const name = translator.toFigures(rowName(list, at, isOnly));
  const label = translator.t(list.row.label);
  const narrow = hasOneBox(list);
  const around = useMemo(
    () => ({ name, label, narrow, offersLastAnswer, addRow }),
    [name, label, narrow, offersLastAnswer, addRow]
  );
  const onChange = useStableCallback((input: unknown) => change(at, input));
  const removeRow = useStableCallback(() => remove(at));
  const onRemove = isOnly ? undefined : removeRow;

  const boxes = (
    <InOrder at={at}>
      <RowAroundContext value={around}>
        <LoneField {...field} name={name} spec={list.row} inputs={NO_INPUTS} onChange={onChange} />
      </RowAroundContext>
    </InOrder>
  );

  if (!narrow) {
    return (
      <View
        testID="list-row"
        style={[
          isOnly && flexStyles.closeStack,
          at > 0 && [styles.ruled, { borderColor: palette.hairline }],
        ]}
      >
        <RowHeading name={name} onRemove={onRemove}>
          <TotalSoFar list={list} at={at} />
        </RowHeading>
        {boxes}
      </View>
    );
  }
  // A message needs the full width.
  const hasTotal = list.runningTotal && !field.error;
  const em = scaleFont('lead');
  // A long number stays whole, and sends its total to the next line.
  const typed = estimateTextWidth(list.row.textsOf(field.input).join(''), em) + SIGN_EMS * em;
  const boxCell = [flexStyles.inWrap, { flexBasis: Math.max(BOX_EMS * em, typed) }];
  const totalCell = [flexStyles.inWrap, { flexBasis: TOTAL_EMS * em }];
  return (
    <View testID="list-row" style={[flexStyles.columns, onRemove && styles.toEdge]}>
      <View style={[flexStyles.fill, flexStyles.grid, styles.close]}>
        <View style={boxCell}>{boxes}</View>
        {hasTotal && (
          <View style={totalCell}>
            <TotalSoFar list={list} at={at} style={styles.total} />
          </View>
        )}
      </View>
      <View style={styles.remove}>
        <RemoveButton name={name} onRemove={onRemove} />
      </View>
    </View>
  );
}

export const ListRow = memo(function ListRow(props: Props): ReactElement {
  return (
    <View style={styles.apart}>
      <Row {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  // A phone lays out and paints only the row that has changed. A browser has to be told that it may.
  apart: Platform.select<object>({
    web: {
      display: 'block',
      contain: 'paint',
      // That clips, so it takes in the remove button and the focus rings.
      paddingHorizontal: SPACE.base,
      marginHorizontal: -SPACE.base,
      paddingVertical: SPACE.hair,
      marginVertical: -SPACE.hair,
    },
    default: {},
  }),
  ruled: { borderTopWidth: 1, marginTop: SPACE.hair },
  close: { rowGap: 0 },
  total: { paddingVertical: SPACE.base },
  toEdge: { marginRight: -SPACE.snug },
  remove: { paddingTop: BOX_EDGE },
});
