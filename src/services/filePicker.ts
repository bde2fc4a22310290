import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PickedFile {
  /** Null if the file's provider does not report a size. */
  sizeBytes: number | null;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the temporary copy that iOS makes. The trainee's own file is never touched. */
  releaseFile: () => Promise<void>;
}

export interface FilePickerService {
  /** Resolves to null when the trainee cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

async function pickFile(): Promise<PickedFile | null> {
  // Android can mislabel JSON, and would copy a file of any size before reporting that size.
  const result = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: false,
  });
  const asset = result.assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    sizeBytes: asset.size ?? file.size,
    readBytes: () => file.bytes(),
    releaseFile: async () => {
      if (Platform.OS === 'ios') file.delete();
    },
  };
}

export function createFilePickerService(): FilePickerService {
  return { pickFile };
}
