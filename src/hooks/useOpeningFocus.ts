import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { moveFocusTo } from '@/services/device';

import { useSpeech } from './useSpeech';

/** A ref for the heading of what has just opened. On closing, focus goes back and speech stops. */
export function useOpeningFocus(): RefObject<View | null> {
  const { stopSpeech } = useSpeech();
  const heading = useRef<View>(null);
  useEffect(() => (heading.current ? moveFocusTo(heading.current) : undefined), []);
  useEffect(() => stopSpeech, [stopSpeech]);
  return heading;
}
