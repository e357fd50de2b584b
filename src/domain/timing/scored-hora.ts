import type { NatalContext } from '../chart/natal-context';
import type { Category } from './category';
import type { Hora } from './hora';
import { type ScoredSegment, scoreSegment } from './score';
import type { VedicDay } from './vedic-day';

export interface ScoredHora extends Hora {
  /** Two segments when a choghadiya boundary halves the hora, otherwise one. */
  segments: ScoredSegment[];
}

export function scoreHoras(
  day: VedicDay,
  natal: NatalContext,
  category: Category | null,
): ScoredHora[] {
  return day.horas.map((hora) => ({
    ...hora,
    segments: day.segments
      .filter((segment) => segment.horaIndex === hora.index)
      .map((segment) => scoreSegment(segment, natal, category)),
  }));
}
