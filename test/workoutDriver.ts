import { launchApp } from './appDriver';
import { buildData, buildSession } from './builders';
import type { FakeServices } from './fakes/fakeServices';

/** Launches the app into a running workout. */
export function launchWorkout(options: Parameters<typeof buildSession>[0] = {}) {
  const data = options.data ?? buildData();
  return launchApp({ data, session: buildSession({ ...options, data }) });
}

export function getPlayedSounds(services: FakeServices): string[] {
  return services.sound.playSound.mock.calls.map(([name]) => name);
}
