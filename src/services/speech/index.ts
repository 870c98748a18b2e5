export { Reader } from './reader';
export type { Speaker } from './speaker';
