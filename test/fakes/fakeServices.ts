import type { Language } from '../../src/locales/languages';
import { createObservable } from '../../src/services/observable';
import type { ColorScheme } from '../../src/theme/palettes';
import { NOW_MS } from '../builders';
import { createFakeKeyValue } from './fakeKeyValue';
import { createFakePhotoStore } from './fakePhotoStore';

/** The base64 that the fake encoder returns for every image. */
export const ENCODED_PHOTO = 'ZW5jb2RlZA==';

/** Follows Jest's fake timers from NOW_MS. `jump` moves the wall clock without firing a timer. */
function createFakeClock() {
  let offsetMs = NOW_MS - jest.now();
  return {
    now: () => jest.now() + offsetMs,
    jump: (seconds: number) => {
      offsetMs += seconds * 1000;
    },
  };
}

export function createFakeServices() {
  return {
    accessibility: {
      isReduceMotionEnabled: createObservable(true),
      fontScale: createObservable(1),
      announce: jest.fn(),
    },
    appearance: {
      systemColorScheme: createObservable<ColorScheme>('light'),
      applyTheme: jest.fn(),
      setBackgroundColor: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    cache: { clearCache: jest.fn().mockResolvedValue(undefined) },
    clock: createFakeClock(),
    display: { setKeepAwake: jest.fn(), setRotationAllowed: jest.fn() },
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    haptics: { playHaptic: jest.fn() },
    keyValue: createFakeKeyValue(),
    lifecycle: { isForeground: createObservable(true) },
    locale: { systemLanguage: createObservable<Language>('en') },
    photoPicker: {
      pickPhoto: jest
        .fn()
        .mockResolvedValue({ status: 'picked', uri: 'file:///cache/picked.heic' }),
      getPendingPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      encodePhoto: jest.fn().mockResolvedValue(ENCODED_PHOTO),
    },
    photoStore: createFakePhotoStore(),
    sharing: {
      isAvailable: jest.fn().mockResolvedValue(true),
      shareText: jest.fn().mockResolvedValue(undefined),
      shareImage: jest.fn().mockResolvedValue(undefined),
    },
    sound: { preloadSounds: jest.fn(), playSound: jest.fn() },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
