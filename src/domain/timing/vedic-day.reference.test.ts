import sunEventsFixture from '../../../test/fixtures/sun-events.json';
import { DELHI } from '../../../test/support/cities';
import { computeVedicDay } from './vedic-day';

const hasAllEvents = ({ sunrise, sunset, nextSunrise }) =>
  Boolean(sunrise && sunset && nextSunrise);
const availableCases = sunEventsFixture.cases.filter(hasAllEvents);
const unavailableCases = sunEventsFixture.cases.filter((testCase) => !hasAllEvents(testCase));

function getMaximumErrorMs(instants, expectedIsoStrings) {
  return Math.max(
    ...expectedIsoStrings.map((expected, index) =>
      Math.abs(instants[index] - Date.parse(expected)),
    ),
  );
}

describe('computeVedicDay against Swiss Ephemeris', () => {
  it.each(availableCases)('finds the sun events of $placeName on $date', (testCase) => {
    const toleranceMs = Math.abs(testCase.latitude) < 60 ? 1000 : 10_000;

    const day = computeVedicDay(testCase.date, testCase);

    const errorMs = getMaximumErrorMs(
      [day.sunrise, day.sunset, day.nextSunrise],
      [testCase.sunrise, testCase.sunset, testCase.nextSunrise],
    );
    expect(errorMs).toBeLessThanOrEqual(toleranceMs);
  });

  it.each(unavailableCases)('returns null for $placeName on $date', (testCase) => {
    expect(computeVedicDay(testCase.date, testCase)).toBeNull();
  });
});

describe('computeVedicDay against Drik Panchang for New Delhi', () => {
  function getNamedInterval(day, name) {
    const intervals = { daytime: { start: day.sunrise, end: day.sunset }, abhijit: day.abhijit };
    return intervals[name] ?? day.inauspiciousPeriods.find((period) => period.name === name);
  }

  it.each([
    ['daytime', '2022-01-24', ['07:13', '17:54']],
    ['rahuKaal', '2022-01-24', ['08:33', '09:53']],
    ['yamaganda', '2022-01-24', ['11:13', '12:33']],
    ['abhijit', '2022-01-24', ['12:12', '12:55']],
    ['daytime', '2022-01-26', ['07:12', '17:55']],
    ['rahuKaal', '2022-01-26', ['12:34', '13:54']],
    ['yamaganda', '2022-01-26', ['08:33', '09:53']],
  ])('matches the %s of %s within one minute', (name, date, expectedTimes) => {
    const expectedIsoStrings = expectedTimes.map((time) => `${date}T${time}+05:30`);

    const { start, end } = getNamedInterval(computeVedicDay(date, DELHI), name);

    expect(getMaximumErrorMs([start, end], expectedIsoStrings)).toBeLessThanOrEqual(60_000);
  });

  it('has no Abhijit on a Wednesday', () => {
    expect(computeVedicDay('2022-01-26', DELHI).abhijit).toBeNull();
  });
});
