import { AppState } from 'react-native';
import { createObservable, type Observable } from './observable';

export interface LifecycleService {
  /** False in the background. iOS's "inactive", as under Control Centre, counts as foreground. */
  isForeground: Observable<boolean>;
}

export function createLifecycleService(): LifecycleService {
  const isForeground = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', (status) => isForeground.setValue(status !== 'background'));
  return { isForeground };
}
