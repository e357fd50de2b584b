import { computeMahadashas } from '../../src/domain/chart/dasha';
import { DEFAULT_ACTIVE_HOURS } from '../../src/domain/timing/hour-range';
import { DELHI } from './cities';

const NATAL_IN_MOON_DASHA = {
  mahadashas: computeMahadashas(Date.parse('2020-01-01'), 41),
  moonNakshatra: null,
  moonSign: null,
};

/** Returns the instant of time ('HH:mm') on date in Delhi. The default date is a Monday. */
export function parseTime(time: string, date = '2022-01-24') {
  return Date.parse(`${date}T${time}+05:30`);
}

export function buildQuery({ location = DELHI, moonNakshatra = null, ...overrides } = {}) {
  return {
    context: { location, natal: { ...NATAL_IN_MOON_DASHA, moonNakshatra } },
    category: 'communication',
    hours: DEFAULT_ACTIVE_HOURS,
    now: parseTime('06:00'),
    ...overrides,
  };
}
