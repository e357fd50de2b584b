import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PlannedEvent } from '../../database/events';
import type { CivilDate } from '../../domain/time/civil-date';
import type { MonthDay } from '../../domain/timing/month-planner';
import { formatCivilDate, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useTimeFormatter } from '../../state/time-formatter';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { PhaseMarker } from './month-markers';

const MAXIMUM_EVENT_COUNT = 12;

export function MonthEvents({ events }: { events: PlannedEvent[] }): ReactElement | null {
  const navigation = useNavigation();
  const { formatDate, formatTime } = useTimeFormatter();
  if (events.length === 0) {
    return null;
  }
  return (
    <Section title={t('day.planner.events')}>
      <ListCard>
        {events.slice(0, MAXIMUM_EVENT_COUNT).map(({ id, title, start }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={joinDetails([formatDate(start, 'weekdayShort'), formatTime(start)])}
            onPress={() => navigation.navigate('Event', { eventId: id })}
          />
        ))}
      </ListCard>
      {events.length > MAXIMUM_EVENT_COUNT && (
        <Text variant="caption" color="textSecondary">
          {t('day.planner.moreEvents', { count: events.length - MAXIMUM_EVENT_COUNT })}
        </Text>
      )}
    </Section>
  );
}

interface MonthMoonDatesProps {
  days: MonthDay[];
  onSelect(date: CivilDate): void;
}

export function MonthMoonDates({ days, onSelect }: MonthMoonDatesProps): ReactElement {
  return (
    <Section title={t('day.planner.moonDates')}>
      <ListCard>
        {days.map(
          ({ date, moonPhase }) =>
            moonPhase && (
              <ListRow
                key={date}
                leading={<PhaseMarker phase={moonPhase} size={34} />}
                title={t(`almanac.phases.${moonPhase}`)}
                subtitle={formatCivilDate(date, 'weekdayLong')}
                onPress={() => onSelect(date)}
              />
            ),
        )}
      </ListCard>
    </Section>
  );
}
