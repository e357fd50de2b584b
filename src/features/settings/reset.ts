import { atom } from 'jotai';

import { deleteAllData } from '../../database/database';
import type { NotificationScheduler, Services } from '../../services';
import { cancelLocationRequestAtom } from '../../state/device-location';
import { refreshAllTablesAtom } from '../../state/query';
import { databaseAtom } from '../../state/store';

/** Empties every table. Without a profile, the navigator returns to the welcome screen. */
export const resetDatabaseAtom = atom(null, (get, set) => {
  deleteAllData(get(databaseAtom));
  // A position that arrived later would be stored in the emptied database.
  set(cancelLocationRequestAtom);
  set(refreshAllTablesAtom);
});

/** Deletes the user's data outside the database. A step that fails does not stop the others. */
export async function deleteNotificationsAndFiles(services: Services): Promise<void> {
  await Promise.all([
    cancelPendingNotifications(services.notificationScheduler),
    services.notificationScheduler.dismissDeliveredNotifications(),
    services.deleteCachedFiles(),
    services.deleteArchivedDatabases(),
  ]);
}

async function cancelPendingNotifications(scheduler: NotificationScheduler): Promise<void> {
  const notifications = await scheduler.listPendingNotifications();
  await Promise.all(notifications.map(({ id }) => scheduler.cancelNotification(id)));
}
