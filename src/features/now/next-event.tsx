import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { EventCard } from '../../components/event-card';
import { listUpcomingEvents } from '../../database/events';
import { t } from '../../i18n/i18n';
import { eventCutoffAtom } from '../../state/events';
import { createQueryAtom } from '../../state/query';
import { Section } from '../../ui/section';

const nextEventAtom = createQueryAtom('events', (database, get) =>
  listUpcomingEvents(database, get(eventCutoffAtom), 1).at(0),
);

export function NextEvent(): ReactElement | null {
  const navigation = useNavigation();
  const event = useAtomValue(nextEventAtom);
  if (!event) {
    return null;
  }
  return (
    <Section
      title={t('plan.nextEvent')}
      action={{
        label: t('plan.allEvents'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }),
      }}
    >
      <EventCard event={event} />
    </Section>
  );
}
