export { emsIn, FONTS } from './fonts';
export { type AppTheme, AppThemeContext, buildTheme, useAppTheme } from './appTheme';
export type { ColourRole } from './palette';
export * from './tokens';
