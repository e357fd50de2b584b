import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EventCard } from '../../components/event-card';
import { NotificationBanner } from '../../components/notification-banner';
import type { PlannedEvent } from '../../database/events';
import { timeFormatterAtom } from '../../state/time-formatter';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/floating-button';
import { Column } from '../../ui/layout';
import { SCREEN_CONTENT_STYLE } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { AddEventButton } from './add-event-button';
import { EmptyPlan } from './empty-plan';
import { type EventFilter, listedEventsAtom, loadNextPageAtom } from './event-list-state';

interface EventRow {
  event: PlannedEvent;
  /** Set on the first event of each month. */
  monthHeading: string | undefined;
}

const rowsAtom = atom((get): EventRow[] => {
  const events = get(listedEventsAtom);
  const { formatDate } = get(timeFormatterAtom);
  const months = events.map(({ start }) => formatDate(start, 'monthAndYear'));
  return events.map((event, index) => ({
    event,
    monthHeading: months[index] === months[index - 1] ? undefined : months[index],
  }));
});

function renderRow({ item: { event, monthHeading } }: { item: EventRow }): ReactElement {
  return (
    <Column gap="md" style={styles.row}>
      {monthHeading !== undefined && (
        <Text role="heading" variant="subheading">
          {monthHeading}
        </Text>
      )}
      <EventCard event={event} />
    </Column>
  );
}

export function EventList({ filter }: { filter: EventFilter }): ReactElement {
  const rows = useAtomValue(rowsAtom);
  const loadNextPage = useSetAtom(loadNextPageAtom);
  const hasRows = rows.length > 0;
  return (
    <>
      <FlatList
        testID="event-list"
        data={rows}
        keyExtractor={({ event }) => event.id}
        renderItem={renderRow}
        initialNumToRender={6}
        windowSize={5}
        onEndReached={() => loadNextPage()}
        ListHeaderComponent={<NotificationBanner channel="reminders" />}
        ListEmptyComponent={<EmptyPlan filter={filter} />}
        contentContainerStyle={[
          SCREEN_CONTENT_STYLE,
          styles.content,
          hasRows && styles.buttonClearance,
        ]}
      />
      {hasRows && <AddEventButton isFloating />}
    </>
  );
}

const styles = StyleSheet.create({
  // Rows carry their own spacing, because FlatList leaves gap out of the size of unmounted rows.
  content: { gap: 0, paddingTop: SPACING.xs },
  row: { paddingTop: SPACING.md },
  buttonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
