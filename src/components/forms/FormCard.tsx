/** The one form. Each question describes its fields as data, and this lays them out. */
import { type ComponentType, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { flexStyles } from '@/components/common/flexStyles';
import { InlineMessage } from '@/components/common/InlineMessage';
import { Toggle } from '@/components/common/Toggle';
import { MendButton } from '@/components/notation/MendButton';
import { useAvailableWidth } from '@/hooks/useLayout';
import type { QuestionForm } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import { type FieldKind, type FieldSpec, FORMS } from '@/services/typing';
import { FONT_SIZES, MIN_TAP_SIZE, SPACE, useAppTheme } from '@/theme';

import { DurationField } from './DurationField';
import type { FormFieldProps } from './fieldProps';
import { NumberField } from './NumberField';
import { Shortcuts } from './Shortcuts';
import { TimeField } from './TimeField';

function SwitchField({ field, form }: FormFieldProps): ReactElement {
  const { t } = useTranslator();
  return (
    <Toggle
      label={t(field.label)}
      on={form.inputOf(field) === true}
      onChange={(on) => form.enter({ [field.label]: on })}
    />
  );
}

/** These take a row to themselves. */
const WIDE_FIELDS: Partial<Record<FieldKind, ComponentType<FormFieldProps>>> = {
  switch: SwitchField,
  length: DurationField,
  break: DurationField,
  lengths: DurationField,
};

function NarrowField({ field, form }: FormFieldProps): ReactElement {
  const { toInputText } = useTranslator();
  const fault = form.fieldErrors[field.name];
  const Input = field.kind === 'time' ? TimeField : NumberField;
  return (
    <View style={flexStyles.stack} testID={`field-${field.name}`}>
      <Input field={field} form={form} />
      {fault && (
        <InlineMessage message={fault.refusal}>
          {(fault.mends as string[]).map((reading) => (
            <MendButton
              key={reading}
              value={reading}
              onPress={() => form.enter({ [field.label]: toInputText(reading) })}
            />
          ))}
        </InlineMessage>
      )}
    </View>
  );
}

function Fields({ form }: { readonly form: QuestionForm }): ReactElement[] {
  const { t, toFigures } = useTranslator();
  const { estimateTextWidth, scaleFont } = useAppTheme();
  const half = (useAvailableWidth() - SPACE.tight) / 2;

  /** A message needs the full width, so a field that has one stands alone. */
  function fitsHalf({ name, kind, label }: FieldSpec): boolean {
    const content = estimateTextWidth(
      kind === 'time' ? toFigures({ time: '10:00' }) : '0000.00',
      scaleFont(FONT_SIZES.lead)
    );
    const box = content + SPACE.base + (kind === 'time' ? MIN_TAP_SIZE : 0);
    return (
      !form.fieldErrors[name] &&
      Math.max(box, estimateTextWidth(t(label), scaleFont(FONT_SIZES.small))) <= half
    );
  }

  const rows: FieldSpec[][] = [];
  for (const field of FORMS[form.mode]) {
    const last = rows[rows.length - 1];
    if (last?.length === 1 && !WIDE_FIELDS[last[0].kind] && !WIDE_FIELDS[field.kind])
      last.push(field);
    else rows.push([field]);
  }

  return rows.map((row) => {
    const Wide = WIDE_FIELDS[row[0].kind];
    if (Wide) return <Wide key={row[0].label} field={row[0]} form={form} />;
    const style = row.every(fitsHalf) ? styles.half : styles.full;
    return (
      <Fragment key={row[0].label}>
        <View style={styles.row}>
          {row.map((field) => (
            <View key={field.label} style={style}>
              <NarrowField field={field} form={form} />
            </View>
          ))}
        </View>
        {row.map((field) => (
          <Shortcuts key={field.label} field={field} form={form} />
        ))}
      </Fragment>
    );
  });
}

export function FormCard({
  form,
  children,
}: {
  readonly form: QuestionForm;
  readonly children?: ReactNode;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <Card>
      {children}
      <Fields form={form} />
      <Button kind="filled" label={t('form.workItOut')} onPress={() => form.submit()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  half: { flex: 1 },
  full: { width: '100%' },
});
