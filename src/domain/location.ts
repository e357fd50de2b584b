export interface Coordinates {
  /** Degrees in [-90, 90], positive north. */
  latitude: number;
  /** Degrees in [-180, 180], positive east. */
  longitude: number;
}

export interface Location extends Coordinates {
  /** IANA time zone identifier. */
  timeZone: string;
}

/** A named location. region and country are null for manually entered coordinates. */
export interface City extends Location {
  name: string;
  region: string | null;
  country: string | null;
}

const CITY_FIELDS = ['name', 'region', 'country', 'latitude', 'longitude', 'timeZone'] as const;

export function areCitiesEqual(first: City | null, second: City | null): boolean {
  return CITY_FIELDS.every((field) => first?.[field] === second?.[field]);
}
