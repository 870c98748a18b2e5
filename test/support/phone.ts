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
