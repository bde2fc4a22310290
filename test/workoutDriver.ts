import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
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

/** The scale at which the timer is drawn: above 1 during a pulse. */
export function getTimerScale(): number {
  return getAnimatedStyle(screen.getByTestId('workout-timer-pulse')).transform[0].scale;
}

export async function allowMotion(services: FakeServices) {
  await act(async () => services.accessibility.isReduceMotionEnabled.setValue(false));
}
