import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { EXPORT_DIRECTORY_NAME } from './cache';

export interface TextExport {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface ImageExport {
  fileName: string;
  view: View;
  widthPx: number;
  heightPx: number;
}

/** A share resolves when the sheet closes, also when the trainee cancelled it. */
export interface SharingService {
  isAvailable: () => Promise<boolean>;
  shareText: (textExport: TextExport) => Promise<void>;
  /** Captures `view` as a PNG and shares it. */
  shareImage: (imageExport: ImageExport) => Promise<void>;
}

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

async function shareText({ fileName, mimeType, text }: TextExport): Promise<void> {
  const file = prepareExportFile(fileName);
  file.create();
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType });
}

async function shareImage({ fileName, view, widthPx, heightPx }: ImageExport): Promise<void> {
  // The capture size is in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const file = prepareExportFile(fileName);
  const capturePath = await captureRef(view, {
    format: 'png',
    width: widthPx / pixelsPerUnit,
    height: heightPx / pixelsPerUnit,
  });
  try {
    // iOS returns a bare path and Android a file URI.
    await new File(Platform.OS === 'ios' ? `file://${capturePath}` : capturePath).copy(file);
  } finally {
    releaseCapture(capturePath);
  }
  await Sharing.shareAsync(file.uri, { mimeType: 'image/png' });
}

export function createSharingService(): SharingService {
  return { isAvailable: Sharing.isAvailableAsync, shareText, shareImage };
}
