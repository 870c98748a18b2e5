import { memo, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import type { FormField } from '@/hooks/useQuestionForm';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslator } from '@/i18n';
import { errorAt, type GroupFieldSpec, inputsReadBy } from '@/services/forms';

import { FieldGrid } from './FieldGrid';
import type { FieldParts, WithErrorRef } from './fieldParts';
import { WithMessage } from './WithMessage';

interface PartProps extends Omit<FormField, 'onChange'>, WithErrorRef {
  readonly Part: FieldParts['Input'];
  readonly onChange: (name: string, input: unknown) => void;
}

const isSame = (a: PartProps, b: PartProps): boolean =>
  shallow(a.inputs, b.inputs) && shallow(a, { ...b, inputs: a.inputs });

const GroupPart = memo(function GroupPart(props: PartProps): ReactElement {
  const { Part, onChange, ...field } = props;
  return <Part {...field} onChange={(input) => onChange(field.name, input)} />;
}, isSame);

export function GroupField(group: FormField<GroupFieldSpec> & WithErrorRef): ReactElement {
  const { spec, input, error, errorRef, onChange, onSubmit } = group;
  const translator = useTranslator();
  const change = useStableCallback((name: string, changed: unknown) =>
    onChange({ ...input, [name]: changed })
  );
  const fields = Object.entries(spec.fields)
    .filter(([name]) => spec.isInUse(name, input, translator) || errorAt(error, name))
    .map(([name, inner]) => ({ name, spec: inner, error: errorAt(error, name) }));
  const ownError = error?.within ? undefined : error;
  return (
    <WithMessage error={ownError} onMend={onChange} messageRef={errorRef}>
      <FieldGrid
        fields={fields}
        errorRef={errorRef}
        renderPart={(field, Part, ref) => (
          <GroupPart
            {...field}
            Part={Part}
            input={input[field.name]}
            inputs={inputsReadBy(field, input)}
            errorRef={ref}
            onChange={change}
            onSubmit={onSubmit}
          />
        )}
      />
    </WithMessage>
  );
}
