import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { JournalEntry } from '../../database/journal-entries';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { createExcerpt } from './entry-text';
import { timestampFormatterAtom } from './entry-timestamp';
import { joinTagLabels, listTagLabels, TagList } from './tag-list';

interface EntryCardProps {
  entry: JournalEntry;
  searchText: string;
}

export const EntryCard = memo(function EntryCard({
  entry,
  searchText,
}: EntryCardProps): ReactElement {
  const navigation = useNavigation();
  const timestampText = useAtomValue(timestampFormatterAtom).formatWithoutYear(entry);
  const excerpt = createExcerpt(entry.text, searchText);
  const tagLabels = listTagLabels(entry);
  return (
    <Touchable
      aria-label={[excerpt, timestampText, joinTagLabels(tagLabels)].join(', ')}
      onPress={() => navigation.navigate('EditJournalEntry', { entryId: entry.id })}
    >
      <Card style={styles.card}>
        <Text variant="overline" color="textSecondary">
          {timestampText}
        </Text>
        <Excerpt text={excerpt} lineCount={4} />
        <TagList labels={tagLabels} />
      </Card>
    </Touchable>
  );
});

export function Excerpt({ text, lineCount }: { text: string; lineCount: number }): ReactElement {
  return (
    <Text variant="subheading" numberOfLines={lineCount} style={styles.excerpt}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  excerpt: { fontSize: 17, lineHeight: 25 },
});
