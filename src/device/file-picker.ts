import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../services';

const BYTE_ORDER_MARK = /^\uFEFF/;

export async function pickFile(): Promise<PickedFile | null> {
  // No MIME filter: messengers and cloud drives often label JSON as text or as binary data.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const file = new File(asset.uri);
  return {
    name: asset.name,
    // asset.size is missing when an Android document provider does not report it.
    sizeBytes: file.size,
    readText: async () => (await file.text()).replace(BYTE_ORDER_MARK, ''),
  };
}
