import { createDatabase } from '../../src/database/database';
import { type AlertSettings, DEFAULT_SETTINGS } from '../../src/database/settings';
import { createRange } from '../../src/domain/array';
import { MS_PER_HOUR } from '../../src/domain/time/instant';
import { startClock } from '../../src/state/clock';
import { startNotificationReconciler } from '../../src/state/notifications/reconciler';
import { createAppStore } from '../../src/state/store';
import { buildEvent } from './builders';
import { type SeedData, seedDatabase } from './seed-database';
import { createTestSqliteClient } from './test-database';
import { createTestDevice, type TestDeviceOptions } from './test-device';

const NOW = Date.parse('2027-01-14T13:52:30+05:30');
const FIRST_EVENT_START = Date.parse('2027-01-15T10:00+05:30');

export function buildHourlyEvents(eventCount: number) {
  return createRange(eventCount).map((index) =>
    buildEvent({
      title: `Event ${index + 1}`,
      start: FIRST_EVENT_START + index * MS_PER_HOUR,
      reminderLeadMinutes: 15,
    }),
  );
}

export function buildAlertSettings(overrides: Partial<AlertSettings>) {
  return { alerts: { ...DEFAULT_SETTINGS.alerts, ...overrides } };
}

export function waitForReconciliation() {
  return jest.advanceTimersByTimeAsync(200);
}

/** Runs the reconciler on a seeded database and fake device, without rendering the app. */
export async function startReconciler(
  options: SeedData & TestDeviceOptions & { now?: number } = {},
) {
  jest.useFakeTimers({ now: options.now ?? NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  const client = await createTestSqliteClient();
  const database = await createDatabase(client);
  seedDatabase(database, options);
  const { services, fakes, emitAppState } = createTestDevice(client, options);
  const store = createAppStore({ services, database });
  startClock(store);
  startNotificationReconciler(store);
  await waitForReconciliation();

  return {
    store,
    database,
    clock: fakes.clock,
    scheduler: fakes.notificationScheduler,
    getScheduledNotifications: fakes.notificationScheduler.getScheduledNotifications,
    async returnToForeground() {
      emitAppState(false);
      emitAppState(true);
      await waitForReconciliation();
    },
  };
}
