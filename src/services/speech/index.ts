export { Reader, type Trouble } from './reader';
export type { Speaker } from './speaker';
