/** Truncates astronomia's VSOP87D and ELP/MPP02 tables to the significant terms for 1900 to 2100. */
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

type PlanetTerm = [amplitude: number, phase: number, frequency: number];
type MoonTerm = [amplitude: number, phase: number, frequency: number, acceleration: number];
/** Terms keyed by the power of time that multiplies them. */
type Series<Term> = Record<number, Term[]>;
type PlanetTable = Record<'L' | 'B' | 'R', Series<PlanetTerm>>;
type Coordinate = 'longitude' | 'latitude' | 'radius';

interface MoonTable {
  W1: number[];
  L: Series<MoonTerm>;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/domain/astronomy');
const MAXIMUM_MILLENNIA_FROM_J2000 = 0.1;
const PLANET_THRESHOLD_RADIANS = 2e-7;
const MOON_THRESHOLD_ARCSECONDS = 0.03;

/**
 * The largest change of a geocentric longitude, in radians, per radian or astronomical unit of each
 * heliocentric coordinate. It occurs near the closest approach; for the Earth, that of Venus.
 */
const WEIGHTS: Record<string, Record<Coordinate, number>> = {
  mercury: { longitude: 0.85, latitude: 0.06, radius: 1.2 },
  venus: { longitude: 2.75, latitude: 0.08, radius: 2.1 },
  earth: { longitude: 3.75, latitude: 0, radius: 1.8 },
  mars: { longitude: 3.7, latitude: 0.06, radius: 1.2 },
  jupiter: { longitude: 1.25, latitude: 0.01, radius: 0.05 },
  saturn: { longitude: 1.13, latitude: 0.01, radius: 0.015 },
};

const loadModule = createRequire(__filename);

function loadTable<Table>(tableName: string): Table {
  return loadModule(`astronomia/data/${tableName}`).default;
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Returns termsByPower without the trailing powers that have no terms. */
function trimEmptyPowers<Term>(termsByPower: Term[][]): Term[][] {
  const highestPower = termsByPower.map((terms) => terms.length > 0).lastIndexOf(true);
  return termsByPower.slice(0, highestPower + 1);
}

function truncatePlanetSeries(series: Series<PlanetTerm>, weight: number): PlanetTerm[][] {
  const termsByPower = Object.values(series).map((terms, power) => {
    const scale = weight * MAXIMUM_MILLENNIA_FROM_J2000 ** power;
    return terms
      .filter(([amplitude]) => amplitude * scale >= PLANET_THRESHOLD_RADIANS)
      .sort(([firstAmplitude], [secondAmplitude]) => secondAmplitude - firstAmplitude)
      .map(([amplitude, phase, frequency]): PlanetTerm => [
        roundToDecimals(amplitude, 10),
        roundToDecimals(phase, 7),
        roundToDecimals(frequency, 6),
      ]);
  });
  return trimEmptyPowers(termsByPower);
}

/** Also drops each argument's cubic and quartic coefficients, which contribute under 0.01 arcseconds. */
function truncateMoonSeries(series: Series<MoonTerm>): MoonTerm[][] {
  const termsByPower = Object.values(series).map((terms) =>
    terms
      .filter(([amplitude]) => Math.abs(amplitude) >= MOON_THRESHOLD_ARCSECONDS)
      .map(([amplitude, phase, frequency, acceleration]): MoonTerm => [
        roundToDecimals(amplitude, 4),
        roundToDecimals(phase, 7),
        roundToDecimals(frequency, 7),
        roundToDecimals(acceleration, 7),
      ]),
  );
  return trimEmptyPowers(termsByPower);
}

function writeTable(fileName: string, table: object): void {
  const text = `${JSON.stringify(table)}\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), text);
  console.log(`Wrote ${fileName}: ${text.length} bytes`);
}

const orbitEntries = Object.entries(WEIGHTS).map(([planetName, weights]) => {
  const table = loadTable<PlanetTable>(`vsop87D${planetName}`);
  const orbit = {
    longitude: truncatePlanetSeries(table.L, weights.longitude),
    latitude: truncatePlanetSeries(table.B, weights.latitude),
    radius: truncatePlanetSeries(table.R, weights.radius),
  };
  return [planetName, orbit];
});
writeTable('vsop87.generated.json', Object.fromEntries(orbitEntries));

const moonTable = loadTable<MoonTable>('elpMppDeFull');
writeTable('elp-mpp02.generated.json', {
  meanLongitude: moonTable.W1,
  longitude: truncateMoonSeries(moonTable.L),
});
