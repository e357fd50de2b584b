import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The directory into which expo-document-picker copies a picked file, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/**
 * Creates the export directory and returns a reference to fileName in it. An exported file must
 * outlive the share sheet, because on Android the receiving app may read it later.
 */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) {
    directory.delete();
  }
}

export async function deleteCachedFiles(): Promise<void> {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}
