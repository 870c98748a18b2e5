/** What a row of a list, or an opened optional field, tells the fields inside it. */
import { createContext, useContext } from 'react';

export interface RowAround {
  /** Tells its controls from those of other rows: "Shift 2". */
  readonly name: string;
  /** The label that its heading stands for. */
  readonly label: string;
  /** It is one narrow box among many, so only the box in use has its number in words. */
  readonly narrow?: boolean;
  /** It says all that its boxes hold in one line, so they have no words of their own. */
  readonly hasOwnWords?: boolean;
  /** Under each of its blank boxes, or only under the one in use. */
  readonly offersLastAnswer?: boolean | 'inUse';
  /** For "next" in its last box. */
  readonly addRow?: () => void;
}

export const RowAroundContext = createContext<RowAround | null>(null);

export const useRowAround = (): RowAround | null => useContext(RowAroundContext);

interface FieldLabel {
  readonly isShown: boolean;
  readonly spoken: string;
}

export function useFieldLabel(label: string): FieldLabel {
  const row = useRowAround();
  if (row?.label === label) return { isShown: false, spoken: row.name };
  return { isShown: true, spoken: row ? `${row.name}: ${label}` : label };
}
