/** Matches what the system draws to the app: its menus, iOS's keyboard, the ground behind a turn. */
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Settings } from '@/types/settings';

export function declareAppearance(appearance: Settings['appearance'], pageColour: string): void {
  Appearance.setColorScheme(appearance === 'device' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(pageColour);
}
