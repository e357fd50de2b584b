import { find as findTimeZones } from 'geo-tz/all';
import moment from 'moment-timezone';

import { getItem } from '../../src/domain/array';
import { computeDistanceKilometers } from '../../src/domain/distance';
import type { CityDetails, CurrentCity } from './geonames';

/** Zones that tzdata created after the date of the details, by region code. */
const NEWER_TIME_ZONES: Record<string, string> = { 'CL.02': 'America/Coyhaique' };

/**
 * Returns the zone from GeoNames, else from the boundary polygons, else of the nearest city in the
 * country. The first two sources assign a foreign zone to some border cities, so their result is
 * accepted only if tzdata lists it for city.countryCode.
 */
export function resolveTimeZone(
  city: CurrentCity,
  details: CityDetails | undefined,
  allDetails: CityDetails[],
): string {
  // zonesForCountry returns null for Kosovo, which has no ISO 3166-1 code.
  const countryZones = moment.tz.zonesForCountry(city.countryCode) ?? [];

  return (
    NEWER_TIME_ZONES[city.regionCode] ??
    countryZones.find((zone) => zone === details?.timeZone) ??
    findTimeZones(city.latitude, city.longitude).find((zone) => countryZones.includes(zone)) ??
    findNearestTimeZone(city, allDetails)
  );
}

function findNearestTimeZone(city: CurrentCity, allDetails: CityDetails[]): string {
  const candidates = allDetails
    .filter((details) => details.countryCode === city.countryCode)
    .map((details) => ({ details, distance: computeDistanceKilometers(city, details) }))
    .sort((first, second) => first.distance - second.distance);
  return getItem(candidates, 0).details.timeZone;
}
