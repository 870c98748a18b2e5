/** The one form, with its answer and steps. Each question describes its fields as data. */
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ComponentType, PropsWithChildren, ReactElement, Ref } from 'react';
import { View } from 'react-native';

import {
  BesideOrBelow,
  Button,
  Card,
  EmptyState,
  flexStyles,
  useScrollIntoView,
} from '@/components/common';
import { FieldOrderContext } from '@/hooks/useKeypadDock';
import { useIsWide } from '@/hooks/useLayout';
import {
  type FieldOfForm,
  type FormField,
  type QuestionForm,
  useFormField,
} from '@/hooks/useQuestionForm';
import { type Translator, useTranslator } from '@/i18n';
import type { QuestionField } from '@/services/questions';
import { useAppTheme } from '@/theme';

import { ChoiceField } from './ChoiceField';
import { ClarificationDialog } from './ClarificationDialog';
import { CurrencyField } from './CurrencyField';
import { DateField } from './DateField';
import { DurationField } from './DurationField';
import { FormAnswer } from './FormAnswer';
import { MeasureField } from './MeasureField';
import { NumberField } from './NumberField';
import { OnOrBackField } from './OnOrBackField';
import { Shortcuts } from './Shortcuts';
import { SwitchField } from './SwitchField';
import { TimeField } from './TimeField';
import { UnitField } from './UnitField';

interface FieldParts<Field> {
  readonly Input: ComponentType<Field & Pick<RowProps, 'errorRef'>>;
  /** It may be taller than the window, so it puts `errorRef` on the row that a message is about. */
  readonly hasRows?: boolean;
  /** Stands under the field's row, at its full width. */
  readonly Below?: ComponentType<Field>;
  /** For a field that can share its row: the least width of its box, in ems. */
  readonly ems?: (translator: Translator) => number;
}

const timeEms = ({ uses24Hours, toInputText }: Translator): number =>
  uses24Hours ? 6.2 : 4.2 + toInputText({ time: '12:30' }).length / 2;

const FIELD_PARTS: {
  readonly [Spec in QuestionField as Exclude<Spec['kind'], 'unitOf'>]: FieldParts<FormField<Spec>>;
} = {
  number: { Input: NumberField, Below: Shortcuts, ems: () => 5.5 },
  time: { Input: TimeField, ems: timeEms },
  currency: { Input: CurrencyField },
  date: { Input: DateField },
  onOrBack: { Input: OnOrBackField },
  switch: { Input: SwitchField },
  choice: { Input: ChoiceField },
  measure: { Input: MeasureField },
  unit: { Input: UnitField },
  duration: { Input: DurationField, hasRows: true },
};

const partsOf = ({ spec }: FieldOfForm): FieldParts<FormField> =>
  FIELD_PARTS[spec.kind as keyof typeof FIELD_PARTS] as FieldParts<FormField>;

/** A signed box takes any answer whole, and in half a row its last digits would be hidden. */
const canShareRow = (field: FieldOfForm): boolean =>
  Boolean(partsOf(field).ems) && !('use' in field.spec && field.spec.use === 'signed');

/** Two neighbours share a row if both can. */
function groupIntoRows(fields: readonly FieldOfForm[]): FieldOfForm[][] {
  const rows: FieldOfForm[][] = [];
  for (const field of fields) {
    const last = rows.at(-1);
    if (last?.length === 1 && canShareRow(last[0]) && canShareRow(field)) last.push(field);
    else rows.push([field]);
  }
  return rows;
}

interface RowProps extends Pick<QuestionForm, 'fields'> {
  /** The place of its first field in the form. */
  readonly order: number;
  /** Goes on the view that holds the first message and the box that it is about. */
  readonly errorRef?: Ref<View>;
}

interface PartProps extends Pick<RowProps, 'errorRef'> {
  readonly field: FieldOfForm;
  readonly Part: FieldParts<FormField>['Input'];
}

function FieldPart({ field, Part, errorRef }: PartProps): ReactElement {
  return <Part {...useFormField(field)} errorRef={errorRef} />;
}

function FieldRow({ fields, order, errorRef }: RowProps): ReactElement {
  const translator = useTranslator();
  const { scaleFont } = useAppTheme();
  // Both get the wider one's basis, so they stay equal. A label's letter is about 0.42 of these ems.
  const ems = fields.flatMap((field) => [
    partsOf(field).ems?.(translator) ?? 0,
    0.42 * translator.t(field.spec.label).length,
  ]);
  const firstWrong = fields.find(({ error }) => error);
  // A message needs the full width.
  const flexBasis = firstWrong ? '100%' : Math.max(...ems) * scaleFont('lead');
  const cell = [flexStyles.stack, flexStyles.inWrap, { flexBasis } as const];
  return (
    <>
      <View style={flexStyles.grid}>
        {fields.map((field, at) => {
          const { Input, hasRows } = partsOf(field);
          const ref = field === firstWrong ? errorRef : null;
          return (
            <View
              key={field.spec.label}
              ref={hasRows ? null : ref}
              testID={`field-${field.name}`}
              style={cell}
            >
              <FieldOrderContext value={order + at}>
                <FieldPart field={field} Part={Input} errorRef={ref} />
              </FieldOrderContext>
            </View>
          );
        })}
      </View>
      {fields.map((field) => {
        const { Below } = partsOf(field);
        return Below && <FieldPart key={field.name} field={field} Part={Below} />;
      })}
    </>
  );
}

interface Props extends PropsWithChildren {
  readonly form: QuestionForm;
  readonly foldsSteps?: boolean;
}

export function Form({ form, foldsSteps, children }: Props): ReactElement {
  const { t } = useTranslator();
  const { clarification, answer } = form;
  const fields = form.fields.filter(({ spec }) => spec.kind !== 'unitOf');
  // The first message comes into view with its field. So it does again at each try.
  const first = fields.find(({ error }) => error);
  const firstRef = useScrollIntoView(first?.error);
  const wide = useIsWide();
  const waiting = wide && <EmptyState icon={ListOrdered} text={t('form.willShow')} />;
  return (
    <BesideOrBelow
      beside={wide}
      right={answer ? <FormAnswer answer={answer} foldsSteps={foldsSteps} /> : waiting}
    >
      <Card>
        {children}
        {groupIntoRows(fields).map((row) => (
          <FieldRow
            key={row[0].spec.label}
            fields={row}
            order={fields.indexOf(row[0])}
            errorRef={first && row.includes(first) ? firstRef : null}
          />
        ))}
        <Button kind="filled" label={t('form.workItOut')} onPress={form.submit} />
        {clarification && (
          <ClarificationDialog clarification={clarification} onChoose={form.clarify} />
        )}
      </Card>
    </BesideOrBelow>
  );
}
