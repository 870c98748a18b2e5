/** What only a real phone has. The store, the navigator and every screen are the real ones. */
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'NZ' }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));

// React Native looks each of these up anew on every use, which is slow under Jest's loader.
const ReactNative = jest.requireActual('react-native');
for (const name of [
  'Dimensions',
  'Platform',
  'Pressable',
  'StyleSheet',
  'Text',
  'View',
  'processColor',
])
  Object.defineProperty(ReactNative, name, { value: ReactNative[name] });

// React records a stack for each element that it makes, and Jest asks for a hundred frames.
Error.stackTraceLimit = 12;
