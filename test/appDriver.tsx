import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { storeData } from '../dev/samples/storeData';
import { App } from '../src/App';
import type { AppData } from '../src/domain/appData';
import type { Session } from '../src/domain/schemas';
import { loadState } from '../src/storage/loadState';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

let backListeners: BackListener[] = [];

function interceptBackHandler() {
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.unshift(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
}

/** Runs the timers and promises that are due within `seconds`. */
export async function advanceTime(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Moves the wall clock by `seconds`, of which only the last fires timers. Quicker than advanceTime. */
export async function skipTime(services: FakeServices, seconds: number) {
  services.clock.jump(seconds - 1);
  await advanceTime(1);
}

interface LaunchOptions {
  /** Without it, the app starts on whatever `services` has stored: by default, a fresh install. */
  data?: AppData;
  session?: Session;
  services?: FakeServices;
}

export async function launchApp({
  data,
  session,
  services = createFakeServices(),
}: LaunchOptions = {}) {
  if (data) await storeData(services, data, session);
  interceptBackHandler();
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

/** Kills the process and launches it again `secondsLater`, on the same storage. */
export async function restartApp(services: FakeServices, secondsLater = 0) {
  screen.unmount();
  services.clock.jump(secondsLater);
  await launchApp({ services });
}

export async function press(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp) {
  await press(screen.getByRole('button', { name }));
}

export async function pressTestId(testId: string) {
  await press(screen.getByTestId(testId));
}

export async function pressSystemBack() {
  await act(
    async () =>
      void backListeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
  );
  await advanceTime(0);
}

/** Leaves the app for `seconds`, during which no timer fires, and returns to it. */
export async function suspendApp(services: FakeServices, seconds: number) {
  await act(async () => services.lifecycle.isForeground.setValue(false));
  services.clock.jump(seconds);
  await act(async () => services.lifecycle.isForeground.setValue(true));
  await advanceTime(0);
}

export function resizeViewport(width: number, height: number) {
  fireEvent(screen.getByTestId('viewport', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
}

export async function readStoredData(services: FakeServices) {
  return (await loadState(services.keyValue)).data;
}

/** Makes the file picker return a file that contains `text`. */
export function setPickedFile(services: FakeServices, text: string, overrides = {}) {
  const bytes = new TextEncoder().encode(text);
  const file = {
    sizeBytes: bytes.length,
    readBytes: jest.fn().mockResolvedValue(bytes),
    releaseFile: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
  services.filePicker.pickFile.mockResolvedValue(file);
  return file;
}
