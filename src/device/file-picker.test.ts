import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickFile } from './file-picker';

jest.mock('expo-document-picker');

function setPickedContent(content) {
  const file = new File(Paths.cache, '5f1c.json');
  file.write(content);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: file.uri }],
  });
}

afterEach(() => jest.restoreAllMocks());

it('resolves with null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(pickFile()).resolves.toBeNull();
});

it('returns the original name, not that of the cached copy', async () => {
  setPickedContent('{}');

  await expect(pickFile()).resolves.toMatchObject({ name: 'backup.json' });
});

it('measures the file when the provider reports no size', async () => {
  setPickedContent('{"version":1}');

  await expect(pickFile()).resolves.toMatchObject({ sizeBytes: 13 });
});

it('reads the content as UTF-8', async () => {
  setPickedContent('"पुणे"');

  const pickedFile = await pickFile();

  await expect(pickedFile.readText()).resolves.toBe('"पुणे"');
});

it('removes the byte order mark that Android leaves in the text', async () => {
  setPickedContent('\uFEFF{}');
  jest.spyOn(File.prototype, 'text').mockResolvedValue('\uFEFF{}');

  const pickedFile = await pickFile();

  await expect(pickedFile.readText()).resolves.toBe('{}');
});
