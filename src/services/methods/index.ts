export * from './digitByDigit';
export * from './meaning';
export type { Method, MethodLine } from './method';
export * from './methodsFor';
export * from './numberForms';
export { roughEstimateFor } from './rounding';
