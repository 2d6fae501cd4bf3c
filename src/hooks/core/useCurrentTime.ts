import { useEffect, useState } from 'react';
import { usePlatform } from '../../context/ServicesContext';

/** Returns the device time in milliseconds, updated every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs: number = 60_000): number {
  const { getTime, lifecycle } = usePlatform();
  const [timeMs, setTimeMs] = useState(getTime);

  useEffect(() => {
    const updateTime = (): void => setTimeMs(getTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [getTime, intervalMs, lifecycle]);

  return timeMs;
}
