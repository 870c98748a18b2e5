/** Every screen and dialog of the real app, laid out as a phone lays it out. */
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

export const toured = new Set();

function noteComponents({ type, props, children }) {
  if (!type || props['aria-hidden']) return;
  toured.add(type.name);
  children.forEach(noteComponents);
}

/** Each is the window between the system's bars; language, font, text scale, appearance, pixel scale. */
export const testToursOf = (phones) =>
  test.each(Platform.select(phones))(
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
