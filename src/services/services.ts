import type { AccessibilityService } from './accessibility';
import type { AppearanceService } from './appearance';
import type { CacheService } from './cache';
import type { DisplayService } from './display';
import type { FilePickerService } from './filePicker';
import type { HapticsService } from './haptics';
import type { KeyValueService } from './keyValue';
import type { LifecycleService } from './lifecycle';
import type { LocaleService } from './locale';
import type { PhotoPickerService } from './photoPicker';
import type { PhotoStoreService } from './photoStore';
import type { SharingService } from './sharing';
import type { SoundService } from './sound';

export interface ClockService {
  /** Wall-clock milliseconds since the epoch. Unlike performance.now(), it includes device sleep. */
  now: () => number;
}

/** Every device feature that the app uses. */
export interface Services {
  accessibility: AccessibilityService;
  appearance: AppearanceService;
  cache: CacheService;
  clock: ClockService;
  display: DisplayService;
  filePicker: FilePickerService;
  haptics: HapticsService;
  keyValue: KeyValueService;
  lifecycle: LifecycleService;
  locale: LocaleService;
  photoPicker: PhotoPickerService;
  photoStore: PhotoStoreService;
  sharing: SharingService;
  sound: SoundService;
}
