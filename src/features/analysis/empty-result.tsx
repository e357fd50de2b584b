import { useSetAtom } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import type { ReactElement } from 'react';

import { useSubmit } from '../../components/use-submit';
import type { SavedAnalysis } from '../../database/analyses';
import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { type AnalysisRequest, runAnalysisAtom } from './analysis-atoms';

const LONGEST_RANGE_DAYS = 30;

interface EmptyResultProps {
  analysis: SavedAnalysis;
  onEdit(): void;
  onSearched(analysisId: string): void;
}

/** Says why analysis has no window, and offers a wider search. */
export function EmptyResult({ analysis, onEdit, onSearched }: EmptyResultProps): ReactElement {
  const runAnalysis = useSetAtom(runAnalysisAtom);
  const repeatSearch = useSubmit(
    (changes: Partial<AnalysisRequest>) => onSearched(runAnalysis({ ...analysis, ...changes })),
    { isSingleUse: true },
  );

  if (analysis.result.exclusions.includes('outsideHours')) {
    return (
      <EmptyState
        icon={Clock}
        title={t('analysis.empty.title')}
        message={t('analysis.empty.message')}
      >
        <Button
          label={t('analysis.empty.searchAllHours')}
          onPress={() => repeatSearch({ hoursOption: 'any' })}
        />
      </EmptyState>
    );
  }
  // A whole Vedic day always has a window, so polar dates are the only other cause.
  return (
    <EmptyState
      icon={SunSnow}
      title={t('analysis.empty.polarTitle')}
      message={t('analysis.empty.polarMessage', { city: analysis.city.name })}
    >
      {analysis.rangeDays < LONGEST_RANGE_DAYS ? (
        <Button
          label={t('analysis.empty.searchLongestRange')}
          onPress={() => repeatSearch({ rangeDays: LONGEST_RANGE_DAYS })}
        />
      ) : (
        <Button label={t('analysis.empty.edit')} onPress={onEdit} />
      )}
    </EmptyState>
  );
}
