import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';

import { FactorGlossaryLinks } from '../../components/factor-sheet';
import { MINIMUM_DURATION_MINUTES } from '../../database/limits';
import type { City } from '../../domain/location';
import { containsInstant, type Instant } from '../../domain/time/instant';
import type { Category } from '../../domain/timing/category';
import { getEventInterval } from '../../domain/timing/event-times';
import { computeMoonFactors } from '../../domain/timing/moon-factors';
import { listScoredSegments } from '../../domain/timing/timing-context';
import { natalContextAtom } from '../../state/profile';
import { CrossedSegments } from './crossed-segments';
import { RatingFactors } from './rating-factors';

interface StartFactorsProps {
  city: City;
  category: Category;
  start: Instant;
  /** Null while the typed duration is invalid. */
  durationMinutes: number | null;
}

/** The factors at start and the later segments of the event. Renders nothing on a polar date. */
export const StartFactors = memo(function StartFactors({
  city,
  category,
  start,
  durationMinutes,
}: StartFactorsProps): ReactElement | null {
  const natal = useAtomValue(natalContextAtom);
  const interval = getEventInterval({
    start,
    durationMinutes: durationMinutes ?? MINIMUM_DURATION_MINUTES,
  });
  const segments = listScoredSegments(interval, { location: city, natal }, category);
  const [rating, ...laterSegments] = segments;
  if (!rating || !containsInstant(rating, start)) {
    return null;
  }
  return (
    <>
      <RatingFactors rating={rating} moonFactors={computeMoonFactors(start, natal)} />
      {laterSegments.length > 0 && (
        <CrossedSegments city={city} start={start} segments={laterSegments} />
      )}
      <FactorGlossaryLinks segments={segments} />
    </>
  );
});
