export * from './clock';
export * from './hands';
export * from './likelyTime';
export * from './parseDuration';
export * from './parseTypedTime';
export { spokenTime } from './spokenTime';
