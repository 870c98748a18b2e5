export { FACES } from './faces';
export { type Look, lookFor, LookScope, useLook } from './look';
export { type Palette, paletteFor, TINTS } from './palette';
export * from './tokens';
