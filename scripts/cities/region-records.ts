import { createRegionKey, splitWords } from '../../src/database/cities/search-key';
import { COUNTRY_ALIASES, REGION_ALIASES } from './region-aliases';

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

/** Replaces the CLDR names that are unsuitable for an address, such as "Congo - Kinshasa". */
const COUNTRY_NAME_OVERRIDES: Record<string, string> = {
  CD: 'DR Congo',
  CG: 'Republic of the Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macao',
};

interface RegionRecord {
  name: string | null;
  country: string;
  countryCode: string;
  searchKeys: string[];
}

/** name is null where GeoNames has no region for regionCode. */
export function createRegionRecord(regionCode: string, name: string | null): RegionRecord {
  const [countryCode = '', adminCode = ''] = regionCode.split('.');
  const country = getCountryName(countryCode);
  const abbreviations = /^[A-Z]+$/.test(adminCode) ? [adminCode] : [];
  const regionSpellings = [name ?? '', ...abbreviations, ...(REGION_ALIASES[regionCode] ?? [])];
  const countrySpellings = [country, countryCode, ...(COUNTRY_ALIASES[countryCode] ?? [])];
  const combinedSpellings = regionSpellings.flatMap((regionSpelling) =>
    countrySpellings.map((countrySpelling) => `${regionSpelling} ${countrySpelling}`),
  );
  const searchKeys = [...combinedSpellings, ...countrySpellings].map((spelling) =>
    createRegionKey(splitWords(spelling)),
  );

  return { name, country, countryCode, searchKeys: [...new Set(searchKeys)] };
}

function getCountryName(countryCode: string): string {
  const name = COUNTRY_NAME_OVERRIDES[countryCode] ?? COUNTRY_NAMES.of(countryCode);
  if (name === undefined) {
    throw new RangeError(`countryCode must be an ISO 3166-1 code, received ${countryCode}`);
  }
  return name.replaceAll('&', 'and');
}
