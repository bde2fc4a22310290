import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { type DayKey, getDayKey, toLocalTimestamp } from '../domain/dates';

const POLL_INTERVAL_MS = 60_000;

/** The phone's current day. It changes at midnight and when the app returns on a later day. */
export function useToday(): DayKey {
  const { clock, lifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.isForeground.subscribe(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => getDayKey(toLocalTimestamp(clock.now())));
}
