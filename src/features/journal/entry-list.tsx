import Feather from 'lucide-react-native/icons/feather';
import { type ReactElement, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import type { JournalEntry } from '../../database/journal-entries';
import { getMonth } from '../../domain/time/civil-date';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../ui/floating-button';
import { Column } from '../../ui/layout';
import { SCREEN_CONTENT_STYLE } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { EntryCard } from './entry-card';
import { EntryFilters, NoMatchNotice } from './entry-filters';
import { getEntryDate } from './entry-timestamp';
import { RecoveredDrafts } from './recovered-drafts';
import { EMPTY_FILTER, useEntrySearch } from './use-entry-search';

export function EntryList({ onWrite }: { onWrite(): void }): ReactElement {
  const { filter, appliedFilter, entries, updateFilter, loadNextPage } = useEntrySearch();
  const listRef = useRef<FlatList<JournalEntry>>(null);

  /** Resets the list first, so that the new entry is visible when the editor closes. */
  function startWriting(): void {
    updateFilter(EMPTY_FILTER);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onWrite();
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<JournalEntry>): ReactElement {
    const date = getEntryDate(entry);
    const previousEntry = entries[index - 1];
    const startsMonth = !previousEntry || getMonth(getEntryDate(previousEntry)) !== getMonth(date);
    return (
      <Column gap="sm" style={styles.row}>
        {startsMonth && (
          <Text role="heading" variant="subheading" style={index > 0 && styles.laterMonth}>
            {formatCivilDate(date, 'monthAndYear')}
          </Text>
        )}
        <EntryCard entry={entry} searchText={appliedFilter.searchText} />
      </Column>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        onEndReached={loadNextPage}
        initialNumToRender={5}
        maxToRenderPerBatch={5}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
        ListHeaderComponent={
          <Column gap="md">
            <RecoveredDrafts />
            <EntryFilters filter={filter} onChange={updateFilter} />
          </Column>
        }
        ListEmptyComponent={<NoMatchNotice filter={appliedFilter} onChange={updateFilter} />}
      />
      <FloatingButton icon={Feather} label={t('journal.write')} onPress={startWriting} />
    </>
  );
}

const styles = StyleSheet.create({
  // Rows carry their own spacing, because FlatList leaves gap out of the size of unmounted rows.
  content: { gap: 0, paddingTop: 0, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  row: { paddingTop: SPACING.md },
  laterMonth: { marginTop: SPACING.sm },
});
