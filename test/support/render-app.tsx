import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../src/app';
import { createDatabase } from '../../src/database/database';
import { type Instant, MS_PER_MINUTE } from '../../src/domain/time/instant';
import type { Services } from '../../src/services';
import { type SeedData, seedDatabase } from './seed-database';
import { createTestSqliteClient } from './test-database';
import { createTestDevice, type TestDeviceOptions } from './test-device';

/** 13:52:30 on a Thursday in Pune, in a Jupiter hora. */
export const DEFAULT_NOW: Instant = Date.parse('2027-01-14T08:22:30Z');

export interface RenderAppOptions extends SeedData, TestDeviceOptions {
  /** An Instant or an ISO 8601 string with an offset. Default: DEFAULT_NOW. */
  now?: Instant | string;
  services?: Partial<Services>;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Launches App with real navigation and SQL, fake device services and fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  jest.useFakeTimers({
    now: new Date(options.now ?? DEFAULT_NOW).getTime(),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const client = await createTestSqliteClient();
  const database = await createDatabase(client);
  seedDatabase(database, options);
  const { fakes, emitAppState, DialogOutlet, ...device } = createTestDevice(client, options);
  const services = { ...device.services, ...options.services };

  async function launchApp() {
    await renderAsync(
      <View>
        <App services={services} />
        <DialogOutlet />
      </View>,
    );
    await advanceTime(0);
  }

  /** Jumps the clock to the last minute of durationMs and runs timers through that minute only. */
  async function advanceTime(durationMs: number) {
    const timerDurationMs = Math.min(durationMs, MS_PER_MINUTE);
    jest.setSystemTime(Date.now() + durationMs - timerDurationMs);
    await act(() => jest.advanceTimersByTimeAsync(timerDurationMs));
    await fakes.notificationScheduler.deliverDueNotifications();
  }

  await launchApp();
  return {
    ...fakes,
    user: userEvent.setup({
      advanceTimers: (delayMs) => act(() => jest.advanceTimersByTimeAsync(delayMs)),
    }),
    database,
    services,
    advanceTime,
    moveToBackground: () => act(async () => emitAppState(false)),
    moveToForeground: () => act(async () => emitAppState(true)),
    /** Sets the clock without running timers. The app reads it at its next tick or foreground. */
    async setClock(now: Instant | string) {
      jest.setSystemTime(new Date(now).getTime());
      await fakes.notificationScheduler.deliverDueNotifications();
    },
    /** Sets the device's time zone. The app reads it at its next tick or foreground. */
    setTimeZone: fakes.clock.setTimeZone,
    /** Restarts the app with the same database, permissions and pending notifications. */
    async relaunchApp() {
      await screen.unmountAsync();
      await launchApp();
    },
  };
}
