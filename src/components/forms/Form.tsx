/** The one form, with its answer and steps. Each question describes its fields as data. */
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { PropsWithChildren, ReactElement } from 'react';

import { BesideOrBelow, Button, Card, EmptyState, useScrollIntoView } from '@/components/common';
import { StartAfreshButton } from '@/components/everyday/StartAfreshButton';
import { StoryFields } from '@/components/everyday/StoryFields';
import { useIsWide } from '@/hooks/useLayout';
import {
  type FieldOfForm,
  type FormField,
  type QuestionForm,
  useFormField,
} from '@/hooks/useQuestionForm';
import { type Translator, useTranslator } from '@/i18n';
import type { FormSection } from '@/services/forms';
import { isStory, type QuestionField } from '@/services/questions';

import { ChoiceField } from './ChoiceField';
import { ClarificationDialog } from './ClarificationDialog';
import { CurrencyField } from './CurrencyField';
import { DateField } from './DateField';
import { DurationField } from './DurationField';
import { FieldGrid, InOrder } from './FieldGrid';
import {
  type FieldParts,
  FieldPartsContext,
  type PartsByKind,
  type WithErrorRef,
} from './fieldParts';
import { FormAnswer } from './FormAnswer';
import { GroupField } from './GroupField';
import { ListField } from './ListField';
import { MeasureField } from './MeasureField';
import { NameField } from './NameField';
import { NumberField } from './NumberField';
import { OnOrBackField } from './OnOrBackField';
import { OptionalField } from './OptionalField';
import { SectionCard } from './SectionCard';
import { KitchenFractions, Shortcuts } from './Shortcuts';
import { SwitchField } from './SwitchField';
import { TimeField } from './TimeField';
import { TipField } from './TipField';
import { UnitField } from './UnitField';

const timeEms = ({ uses24Hours, toInputText }: Translator): number =>
  uses24Hours ? 6.2 : 4.2 + toInputText({ time: '12:30' }).length / 2;

const FIELD_PARTS: {
  readonly [Spec in QuestionField as Exclude<Spec['kind'], 'unitOf'>]: FieldParts<FormField<Spec>>;
} = {
  number: { Input: NumberField, Below: Shortcuts, ems: () => 5.5 },
  time: { Input: TimeField, ems: timeEms },
  currency: { Input: CurrencyField },
  tip: { Input: TipField },
  date: { Input: DateField },
  onOrBack: { Input: OnOrBackField },
  switch: { Input: SwitchField },
  choice: { Input: ChoiceField },
  measure: { Input: MeasureField, Below: KitchenFractions, ems: () => 5.5, extraEms: 3 },
  unit: { Input: UnitField },
  duration: { Input: DurationField },
  name: { Input: NameField, ems: () => 7 },
  optional: { Input: OptionalField, holdsFields: true },
  group: { Input: GroupField, holdsFields: true },
  list: { Input: ListField, holdsFields: true },
};

interface PartProps extends WithErrorRef {
  readonly field: FieldOfForm;
  readonly Part: FieldParts['Input'];
}

function FieldPart({ field, Part, errorRef }: PartProps): ReactElement {
  return <Part {...useFormField(field)} errorRef={errorRef} />;
}

interface Props extends PropsWithChildren {
  readonly form: QuestionForm;
  readonly foldsSteps?: boolean;
}

export function Form({ form, foldsSteps, children }: Props): ReactElement {
  const { t } = useTranslator();
  const { clarification, answer } = form;
  const fields = form.fields.filter(({ spec }) => spec.kind !== 'unitOf');
  const [{ mode }] = fields;
  // The first message comes into view with its field. So it does again at each try.
  const first = fields.find(({ error }) => error);
  const firstRef = useScrollIntoView(first?.error);
  const wide = useIsWide();
  const waiting = wide && <EmptyState icon={ListOrdered} text={t('form.willShow')} />;
  const sections = [...new Set(fields.flatMap(({ spec }) => spec.section ?? []))];
  const fieldsIn = (section?: FormSection): FieldOfForm[] =>
    fields.filter(({ spec }) => spec.section === section);
  const renderFields = (some: readonly FieldOfForm[]): ReactElement => (
    <FieldPartsContext value={FIELD_PARTS as unknown as PartsByKind}>
      <FieldGrid
        fields={some}
        errorRef={first && some.includes(first) ? firstRef : null}
        renderPart={(field, Part, ref) => <FieldPart field={field} Part={Part} errorRef={ref} />}
      />
    </FieldPartsContext>
  );
  return (
    <BesideOrBelow
      beside={wide}
      right={answer ? <FormAnswer answer={answer} foldsSteps={foldsSteps} /> : waiting}
    >
      {sections.map((section, at) => (
        <SectionCard key={section.title} section={section} fields={fieldsIn(section)}>
          <InOrder at={at}>{renderFields(fieldsIn(section))}</InOrder>
        </SectionCard>
      ))}
      <Card>
        {children}
        {isStory(mode) ? (
          <StoryFields mode={mode} fields={fields} errorRef={firstRef} />
        ) : (
          renderFields(fieldsIn(undefined))
        )}
        <Button kind="filled" label={t('form.workItOut')} onPress={form.submit} />
        {isStory(mode) && <StartAfreshButton fields={fields} />}
        {clarification && (
          <ClarificationDialog clarification={clarification} onChoose={form.clarify} />
        )}
      </Card>
    </BesideOrBelow>
  );
}
