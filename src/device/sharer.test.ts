import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sharer } from './sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/mock/document' }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = { current: {} };
const CARD_SIZE = { width: 1080, height: 1350 };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

afterEach(() => jest.restoreAllMocks());

describe('captureImage', () => {
  beforeEach(() => {
    new File(Paths.cache, 'snapshot.png').write('image data');
    captureRef.mockResolvedValue('/mock/cache/snapshot.png');
  });

  it.each([
    ['ios', { width: 360, height: 450 }],
    ['android', { width: 1080, height: 1350 }],
  ])('converts the size for %s to %j at pixel ratio 3', async (operatingSystem, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', operatingSystem);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await sharer.captureImage(VIEW, CARD_SIZE);

    expect(captureRef).toHaveBeenLastCalledWith(VIEW, { format: 'png', ...expectedSize });
  });

  it.each(['/mock/cache/snapshot.png', 'file:///mock/cache/snapshot.png'])(
    'moves %s into the export directory',
    async (capturedPath) => {
      captureRef.mockResolvedValue(capturedPath);

      const imageFile = new File(await sharer.captureImage(VIEW, CARD_SIZE));

      expect(imageFile.parentDirectory.name).toBe('exports');
      expect(imageFile.textSync()).toBe('image data');
    },
  );
});

it('shares an image as PNG', async () => {
  await sharer.shareImage('file:///card.png');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///card.png', { mimeType: 'image/png' });
});

it('rejects when the share sheet fails to open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

  await expect(sharer.shareImage('file:///card.png')).rejects.toThrow('Failed to share the file');
});

it('shares a JSON file under the given name', async () => {
  await sharer.shareJsonFile('backup.json', '{}');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/exports/backup.json', {
    mimeType: 'application/json',
  });
});

it('replaces an earlier export of the same name', async () => {
  await sharer.shareJsonFile('backup.json', '[1, 2]');

  await sharer.shareJsonFile('backup.json', '[3]');

  expect(getSharedFile().textSync()).toBe('[3]');
});

describe('shareDatabaseFile', () => {
  const databaseFile = new File(Paths.document, 'vedic-timing.db');

  beforeEach(() => databaseFile.write('database pages'));

  it('shares the content of the database', async () => {
    await sharer.shareDatabaseFile();

    expect(getSharedFile().textSync()).toBe('database pages');
  });

  it('keeps the original file', async () => {
    await sharer.shareDatabaseFile();

    expect(databaseFile.exists).toBe(true);
  });
});
