import { storeData } from '../dev/samples/storeData';
import { createAppStore } from '../src/context/appStore';
import type { AppData } from '../src/domain/appData';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';

/** The app's state and actions without screens, loaded from what `services` has stored. */
export async function launchStore(services: FakeServices) {
  const { store, actions } = createAppStore(services);
  await actions.loadState();
  return { ...actions, getState: store.getState, services };
}

export type StoreDriver = Awaited<ReturnType<typeof launchStore>>;

export async function createServicesWithData(data: AppData) {
  // Freezes the fake clock; waitForStorage needs the real setImmediate.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const services = createFakeServices();
  await storeData(services, data);
  services.keyValue.writes.length = 0;
  return services;
}

/** Waits for the storage operations that are under way, without starting one. */
export function waitForStorage() {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function completeWorkout(app: StoreDriver, rounds: number) {
  app.startWorkout();
  for (let round = 0; round < rounds; round += 1) {
    app.services.clock.jump(30);
    app.logTap('round');
  }
  await waitForStorage();
  app.services.clock.jump(1200);
  app.tickSession();
  await waitForStorage();
}

export function findStoredKeys(services: FakeServices, kind: string) {
  return [...services.keyValue.values.keys()].filter((key) => key.includes(`/${kind}/`));
}
