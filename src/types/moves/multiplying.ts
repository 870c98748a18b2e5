/** The pictures for multiplying, powers and roots, as a union by `kind`. */
export type MultiplyingPicture = never;
