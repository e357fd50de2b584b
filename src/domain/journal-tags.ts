import type { HoraLord, Planet } from './astronomy/planet';
import { findActiveDasha, type Mahadasha } from './chart/dasha';
import type { Location } from './location';
import type { Instant } from './time/instant';
import { findHora } from './timing/find-hora';

export interface JournalTags {
  mahadashaLord: Planet;
  antardashaLord: Planet;
  /** null without a location, and on a date without horas. */
  horaLord: HoraLord | null;
}

export function computeJournalTags(
  mahadashas: Mahadasha[],
  instant: Instant,
  location: Location | null,
): JournalTags {
  const { mahadasha, antardasha } = findActiveDasha(mahadashas, instant);
  const hora = location && findHora(instant, location);
  return {
    mahadashaLord: mahadasha.lord,
    antardashaLord: antardasha.lord,
    horaLord: hora?.lord ?? null,
  };
}
