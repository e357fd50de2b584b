import { CHATHAM, DELHI, PUNE, REYKJAVIK, TROMSO } from '../../../test/support/cities';
import { roundToMinute } from '../time/instant';
import { computeVedicDay, findVedicDay, listVedicDays } from './vedic-day';

const APIA = { latitude: -13.83, longitude: -171.77, timeZone: 'Pacific/Apia' };
const CHENNAI = { latitude: 13.08, longitude: 80.27, timeZone: 'Asia/Kolkata' };
const KIMBERLEY = { latitude: -14.415, longitude: 128.525, timeZone: 'Australia/Perth' };
const ORINDA = { latitude: 37.88, longitude: -122.18, timeZone: 'America/Los_Angeles' };
const WELLINGTON = { latitude: -41.29, longitude: 174.78, timeZone: 'Pacific/Auckland' };

describe('computeVedicDay', () => {
  it('orders the first seven horas of a Sunday from the Sun', () => {
    const { horas } = computeVedicDay('2027-01-10', PUNE);

    const lords = horas.slice(0, 7).map((hora) => hora.lord);
    expect(lords.join(' ')).toBe('sun venus mercury moon saturn jupiter mars');
  });

  it('restarts the sequence of lords at the eighth hora', () => {
    expect(computeVedicDay('2027-01-10', PUNE).horas[7].lord).toBe('sun');
  });

  it('marks the 12 horas from sunset as night horas', () => {
    const { horas, sunset } = computeVedicDay('2027-01-10', PUNE);

    expect(horas.find((hora) => hora.isNight)).toMatchObject({ index: 12, start: sunset });
  });

  it.each([
    ['Sunday', '2027-01-10', 'udveg char labh amrit kaal shubh rog udveg'],
    ['Monday', '2027-01-11', 'amrit kaal shubh rog udveg char labh amrit'],
    ['Tuesday', '2027-01-12', 'rog udveg char labh amrit kaal shubh rog'],
    ['Wednesday', '2027-01-13', 'labh amrit kaal shubh rog udveg char labh'],
    ['Thursday', '2027-01-14', 'shubh rog udveg char labh amrit kaal shubh'],
    ['Friday', '2027-01-15', 'char labh amrit kaal shubh rog udveg char'],
    ['Saturday', '2027-01-16', 'kaal shubh rog udveg char labh amrit kaal'],
  ])('orders the day choghadiyas of a %s', (_, date, expectedNames) => {
    const names = computeVedicDay(date, PUNE).choghadiyas.map(({ name }) => name);

    expect(names.slice(0, 8).join(' ')).toBe(expectedNames);
  });

  it.each([
    ['Sunday', '2027-01-10', 'shubh amrit char rog kaal labh udveg shubh'],
    ['Monday', '2027-01-11', 'char rog kaal labh udveg shubh amrit char'],
    ['Tuesday', '2027-01-12', 'kaal labh udveg shubh amrit char rog kaal'],
    ['Wednesday', '2027-01-13', 'udveg shubh amrit char rog kaal labh udveg'],
    ['Thursday', '2027-01-14', 'amrit char rog kaal labh udveg shubh amrit'],
    ['Friday', '2027-01-15', 'rog kaal labh udveg shubh amrit char rog'],
    ['Saturday', '2027-01-16', 'labh udveg shubh amrit char rog kaal labh'],
  ])('orders the night choghadiyas of a %s', (_, date, expectedNames) => {
    const names = computeVedicDay(date, PUNE).choghadiyas.map(({ name }) => name);

    expect(names.slice(8).join(' ')).toBe(expectedNames);
  });

  it.each([
    ['Sunday', '2027-01-10', [8, 5, 7]],
    ['Monday', '2027-01-11', [2, 4, 6]],
    ['Tuesday', '2027-01-12', [7, 3, 5]],
    ['Wednesday', '2027-01-13', [5, 2, 4]],
    ['Thursday', '2027-01-14', [6, 1, 3]],
    ['Friday', '2027-01-15', [4, 7, 2]],
    ['Saturday', '2027-01-16', [3, 6, 1]],
  ])('assigns the inauspicious periods of a %s to their eighths', (_, date, eighths) => {
    const { choghadiyas } = computeVedicDay(date, PUNE);

    const names = eighths.map((eighth) => choghadiyas[eighth - 1].inauspiciousPeriod);
    expect(names).toEqual(['rahuKaal', 'yamaganda', 'gulika']);
  });

  it('takes the weekday from the local date when sunrise falls on the previous UTC date', () => {
    expect(computeVedicDay('2025-06-21', DELHI).horas[0].lord).toBe('saturn');
  });

  it('keeps the sunrise on its civil date across the date line', () => {
    const { sunrise } = computeVedicDay('2024-06-12', CHATHAM);

    expect(roundToMinute(sunrise)).toBe(Date.parse('2024-06-12T08:03+12:45'));
  });

  it('keeps the civil weekday across the date line', () => {
    expect(computeVedicDay('2024-06-12', CHATHAM).dayLord).toBe('mercury');
  });

  it('keeps the sunset before a clock change in standard time', () => {
    const { sunset } = computeVedicDay('2019-03-09', ORINDA);

    expect(roundToMinute(sunset)).toBe(Date.parse('2019-03-09T18:10-08:00'));
  });

  it('divides a night with a clock change into 12 equal horas', () => {
    const nightHoras = computeVedicDay('2019-03-09', ORINDA).horas.slice(12);

    const durationsMinutes = nightHoras.map(({ start, end }) => (end - start) / 60_000);
    expect(durationsMinutes).toEqual(Array(12).fill(expect.closeTo(61.5, 1)));
  });

  it('applies a clock change to the next sunrise only', () => {
    const { sunrise, nextSunrise } = computeVedicDay('2022-09-24', WELLINGTON);

    expect([sunrise, nextSunrise].map(roundToMinute)).toEqual([
      Date.parse('2022-09-24T06:08+12:00'),
      Date.parse('2022-09-25T07:06+13:00'),
    ]);
  });

  it('ends the day horas at a sunset after midnight', () => {
    const { horas } = computeVedicDay('2023-06-25', REYKJAVIK);

    expect(roundToMinute(horas[11].end)).toBe(Date.parse('2023-06-26T00:03Z'));
  });

  it('returns null when the sun does not set', () => {
    expect(computeVedicDay('2025-06-21', TROMSO)).toBeNull();
  });

  it('returns null for a date that the time zone skipped', () => {
    expect(computeVedicDay('2011-12-30', APIA)).toBeNull();
  });
});

