import type { QuestionForm } from '@/hooks/useQuestionForm';
import type { Slot } from '@/services/typing';

export interface SlotProps {
  readonly slot: Slot;
  readonly form: QuestionForm;
}
