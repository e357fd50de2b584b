import html2canvas from 'html2canvas';

import type { Sharer } from '../src/services';
import { downloadBlob } from './browser-files';
import { DATABASE_FILE_NAME } from './databases';
import { createInjectedFailure } from './fakes/injected-failure';
import { readFile } from './file-store';
import { showShareSheet } from './system-ui/system-ui';

export function createPreviewSharer(isFailing: boolean): Sharer {
  function throwIfFailing(operationName: string): void {
    if (isFailing) {
      throw createInjectedFailure(operationName);
    }
  }

  return {
    // view-shot's web build enlarges a screen-resolution capture, which blurs the image.
    async captureImage(view, { width, height }) {
      const element: unknown = view.current;
      if (!(element instanceof HTMLElement)) {
        throw new Error(`view.current must be a mounted View, received ${String(element)}`);
      }
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      await html2canvas(element, {
        canvas,
        scale: width / element.getBoundingClientRect().width,
        backgroundColor: null,
        logging: false,
      });
      return canvas.toDataURL('image/png');
    },
    async shareImage(uri) {
      throwIfFailing('shareImage');
      await showShareSheet(uri);
    },
    async shareJsonFile(fileName, content) {
      throwIfFailing('shareJsonFile');
      downloadBlob(fileName, new Blob([content], { type: 'application/json' }));
    },
    async shareDatabaseFile() {
      throwIfFailing('shareDatabaseFile');
      const bytes = await readFile(DATABASE_FILE_NAME);
      downloadBlob(DATABASE_FILE_NAME, new Blob(bytes && [bytes]));
    },
  };
}
