/** The screens that the calculator does not need. On the web they are one chunk, loaded after it. */
export { ErrandScreen } from './ErrandScreen';
export { EverydayScreen } from './EverydayScreen';
export { HistoryScreen } from './HistoryScreen';
export { MeaningScreen } from './MeaningScreen';
export { PercentScreen } from './PercentScreen';
export { SettingsScreen } from './SettingsScreen';
export { TimeScreen } from './TimeScreen';
