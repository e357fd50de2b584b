import { atom } from 'jotai';

import { listAlternativeSadeSatis } from '../../domain/chart/birth-time-uncertainty';
import { getCycleAt } from '../../domain/chart/dasha';
import { getLifetime } from '../../domain/chart/lifetime';
import { computeSadeSati, listSadeSatiCycles } from '../../domain/chart/sade-sati';
import { SATURN_TRANSITS } from '../../domain/chart/saturn-transits';
import { containsInstant, MS_PER_DAY } from '../../domain/time/instant';
import { currentMinuteAtom } from '../../state/clock';
import { moonSignAtom } from '../../state/moon-sign';
import {
  currentAntardashaAtom,
  natalChartAtom,
  natalContextAtom,
  profileAtom,
} from '../../state/profile';

/**
 * The current time at the resolution that these screens show. It advances once a day, at each new
 * Antardasha and at each ingress of Saturn, so that the tab does not render every minute.
 */
export const coarseInstantAtom = atom((get) => {
  const now = get(currentMinuteAtom);
  const dayStart = Math.floor(now / MS_PER_DAY) * MS_PER_DAY;
  const saturnTransit = SATURN_TRANSITS.find((transit) => containsInstant(transit, now));
  return Math.max(dayStart, get(currentAntardashaAtom).start, saturnTransit?.start ?? dayStart);
});

export const birthInstantAtom = atom((get) => get(natalChartAtom).birthInstant);

export const currentDashaCycleAtom = atom((get) =>
  getCycleAt(get(natalContextAtom).mahadashas, get(coarseInstantAtom)),
);

/** The cycle that contains the birth, followed by the current cycle once that one has ended. */
export const lifetimeMahadashasAtom = atom((get) => {
  const birthCycle = get(natalContextAtom).mahadashas;
  const currentCycle = get(currentDashaCycleAtom);
  return currentCycle === birthCycle ? birthCycle : [...birthCycle, ...currentCycle];
});

export const sadeSatiAtom = atom((get) =>
  computeSadeSati(get(moonSignAtom), get(coarseInstantAtom)),
);

export const alternativeSadeSatiAtom = atom((get) =>
  listAlternativeSadeSatis(get(profileAtom).birth, get(coarseInstantAtom)),
);

export const sadeSatiCyclesAtom = atom((get) =>
  listSadeSatiCycles(get(moonSignAtom), getLifetime(get(birthInstantAtom), get(coarseInstantAtom))),
);

/** Undefined between cycles. */
export const currentSadeSatiCycleAtom = atom((get) =>
  get(sadeSatiCyclesAtom).find((cycle) => containsInstant(cycle, get(coarseInstantAtom))),
);
