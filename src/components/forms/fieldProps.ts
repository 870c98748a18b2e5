import type { QuestionForm } from '@/hooks/useQuestionForm';
import type { FieldSpec } from '@/services/typing';

export interface FormFieldProps {
  readonly field: FieldSpec;
  readonly form: QuestionForm;
}
