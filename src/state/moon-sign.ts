import { atom } from 'jotai';

import { listAlternativeMoonSigns } from '../domain/chart/birth-time-uncertainty';
import { natalChartAtom, profileAtom } from './profile';

/** The natal Moon sign, at noon when the birth time is unknown. */
export const moonSignAtom = atom((get) => get(natalChartAtom).placements.moon.sign);

/** The other signs that the natal Moon could have. Empty with a known birth time. */
export const alternativeMoonSignsAtom = atom((get) =>
  listAlternativeMoonSigns(get(profileAtom).birth),
);
