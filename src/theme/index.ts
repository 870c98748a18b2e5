export { FONTS } from './fonts';
export { type AppTheme, AppThemeContext, buildTheme, useAppTheme } from './appTheme';
export type { Palette } from './palette';
export * from './tokens';
