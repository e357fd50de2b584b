import type { CityIndex } from '../database/cities/city-search';
import { parseLatitude, parseLongitude } from '../domain/coordinate-text';
import type { City } from '../domain/location';
import { t } from '../i18n/i18n';
import type { FieldErrors } from './form';

export interface CoordinatesValues {
  name: string;
  latitude: string;
  longitude: string;
  /** Null until the user picks one; the nearest city's zone applies meanwhile. */
  timeZone: string | null;
}

interface ParsedValues {
  name: string;
  latitude: number | null;
  longitude: number | null;
  timeZone: string | null;
  nearestCity: City | null;
}

export function parseCoordinatesValues(
  values: CoordinatesValues,
  cityIndex: CityIndex | null,
): ParsedValues {
  const latitude = parseLatitude(values.latitude);
  const longitude = parseLongitude(values.longitude);
  const nearestCity =
    cityIndex && latitude !== null && longitude !== null
      ? cityIndex.findNearestCity({ latitude, longitude })
      : null;
  const timeZone = values.timeZone ?? nearestCity?.timeZone ?? null;
  return { name: values.name.trim(), latitude, longitude, timeZone, nearestCity };
}

export function validateCoordinatesValues({
  name,
  latitude,
  longitude,
  timeZone,
}: ParsedValues): FieldErrors<CoordinatesValues> {
  return {
    name: name === '' ? t('location.manual.nameError') : undefined,
    latitude: latitude === null ? t('location.manual.latitudeError') : undefined,
    longitude: longitude === null ? t('location.manual.longitudeError') : undefined,
    timeZone: timeZone === null ? t('location.manual.timeZoneError') : undefined,
  };
}
