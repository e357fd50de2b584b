import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Feather from 'lucide-react-native/icons/feather';
import { type ReactElement, useMemo } from 'react';

import type { PlannedEvent } from '../../database/events';
import { findJournalEntryForEvent } from '../../database/journal-entries';
import { t } from '../../i18n/i18n';
import { createQueryAtom } from '../../state/query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

/** Opens the journal entry about a past event, or a new one tagged with the event's start. */
export function EventReview({ event: { id, start, city } }: { event: PlannedEvent }): ReactElement {
  const navigation = useNavigation();
  const entryAtom = useMemo(
    () => createQueryAtom('journalEntries', (database) => findJournalEntryForEvent(database, id)),
    [id],
  );
  const entry = useAtomValue(entryAtom);

  if (!entry) {
    const pastEvent = { instant: start, city, eventId: id };
    return (
      <Card>
        <Text color="textSecondary">{t('plan.review.prompt')}</Text>
        <Button
          icon={Feather}
          label={t('plan.review.write')}
          onPress={() => navigation.navigate('NewJournalEntry', { pastEvent })}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Text role="heading" variant="overline" color="textSecondary">
        {t('plan.review.entryTitle')}
      </Text>
      <Text variant="subheading" numberOfLines={4}>
        {entry.text}
      </Text>
      <Button
        variant="secondary"
        icon={Feather}
        label={t('plan.review.openEntry')}
        onPress={() => navigation.navigate('EditJournalEntry', { entryId: entry.id })}
      />
    </Card>
  );
}
