import { createAccessibilityService } from './accessibility';
import { createAppearanceService } from './appearance';
import { createCacheService } from './cache';
import { createDisplayService } from './display';
import { createFilePickerService } from './filePicker';
import { createHapticsService } from './haptics';
import { createKeyValueService } from './keyValue';
import { createLifecycleService } from './lifecycle';
import { createLocaleService } from './locale';
import { createPhotoPickerService } from './photoPicker';
import { createPhotoStoreService } from './photoStore';
import type { Services } from './services';
import { createSharingService } from './sharing';
import { createSoundService } from './sound';

export function createDeviceServices(): Services {
  return {
    accessibility: createAccessibilityService(),
    appearance: createAppearanceService(),
    cache: createCacheService(),
    clock: { now: () => Date.now() },
    display: createDisplayService(),
    filePicker: createFilePickerService(),
    haptics: createHapticsService(),
    keyValue: createKeyValueService(),
    lifecycle: createLifecycleService(),
    locale: createLocaleService(),
    photoPicker: createPhotoPickerService(),
    photoStore: createPhotoStoreService(),
    sharing: createSharingService(),
    sound: createSoundService(),
  };
}
