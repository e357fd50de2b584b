import { useAtomValue } from 'jotai';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import type { ReactElement } from 'react';

import { FactorGlossaryLinks } from '../../components/factor-sheet';
import { GuidanceNote } from '../../components/guidance-note';
import { getEventInterval } from '../../domain/timing/event-times';
import { computeMoonFactors } from '../../domain/timing/moon-factors';
import { t } from '../../i18n/i18n';
import type { RootScreenProps } from '../../routes';
import { eventCutoffAtom } from '../../state/events';
import { natalContextAtom } from '../../state/profile';
import { Banner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { CalendarExport } from './calendar-export';
import { DeletedEvent } from './deleted-event';
import { EventActions } from './event-actions';
import { EventDetails } from './event-details';
import { EventHeader } from './event-header';
import { EventReview } from './event-review';
import { RatingFactors } from './rating-factors';
import { useEvent } from './use-event';

export function EventScreen({ route }: RootScreenProps<'Event'>): ReactElement {
  const event = useEvent(route.params.eventId);
  const cutoff = useAtomValue(eventCutoffAtom);
  const natal = useAtomValue(natalContextAtom);
  if (!event) {
    return <DeletedEvent />;
  }

  const hasEnded = getEventInterval(event).end <= cutoff;
  // Moon factors are not stored, and nothing about a past event is recomputed.
  const moonFactors = hasEnded ? undefined : computeMoonFactors(event.start, natal);
  return (
    <Screen footer={<EventActions event={event} />}>
      <EventHeader event={event} />
      {hasEnded && <EventReview event={event} />}
      <EventDetails event={event} showsReminder={!hasEnded} />
      <CalendarExport event={event} />
      {event.rating ? (
        <>
          <RatingFactors rating={event.rating} moonFactors={moonFactors} />
          <FactorGlossaryLinks segments={[event.rating]} />
          <GuidanceNote />
        </>
      ) : (
        <Banner
          icon={SunSnow}
          title={t('plan.unrated')}
          message={t('plan.event.unratedMessage', { city: event.city.name })}
        />
      )}
    </Screen>
  );
}
