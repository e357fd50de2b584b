import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEvent } from '../../database/events';
import type { JournalTags } from '../../domain/journal-tags';
import { createQueryAtom } from '../../state/query';
import { Divider } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { type EntryTimestamp, timestampFormatterAtom } from './entry-timestamp';
import { TagsButton } from './tags-button';

interface EntryHeadingProps {
  timestamp: EntryTimestamp;
  tags: JournalTags;
  eventId: string | null;
  /** Shown below the tags. */
  children?: ReactNode;
}

export function EntryHeading({
  timestamp,
  tags,
  eventId,
  children,
}: EntryHeadingProps): ReactElement {
  const { formatWithYear } = useAtomValue(timestampFormatterAtom);
  return (
    <View>
      <Text variant="overline" color="textSecondary">
        {formatWithYear(timestamp)}
      </Text>
      {eventId !== null && <EventTitle eventId={eventId} />}
      <TagsButton tags={tags} />
      {children}
      <View style={styles.divider}>
        <Divider />
      </View>
    </View>
  );
}

/** Renders nothing once the event has been deleted. */
function EventTitle({ eventId }: { eventId: string }): ReactElement | null {
  const eventAtom = useMemo(
    () => createQueryAtom('events', (database) => getEvent(database, eventId)),
    [eventId],
  );
  const event = useAtomValue(eventAtom);
  return (
    event && (
      <Text role="heading" variant="heading" style={styles.title}>
        {event.title}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm },
  divider: { marginTop: SPACING.xs },
});
