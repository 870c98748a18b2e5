export { emsIn, FONTS } from './fonts';
export { type AppTheme, AppThemeContext, buildTheme, useAppTheme } from './appTheme';
export { COLOUR_SCHEMES, type ColourRole, type SchemeName } from './palette';
export * from './tokens';
