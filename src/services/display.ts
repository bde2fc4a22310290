import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenOrientation from 'expo-screen-orientation';
import { runBestEffort } from './bestEffort';

const KEEP_AWAKE_TAG = 'workout';

export interface DisplayService {
  setKeepAwake: (isEnabled: boolean) => void;
  /** False locks the whole app to portrait. */
  setRotationAllowed: (isAllowed: boolean) => void;
}

export function createDisplayService(): DisplayService {
  return {
    setKeepAwake: (isEnabled) =>
      runBestEffort(
        isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      ),
    // The PORTRAIT and ALL locks reject on iPhones with a notch.
    setRotationAllowed: (isAllowed) =>
      runBestEffort(
        isAllowed
          ? ScreenOrientation.unlockAsync()
          : ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.PORTRAIT_UP),
      ),
  };
}
