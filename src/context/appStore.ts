import { createStore } from 'zustand/vanilla';
import { INITIAL_DATA } from '../domain/appData';
import type { Services } from '../services/services';
import type { AppState } from './appState';
import { createDataActions } from './dataActions';
import { Persistence } from './persistence';
import { createSessionActions } from './sessionActions';

export function createAppStore(services: Services) {
  const store = createStore<AppState>(() => ({
    isLoaded: false,
    data: INITIAL_DATA,
    session: null,
    finishedWorkoutId: null,
    hasReadError: false,
    isReadErrorDismissed: false,
    hasWriteError: false,
  }));
  const persistence = new Persistence(store, services);
  const actions = {
    ...createSessionActions(store, persistence, services.clock),
    ...createDataActions(store, persistence, services),
    loadState: () => persistence.load(),
    saveState: () => persistence.save(),
    dismissReadError: () => store.setState({ isReadErrorDismissed: true }),
    clearFinishedWorkout: () => store.setState({ finishedWorkoutId: null }),
  };
  return { store, actions };
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppActions = AppStore['actions'];
