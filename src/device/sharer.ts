import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharer } from '../services';
import { prepareExportFile } from './cached-files';
import { toFileUri } from './file-uri';
import { getDatabaseFile } from './user-database';

/** Each share method also resolves when the user closes the share sheet without choosing an app. */
export const sharer: Sharer = {
  async captureImage(view, size) {
    // captureRef takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const temporaryPath = await captureRef(view, {
      format: 'png',
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
    });
    // captureRef writes outside the directories that deleteCachedFiles removes.
    const imageFile = prepareExportFile(`vedic-timing-${Date.now()}.png`);
    await new File(toFileUri(temporaryPath)).move(imageFile, { overwrite: true });
    return imageFile.uri;
  },

  async shareImage(uri) {
    await shareAsync(uri, { mimeType: 'image/png' });
  },

  async shareJsonFile(fileName, content) {
    const jsonFile = prepareExportFile(fileName);
    jsonFile.write(content);
    await shareAsync(jsonFile.uri, { mimeType: 'application/json' });
  },

  async shareDatabaseFile() {
    const databaseFile = getDatabaseFile();
    const exportFile = prepareExportFile(databaseFile.name);
    await databaseFile.copy(exportFile, { overwrite: true });
    await shareAsync(exportFile.uri, { mimeType: 'application/octet-stream' });
  },
};
