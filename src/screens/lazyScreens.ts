/** The screens that the calculator does not need. On the web they are one chunk, loaded after it. */
export { EverydayQuestionScreen } from './EverydayQuestionScreen';
export { EverydayScreen } from './EverydayScreen';
export { HistoryScreen } from './HistoryScreen';
export { NumberMeaningScreen } from './NumberMeaningScreen';
export { PercentScreen } from './PercentScreen';
export { SettingsScreen } from './SettingsScreen';
export { TimeScreen } from './TimeScreen';
export { WhichSumScreen } from './WhichSumScreen';
