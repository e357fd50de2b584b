/** The planets that rule weekdays and horas, in weekday order from Sunday. */
export const HORA_LORDS = ['sun', 'moon', 'mars', 'mercury', 'jupiter', 'venus', 'saturn'] as const;

/** The nine grahas in their traditional order. */
export const PLANETS = [...HORA_LORDS, 'rahu', 'ketu'] as const;

export type HoraLord = (typeof HORA_LORDS)[number];
export type Planet = (typeof PLANETS)[number];

/** Returns the result of getValue for each of PLANETS, keyed by planet. */
export function mapPlanets<Value>(getValue: (planet: Planet) => Value): Record<Planet, Value> {
  const entries = PLANETS.map((planet) => [planet, getValue(planet)]);
  return Object.fromEntries(entries) as Record<Planet, Value>;
}
