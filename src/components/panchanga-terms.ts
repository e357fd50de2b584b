import type { Panchanga } from '../domain/timing/panchanga';
import type { Term } from './glossary-term';

/** The panchanga's elements in the order of an almanac, each with its glossary term. */
export const PANCHANGA_TERMS: readonly { kind: keyof Panchanga; term: Term }[] = [
  { kind: 'tithi', term: 'tithi' },
  { kind: 'nakshatra', term: 'nakshatra' },
  { kind: 'yoga', term: 'yoga' },
  { kind: 'karana', term: 'karana' },
  { kind: 'moonSign', term: 'rashi' },
];
