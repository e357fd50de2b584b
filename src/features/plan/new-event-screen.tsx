import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { CityPrompt } from '../../components/city-prompt';
import { getEventInterval } from '../../domain/timing/event-times';
import type { RootScreenProps } from '../../routes';
import type { EventInput } from '../../state/events';
import { currentCityAtom } from '../../state/location';
import { useServices } from '../../state/store';
import { Screen } from '../../ui/screen';
import { EventForm } from './event-form';
import { createNewEventValues } from './event-form-values';
import { eventFilterAtom } from './event-list-state';

export function NewEventScreen({ navigation, route }: RootScreenProps<'NewEvent'>): ReactElement {
  const { clock, generateId } = useServices();
  const city = useAtomValue(currentCityAtom);
  const setFilter = useSetAtom(eventFilterAtom);
  const [eventId] = useState(generateId);
  const [defaultValues] = useState(() =>
    createNewEventValues(route.params, clock.getCurrentInstant()),
  );

  function showInPlan(event: EventInput): void {
    setFilter(getEventInterval(event).end > clock.getCurrentInstant() ? 'upcoming' : 'past');
    navigation.popTo('Tabs', { screen: 'Plan' });
  }

  if (!city) {
    return (
      <Screen>
        <CityPrompt />
      </Screen>
    );
  }
  return (
    <EventForm
      eventId={eventId}
      city={city}
      defaultValues={defaultValues}
      detectsCategory={route.params?.category === undefined}
      onSaved={showInPlan}
    />
  );
}
