/** The one list: its rows, the buttons under them, and Undo where the change was made. */
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BelowFold,
  Button,
  FieldLabel,
  flexStyles,
  InlineMessage,
  UndoSnackbar,
  useScrollIntoView,
} from '@/components/common';
import { RefusalMessage } from '@/components/notation/RefusalMessage';
import { useListRows } from '@/hooks/useListRows';
import type { FormField } from '@/hooks/useQuestionForm';
import { useRowsInSight } from '@/hooks/useRowsInSight';
import { useSavedList } from '@/hooks/useSavedList';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslator } from '@/i18n';
import { errorAt, hasOneBox, isBlank, type ListFieldSpec } from '@/services/forms';
import { LIMITS } from '@/services/numbers';
import { phrase } from '@/types/phrase';

import type { WithErrorRef } from './fieldParts';
import { ListRow } from './ListRow';
import { RowButton } from './rowControls';
import { WithRunningTotals } from './RunningTotals';

/** The least heights of a row with its gap. */
const ROW_HEIGHTS = { oneBox: 62, withHeading: 138 };
/** As a form opens, what stands above its list takes the room of this many. */
const ROWS_ABOVE = 2;

function InView({ reason, children }: PropsWithChildren<{ reason: unknown }>): ReactElement {
  return (
    <View ref={useScrollIntoView(reason)} collapsable={false}>
      {children}
    </View>
  );
}

export function ListField(field: FormField<ListFieldSpec> & WithErrorRef): ReactElement {
  const { spec, input: rows, error, errorRef, onChange } = field;
  const translator = useTranslator();
  const { t } = translator;
  const { add, repeatLast, change, remove, startAfresh, undo, tooMany } = useListRows(field);
  const isOld = useSavedList(field);
  const submit = useStableCallback(field.onSubmit);
  const inSight = useRowsInSight(ROW_HEIGHTS[hasOneBox(spec) ? 'oneBox' : 'withHeading']);

  const atOnce = error ? rows.length : Math.max(spec.blank.length, inSight - ROWS_ABOVE);
  const blanks = rows.map((input) => isBlank(spec.row, input));
  const last = rows.length - 1;
  const nextAdds = spec.nextAddsRow && !blanks[last] && rows.length < LIMITS.listRows;
  const undoAt = (at: number): ReactElement | false =>
    undo.last?.at === at && (
      <InView reason={undo.last}>
        <UndoSnackbar undo={undo} />
      </InView>
    );

  return (
    <WithRunningTotals list={spec} rows={rows} inSight={inSight}>
      {isOld && (
        <InlineMessage message={phrase('list.fromBefore')}>
          <Button
            icon={Eraser}
            label={t('list.startAfresh')}
            onPress={startAfresh}
            style={flexStyles.fullWidth}
          />
        </InlineMessage>
      )}
      {hasOneBox(spec) && <FieldLabel>{t(spec.label)}</FieldLabel>}
      {undoAt(0)}
      <BelowFold inSight={atOnce}>
        {rows.map((input, at) => (
          <Fragment key={at}>
            <ListRow
              list={spec}
              at={at}
              input={input}
              isOnly={last === 0}
              offersLastAnswer={at === blanks.indexOf(true)}
              addRow={at === last && nextAdds ? add : undefined}
              change={change}
              remove={remove}
              onSubmit={submit}
              {...(error?.within?.at === at && { error: errorAt(error, at), errorRef })}
            />
            {tooMany?.at === at && (
              <InView reason={tooMany}>
                <InlineMessage message={tooMany.message} />
              </InView>
            )}
            {undoAt(at + 1)}
          </Fragment>
        ))}
      </BelowFold>
      {error && !error.within && (
        <View ref={errorRef} collapsable={false}>
          <RefusalMessage error={error} onMend={onChange} />
        </View>
      )}
      <View style={[flexStyles.wrap, flexStyles.spread, styles.close]}>
        <RowButton label={t(spec.addLabel)} onPress={add} />
        {spec.repeatLabel && blanks.includes(false) && (
          <RowButton icon={CopyPlus} label={t(spec.repeatLabel)} onPress={repeatLast} />
        )}
        {!isOld && last > 0 && blanks.includes(false) && (
          <RowButton icon={Eraser} label={t('list.startAfresh')} onPress={startAfresh} />
        )}
      </View>
    </WithRunningTotals>
  );
}

const styles = StyleSheet.create({ close: { rowGap: 0 } });
