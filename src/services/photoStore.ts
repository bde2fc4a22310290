import { Directory, File, Paths } from 'expo-file-system';
import { createRandomId } from './randomId';

export interface PhotoStoreService {
  /** Writes a base64 JPEG under a new file name and returns that name. */
  savePhoto: (base64: string) => Promise<string>;
  getPhotoUri: (fileName: string) => string;
  /** The file as base64; null if it does not exist. */
  readPhoto: (fileName: string) => Promise<string | null>;
  deletePhotosExcept: (fileName: string | null) => Promise<void>;
}

/** Resolved at each use: the document directory can move when the app is updated. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

export function createPhotoStoreService(): PhotoStoreService {
  return {
    savePhoto: async (base64) => {
      const fileName = `${createRandomId()}.jpg`;
      const file = new File(getPhotoDirectory(), fileName);
      file.create({ intermediates: true });
      file.write(base64, { encoding: 'base64' });
      return fileName;
    },
    getPhotoUri: (fileName) => new File(getPhotoDirectory(), fileName).uri,
    readPhoto: async (fileName) => {
      const file = new File(getPhotoDirectory(), fileName);
      return file.exists ? file.base64() : null;
    },
    deletePhotosExcept: async (fileName) => {
      const directory = getPhotoDirectory();
      if (!directory.exists) return;
      for (const entry of directory.list()) {
        if (entry.name !== fileName) entry.delete();
      }
    },
  };
}
