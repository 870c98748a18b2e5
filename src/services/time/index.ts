export * from './clock';
export { requireDuration } from './fields';
export { explainAddDurations, measureBetween } from './measuring';
export { moveAlong, plainly } from './moving';
export { type DurationInput, LONGEST_MINUTES, parseDuration, readTime } from './reading';