describe('findVedicDay', () => {
  it('keeps the day lord in the afternoon', () => {
    expect(findVedicDay(Date.parse('2026-08-23T16:57+05:30'), CHENNAI).dayLord).toBe('sun');
  });

  it('returns the day of the preceding sunset shortly before midnight', () => {
    const { sunset } = findVedicDay(Date.parse('2022-04-14T23:40+08:00'), KIMBERLEY);

    expect(roundToMinute(sunset)).toBe(Date.parse('2022-04-14T17:20+08:00'));
  });

  it('changes date exactly at sunrise', () => {
    const { sunrise } = computeVedicDay('2027-01-10', PUNE);

    const dates = [sunrise - 1, sunrise].map((instant) => findVedicDay(instant, PUNE).date);

    expect(dates).toEqual(['2027-01-09', '2027-01-10']);
  });

  it('returns the following date when its sunrise precedes midnight', () => {
    const vardo = { latitude: 70.37, longitude: 31.11, timeZone: 'Etc/GMT' };

    const day = findVedicDay(Date.parse('2025-05-09T23:50Z'), vardo);

    expect(day.date).toBe('2025-05-10');
  });

  it('returns null during a polar night', () => {
    expect(findVedicDay(Date.parse('2025-12-21T12:00Z'), TROMSO)).toBeNull();
  });

  it.each([
    ['1900-01-01T00:00+05:21', '1899-12-31'],
    ['2100-12-31T23:59+05:30', '2100-12-31'],
  ])('covers %s, at the limit of the supported dates', (isoString, expectedDate) => {
    expect(findVedicDay(Date.parse(isoString), PUNE).date).toBe(expectedDate);
  });
});

describe('listVedicDays', () => {
  it('returns the two Vedic days that overlap a civil date', () => {
    const start = Date.parse('2027-01-10T00:00+05:30');
    const end = Date.parse('2027-01-11T00:00+05:30');

    const days = listVedicDays({ start, end }, PUNE);

    expect(days.map((day) => day.date)).toEqual(['2027-01-09', '2027-01-10']);
  });
});
