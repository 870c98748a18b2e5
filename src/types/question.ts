/** A sum from the calculator. Questions with a form are defined in src/services/questions. */
export type SumQuestion = Readonly<{
  mode: 'sum';
  text: string;
  /**
   * The text of a number in the sum that is an earlier answer, shown as a rounded decimal. It may
   * be a fraction, to stay exact, but does not count as a typed one.
   */
  carried?: string;
}>;
