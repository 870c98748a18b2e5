/** Lays fields out, two to a row where both can share one. */
import { Fragment, type PropsWithChildren, type ReactElement, type Ref, useContext } from 'react';
import { View } from 'react-native';

import { flexStyles } from '@/components/common';
import { FieldOrderContext } from '@/hooks/useKeypadDock';
import type { FormField } from '@/hooks/useQuestionForm';
import { useTranslator } from '@/i18n';
import type { OptionalFieldSpec } from '@/services/forms';
import { orderWithin } from '@/store/fieldFocus';
import { useAppTheme } from '@/theme';

import { type FieldParts, type PartsByKind, useFieldParts, type WithErrorRef } from './fieldParts';

type GridField = Pick<FormField, 'name' | 'spec' | 'error'>;

/** Gives the boxes inside it their turn for the keypad's "next". */
export function InOrder({ at, children }: PropsWithChildren<{ at: number }>): ReactElement {
  const order = orderWithin(useContext(FieldOrderContext), at);
  return <FieldOrderContext value={order}>{children}</FieldOrderContext>;
}

/** An optional field with no button is drawn as the field inside it. */
function drawnKind(spec: GridField['spec']): string {
  const { inner, addLabel } = spec as Partial<OptionalFieldSpec>;
  return inner && !addLabel ? inner.kind : spec.kind;
}

/** A signed box takes any answer whole, and in half a row its last digits would be hidden. */
const canShareRow = ({ spec }: GridField, parts: PartsByKind): boolean =>
  Boolean(parts[drawnKind(spec)].ems) && !('use' in spec && spec.use === 'signed');

function groupIntoRows<Field extends GridField>(
  fields: readonly Field[],
  parts: PartsByKind
): Field[][] {
  const rows: Field[][] = [];
  for (const field of fields) {
    const last = rows.at(-1);
    if (last?.length === 1 && canShareRow(last[0], parts) && canShareRow(field, parts))
      last.push(field);
    else rows.push([field]);
  }
  return rows;
}

interface Props<Field> extends WithErrorRef {
  readonly fields: readonly Field[];
  readonly renderPart: (
    field: Field,
    Part: FieldParts['Input'],
    errorRef?: Ref<View>
  ) => ReactElement;
}

interface RowProps<Field> extends Props<Field> {
  /** The place of its first field among all. */
  readonly order: number;
}

function FieldRow<Field extends GridField>(props: RowProps<Field>): ReactElement {
  const { fields, order, errorRef, renderPart } = props;
  const translator = useTranslator();
  const { scaleFont } = useAppTheme();
  const parts = useFieldParts();
  // Both get the wider one's basis, so they stay equal. A label's letter is about 0.42 of these ems.
  const ems = fields.flatMap(({ spec }) => [
    parts[drawnKind(spec)].ems?.(translator) ?? 0,
    0.42 * translator.t(spec.label).length,
  ]);
  const firstWrong = fields.find(({ error }) => error);
  return (
    <>
      <View style={flexStyles.grid}>
        {fields.map((field, at) => {
          const { Input, holdsFields, extraEms = 0 } = parts[field.spec.kind];
          // A message needs the full width.
          const flexBasis = firstWrong ? '100%' : (Math.max(...ems) + extraEms) * scaleFont('lead');
          const ref = field === firstWrong ? errorRef : null;
          return (
            <View
              key={field.spec.label}
              ref={holdsFields ? null : ref}
              testID={`field-${field.name}`}
              style={[flexStyles.stack, flexStyles.inWrap, { flexBasis }]}
            >
              <InOrder at={order + at}>{renderPart(field, Input, ref)}</InOrder>
            </View>
          );
        })}
      </View>
      {fields.map((field) => {
        const { Below } = parts[field.spec.kind];
        return Below && <Fragment key={field.name}>{renderPart(field, Below)}</Fragment>;
      })}
    </>
  );
}

export function FieldGrid<Field extends GridField>(props: Props<Field>): ReactElement[] {
  const { fields, errorRef, renderPart } = props;
  const first = fields.find(({ error }) => error);
  return groupIntoRows(fields, useFieldParts()).map((row) => (
    <FieldRow
      key={`${row[0].name} ${row[0].spec.label}`}
      fields={row}
      order={fields.indexOf(row[0])}
      errorRef={first && row.includes(first) ? errorRef : null}
      renderPart={renderPart}
    />
  ));
}

/** A field by itself, inside another. */
export function LoneField({ errorRef, ...field }: FormField & WithErrorRef): ReactElement {
  const { Input, Below, holdsFields } = useFieldParts()[field.spec.kind];
  return (
    <View ref={holdsFields ? null : errorRef} collapsable={false} style={flexStyles.stack}>
      <Input {...field} errorRef={errorRef} />
      {Below && <Below {...field} />}
    </View>
  );
}
