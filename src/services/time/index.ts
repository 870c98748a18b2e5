export * from './clock';
export { lengthIn } from './fields';
export { addLengths, measureBetween } from './measuring';
export { moveAlong, plainly } from './moving';
export { LONGEST_MINUTES, readLength, readTime, type TypedLength } from './reading';
