import { getItem } from '../array';
import tables from './vsop87.generated.json';

/** Contributes amplitude × cos(phase + frequency × millennia), in radians or astronomical units. */
interface Term {
  amplitude: number;
  phase: number;
  frequency: number;
}

/** Element n holds the terms that are multiplied by millennia^n, largest amplitude first. */
type Series = Term[][];

/** Heliocentric coordinates, referred to the mean ecliptic and equinox of date. */
export type Orbit = Record<'longitude' | 'latitude' | 'radius', Series>;

export const ORBITS = {
  mercury: parseOrbit(tables.mercury),
  venus: parseOrbit(tables.venus),
  earth: parseOrbit(tables.earth),
  mars: parseOrbit(tables.mars),
  jupiter: parseOrbit(tables.jupiter),
  saturn: parseOrbit(tables.saturn),
};

/**
 * Returns the value of series in radians or astronomical units (Meeus, chapter 32).
 * Terms below minimumAmplitude are skipped.
 */
export function evaluateSeries(series: Series, centuries: number, minimumAmplitude = 0): number {
  const millennia = centuries / 10;
  return series.reduceRight(
    (total, terms) => total * millennia + sumTerms(terms, millennia, minimumAmplitude),
    0,
  );
}

function sumTerms(terms: Term[], millennia: number, minimumAmplitude: number): number {
  const { cos } = Math;
  let sum = 0;
  // Without a JIT, as on Hermes, an indexed loop is measurably faster than an iterator.
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index];
    if (term === undefined || term.amplitude < minimumAmplitude) {
      break;
    }
    sum += term.amplitude * cos(term.phase + term.frequency * millennia);
  }
  return sum;
}

function parseOrbit(table: Record<keyof Orbit, number[][][]>): Orbit {
  return {
    longitude: table.longitude.map(parseTerms),
    latitude: table.latitude.map(parseTerms),
    radius: table.radius.map(parseTerms),
  };
}

function parseTerms(rows: number[][]): Term[] {
  return rows.map((row) => ({
    amplitude: getItem(row, 0),
    phase: getItem(row, 1),
    frequency: getItem(row, 2),
  }));
}
