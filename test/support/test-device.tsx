import { act } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../../dev/fakes/clock';
import { createEmitter } from '../../dev/fakes/emitter';
import { createInjectedFailure } from '../../dev/fakes/injected-failure';
import { createFakeLocationProvider, type PositionResult } from '../../dev/fakes/location-provider';
import { createFakeNotificationScheduler } from '../../dev/fakes/notification-scheduler';
import { interceptWrites } from '../../dev/fakes/write-interceptor';
import { createOverlayStack } from '../../dev/system-ui/overlay-stack';
import type { SqliteClient } from '../../src/database/sqlite-client';
import type {
  Clock,
  LocalNotification,
  NotificationTarget,
  PermissionStatus,
  Services,
  Toast,
} from '../../src/services';
import { PUNE } from './cities';
import {
  createFakeFilePicker,
  createRecordingCalendar,
  createRecordingPermission,
  createRecordingSharer,
  createRecordingSystemSettings,
} from './recording-fakes';
import { createTestCityClient, createTestSqliteClient } from './test-database';
import { TestConfirmation, TestDatePicker, TestPicker } from './test-dialogs';

export interface TestDeviceOptions {
  /** The device's time zone. Default: Asia/Kolkata. */
  timeZone?: string;
  /** Default: 'undetermined'. */
  locationPermission?: PermissionStatus;
  /** The device's position. Default: Pune. */
  position?: PositionResult;
  /** Default: 'granted'. */
  notificationPermission?: PermissionStatus;
  /** The target of the notification whose tap launches the app. */
  launchTarget?: NotificationTarget;
}

const MAXIMUM_TOAST_LENGTH = 27;
let cityClient: Promise<SqliteClient> | undefined;

/** The database is read-only, so the tests of a file share one copy. */
function openCityDatabase() {
  cityClient ??= createTestCityClient();
  return cityClient;
}

function createLocationProvider(options: TestDeviceOptions) {
  const permission = createRecordingPermission(options.locationPermission ?? 'undetermined');
  return { ...permission, ...createFakeLocationProvider(permission, options.position ?? PUNE) };
}

function createNotificationScheduler(options: TestDeviceOptions, clock: Clock) {
  const permission = createRecordingPermission(options.notificationPermission ?? 'granted');
  const scheduler = createFakeNotificationScheduler(permission, clock, options.launchTarget);
  return {
    ...permission,
    ...scheduler,
    /** Taps notification, by default the one delivered last. */
    async tapNotification(notification?: Pick<LocalNotification, 'target'>) {
      const tappedNotification = notification ?? scheduler.getDeliveredNotifications().at(-1);
      if (tappedNotification === undefined) {
        throw new Error('tapNotification requires a delivered notification, but there is none');
      }
      await act(async () => scheduler.tapNotification(tappedNotification));
    },
  };
}

/** Returns Services over initialClient, with the fakes that control and record them. */
export function createTestDevice(initialClient: SqliteClient, options: TestDeviceOptions) {
  const clock = createFakeClock(Date.now(), options.timeZone ?? PUNE.timeZone);
  const appStateEmitter = createEmitter<boolean>();
  const dialogs = createOverlayStack();
  const toasts: Toast[] = [];
  let client = initialClient;
  let areWritesFailing = false;

  const fakes = {
    clock,
    toasts,
    locationProvider: createLocationProvider(options),
    notificationScheduler: createNotificationScheduler(options, clock),
    sharer: createRecordingSharer(),
    calendar: createRecordingCalendar(),
    filePicker: createFakeFilePicker(),
    systemSettings: createRecordingSystemSettings(),
    failWrites(shouldFail: boolean) {
      areWritesFailing = shouldFail;
    },
  };
  const services: Services = {
    clock,
    locationProvider: fakes.locationProvider,
    notificationScheduler: fakes.notificationScheduler,
    sharer: fakes.sharer,
    DatePicker: TestDatePicker,
    TimePicker: TestPicker,
    openDatabase: async () =>
      interceptWrites(client, () => {
        if (areWritesFailing) {
          throw createInjectedFailure('a database write');
        }
      }),
    async archiveDatabase() {
      client = await createTestSqliteClient();
    },
    openCityDatabase,
    generateId: () => randomUUID(),
    subscribeToAppState: appStateEmitter.subscribe,
    pickFile: fakes.filePicker.pickFile,
    openCalendarEditor: fakes.calendar.openCalendarEditor,
    openSystemSettings: fakes.systemSettings.openSystemSettings,
    showToast(toast) {
      if (toast.title.length > MAXIMUM_TOAST_LENGTH) {
        console.error(
          `toast title must have at most ${MAXIMUM_TOAST_LENGTH} characters, received "${toast.title}"`,
        );
      }
      toasts.push(toast);
    },
    showConfirmation: (confirmation) =>
      dialogs.showOverlay<boolean>((close) => (
        <TestConfirmation {...confirmation} onClose={close} />
      )),
    deleteArchivedDatabases: jest.fn(async () => {}),
    deleteCachedFiles: jest.fn(async () => {}),
    logError: jest.fn((error) => console.error(error)),
    playHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
  };
  return { services, fakes, emitAppState: appStateEmitter.emit, DialogOutlet: dialogs.Outlet };
}
