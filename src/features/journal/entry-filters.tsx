import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { mahadashaOptionsAtom } from './mahadasha-options';
import { EMPTY_FILTER, type EntryFilter } from './use-entry-search';

interface FilterProps {
  filter: EntryFilter;
  onChange(changes: Partial<EntryFilter>): void;
}

export function EntryFilters({ filter, onChange }: FilterProps): ReactElement {
  const mahadashaOptions = useAtomValue(mahadashaOptionsAtom);
  return (
    <Column gap="sm">
      <SearchField
        label={t('journal.search')}
        value={filter.searchText}
        onChange={(searchText) => onChange({ searchText })}
      />
      <ChipGroup
        isScrollable
        label={t('journal.filter.label')}
        options={[{ value: null, label: t('journal.filter.all') }, ...mahadashaOptions]}
        value={filter.mahadashaLord}
        onChange={(mahadashaLord) => onChange({ mahadashaLord })}
      />
    </Column>
  );
}

/** Shorter than EmptyState, so that it fits between the filters and the open keyboard. */
export function NoMatchNotice({ filter, onChange }: FilterProps): ReactElement {
  const searchText = filter.searchText.trim();
  const planet = filter.mahadashaLord && getPlanetName(filter.mahadashaLord);
  return (
    <Column aria-live="polite" gap="md" style={styles.notice}>
      <Icon source={SearchX} size={28} color="accent" />
      <Column gap="xs" style={styles.noticeText}>
        <Text role="heading" variant="heading" isCentered>
          {t('journal.noMatch.title')}
        </Text>
        <Text color="textSecondary" isCentered>
          {planet
            ? t('journal.noMatch.messageInChapter', { planet, searchText })
            : t('journal.noMatch.message', { searchText })}
        </Text>
      </Column>
      <Button
        variant="secondary"
        label={t(planet ? 'journal.noMatch.searchAllChapters' : 'journal.noMatch.showAll')}
        onPress={() => onChange(planet ? { mahadashaLord: null } : EMPTY_FILTER)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', paddingTop: SPACING.xl },
  noticeText: { alignSelf: 'stretch' },
});
