/** The planets that rule weekdays and horas, in weekday order from Sunday. */
export const HORA_LORDS = ['sun', 'moon', 'mars', 'mercury', 'jupiter', 'venus', 'saturn'] as const;

/** The nine grahas in their traditional order. */
export const PLANETS = [...HORA_LORDS, 'rahu', 'ketu'] as const;

export type HoraLord = (typeof HORA_LORDS)[number];
export type Planet = (typeof PLANETS)[number];
