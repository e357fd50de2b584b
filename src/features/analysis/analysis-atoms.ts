import { type Atom, atom } from 'jotai';

import {
  deleteAnalysis,
  getAnalysis,
  saveAnalysis,
  type SavedAnalysis,
} from '../../database/analyses';
import { findBestWindows } from '../../domain/timing/analysis';
import { resolveHoursOption } from '../../domain/timing/hour-range';
import { currentInstantAtom } from '../../state/clock';
import { natalContextAtom } from '../../state/profile';
import { refreshTableAtom } from '../../state/query';
import { settingsAtom } from '../../state/settings';
import { databaseAtom, servicesAtom } from '../../state/store';

export type AnalysisRequest = Pick<
  SavedAnalysis,
  'question' | 'category' | 'rangeDays' | 'hoursOption' | 'city'
>;

/** Searches from the current instant, stores the analysis and returns its id. */
export const runAnalysisAtom = atom(null, (get, set, request: AnalysisRequest): string => {
  const { category, rangeDays, hoursOption, city } = request;
  const now = get(currentInstantAtom);
  const hours = resolveHoursOption(hoursOption, get(settingsAtom).activeHours);
  const context = { location: city, natal: get(natalContextAtom) };
  const result = findBestWindows(rangeDays, { context, category, hours, now });
  const id = get(servicesAtom).generateId();

  saveAnalysis(get(databaseAtom), { ...request, id, hours, result, createdAt: now });
  set(refreshTableAtom, 'analyses');
  return id;
});

export const deleteAnalysisAtom = atom(null, (get, set, analysisId: string) => {
  deleteAnalysis(get(databaseAtom), analysisId);
  set(refreshTableAtom, 'analyses');
});

/** Reads the row once: it is immutable, and its screen stays visible while closing after a delete. */
export function createAnalysisAtom(analysisId: string): Atom<SavedAnalysis> {
  return atom((get) => {
    const analysis = getAnalysis(get(databaseAtom), analysisId);
    if (analysis === null) {
      throw new Error(`analysisId must identify a stored analysis, received ${analysisId}`);
    }
    return analysis;
  });
}

/** The analysis that supplies the form's initial values. It resets when the form's screen unmounts. */
export const editedAnalysisAtom = atom<SavedAnalysis | null>(null);
editedAnalysisAtom.onMount = (setEditedAnalysis) => () => setEditedAnalysis(null);

/** The form's React key, so that each edit remounts the form, also for the same analysis. */
export const editCountAtom = atom(0);

export const startEditAtom = atom(null, (_get, set, analysis: SavedAnalysis) => {
  set(editedAnalysisAtom, analysis);
  set(editCountAtom, (editCount) => editCount + 1);
});
