import { useSetAtom } from 'jotai';

import { useSubmit } from '../../components/use-submit';
import { getReminderStatus } from '../../domain/timing/event-times';
import { t } from '../../i18n/i18n';
import { type EventInput, saveEventAtom } from '../../state/events';
import { requestNotificationPermissionAtom } from '../../state/notifications/reconciler';
import { useServices } from '../../state/store';

/** Returns a function that saves an event, then asks for the permission that its reminder needs. */
export function useSubmitEvent(
  onSaved: (event: EventInput) => void,
): (event: EventInput) => Promise<void> {
  const { clock, showToast } = useServices();
  const saveEvent = useSetAtom(saveEventAtom);
  const requestPermission = useSetAtom(requestNotificationPermissionAtom);

  return useSubmit(
    (event: EventInput) => {
      saveEvent(event);
      onSaved(event);
      const reminderStatus = getReminderStatus(event, clock.getCurrentInstant());
      showToast({
        kind: 'success',
        title: t(
          reminderStatus === 'passed' ? 'plan.form.savedWithoutReminder' : 'plan.form.saved',
        ),
      });
      if (reminderStatus === 'pending') {
        void requestPermission();
      }
    },
    { isSingleUse: true },
  );
}
