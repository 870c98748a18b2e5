/** One row of a list, with the total so far and the button that removes it. */
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { flexStyles } from '@/components/common';
import { Sentence } from '@/components/notation/Sentence';
import { type RowAround, RowAroundContext } from '@/hooks/useFieldLabel';
import type { RowActions } from '@/hooks/useListRows';
import type { FormField } from '@/hooks/useQuestionForm';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslator } from '@/i18n';
import { hasOneBox, type ListFieldSpec, rowName } from '@/services/forms';
import { parseRational } from '@/services/numbers';
import { SPACE, useAppTheme } from '@/theme';
import { phrase } from '@/types/phrase';

import { InOrder, LoneField } from './FieldGrid';
import type { WithErrorRef } from './fieldParts';
import { RemoveButton, RowHeading } from './rowControls';

/** The least width of a box, and of the total beside it. */
const CELL_EMS = 5;
/** The edge of a box, which the button beside it lacks. */
const BOX_EDGE = 3;
const NO_INPUTS = {};

/** A new total does not redraw the boxes. */
const RowBoxes = memo(LoneField);

interface Props
  extends
    Pick<FormField, 'input' | 'error' | 'onSubmit'>,
    Pick<RowAround, 'offersLastAnswer' | 'addRow'>,
    Pick<RowActions, 'change' | 'remove'>,
    WithErrorRef {
  readonly list: ListFieldSpec;
  readonly at: number;
  readonly isOnly: boolean;
  /** In plain form. */
  readonly soFar?: string;
}

export const ListRow = memo(function ListRow(props: Props): ReactElement {
  const { list, at, isOnly, soFar, offersLastAnswer, addRow, change, remove, ...field } = props;
  const translator = useTranslator();
  const { scaleFont, palette } = useAppTheme();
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

  const total = soFar && list.runningTotal?.shown(parseRational(soFar), translator);
  const totalSoFar = total ? (
    <Sentence value={phrase('list.soFar', { total })} size="small" colour="quiet" />
  ) : null;
  const boxes = (
    <InOrder at={at}>
      <RowAroundContext value={around}>
        <RowBoxes {...field} name={name} spec={list.row} inputs={NO_INPUTS} onChange={onChange} />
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
          {totalSoFar}
        </RowHeading>
        {boxes}
      </View>
    );
  }
  // A message needs the full width.
  const hasTotal = list.runningTotal && !field.error;
  const cell = [flexStyles.inWrap, { flexBasis: CELL_EMS * scaleFont('lead') }];
  return (
    <View testID="list-row" style={flexStyles.columns}>
      <View style={[flexStyles.fill, flexStyles.grid, styles.close]}>
        <View style={cell}>{boxes}</View>
        {hasTotal && <View style={[cell, totalSoFar && styles.total]}>{totalSoFar}</View>}
      </View>
      <View style={styles.remove}>
        <RemoveButton name={name} onRemove={onRemove} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, marginTop: SPACE.hair },
  close: { rowGap: 0 },
  total: { alignItems: 'flex-end', paddingVertical: SPACE.base },
  remove: { paddingTop: BOX_EDGE },
});
