export * from './clock';
export { requireDuration } from './fields';
export { explainAddDurations, explainDifference } from '@/services/questions/time/durations';
export { dayPartPhrase, explainElapsed } from '@/services/questions/time/elapsed';
export {
  type DurationInput,
  LONGEST_MINUTES,
  parseDuration,
  parseTypedTime,
} from './parseTypedTime';
