import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../routes';
import { DeletedEvent } from './deleted-event';
import { EventForm } from './event-form';
import { toEventFormValues } from './event-form-values';
import { useEvent } from './use-event';

export function EditEventScreen({ navigation, route }: RootScreenProps<'EditEvent'>): ReactElement {
  const event = useEvent(route.params.eventId);
  if (!event) {
    return <DeletedEvent />;
  }
  return (
    <EventForm
      eventId={event.id}
      city={event.city}
      defaultValues={toEventFormValues(event)}
      onSaved={() => navigation.goBack()}
    />
  );
}
