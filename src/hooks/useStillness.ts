/** Whether the user has asked the device for reduced motion. */
import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const StillScope = createContext(false);

export const useStillness = (): boolean => useContext(StillScope);

export function useDeviceStillness(): boolean {
  const [still, setStill] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced && setStill(true));
    const watching = AccessibilityInfo.addEventListener('reduceMotionChanged', setStill);
    return () => watching.remove();
  }, []);
  return still;
}
