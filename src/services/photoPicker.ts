import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const PHOTO_SIZE_PX = 512;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
};

export type PhotoSource = 'gallery' | 'camera';
export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPickerService {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  /** The result of a pick during which Android destroyed the activity. */
  getPendingPhoto: () => Promise<PhotoPickResult>;
  /**
   * Re-encodes the image at a local or data `uri` as a base64 JPEG of 512 × 512 px, which drops
   * its metadata. Rejects if the image cannot be decoded.
   */
  encodePhoto: (uri: string) => Promise<string>;
}

function toPickResult(result: ImagePicker.ImagePickerResult): PhotoPickResult {
  const uri = result.assets?.[0]?.uri;
  return uri === undefined ? { status: 'cancelled' } : { status: 'picked', uri };
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  // The system gallery picker needs no permission.
  if (source === 'gallery') {
    return toPickResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  }
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  return toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
}

async function getPendingPhoto(): Promise<PhotoPickResult> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? toPickResult(result) : { status: 'cancelled' };
}

async function encodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release: () => void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const side = Math.min(original.width, original.height);
    const originX = Math.floor((original.width - side) / 2);
    const originY = Math.floor((original.height - side) / 2);
    const square = await context
      .crop({ originX, originY, width: side, height: side })
      .resize({ width: PHOTO_SIZE_PX })
      .renderAsync();
    nativeObjects.push(square);
    const { base64 } = await square.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new Error('saveAsync returned no base64 data');
    return base64;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export function createPhotoPickerService(): PhotoPickerService {
  return { pickPhoto, getPendingPhoto, encodePhoto };
}
