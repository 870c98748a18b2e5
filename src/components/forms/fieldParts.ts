/** How each kind of field is drawn. The form hands its table down to the fields that hold others. */
import { type ComponentType, createContext, type Ref, useContext } from 'react';
import type { View } from 'react-native';

import type { FormField } from '@/hooks/useQuestionForm';
import type { Translator } from '@/i18n';

export interface WithErrorRef {
  /** Goes on the view that holds the first message and the box that it is about. */
  readonly errorRef?: Ref<View>;
}

export interface FieldParts<Field = FormField> {
  readonly Input: ComponentType<Field & WithErrorRef>;
  /** It may be taller than the window, so it hands `errorRef` on to the field inside it. */
  readonly holdsFields?: boolean;
  /** Stands under the field's row, at its full width. */
  readonly Below?: ComponentType<Field>;
  /** For a field that can share its row: the least width of its box, in ems. */
  readonly ems?: (translator: Translator) => number;
  /** How much wider than its neighbour it is, for what stands beside its box. */
  readonly extraEms?: number;
}

export type PartsByKind = Readonly<Record<string, FieldParts>>;

export const FieldPartsContext = createContext<PartsByKind>({});

export const useFieldParts = (): PartsByKind => useContext(FieldPartsContext);
