import { files } from '../../test/fakes/fakeFileSystem';
import { createCacheService } from './cache';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/fakeFileSystem'));

test('clearing the cache deletes personal files and keeps the bundled assets', async () => {
  for (const name of ['exports/backup.json', 'ImagePicker/a.jpg', 'ExponentAsset-1.ttf'])
    files.set(`file:///cache/${name}`, '');

  await createCacheService().clearCache();

  expect([...files.keys()]).toEqual(['file:///cache/ExponentAsset-1.ttf']);
});
