import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LocationSheet } from '../../components/location-sheet';
import type { DraftPastEvent } from '../../database/schema';
import { computeJournalTags, type JournalTags } from '../../domain/journal-tags';
import { t } from '../../i18n/i18n';
import type { RootScreenProps } from '../../routes';
import { currentMinuteAtom } from '../../state/clock';
import { addJournalEntryAtom } from '../../state/journal';
import { currentCityAtom, timeZoneAtom } from '../../state/location';
import { currentAntardashaAtom, currentMahadashaAtom, natalContextAtom } from '../../state/profile';
import { useServices } from '../../state/store';
import { currentTimingAtom } from '../../state/timing';
import { TextButton } from '../../ui/text-button';
import { SPACING } from '../../ui/theme';
import { useDisclosure } from '../../ui/use-disclosure';
import { EntryHeading } from './entry-heading';
import { JournalEditor } from './journal-editor';

const currentTagsAtom = atom((get): JournalTags => ({
  mahadashaLord: get(currentMahadashaAtom).lord,
  antardashaLord: get(currentAntardashaAtom).lord,
  horaLord: get(currentTimingAtom)?.hora.lord ?? null,
}));

function getPlaceholder(pastEvent: DraftPastEvent | null): string {
  if (pastEvent === null) {
    return t('journal.editor.placeholder');
  }
  return pastEvent.eventId === null
    ? t('journal.editor.pastEventPlaceholder')
    : t('journal.editor.eventPlaceholder');
}

export function NewJournalEntryScreen({ route }: RootScreenProps<'NewJournalEntry'>): ReactElement {
  const services = useServices();
  const addEntry = useSetAtom(addJournalEntryAtom);
  const pastEvent = route.params?.pastEvent ?? null;
  return (
    <JournalEditor
      target={{ entryId: null, pastEvent }}
      savedText=""
      heading={pastEvent ? <PastEventHeading {...pastEvent} /> : <CurrentHeading />}
      placeholder={getPlaceholder(pastEvent)}
      onSave={(text, draftKey) =>
        addEntry({ id: services.generateId(), text, pastEvent, draftKey })
      }
    />
  );
}

function CurrentHeading(): ReactElement {
  const taggedInstant = useAtomValue(currentMinuteAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  const tags = useAtomValue(currentTagsAtom);
  const city = useAtomValue(currentCityAtom);
  const sheet = useDisclosure();
  return (
    <EntryHeading
      timestamp={{ taggedInstant, timeZone, isPastEvent: false }}
      tags={tags}
      eventId={null}
    >
      {city === null && (
        <TextButton
          hasChevron
          label={t('journal.tags.pickCity')}
          onPress={sheet.open}
          style={styles.cityButton}
        />
      )}
      {sheet.isOpen && <LocationSheet onClose={sheet.close} />}
    </EntryHeading>
  );
}

function PastEventHeading({ instant, city, eventId }: DraftPastEvent): ReactElement {
  const { mahadashas } = useAtomValue(natalContextAtom);
  return (
    <EntryHeading
      timestamp={{ taggedInstant: instant, timeZone: city.timeZone, isPastEvent: true }}
      tags={computeJournalTags(mahadashas, instant, city)}
      eventId={eventId}
    />
  );
}

const styles = StyleSheet.create({
  cityButton: { alignSelf: 'flex-start', marginTop: -SPACING.sm },
});
