import { files, Paths } from '../../test/fakes/fakeFileSystem';
import { createPhotoStoreService } from './photoStore';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/fakeFileSystem'));

const photoStore = createPhotoStoreService();

beforeEach(() => files.clear());

test('a photo is written as bytes, not as base64 text', async () => {
  const fileName = await photoStore.savePhoto(btoa('jpeg'));

  expect(files.get(photoStore.getPhotoUri(fileName))).toBe('jpeg');
});

test('a new photo does not overwrite the previous one', async () => {
  const firstFileName = await photoStore.savePhoto(btoa('first'));
  await photoStore.savePhoto(btoa('second'));

  expect(await photoStore.readPhoto(firstFileName)).toBe(btoa('first'));
});

test('the URI follows the document directory after an update', () => {
  const replacement = jest.replaceProperty(Paths, 'document', 'file:///moved');
  const uri = photoStore.getPhotoUri('a.jpg');
  replacement.restore();

  expect(uri).toBe('file:///moved/photos/a.jpg');
});

test('a missing photo reads as null', async () => {
  expect(await photoStore.readPhoto('missing.jpg')).toBeNull();
});

test('cleanup keeps only the named photo', async () => {
  await photoStore.savePhoto(btoa('old'));
  await photoStore.deletePhotosExcept(await photoStore.savePhoto(btoa('new')));

  expect([...files.values()]).toEqual(['new']);
});
