/** Every screen and dialog of the real app, laid out as a phone lays it out. */
import { readdirSync, readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { allIn } from './boxes';
import { layOutWindows, settleLayout } from './device';
import { faultsIn } from './faults';
import { savePicture } from './picture';
import { user } from './user';
import { launch } from '../support/app';
import { MemoryStorage } from '../support/memoryStorage';
import { SpeechRecorder } from '../support/speechRecorder';
import { tour, TOUR_SETTINGS } from '../support/tour';

/** The window between the system's bars; language, font, text scale, appearance, pixel scale. */
const PHONES = Platform.select({
  ios: [
    [320, 548, 'en', 'lexend', 1, 'light', 2],
    [320, 548, 'de', 'dyslexic', 2, 'dark', 3],
    [360, 568, 'mi', 'dyslexic', 1.5, 'light', 2],
    [390, 763, 'de', 'lexend', 2, 'dark', 3],
    [750, 369, 'mi', 'dyslexic', 2, 'light', 3],
    [820, 1136, 'en', 'lexend', 1.5, 'dark', 2],
  ],
  android: [
    [320, 548, 'mi', 'dyslexic', 2, 'light', 2.75],
    [360, 568, 'en', 'lexend', 1, 'dark', 2.625],
    [360, 568, 'de', 'dyslexic', 1.5, 'light', 2.75],
    [390, 763, 'en', 'dyslexic', 1, 'dark', 2.625],
    [640, 336, 'de', 'lexend', 1.5, 'light', 2.625],
    [1024, 724, 'mi', 'lexend', 2, 'dark', 2.75],
  ],
});

/** The screen as it is seen, and the whole of its page if that scrolls. */
async function savePictures(path, windows) {
  await savePicture(`${path}.png`, windows);
  const page = allIn(windows.at(-1)).findLast(
    ({ scroll, children, height }) => scroll && children[0].height > height + 1
  );
  if (page) await savePicture(`${path}.whole.png`, page.children);
}

// Jest never finishes a native animation.
AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

const toured = new Set();

function noteComponents({ type, props, children }) {
  if (!type || props['aria-hidden']) return;
  toured.add(type.name);
  children.forEach(noteComponents);
}

test.each(PHONES)(
  '%d × %d, %s, %s, text × %d, %s, pixels × %d',
  async (width, height, language, font, fontScale, appearance, scale) => {
    const settings = { ...TOUR_SETTINGS, language, font, appearance };
    const window = { width, height, fontScale, scale };
    const speechEngine = Object.assign(new SpeechRecorder(), { failing: ['en', 'de'] });
    await launch(new MemoryStorage({ settings }), speechEngine, window);

    const folder = `build/layout/${[Platform.OS, width, language, font, fontScale].join('-')}`;
    const faults = new Set();
    await tour(user, language, async (stop) => {
      await settleLayout();
      noteComponents(screen.UNSAFE_root);
      const windows = layOutWindows();
      for (const fault of faultsIn(windows.at(-1))) faults.add(`${stop}: ${fault}`);
      if (process.env.SUMLIGHT_PICTURES) await savePictures(`${folder}/${stop}`, windows);
    });
    expect([...faults]).toEqual([]);
  }
);

test('the tour leaves out no screen and no dialog', () => {
  const wanted = readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.tsx'))
    .flatMap((path) =>
      readFileSync(`src/${path}`, 'utf8')
        .split(/\bfunction (?=[A-Z])/)
        .slice(1)
    )
    .filter((component) => /^\w+Screen\(|<Dialog\b/.test(component))
    .map((component) => /\w+/.exec(component)[0]);
  expect(wanted.length).toBeGreaterThan(15);
  expect(wanted.filter((name) => !toured.has(name))).toEqual([]);
});
