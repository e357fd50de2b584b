import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { NotificationBanner } from '../../components/notification-banner';
import type { PlannedEvent } from '../../database/events';
import { getReminderInstant, getReminderStatus } from '../../domain/timing/event-times';
import { formatCityRegion, formatCoordinates, formatDuration } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { currentMinuteAtom } from '../../state/clock';
import { todayAtom } from '../../state/location';
import { useTimeFormatter } from '../../state/time-formatter';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useCityTimeFormatter } from './use-city-time-formatter';

interface EventDetailsProps {
  event: PlannedEvent;
  showsReminder: boolean;
}

export function EventDetails({ event, showsReminder }: EventDetailsProps): ReactElement {
  const isReminderPending = getReminderStatus(event, useAtomValue(currentMinuteAtom)) === 'pending';
  return (
    <>
      {isReminderPending && <NotificationBanner channel="reminders" />}
      <ListCard>
        {showsReminder && <ReminderRow event={event} isPending={isReminderPending} />}
        <CityRow event={event} />
      </ListCard>
    </>
  );
}

function ReminderRow({
  event,
  isPending,
}: {
  event: PlannedEvent;
  isPending: boolean;
}): ReactElement {
  const { formatRelativeTime } = useTimeFormatter();
  const today = useAtomValue(todayAtom);
  const { start, reminderLeadMinutes } = event;
  const icon = <Icon source={isPending ? Bell : BellOff} size={20} color="accent" />;
  if (reminderLeadMinutes === null) {
    return <ListRow leading={icon} title={t('plan.event.noReminder')} />;
  }
  const time = formatRelativeTime(getReminderInstant(start, reminderLeadMinutes), today);
  const passedText =
    getReminderStatus(event, event.updatedAt) === 'pending'
      ? t('plan.event.reminderWasDue', { time })
      : t('plan.reminderPassed');
  return (
    <ListRow
      leading={icon}
      title={t('plan.reminderLead', { lead: formatDuration(reminderLeadMinutes) })}
      subtitle={isPending ? t('plan.event.reminderAt', { time }) : passedText}
    />
  );
}

/** Shows the start on the clocks of the event's city when they differ from the user's. */
function CityRow({ event: { city, start } }: { event: PlannedEvent }): ReactElement {
  const userFormatter = useTimeFormatter();
  const { formatDate, formatTime } = useCityTimeFormatter(city);
  const time = formatTime(start);
  return (
    <ListRow
      leading={<Icon source={MapPin} size={20} color="accent" />}
      title={city.name}
      subtitle={
        time === userFormatter.formatTime(start)
          ? formatCityRegion(city) || formatCoordinates(city)
          : t('plan.event.localTime', { time, date: formatDate(start, 'weekdayShort') })
      }
    />
  );
}
