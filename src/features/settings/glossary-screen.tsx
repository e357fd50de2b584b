import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Term, TermExplanation } from '../../components/glossary-term';
import { t } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { searchTerms } from './search-terms';

export function GlossaryScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const terms = searchTerms(query);
  return (
    <Screen
      contentStyle={styles.content}
      header={
        <View style={styles.search}>
          <SearchField label={t('settings.glossary.search')} value={query} onChange={setQuery} />
        </View>
      }
    >
      {terms.map((term) => (
        <TermCard key={term} term={term} />
      ))}
      {terms.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('settings.glossary.noMatchTitle')}
          message={t('settings.glossary.noMatchMessage')}
        />
      )}
    </Screen>
  );
}

const TermCard = memo(function TermCard({ term }: { term: Term }): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading">
        {t(`glossary.terms.${term}.name`)}
      </Text>
      <TermExplanation term={term} />
    </Card>
  );
});

const styles = StyleSheet.create({
  search: { paddingVertical: SPACING.sm },
  content: { gap: SPACING.md },
  card: { gap: SPACING.xs },
});
