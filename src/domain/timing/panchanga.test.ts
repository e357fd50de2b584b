import panchangaFixture from '../../../test/fixtures/panchanga.json';
import { roundToMinute } from '../time/instant';
import { computePanchanga, getKaranaName, getPaksha, listPanchangaElements } from './panchanga';

const ELEMENT_NAMES = ['tithi', 'nakshatra', 'yoga', 'karana', 'moonSign'];

describe('computePanchanga against Swiss Ephemeris', () => {
  it.each(panchangaFixture.cases)('finds the ordinals at $instant', (testCase) => {
    const panchanga = computePanchanga(Date.parse(testCase.instant));

    expect(ELEMENT_NAMES.map((name) => panchanga[name].ordinal)).toEqual(
      ELEMENT_NAMES.map((name) => testCase[name]),
    );
  });

  it.each(panchangaFixture.cases)('finds the ends after $instant within 5 seconds', (testCase) => {
    const panchanga = computePanchanga(Date.parse(testCase.instant));

    const errorsMs = ELEMENT_NAMES.map((name) =>
      Math.abs(panchanga[name].end - Date.parse(testCase[`${name}End`])),
    );
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(5000);
  });
});

describe('listPanchangaElements', () => {
  function createDayInterval(isoString) {
    return { start: Date.parse(isoString), end: Date.parse(isoString) + 86_400_000 };
  }

  // The almanac prints whole minutes, so the comparison uses the minute that the app displays.
  it.each([
    ['nakshatra', '2022-01-24T07:13+05:30', 13, '2022-01-24T11:15+05:30'],
    ['tithi', '2022-01-24T07:13+05:30', 21, '2022-01-24T08:43+05:30'],
    ['nakshatra', '2022-01-26T07:12+05:30', 15, '2022-01-26T10:07+05:30'],
    ['tithi', '2022-01-26T07:12+05:30', 24, '2022-01-27T04:34+05:30'],
  ])(
    'matches the %s of Drik Panchang at %s within one displayed minute',
    (name, sunrise, ordinal, end) => {
      const [element] = listPanchangaElements(createDayInterval(sunrise))[name];

      expect(element.ordinal).toBe(ordinal);
      expect(Math.abs(roundToMinute(element.end) - Date.parse(end))).toBeLessThanOrEqual(60_000);
    },
  );

  it('continues from the last tithi to the first at a new Moon', () => {
    const { tithi } = listPanchangaElements(createDayInterval('2024-04-08T06:00Z'));

    expect(tithi.map((element) => element.ordinal)).toEqual([30, 1]);
  });

  it('lists one element when it outlasts the interval', () => {
    const { moonSign } = listPanchangaElements(createDayInterval('2027-01-14T04:30Z'));

    expect(moonSign.map((element) => element.ordinal)).toEqual([12]);
  });

  it('finds the end of a later element within 5 seconds', () => {
    const { tithi } = listPanchangaElements(createDayInterval('2027-01-13T04:30Z'));

    expect(Math.abs(tithi[1].end - Date.parse('2027-01-14T08:29:05Z'))).toBeLessThanOrEqual(5000);
  });
});

describe('getPaksha', () => {
  it.each([
    [15, 'shukla'],
    [16, 'krishna'],
  ])('assigns tithi %i to %s', (tithi, expectedPaksha) => {
    expect(getPaksha(tithi)).toBe(expectedPaksha);
  });
});

describe('getKaranaName', () => {
  it.each([
    [1, 'kimstughna'],
    [2, 'bava'],
    [8, 'vishti'],
    [9, 'bava'],
    [57, 'vishti'],
    [58, 'shakuni'],
    [59, 'chatushpada'],
    [60, 'naga'],
  ])('names karana %i %s', (ordinal, expectedName) => {
    expect(getKaranaName(ordinal)).toBe(expectedName);
  });
});
