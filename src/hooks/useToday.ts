import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { localDate, msToNextMinute } from '@/services/device';

/** Today's date. It is read again each minute, as a long timer knows nothing of sleep or travel. */
export function useToday(): string {
  const [today, setToday] = useState(() => localDate());
  useEffect(() => {
    let timer = setTimeout(look, msToNextMinute());
    function look(): void {
      setToday(localDate());
      clearTimeout(timer);
      timer = setTimeout(look, msToNextMinute());
    }
    const watching = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      watching.remove();
    };
  }, []);
  return today;
}
