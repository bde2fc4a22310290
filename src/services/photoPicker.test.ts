import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createPhotoPickerService } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const photoPicker = createPhotoPickerService();
const pickerResult = { canceled: false, assets: [{ uri: 'file:///picked.heic' }] };

function stubImage() {
  const image = {
    width: 4000,
    height: 3000,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ base64: 'anBlZw==' }),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

beforeEach(() => jest.clearAllMocks());

test('the gallery opens without a permission request', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(pickerResult);

  expect(await photoPicker.pickPhoto('gallery')).toEqual({
    status: 'picked',
    uri: 'file:///picked.heic',
  });
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('the camera stays closed when its permission is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [pickerResult, 'picked'],
  [null, 'cancelled'],
  [{ code: 'E', message: 'failed' }, 'cancelled'],
])('the pending result %j is %s', async (result, status) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect((await photoPicker.getPendingPhoto()).status).toBe(status);
});

test('a photo is cropped to its centre and saved as a 512 px JPEG', async () => {
  const { image, context } = stubImage();

  expect(await photoPicker.encodePhoto('file:///picked.heic')).toBe('anBlZw==');
  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 512 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('native images are released when saving fails', async () => {
  const { image, context } = stubImage();
  image.saveAsync.mockRejectedValue(new Error('Simulated failure'));

  await expect(photoPicker.encodePhoto('file:///picked.heic')).rejects.toThrow();

  expect([context.release.mock.calls.length, image.release.mock.calls.length]).toEqual([1, 2]);
});
