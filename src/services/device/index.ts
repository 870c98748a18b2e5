export * from './access';
export { afterPaint } from './frames';
export { deviceLanguage, deviceUses24Hours } from './locale';
export { keepForOffline } from './offline';
export { tick } from './touch';
