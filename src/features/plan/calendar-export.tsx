import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';

import { useSubmit } from '../../components/use-submit';
import { useSystemSettingsAction } from '../../components/use-system-settings-action';
import type { PlannedEvent } from '../../database/events';
import { getEventInterval } from '../../domain/timing/event-times';
import { t } from '../../i18n/i18n';
import { describeRating } from '../../i18n/rating-text';
import { useServices } from '../../state/store';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

/** Opens event in the system's calendar editor. */
export function CalendarExport({ event }: { event: PlannedEvent }): ReactElement {
  const { openCalendarEditor } = useServices();
  const systemSettingsAction = useSystemSettingsAction();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const exportEvent = useSubmit(
    async () => {
      const result = await openCalendarEditor({
        ...getEventInterval(event),
        title: event.title,
        notes: event.rating ? describeRating(event.rating) : '',
        timeZone: event.city.timeZone,
      });
      setIsPermissionDenied(result === 'permissionDenied');
    },
    { failureMessage: t('plan.event.calendarFailed') },
  );

  return (
    <>
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('plan.event.addToCalendar')}
        onPress={exportEvent}
      />
      {isPermissionDenied && (
        <Banner
          tone="care"
          icon={CalendarX}
          title={t('plan.event.calendarDeniedTitle')}
          message={t('plan.event.calendarDeniedMessage')}
          action={systemSettingsAction}
        />
      )}
    </>
  );
}
