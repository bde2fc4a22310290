import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { files } from '../../test/fakes/fakeFileSystem';
import { createFilePickerService } from './filePicker';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/fakeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { pickFile } = createFilePickerService();

beforeEach(() => {
  files.set('content://backup', '{}');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'content://backup', name: 'backup (1)' }],
  });
});

test('a file of any type can be picked, and is not copied to the cache', async () => {
  await pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: false,
  });
});

test('the size comes from the file when the picker reports none', async () => {
  expect((await pickFile()).sizeBytes).toBe(2);
});

test('the contents are read as bytes', async () => {
  expect(Array.from(await (await pickFile()).readBytes())).toEqual([123, 125]);
});

test('a cancelled pick is null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile()).toBeNull();
});

test("releasing deletes iOS's temporary copy and keeps Android's original", async () => {
  await (await pickFile()).releaseFile();

  expect(files.has('content://backup')).toBe(Platform.OS === 'android');
});
