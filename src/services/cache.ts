import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'exports';

/** The cache also holds the fonts and sounds in use, so only these directories are deleted. */
const PERSONAL_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'ImageManipulator', 'ImagePicker'];

export interface CacheService {
  /** Deletes cached share cards, backups, exports and picked files. */
  clearCache: () => Promise<void>;
}

export function createCacheService(): CacheService {
  return {
    clearCache: async () => {
      for (const name of PERSONAL_DIRECTORY_NAMES) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
