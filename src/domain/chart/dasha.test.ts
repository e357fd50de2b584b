import * as fc from 'fast-check';

import dashas from '../../../test/fixtures/dashas.json';
import { computeSiderealLongitude } from '../astronomy/ephemeris';
import { MS_PER_HOUR } from '../time/instant';
import { computeMahadashas, findActiveDasha, getCycleAt } from './dasha';

const TOLERANCE_MS = 4 * MS_PER_HOUR;
const BIRTH_INSTANT = Date.parse('1990-05-14T01:00Z');

/** The first case of the fixture: Venus from 1986-12-02, then the Sun from 2006-12-02. */
const MAHADASHAS = computeMahadashas(BIRTH_INSTANT, 255.630653);

function listAntardashas(mahadashas) {
  return mahadashas.flatMap(({ antardashas }) => antardashas);
}

function listLords(periods) {
  return periods.map(({ lord }) => lord);
}

function computeMaximumErrorMs(periods, expectedPeriods) {
  const errorsMs = expectedPeriods.flatMap((expected, index) => [
    Math.abs(periods[index].start - Date.parse(expected.start)),
    Math.abs(periods[index].end - Date.parse(expected.end)),
  ]);
  return Math.max(...errorsMs);
}

function assertForAnyBirth(predicate) {
  const birthInstants = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2101, 0) });
  const moonLongitudes = fc.nat({ max: 359_999_999 }).map((microdegrees) => microdegrees / 1e6);
  fc.assert(fc.property(birthInstants, moonLongitudes, predicate), { seed: 1 });
}

describe('computeMahadashas', () => {
  // The fixture lists the first two Mahadashas of each birth.
  describe.each(dashas.cases)('for a birth at $birthInstant', (expected) => {
    const birthInstant = Date.parse(expected.birthInstant);
    const moonLongitude = computeSiderealLongitude('moon', birthInstant);
    const mahadashas = computeMahadashas(birthInstant, moonLongitude).slice(0, 2);

    describe.each([
      ['Mahadashas', mahadashas, expected.mahadashas],
      ['Antardashas', listAntardashas(mahadashas), listAntardashas(expected.mahadashas)],
    ])('the %s', (_name, periods, expectedPeriods) => {
      it('have the reference lords', () => {
        expect(listLords(periods)).toEqual(listLords(expectedPeriods));
      });

      it('have the reference boundaries within 4 hours', () => {
        expect(computeMaximumErrorMs(periods, expectedPeriods)).toBeLessThan(TOLERANCE_MS);
      });
    });
  });

  it('returns all nine lords in Vimshottari order', () => {
    expect(listLords(MAHADASHAS)).toEqual([
      'venus',
      'sun',
      'moon',
      'mars',
      'rahu',
      'jupiter',
      'saturn',
      'mercury',
      'ketu',
    ]);
  });

  it('gives Rahu 18 years of 365.25 days', () => {
    const { start, end } = MAHADASHAS.find(({ lord }) => lord === 'rahu');

    expect((end - start) / MS_PER_HOUR).toBe(157_788);
  });

  it('starts at birth when the Moon is at the start of a nakshatra', () => {
    const [firstMahadasha] = computeMahadashas(BIRTH_INSTANT, 120);

    expect(firstMahadasha).toMatchObject({ lord: 'ketu', start: BIRTH_INSTANT });
  });

  it('contains any birth instant in the first Mahadasha', () => {
    assertForAnyBirth((birthInstant, moonLongitude) => {
      const [{ start, end }] = computeMahadashas(birthInstant, moonLongitude);

      expect(start).toBeLessThanOrEqual(birthInstant);
      expect(end).toBeGreaterThan(birthInstant);
    });
  });

  it('tiles each Mahadasha with its Antardashas', () => {
    assertForAnyBirth((birthInstant, moonLongitude) => {
      for (const mahadasha of computeMahadashas(birthInstant, moonLongitude)) {
        const starts = mahadasha.antardashas.map(({ start }) => start);
        const ends = mahadasha.antardashas.map(({ end }) => end);

        expect([...starts, mahadasha.end]).toEqual([mahadasha.start, ...ends]);
      }
    });
  });

  it('returns integer instants', () => {
    assertForAnyBirth((birthInstant, moonLongitude) => {
      const mahadashas = computeMahadashas(birthInstant, moonLongitude);

      const periods = listAntardashas(mahadashas);
      expect(periods.filter(({ start }) => !Number.isInteger(start))).toEqual([]);
    });
  });
});

describe('getCycleAt', () => {
  it('returns the same array for an instant in the first cycle', () => {
    expect(getCycleAt(MAHADASHAS, BIRTH_INSTANT)).toBe(MAHADASHAS);
  });

  it('repeats the cycle after 120 years', () => {
    const cycleEnd = MAHADASHAS[8].end;

    expect(getCycleAt(MAHADASHAS, cycleEnd)[0]).toMatchObject({ lord: 'venus', start: cycleEnd });
  });

  it('returns the preceding cycle for an earlier instant', () => {
    const cycleStart = MAHADASHAS[0].start;

    expect(getCycleAt(MAHADASHAS, cycleStart - 1)[8]).toMatchObject({
      lord: 'ketu',
      end: cycleStart,
    });
  });
});

describe('findActiveDasha', () => {
  it.each([
    ['venus', 'sun', '1990-05-14'],
    ['sun', 'rahu', '2008-06-01'],
    ['sun', 'rahu', '2128-06-01'],
    ['ketu', 'mercury', '1986-01-01'],
  ])('returns %s and %s on %s', (mahadashaLord, antardashaLord, date) => {
    expect(findActiveDasha(MAHADASHAS, Date.parse(date))).toMatchObject({
      mahadasha: { lord: mahadashaLord },
      antardasha: { lord: antardashaLord },
    });
  });

  it('assigns a boundary to the periods that start there', () => {
    const { mahadasha, antardasha } = findActiveDasha(MAHADASHAS, MAHADASHAS[0].end);

    expect(mahadasha).toBe(MAHADASHAS[1]);
    expect(antardasha).toBe(MAHADASHAS[1].antardashas[0]);
  });
});
