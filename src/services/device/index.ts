export * from './focusControl';
export * from './hardwareKeys';
export * from './webLinking';
export { afterPaint } from './frames';
export { deviceLanguage, deviceUses24Hours } from './locale';
export { type Edges, measureOnPage } from './measureOnPage';
export { registerServiceWorker } from './offline';
export { playHaptic } from './hapticFeedback';
export { type Tap, tapOf } from './taps';
