import { atom } from 'jotai';

export const DAY_VIEWS = ['hours', 'almanac'] as const;

/** The view that Day shows. Now sets it when it links to the almanac. */
export const dayViewAtom = atom<(typeof DAY_VIEWS)[number]>('hours');
