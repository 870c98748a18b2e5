export { Reader, type ReadingResult } from './reader';
export type { Speaker } from './speaker';
