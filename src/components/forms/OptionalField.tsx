/** A field that may stay blank, or that waits behind its button. */
import { type ReactElement, useContext, useMemo } from 'react';
import { View } from 'react-native';

import { UndoSnackbar } from '@/components/common';
import { RowAroundContext, useFieldLabel, useRowAround } from '@/hooks/useFieldLabel';
import { FieldOrderContext, useFieldFocus } from '@/hooks/useKeypadDock';
import type { FormField } from '@/hooks/useQuestionForm';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useUndo } from '@/hooks/useUndo';
import { useTranslator } from '@/i18n';
import { CLOSED, isBlank, type OptionalFieldSpec } from '@/services/forms';

import { LoneField } from './FieldGrid';
import type { WithErrorRef } from './fieldParts';
import { RowButton, RowHeading } from './rowControls';

export function OptionalField(field: FormField<OptionalFieldSpec> & WithErrorRef): ReactElement {
  const { spec, input, onChange } = field;
  const { inner, addLabel } = spec;
  const { t } = useTranslator();
  const order = useContext(FieldOrderContext);
  const { focusWhenAdded } = useFieldFocus().getState();
  const label = t(spec.label);
  const name = useFieldLabel(label).spoken;
  const row = useRowAround();
  const around = useMemo(() => ({ name, label, addRow: row?.addRow }), [name, label, row]);
  const undo = useUndo(onChange);
  const remove = useStableCallback(() => {
    onChange(CLOSED);
    if (!isBlank(inner, input)) undo.offer(input, 'common.rowRemoved');
  });

  function open(): void {
    undo.dismiss();
    focusWhenAdded(order);
    onChange(inner.blank);
  }

  if (!addLabel) return <LoneField {...field} spec={inner} />;
  return input === CLOSED ? (
    <>
      <UndoSnackbar undo={undo} />
      <RowButton
        label={t(addLabel)}
        aria-label={row ? `${t(addLabel)}: ${row.name}` : t(addLabel)}
        onPress={open}
      />
    </>
  ) : (
    <View>
      <RowHeading name={label} spokenName={name} onRemove={remove} />
      <RowAroundContext value={around}>
        <LoneField {...field} spec={inner} />
      </RowAroundContext>
    </View>
  );
}
