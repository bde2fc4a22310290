import type { StoreApi } from 'zustand/vanilla';
import type { AppData } from '../domain/appData';
import type { Session } from '../domain/schemas';

export interface AppState {
  isLoaded: boolean;
  data: AppData;
  /** The workout in progress. */
  session: Session | null;
  /** The workout whose Result opens when its session ends. */
  finishedWorkoutId: string | null;
  /** True while `data` lacks something that is stored but unreadable. */
  hasReadError: boolean;
  isReadErrorDismissed: boolean;
  hasWriteError: boolean;
}

export type StateStore = StoreApi<AppState>;
