/** Some of a form's fields on a titled card, with all that they hold as one line of words. */
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { Card, flexStyles, Heading, NumberWords } from '@/components/common';
import { type RowAround, RowAroundContext } from '@/hooks/useFieldLabel';
import { type FieldOfForm, useFormField } from '@/hooks/useQuestionForm';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n';
import type { FormSection } from '@/services/forms';

interface Props {
  readonly section: FormSection;
  readonly fields: readonly FieldOfForm[];
}

function SectionWords({ section, fields: [first, ...others] }: Props): ReactElement | null {
  const translator = useTranslator();
  const dependsOn = others.map(({ name }) => name);
  const { inputs } = useFormField({ ...first, spec: { ...first.spec, dependsOn } });
  const soFar = section.soFar(inputs, translator);
  return soFar ? <NumberWords size="small">{translator.toWords(soFar)}</NumberWords> : null;
}

export function SectionCard({ children, ...props }: PropsWithChildren<Props>): ReactElement {
  const title = useTranslator().t(props.section.title);
  const [inWords] = useSetting('numbersInWords');
  const around = useMemo(
    (): RowAround => ({ name: title, label: title, hasOwnWords: true, offersLastAnswer: 'inUse' }),
    [title]
  );
  return (
    <Card style={flexStyles.closeStack}>
      <Heading>{title}</Heading>
      <RowAroundContext value={around}>{children}</RowAroundContext>
      {inWords && <SectionWords {...props} />}
    </Card>
  );
}
