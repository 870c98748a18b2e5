export { SpeechController, type SpeechProblem } from './speechController';
export type { SpeechEngine } from './speechEngine';
