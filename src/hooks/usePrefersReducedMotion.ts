/** Whether the user has asked the device for reduced motion. */
import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReducedMotionContext = createContext(false);

export const usePrefersReducedMotion = (): boolean => useContext(ReducedMotionContext);

export function useDeviceReducedMotion(): boolean {
  const [reducedMotion, setReducedMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (reduced) => reduced && setReducedMotion(true)
    );
    const watching = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
    return () => watching.remove();
  }, []);
  return reducedMotion;
}
