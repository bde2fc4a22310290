import { useEffect } from 'react';
import { useAppStore } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from './useSession';

/** Advances the session each time the timer's second changes, and on return to the foreground. */
export function useSessionTicker(): void {
  const { store, actions } = useAppStore();
  const { lifecycle } = useServices();
  const isPaused = useSession((session) => session.isPaused);

  useEffect(() => {
    if (isPaused) return;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function handleTick() {
      clearTimeout(timeout);
      actions.tickSession();
      const { session } = store.getState();
      if (session) timeout = setTimeout(handleTick, 1000 - (session.elapsedMs % 1000));
    }

    handleTick();
    const unsubscribe = lifecycle.isForeground.subscribe(() => {
      if (lifecycle.isForeground.getValue()) handleTick();
      else actions.saveSession();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [actions, isPaused, lifecycle, store]);
}
