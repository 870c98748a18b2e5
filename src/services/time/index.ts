export * from './clock';
export { requireDuration } from './fields';
export { explainAddDurations, explainDifference } from './measuring';
export { dayPartPhrase, explainElapsed } from './moving';
export {
  type DurationInput,
  LONGEST_MINUTES,
  parseDuration,
  parseTypedTime,
} from './parseTypedTime';
