import { useAtomValue, useSetAtom } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback, useLayoutEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { GuidanceNote } from '../../components/guidance-note';
import { useConfirmedDelete } from '../../components/use-confirmed-delete';
import { t } from '../../i18n/i18n';
import type { RootScreenProps } from '../../routes';
import { todayAtom } from '../../state/location';
import { Button } from '../../ui/button';
import { Deferred } from '../../ui/deferred';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { SPACING } from '../../ui/theme';
import { createAnalysisAtom, deleteAnalysisAtom, startEditAtom } from './analysis-atoms';
import { describeSearch } from './describe-search';
import { EmptyResult } from './empty-result';
import { ResultNotes } from './result-notes';
import { WindowList } from './window-list';

export function AnalysisResultScreen({
  navigation,
  route,
}: RootScreenProps<'AnalysisResult'>): ReactElement {
  const { analysisId } = route.params;
  const analysis = useAtomValue(useMemo(() => createAnalysisAtom(analysisId), [analysisId]));
  const today = useAtomValue(todayAtom);
  const startEdit = useSetAtom(startEditAtom);
  const deleteAnalysis = useSetAtom(deleteAnalysisAtom);
  const hasWindows = analysis.result.windows.length + analysis.result.laterWindows.length > 0;

  const editAnalysis = useCallback(() => {
    startEdit(analysis);
    navigation.popTo('Analysis');
  }, [analysis, navigation, startEdit]);
  const confirmDelete = useConfirmedDelete(
    { title: t('analysis.result.deleteTitle'), message: t('analysis.result.deleteMessage') },
    () => {
      deleteAnalysis(analysisId);
      navigation.goBack();
    },
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <TextButton label={t('common.edit')} onPress={editAnalysis} style={styles.headerButton} />
      ),
    });
  }, [editAnalysis, navigation]);

  return (
    <Screen key={analysisId}>
      <Column gap="sm">
        <Text role="heading" variant="quote">
          {t('analysis.quotation', { question: analysis.question })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeSearch(analysis, today)}
        </Text>
      </Column>
      {hasWindows ? (
        <>
          <WindowList analysis={analysis} onAskAgain={editAnalysis} />
          <Deferred>
            <ResultNotes analysis={analysis} />
          </Deferred>
        </>
      ) : (
        <EmptyResult
          analysis={analysis}
          onEdit={editAnalysis}
          onSearched={(newAnalysisId) => navigation.setParams({ analysisId: newAnalysisId })}
        />
      )}
      <Deferred>
        <Button
          variant="destructive"
          icon={Trash}
          label={t('analysis.result.delete')}
          onPress={confirmDelete}
        />
        <GuidanceNote />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: SPACING.md },
});
