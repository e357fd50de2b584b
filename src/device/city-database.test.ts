import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

import { openCityDatabase } from './city-database';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const bundledFile = new File(Paths.bundle, 'cities.db');
const cityDirectory = new Directory(Paths.cache, 'cities');

function getOpenedFile() {
  const [fileName, , directoryUri] = openDatabaseSync.mock.lastCall;
  return new File(directoryUri, fileName);
}

beforeEach(() => {
  bundledFile.write('city rows');
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: bundledFile.uri }) });
});

afterEach(() => {
  cityDirectory.delete();
  jest.clearAllMocks();
});

it('opens a cached copy of the bundled database', async () => {
  await openCityDatabase();

  expect(getOpenedFile().uri).toContain('/cache/cities/');
  expect(getOpenedFile().textSync()).toBe('city rows');
});

it('reuses the copy on later launches', async () => {
  await openCityDatabase();

  await openCityDatabase();

  expect(Asset.fromModule).toHaveBeenCalledTimes(1);
});

it('deletes the copy of an earlier version', async () => {
  const earlierFile = new File(cityDirectory, 'cities-0.db');
  earlierFile.create({ intermediates: true });

  await openCityDatabase();

  expect(earlierFile.exists).toBe(false);
});

it('copies again after an interrupted copy', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    destination.write('city');
    throw new Error('No space left on device');
  });
  await expect(openCityDatabase()).rejects.toThrow('No space left on device');

  await openCityDatabase();

  expect(getOpenedFile().textSync()).toBe('city rows');
});
