import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listAnalyses } from '../../database/analyses';
import { t } from '../../i18n/i18n';
import { todayAtom } from '../../state/location';
import { createQueryAtom } from '../../state/query';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { TextButton } from '../../ui/text-button';
import { SPACING } from '../../ui/theme';
import { describeSearch } from './describe-search';
import { toQuestionTitle } from './question-title';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export function AnalysisHistory(): ReactElement | null {
  const navigation = useNavigation();
  const today = useAtomValue(todayAtom);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The extra row shows whether another page exists.
  const analysesAtom = useMemo(
    () => createQueryAtom('analyses', (database) => listAnalyses(database, rowCount + 1)),
    [rowCount],
  );
  const analyses = useAtomValue(analysesAtom);

  if (analyses.length === 0) {
    return null;
  }
  return (
    <View style={styles.history}>
      <Section title={t('analysis.history.title')}>
        <ListCard>
          {analyses.slice(0, rowCount).map((analysis) => (
            <ListRow
              key={analysis.id}
              title={toQuestionTitle(analysis.question)}
              subtitle={describeSearch(analysis, today)}
              onPress={() => navigation.navigate('AnalysisResult', { analysisId: analysis.id })}
            />
          ))}
          {analyses.length > rowCount && (
            <TextButton
              label={t('analysis.history.showMore')}
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
        </ListCard>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  history: { marginTop: SPACING.sm },
});
