import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { AppData } from '../domain/appData';
import { useServices } from './ServicesContext';
import type { AppState } from './appState';
import { type AppActions, type AppStore, createAppStore } from './appStore';
import { useRequiredContext } from './useRequiredContext';

const AppDataContext = createContext<AppStore | null>(null);

export function AppDataProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [appStore] = useState(() => createAppStore(services));
  useEffect(() => {
    void appStore.actions.loadState();
  }, [appStore]);
  return <AppDataContext value={appStore}>{children}</AppDataContext>;
}

/** For event handlers and subscriptions that read the state without rendering it. */
export function useAppStore(): AppStore {
  return useRequiredContext(AppDataContext, 'AppDataContext');
}

export function useAppActions(): AppActions {
  return useAppStore().actions;
}

/** `selector` must return a primitive or an object of the state, never a new object. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore().store, selector);
}

export function useAppData<Key extends keyof AppData>(key: Key): AppData[Key] {
  return useAppState((state) => state.data[key]);
}
