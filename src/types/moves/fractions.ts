/** The pictures for fractions, percentages, the balance and time, as a union by `kind`. */
export type FractionsPicture = never;
