import { useAtomValue, useSetAtom } from 'jotai';
import Feather from 'lucide-react-native/icons/feather';
import { type ReactElement, useState } from 'react';

import { getJournalEntry } from '../../database/journal-entries';
import { t } from '../../i18n/i18n';
import type { RootScreenProps } from '../../routes';
import { databaseAtom } from '../../state/store';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { deleteEntryAtom, updateEntryTextAtom } from './entry-actions';
import { EntryHeading } from './entry-heading';
import { JournalEditor } from './journal-editor';

export function EditJournalEntryScreen({
  route,
}: RootScreenProps<'EditJournalEntry'>): ReactElement {
  const database = useAtomValue(databaseAtom);
  const updateEntryText = useSetAtom(updateEntryTextAtom);
  const deleteEntry = useSetAtom(deleteEntryAtom);
  // Read once, so that a deleted entry stays visible during the closing transition.
  const [entry] = useState(() => getJournalEntry(database, route.params.entryId));

  if (entry === null) {
    return (
      <Screen>
        <EmptyState
          icon={Feather}
          title={t('journal.missing.title')}
          message={t('journal.missing.message')}
        />
      </Screen>
    );
  }
  return (
    <JournalEditor
      target={{ entryId: entry.id, pastEvent: null }}
      savedText={entry.text}
      heading={<EntryHeading timestamp={entry} tags={entry} eventId={entry.eventId} />}
      placeholder={t('journal.editor.placeholder')}
      onSave={(text, draftKey) => updateEntryText({ id: entry.id, text, draftKey })}
      onDelete={(draftKey) => deleteEntry({ id: entry.id, draftKey })}
    />
  );
}
