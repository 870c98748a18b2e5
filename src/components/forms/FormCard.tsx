/** The one form. Each question describes its fields as data, and this lays them out. */
import { type ComponentType, createElement, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { flexStyles } from '@/components/common/flexStyles';
import { useScrollIntoView } from '@/components/common/ScrollArea';
import { Toggle } from '@/components/common/Toggle';
import type { FormField, QuestionForm } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { SwitchFieldSpec } from '@/services/forms';
import type { QuestionField } from '@/services/questions';
import { FONT_SIZES, useAppTheme } from '@/theme';

import { ClarificationDialog } from './ClarificationDialog';
import { DurationField } from './DurationField';
import { NumberField } from './NumberField';
import { Shortcuts } from './Shortcuts';
import { TimeField } from './TimeField';

function SwitchField({ spec, input, onChange }: FormField<SwitchFieldSpec>): ReactElement {
  return <Toggle label={useTranslator().t(spec.label)} on={input} onChange={onChange} />;
}

interface FieldParts<Field> {
  readonly Input: ComponentType<Field>;
  /** Stands under the field's row, at its full width. */
  readonly Below?: ComponentType<Field>;
  /** For a field that can share its row: the least width of its box, in ems. */
  readonly ems?: (uses24Hours: boolean) => number;
}

const FIELD_PARTS: {
  readonly [Spec in QuestionField as Spec['kind']]: FieldParts<FormField<Spec>>;
} = {
  number: { Input: NumberField, Below: Shortcuts, ems: () => 5.5 },
  time: { Input: TimeField, ems: (uses24Hours) => (uses24Hours ? 6.2 : 8.2) },
  switch: { Input: SwitchField },
  duration: { Input: DurationField },
};

const partsOf = ({ spec }: FormField): FieldParts<FormField> =>
  FIELD_PARTS[spec.kind] as FieldParts<FormField>;

interface RowProps extends Pick<QuestionForm, 'fields'> {
  readonly ref?: Ref<View>;
}

function FieldRow({ fields, ref }: RowProps): ReactElement {
  const { t, uses24Hours } = useTranslator();
  const { scaleFont } = useAppTheme();
  // Both get the wider one's basis, so they stay equal. A label's letter is about 0.42 of these ems.
  const ems = fields.flatMap((field) => [partsOf(field).ems?.(uses24Hours) ?? 0, 0.42 * t(field.spec.label).length]);
  // A message needs the full width.
  const flexBasis = fields.some(({ error }) => error) ? '100%' : Math.max(...ems) * scaleFont(FONT_SIZES.lead);
  return (
    <>
      <View ref={ref} style={[flexStyles.wrap, styles.row]}>
        {fields.map((field) => (
          <View key={field.spec.label} testID={`field-${field.name}`} style={[flexStyles.stack, flexStyles.inWrap, { flexBasis }]}>
            {createElement(partsOf(field).Input, field)}
          </View>
        ))}
      </View>
      {fields.map((field) => {
        const { Below } = partsOf(field);
        return Below && <Below key={field.name} {...field} />;
      })}
    </>
  );
}

interface Props {
  readonly form: QuestionForm;
  readonly children?: ReactNode;
}

export function FormCard({ form, children }: Props): ReactElement {
  const rows: FormField[][] = [];
  for (const field of form.fields) {
    const last = rows.at(-1);
    if (last?.length === 1 && partsOf(last[0]).ems && partsOf(field).ems) last.push(field);
    else rows.push([field]);
  }
  // The first message comes into view with its field. One far down a list does that by itself.
  const first = form.fields.find(({ error }) => error);
  const firstRef = useScrollIntoView(!first?.error?.row && first?.error);
  return (
    <Card>
      {children}
      {rows.map((row) => (
        <FieldRow key={row[0].spec.label} ref={first && row.includes(first) ? firstRef : null} fields={row} />
      ))}
      <Button kind="filled" label={useTranslator().t('form.workItOut')} onPress={form.submit} />
      {form.clarification && <ClarificationDialog {...form.clarification} onChoose={form.clarify} />}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
