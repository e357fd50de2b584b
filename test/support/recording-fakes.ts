import { createInjectedFailure } from '../../dev/fakes/injected-failure';
import { createFakePermission } from '../../dev/fakes/permission';
import type {
  CalendarEvent,
  PermissionStatus,
  PickedFile,
  PixelSize,
  Sharer,
} from '../../src/services';

/** The prompt resolves with 'granted' unless setPromptResponse sets another status. */
export function createRecordingPermission(initialStatus: PermissionStatus) {
  let promptResponse: PermissionStatus = 'granted';
  let promptCount = 0;
  return {
    ...createFakePermission({
      initialStatus,
      async showPrompt() {
        promptCount += 1;
        return promptResponse;
      },
    }),
    getPromptCount: () => promptCount,
    setPromptResponse(status: PermissionStatus) {
      promptResponse = status;
    },
  };
}

export function createRecordingSharer() {
  const capturedImages: (PixelSize & { uri: string })[] = [];
  const sharedImageUris: string[] = [];
  const sharedFiles: { fileName: string; content: string }[] = [];
  let databaseShareCount = 0;
  let isCaptureFailing = false;
  let isSharingFailing = false;

  function throwIfSharingFails(operationName: string) {
    if (isSharingFailing) {
      throw createInjectedFailure(operationName);
    }
  }

  const sharer: Sharer = {
    async captureImage(view, size) {
      if (isCaptureFailing) {
        throw createInjectedFailure('captureImage');
      }
      if (view.current === null) {
        throw new Error('view.current must be a mounted View, received null');
      }
      const uri = `file:///cache/capture-${capturedImages.length + 1}.png`;
      capturedImages.push({ uri, ...size });
      return uri;
    },
    async shareImage(uri) {
      throwIfSharingFails('shareImage');
      sharedImageUris.push(uri);
    },
    async shareJsonFile(fileName, content) {
      throwIfSharingFails('shareJsonFile');
      sharedFiles.push({ fileName, content });
    },
    async shareDatabaseFile() {
      throwIfSharingFails('shareDatabaseFile');
      databaseShareCount += 1;
    },
  };
  return {
    ...sharer,
    getCapturedImages: () => [...capturedImages],
    getSharedImageUris: () => [...sharedImageUris],
    getSharedFiles: () => [...sharedFiles],
    getDatabaseShareCount: () => databaseShareCount,
    failCapture(shouldFail: boolean) {
      isCaptureFailing = shouldFail;
    },
    failSharing(shouldFail: boolean) {
      isSharingFailing = shouldFail;
    },
  };
}

export function createRecordingCalendar() {
  const openedEvents: CalendarEvent[] = [];
  const { requestPermission, setPermission } = createRecordingPermission('granted');
  return {
    setPermission,
    getOpenedEvents: () => [...openedEvents],
    async openCalendarEditor(event: CalendarEvent): Promise<'opened' | 'permissionDenied'> {
      if ((await requestPermission()) !== 'granted') {
        return 'permissionDenied';
      }
      openedEvents.push(event);
      return 'opened';
    },
  };
}

/** pickFile resolves with null, as after a cancellation, until setFile is called. */
export function createFakeFilePicker() {
  let pickedFile: PickedFile | null = null;
  return {
    pickFile: async () => pickedFile,
    setFile(name: string, text: string, sizeBytes = Buffer.byteLength(text)) {
      pickedFile = { name, sizeBytes, readText: async () => text.replace(/^\uFEFF/, '') };
    },
  };
}

export function createRecordingSystemSettings() {
  let openCount = 0;
  return {
    getOpenCount: () => openCount,
    async openSystemSettings() {
      openCount += 1;
    },
  };
}
