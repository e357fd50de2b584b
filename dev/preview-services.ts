import type { City } from '../src/domain/location';
import { MS_PER_SECOND } from '../src/domain/time/instant';
import type { Clock, Services } from '../src/services';
import { pickFile } from './browser-files';
import {
  archiveDatabaseFile,
  deleteArchivedDatabases,
  openCityDatabase,
  openPersistentDatabase,
} from './databases';
import { createFakeClock } from './fakes/clock';
import { createEmitter } from './fakes/emitter';
import { createInjectedFailure } from './fakes/injected-failure';
import { createFakeLocationProvider, type FakeLocationProvider } from './fakes/location-provider';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fakes/notification-scheduler';
import { interceptWrites } from './fakes/write-interceptor';
import type { PreviewParameters } from './parameters';
import { createPreviewPermission } from './preview-permissions';
import { createPreviewSharer } from './preview-sharer';
import type { SampleCities } from './samples/sample-cities';
import { seedSample } from './samples/seed-sample';
import { DatePicker, TimePicker } from './system-ui/pickers';
import {
  showCalendarEditor,
  showConfirmation,
  showNotification,
  showSystemSettings,
  showToast,
} from './system-ui/system-ui';

function createLocationProvider({ location }: PreviewParameters, city: City): FakeLocationProvider {
  return location === 'failing' || location === 'hanging'
    ? createFakeLocationProvider(createPreviewPermission('location', 'granted'), location)
    : createFakeLocationProvider(createPreviewPermission('location', location), city);
}

function startNotificationScheduler(
  { notifications, fail = [] }: PreviewParameters,
  clock: Clock,
): FakeNotificationScheduler {
  const permission = createPreviewPermission('notifications', notifications);
  const scheduler = createFakeNotificationScheduler(permission, clock);
  scheduler.failScheduling(fail.includes('schedule'));
  setInterval(async () => {
    for (const notification of await scheduler.deliverDueNotifications()) {
      showNotification(notification, () => scheduler.tapNotification(notification));
    }
  }, MS_PER_SECOND);
  return scheduler;
}

function createDatabaseServices(
  parameters: PreviewParameters,
  cities: SampleCities,
  clock: Clock,
): Pick<Services, 'openDatabase' | 'archiveDatabase'> {
  const { sample, fail = [] } = parameters;
  let isArchived = false;
  return {
    async openDatabase() {
      const client = await openPersistentDatabase(
        sample === undefined || isArchived
          ? null
          : (database) => seedSample(database, parameters, cities, clock.getCurrentInstant()),
      );
      if (fail.includes('open') && !isArchived) {
        throw createInjectedFailure('openDatabase');
      }
      return interceptWrites(client, () => {
        if (fail.includes('writes')) {
          throw createInjectedFailure('a database write');
        }
      });
    },
    async archiveDatabase() {
      await archiveDatabaseFile();
      isArchived = true;
    },
  };
}

export function createPreviewServices(
  parameters: PreviewParameters,
  cities: SampleCities,
): Services {
  const {
    now = Date.now(),
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    fail = [],
  } = parameters;
  const clock = createFakeClock(now, timeZone);
  const locationProvider = createLocationProvider(parameters, cities.currentCity);
  const notificationScheduler = startNotificationScheduler(parameters, clock);
  const appStateEmitter = createEmitter<boolean>();
  document.addEventListener('visibilitychange', () => appStateEmitter.emit(!document.hidden));

  return {
    ...createDatabaseServices(parameters, cities, clock),
    clock,
    locationProvider,
    notificationScheduler,
    sharer: createPreviewSharer(fail.includes('share')),
    DatePicker,
    TimePicker,
    deleteArchivedDatabases,
    openCityDatabase,
    pickFile,
    showToast,
    showConfirmation,
    logError: (error) => console.error(error),
    generateId: () => crypto.randomUUID(),
    subscribeToAppState: appStateEmitter.subscribe,
    async openCalendarEditor(event) {
      await showCalendarEditor(event);
      return 'opened';
    },
    async openSystemSettings() {
      appStateEmitter.emit(false);
      await showSystemSettings({
        Location: locationProvider,
        Notifications: notificationScheduler,
      });
      appStateEmitter.emit(true);
    },
    // The end-to-end tests wait for this attribute.
    hideSplashScreen: () => document.body.setAttribute('data-launched', String(performance.now())),
    // A browser has no cache directory or haptics.
    deleteCachedFiles: async () => {},
    playHaptic: () => {},
  };
}
