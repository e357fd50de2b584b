/** Prints the worst errors against the Swiss Ephemeris values in test/fixtures. */
import { getItem } from '../src/domain/array';
import { ARCSECONDS_PER_DEGREE, normalizeSignedDegrees } from '../src/domain/astronomy/angle';
import { computeAscendant } from '../src/domain/astronomy/ascendant';
import { computeSiderealLongitude, isRetrograde } from '../src/domain/astronomy/ephemeris';
import { PLANETS } from '../src/domain/astronomy/planet';
import { findSolarNoon, findSunrise, findSunset } from '../src/domain/astronomy/sun-events';
import { computeMahadashas } from '../src/domain/chart/dasha';
import appIngresses from '../src/domain/chart/saturn-ingresses.generated.json';
import {
  type Instant,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../src/domain/time/instant';
import { toInstant } from '../src/domain/time/time-zone';
import { computePanchanga } from '../src/domain/timing/panchanga';
import dashas from '../test/fixtures/dashas.json';
import panchangas from '../test/fixtures/panchanga.json';
import positions from '../test/fixtures/positions.json';
import saturnIngresses from '../test/fixtures/saturn-ingresses.json';
import sunEvents from '../test/fixtures/sun-events.json';

const MS_PER_UNIT = { s: MS_PER_SECOND, min: MS_PER_MINUTE, h: MS_PER_HOUR };
const PANCHANGA_ELEMENTS = ['tithi', 'nakshatra', 'yoga', 'karana', 'moonSign'] as const;

interface Sample<Actual, Expected = Actual> {
  actual: Actual;
  expected: Expected;
}

function printRow(label: string, sampleCount: number, result: string): void {
  console.log(`${label.padEnd(38)}${String(sampleCount).padStart(5)} samples  ${result}`);
}

function printAngleError(label: string, samples: Sample<number>[]): void {
  const errorsDegrees = samples.map(({ actual, expected }) =>
    Math.abs(normalizeSignedDegrees(actual - expected)),
  );
  const worstArcseconds = Math.max(...errorsDegrees) * ARCSECONDS_PER_DEGREE;
  printRow(label, samples.length, `${worstArcseconds.toFixed(2)}″`);
}

/** Skips the samples in which either instant is null. */
function printTimeError(
  label: string,
  samples: Sample<Instant | null, string | null>[],
  unit: keyof typeof MS_PER_UNIT,
): void {
  const errorsMs = samples.flatMap(({ actual, expected }) =>
    actual === null || expected === null ? [] : [Math.abs(actual - Date.parse(expected))],
  );
  const worstError = Math.max(...errorsMs) / MS_PER_UNIT[unit];
  printRow(label, errorsMs.length, `${worstError.toFixed(2)} ${unit}`);
}

function printMismatchCount(label: string, matches: boolean[]): void {
  printRow(label, matches.length, `${matches.filter((isMatch) => !isMatch).length} mismatches`);
}

function measurePlanets(): void {
  for (const planet of PLANETS) {
    const samples = positions.cases.map(({ instant, grahas }) => ({
      actual: computeSiderealLongitude(planet, Date.parse(instant)),
      expected: grahas[planet].longitude,
    }));
    printAngleError(`Longitude: ${planet}`, samples);
  }
  const directionMatches = positions.cases.flatMap(({ instant, grahas }) =>
    PLANETS.map((planet) => {
      const isExpectedRetrograde = grahas[planet].speed < 0;
      return isRetrograde(planet, Date.parse(instant)) === isExpectedRetrograde;
    }),
  );
  printMismatchCount('Retrograde motion', directionMatches);
}

function measureAscendant(): void {
  const samples = positions.cases.map(({ instant, latitude, longitude, ascendant }) => ({
    actual: computeAscendant(Date.parse(instant), { latitude, longitude }),
    expected: ascendant,
    isPolar: Math.abs(latitude) >= 66,
    isBefore2050: instant < '2050',
  }));
  const earlySamples = samples.filter(({ isPolar, isBefore2050 }) => !isPolar && isBefore2050);
  const lateSamples = samples.filter(({ isPolar, isBefore2050 }) => !isPolar && !isBefore2050);
  const polarSamples = samples.filter(({ isPolar }) => isPolar);
  printAngleError('Ascendant below 66°, before 2050', earlySamples);
  printAngleError('Ascendant below 66°, from 2050', lateSamples);
  printAngleError('Ascendant beyond 66°', polarSamples);
}

function measureSunEvents(): void {
  const samples = sunEvents.cases.flatMap((testCase) => {
    const { date, timeZone, latitude, longitude } = testCase;
    const solarNoon = findSolarNoon(toInstant(date, '12:00', timeZone), longitude);
    const nextSolarNoon = findSolarNoon(solarNoon + MS_PER_DAY, longitude);
    return [
      { latitude, actual: findSunrise(solarNoon, testCase), expected: testCase.sunrise },
      { latitude, actual: findSunset(solarNoon, testCase), expected: testCase.sunset },
      { latitude, actual: findSunrise(nextSolarNoon, testCase), expected: testCase.nextSunrise },
    ];
  });
  const lowLatitudeSamples = samples.filter(({ latitude }) => Math.abs(latitude) < 60);
  const highLatitudeSamples = samples.filter(({ latitude }) => Math.abs(latitude) >= 60);
  const absenceMatches = samples.map(
    ({ actual, expected }) => (actual === null) === (expected === null),
  );
  printTimeError('Sunrise and sunset below 60°', lowLatitudeSamples, 's');
  printTimeError('Sunrise and sunset beyond 60°', highLatitudeSamples, 's');
  printMismatchCount('Absent sunrise or sunset', absenceMatches);
}

function measurePanchanga(): void {
  const samples = panchangas.cases.flatMap((testCase) => {
    const panchanga = computePanchanga(Date.parse(testCase.instant));
    return PANCHANGA_ELEMENTS.map((element) => ({
      actual: panchanga[element].end,
      expected: testCase[`${element}End`],
      isSameOrdinal: panchanga[element].ordinal === testCase[element],
    }));
  });
  const ordinalMatches = samples.map(({ isSameOrdinal }) => isSameOrdinal);
  printMismatchCount('Panchanga ordinals', ordinalMatches);
  printTimeError('Panchanga end times', samples, 's');
}

function measureDashas(): void {
  const samples = dashas.cases.flatMap((testCase) => {
    const birthInstant = Date.parse(testCase.birthInstant);
    const moonLongitude = computeSiderealLongitude('moon', birthInstant);
    const mahadashas = computeMahadashas(birthInstant, moonLongitude);
    const periods = mahadashas.flatMap(({ antardashas }) => antardashas);
    return testCase.mahadashas
      .flatMap(({ antardashas }) => antardashas)
      .map(({ end }, index) => ({ actual: getItem(periods, index).end, expected: end }));
  });
  printTimeError('Dasha boundaries', samples, 'h');
}

function measureSaturnIngresses(): void {
  const samples = saturnIngresses.cases.map(({ instant, toSign }, index) => {
    const ingress = getItem(appIngresses, index);
    return { actual: ingress.instant, expected: instant, isSameSign: ingress.sign === toSign };
  });
  const signMatches = samples.map(({ isSameSign }) => isSameSign);
  const supportedSamples = samples.filter(
    ({ expected }) => expected >= '1900' && expected < '2101',
  );
  printMismatchCount('Saturn ingress signs, 1860 to 2240', signMatches);
  printTimeError('Saturn ingress times, 1900 to 2100', supportedSamples, 'min');
  printTimeError('Saturn ingress times, 1860 to 2240', samples, 'min');
}

measurePlanets();
measureAscendant();
measureSunEvents();
measurePanchanga();
measureDashas();
measureSaturnIngresses();
