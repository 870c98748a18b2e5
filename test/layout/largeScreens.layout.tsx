import { testToursOf } from './tours';

testToursOf({
  ios: [
    [390, 763, 'de', 'lexend', 2, 'dark', 3],
    [750, 369, 'mi', 'dyslexic', 2, 'light', 3],
    [820, 1136, 'en', 'lexend', 1.5, 'dark', 2],
  ],
  android: [
    [390, 763, 'en', 'dyslexic', 1, 'dark', 2.625],
    [640, 336, 'de', 'lexend', 1.5, 'light', 2.625],
    [1024, 724, 'mi', 'lexend', 2, 'dark', 2.75],
  ],
});
