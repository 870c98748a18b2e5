export * from './conversionPicture';
export * from './conversionSteps';
export * from './measurable';
export * from './mixedUnits';
export * from './parseIngredient';
export * from './parseTypedMeasure';
export * from './shownMeasure';
export * from './units';
