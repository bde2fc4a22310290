import noop from 'lodash/noop';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { createObservable } from '../../src/services/observable';
import type { Services } from '../../src/services/services';
import { browserFilePicker, browserSharing } from './files';
import { browserPhotoPicker, browserPhotoStore } from './photos';
import { CLOCK_OFFSET_KEY, FONT_SCALE_KEY } from './storageKeys';

export interface PreviewControls {
  /** Moves the preview's clock forward. The offset survives a reload. */
  skipAhead: (seconds: number) => void;
  resetClock: () => void;
  setFontScale: (fontScale: number) => void;
  setWritesFailing: (isFailing: boolean) => void;
}

declare global {
  interface Window {
    /** Lets the browser journeys use the dev panel's controls at phone sizes, where it is hidden. */
    previewControls: PreviewControls;
  }
}

/** The device services, with a stand-in for each that a browser lacks. */
export function createBrowserServices(): { services: Services; controls: PreviewControls } {
  const device = createDeviceServices();
  const fontScale = createObservable(Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1));
  let clockOffsetMs = Number(localStorage.getItem(CLOCK_OFFSET_KEY));
  let areWritesFailing = false;

  function setClockOffset(offsetMs: number) {
    clockOffsetMs = offsetMs;
    localStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs));
  }

  const controls: PreviewControls = {
    skipAhead: (seconds) => setClockOffset(clockOffsetMs + seconds * 1000),
    resetClock: () => setClockOffset(0),
    setFontScale: fontScale.setValue,
    setWritesFailing: (isFailing) => {
      areWritesFailing = isFailing;
    },
  };
  window.previewControls = controls;

  const services: Services = {
    ...device,
    accessibility: { ...device.accessibility, fontScale },
    appearance: { ...device.appearance, applyTheme: noop },
    cache: { clearCache: async () => undefined },
    clock: { now: () => Date.now() + clockOffsetMs },
    display: { ...device.display, setRotationAllowed: noop },
    filePicker: browserFilePicker,
    haptics: { playHaptic: noop },
    keyValue: {
      ...device.keyValue,
      setItem: (key, value) =>
        areWritesFailing
          ? Promise.reject(new Error(`Simulated failure writing ${key}`))
          : device.keyValue.setItem(key, value),
    },
    photoPicker: browserPhotoPicker,
    photoStore: browserPhotoStore,
    sharing: browserSharing,
  };
  return { services, controls };
}
