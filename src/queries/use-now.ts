import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS, toInstant, type Instant } from '@/domain/dates';
import { useDevice } from './device-context';

/** Returns the device's time, refreshed at the start of each minute and on returning to the foreground. */
export function useNow(): Instant {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => toInstant(clock.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      timer = setTimeout(refreshNow, MINUTE_MS - (clock.now() % MINUTE_MS));
    }
    function refreshNow(): void {
      clearTimeout(timer);
      setNow(toInstant(clock.now()));
      scheduleRefresh();
    }
    scheduleRefresh();
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return now;
}
