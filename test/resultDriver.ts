import { advanceTime, launchApp } from './appDriver';
import { buildData, buildSessionAtTimeUp } from './builders';
import type { FakeServices } from './fakes/fakeServices';

type ResultOptions = Parameters<typeof buildSessionAtTimeUp>[0] & { services?: FakeServices };

/** Launches into the first moment of a completed workout's Result. */
export function launchResult({ data = buildData(), services, ...options }: ResultOptions) {
  return launchApp({ data, services, session: buildSessionAtTimeUp({ data, ...options }) });
}

/** Launches into a Result and waits until it accepts input. */
export async function launchInteractiveResult(options: ResultOptions) {
  const services = await launchResult(options);
  await advanceTime(1);
  return services;
}
