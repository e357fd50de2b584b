import { buildProfile } from '../../../test/support/builders';
import { PUNE } from '../../../test/support/cities';
import { getBirthInstant, listHistoricOffsets, resolveBirth } from './birth-details';

const BIRTH = buildProfile().birth;

function buildBirthInZone(date, time, timeZone) {
  return { ...BIRTH, date, time, city: { ...PUNE, timeZone } };
}

const REPEATED_BIRTH = buildBirthInZone('1990-09-30', '02:30', 'Europe/Paris');
const SKIPPED_BIRTH = buildBirthInZone('1990-03-25', '02:30', 'Europe/Paris');

describe('resolveBirth', () => {
  it('returns the instant and offset of a unique time', () => {
    expect(resolveBirth(BIRTH)).toEqual({
      kind: 'resolved',
      instant: Date.parse('1990-05-14T01:00Z'),
      utcOffsetSeconds: 19_800,
    });
  });

  it('reports the historic offset of +04:30 for Tehran in July 1993', () => {
    const birth = buildBirthInZone('1993-07-01', '12:00', 'Asia/Tehran');

    expect(resolveBirth(birth)).toMatchObject({ utcOffsetSeconds: 16_200 });
  });

  it('returns both offsets of a repeated time', () => {
    expect(resolveBirth(REPEATED_BIRTH)).toEqual({
      kind: 'repeated',
      utcOffsetsSeconds: [7200, 3600],
    });
  });

  it('resolves a repeated time with the selected offset', () => {
    const resolution = resolveBirth({ ...REPEATED_BIRTH, utcOffsetSeconds: 3600 });

    expect(resolution).toMatchObject({ instant: Date.parse('1990-09-30T01:30Z') });
  });

  it('returns the offsets around a skipped time', () => {
    expect(resolveBirth(SKIPPED_BIRTH)).toEqual({
      kind: 'skipped',
      offsetBeforeSeconds: 3600,
      offsetAfterSeconds: 7200,
    });
  });

  it('resolves a skipped time that has an override', () => {
    const resolution = resolveBirth({ ...SKIPPED_BIRTH, utcOffsetSeconds: 7200 });

    expect(resolution).toMatchObject({ instant: Date.parse('1990-03-25T00:30Z') });
  });

  it('applies an override of zero', () => {
    const resolution = resolveBirth({ ...BIRTH, utcOffsetSeconds: 0 });

    expect(resolution).toMatchObject({
      instant: Date.parse('1990-05-14T06:30Z'),
      utcOffsetSeconds: 0,
    });
  });

  it('uses local noon for an unknown time', () => {
    const resolution = resolveBirth({ ...BIRTH, time: null });

    expect(resolution).toMatchObject({ instant: Date.parse('1990-05-14T12:00+05:30') });
  });

  it('resolves an unknown time on a date whose noon was skipped', () => {
    const birth = buildBirthInZone('2000-01-15', null, 'Africa/Khartoum');

    expect(resolveBirth(birth)).toMatchObject({ instant: Date.parse('2000-01-15T10:00Z') });
  });
});

describe('getBirthInstant', () => {
  it('defaults to the first occurrence of a repeated time', () => {
    expect(getBirthInstant(REPEATED_BIRTH)).toBe(Date.parse('1990-09-30T02:30+02:00'));
  });

  it('moves a skipped time forward', () => {
    expect(getBirthInstant(SKIPPED_BIRTH)).toBe(Date.parse('1990-03-25T03:30+02:00'));
  });
});

describe('historic offsets', () => {
  const mumbai = { ...PUNE, name: 'Mumbai', latitude: 19.07283, longitude: 72.88261 };
  const howrah = { ...PUNE, name: 'Howrah', latitude: 22.57688, longitude: 88.31857 };

  it('offers Bombay Time in Mumbai until 1955', () => {
    const offsets = listHistoricOffsets({ ...BIRTH, date: '1955-12-31', city: mumbai });

    expect(offsets).toEqual([{ name: 'bombayTime', utcOffsetSeconds: 17_460 }]);
  });

  it('offers Calcutta Time near Kolkata until 1948', () => {
    const offsets = listHistoricOffsets({ ...BIRTH, date: '1948-12-31', city: howrah });

    expect(offsets).toEqual([{ name: 'calcuttaTime', utcOffsetSeconds: 21_200 }]);
  });

  it.each([
    { city: mumbai, date: '1956-01-01' },
    { city: howrah, date: '1949-01-01' },
    { city: PUNE, date: '1947-01-01' },
  ])('offers none in $city.name on $date', ({ city, date }) => {
    expect(listHistoricOffsets({ ...BIRTH, date, city })).toEqual([]);
  });

  it('does not apply Bombay Time without an override', () => {
    const resolution = resolveBirth({ ...BIRTH, date: '1950-01-01', city: mumbai });

    expect(resolution).toMatchObject({ utcOffsetSeconds: 19_800 });
  });
});
