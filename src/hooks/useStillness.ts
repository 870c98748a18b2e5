import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether the user has asked the device for reduced motion. */
export function useStillness(): boolean {
  const [still, setStill] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced && setStill(true));
    const watching = AccessibilityInfo.addEventListener('reduceMotionChanged', setStill);
    return () => watching.remove();
  }, []);
  return still;
}
