/** The pictures for adding, subtracting and rounding, as a union by `kind`. */
export type AddingPicture = never;
