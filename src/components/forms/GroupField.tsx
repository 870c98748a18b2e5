import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { FormField } from '@/hooks/useQuestionForm';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslator } from '@/i18n';
import { errorAt, type FormInputs, type GroupFieldSpec } from '@/services/forms';

import { FieldGrid } from './FieldGrid';
import type { FieldParts, WithErrorRef } from './fieldParts';
import { WithMessage } from './WithMessage';

interface PartProps extends Omit<FormField, 'inputs' | 'onChange'>, WithErrorRef {
  readonly Part: FieldParts['Input'];
  /** Only for a field that depends on others, so that a key redraws no more than it must. */
  readonly inputs?: FormInputs;
  readonly onChange: (name: string, input: unknown) => void;
}

const GroupPart = memo(function GroupPart(props: PartProps): ReactElement {
  const { Part, onChange, inputs, ...field } = props;
  return (
    <Part
      {...field}
      inputs={inputs ?? { [field.name]: field.input }}
      onChange={(input) => onChange(field.name, input)}
    />
  );
});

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
    <View ref={ownError && errorRef} collapsable={false}>
      <WithMessage error={ownError} onMend={onChange}>
        <FieldGrid
          fields={fields}
          errorRef={errorRef}
          renderPart={(field, Part, ref) => (
            <GroupPart
              {...field}
              Part={Part}
              input={input[field.name]}
              inputs={field.spec.dependsOn && input}
              errorRef={ref}
              onChange={change}
              onSubmit={onSubmit}
            />
          )}
        />
      </WithMessage>
    </View>
  );
}
