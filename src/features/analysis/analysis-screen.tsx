import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { CityPrompt } from '../../components/city-prompt';
import { currentCityAtom } from '../../state/location';
import { Screen } from '../../ui/screen';
import { editCountAtom, editedAnalysisAtom } from './analysis-atoms';
import { AnalysisForm } from './analysis-form';
import { AnalysisHistory } from './analysis-history';

export function AnalysisScreen(): ReactElement {
  const city = useAtomValue(currentCityAtom);
  const editedAnalysis = useAtomValue(editedAnalysisAtom);
  const editCount = useAtomValue(editCountAtom);

  if (!city) {
    return (
      <Screen>
        <CityPrompt />
        <AnalysisHistory />
      </Screen>
    );
  }
  return <AnalysisForm key={editCount} city={city} editedAnalysis={editedAnalysis} />;
}
