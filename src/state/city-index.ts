import { atomWithRefresh, unwrap } from 'jotai/utils';

import { createCityIndex } from '../database/cities/city-search';
import { servicesAtom } from './store';

/** Opens the city database on first use. Resolves with null on failure; a refresh retries. */
export const cityIndexAtom = atomWithRefresh(async (get) => {
  const services = get(servicesAtom);
  try {
    return createCityIndex(await services.openCityDatabase());
  } catch (error) {
    services.logError(error);
    return null;
  }
});

/** Undefined while cityIndexAtom is pending. */
export const loadedCityIndexAtom = unwrap(cityIndexAtom);
