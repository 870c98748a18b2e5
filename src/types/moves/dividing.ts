/** The pictures for dividing, as a union by `kind`. */
export type DividingPicture = never;
