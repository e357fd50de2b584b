import { File, Paths } from 'expo-file-system';

import { deleteCachedFiles, prepareExportFile } from './cached-files';

// jest-expo backs expo-file-system with an in-memory file system.
function createCacheFile(...pathSegments) {
  const file = new File(Paths.cache, ...pathSegments);
  file.create({ intermediates: true });
  return file;
}

it('resolves when nothing is cached', async () => {
  await expect(deleteCachedFiles()).resolves.toBeUndefined();
});

it('deletes an exported file', async () => {
  const file = prepareExportFile('backup.json');
  file.write('{}');

  await deleteCachedFiles();

  expect(file.exists).toBe(false);
});

it('deletes the copy of a picked file', async () => {
  const file = createCacheFile('DocumentPicker', 'backup.json');

  await deleteCachedFiles();

  expect(file.exists).toBe(false);
});

it('keeps the city database', async () => {
  const file = createCacheFile('cities', 'cities-1.db');

  await deleteCachedFiles();

  expect(file.exists).toBe(true);
});
