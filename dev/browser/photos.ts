import { toJpegDataUri } from '../../src/domain/photo';
import { createPhotoPickerService, type PhotoPickerService } from '../../src/services/photoPicker';
import type { PhotoStoreService } from '../../src/services/photoStore';
import { createRandomId } from '../../src/services/randomId';
import { selectFile } from './files';
import { PHOTO_KEY_PREFIX } from './storageKeys';

/** The gallery and the camera become a file input. The encoder is the app's own. */
export const browserPhotoPicker: PhotoPickerService = {
  ...createPhotoPickerService(),
  pickPhoto: async () => {
    const file = await selectFile('image/*');
    return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
  },
};

function readPhoto(fileName: string): string | null {
  return localStorage.getItem(PHOTO_KEY_PREFIX + fileName);
}

export const browserPhotoStore: PhotoStoreService = {
  savePhoto: async (base64) => {
    const fileName = `${createRandomId()}.jpg`;
    localStorage.setItem(PHOTO_KEY_PREFIX + fileName, base64);
    return fileName;
  },
  getPhotoUri: (fileName) => toJpegDataUri(readPhoto(fileName) ?? ''),
  readPhoto: async (fileName) => readPhoto(fileName),
  deletePhotosExcept: async (fileName) => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(PHOTO_KEY_PREFIX) && key !== `${PHOTO_KEY_PREFIX}${fileName}`)
        localStorage.removeItem(key);
    }
  },
};
