import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { files } from '../../test/fakes/fakeFileSystem';
import { createSharingService } from './sharing';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const sharing = createSharingService();
const capturePath = Platform.select({
  ios: '/tmp/capture.png',
  android: 'file:///tmp/capture.png',
});
const imageExport = { fileName: 'card.png', view: {}, widthPx: 1080, heightPx: 1350 };

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  files.set('file:///tmp/capture.png', 'png');
  jest.mocked(captureRef).mockResolvedValue(capturePath);
});

test('the capture is 1080 × 1350 px: points on iOS, pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await sharing.shareImage(imageExport);

  const expectedSize = Platform.select({
    ios: { width: 360, height: 450 },
    android: { width: 1080, height: 1350 },
  });
  expect(captureRef).toHaveBeenCalledWith(imageExport.view, { format: 'png', ...expectedSize });
});

test('the image is shared from the export directory under its own name', async () => {
  await sharing.shareImage(imageExport);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/card.png', {
    mimeType: 'image/png',
  });
});

test('the capture is released when it cannot be copied', async () => {
  files.clear();

  await expect(sharing.shareImage(imageExport)).rejects.toThrow();

  expect(releaseCapture).toHaveBeenCalledWith(capturePath);
});

test('a second export under the same name replaces the first', async () => {
  await sharing.shareText({ fileName: 'backup.json', mimeType: 'application/json', text: 'first' });
  await sharing.shareText({
    fileName: 'backup.json',
    mimeType: 'application/json',
    text: 'second',
  });

  expect(files.get(jest.mocked(shareAsync).mock.lastCall[0])).toBe('second');
});
