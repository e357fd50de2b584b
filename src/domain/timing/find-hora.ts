import type { Location } from '../location';
import { containsInstant, type Instant } from '../time/instant';
import type { Hora } from './hora';
import { findVedicDay } from './vedic-day';

/** Returns the hora that contains instant, or null on a date without sunrise or sunset. */
export function findHora(instant: Instant, location: Location): Hora | null {
  const day = findVedicDay(instant, location);
  return day?.horas.find((hora) => containsInstant(hora, instant)) ?? null;
}
