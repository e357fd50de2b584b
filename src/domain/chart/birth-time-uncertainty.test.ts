import { PUNE } from '../../../test/support/cities';
import { listAlternativeMahadashaLords, listAlternativeMoonSigns } from './birth-time-uncertainty';

const INSTANT = Date.parse('2027-01-01');

function buildBirth(date, time = null) {
  return { date, time, city: PUNE, utcOffsetSeconds: null };
}

describe('listAlternativeMoonSigns', () => {
  it('returns the previous sign when the Moon changes sign before noon', () => {
    expect(listAlternativeMoonSigns(buildBirth('1990-05-10'))).toEqual([7]);
  });

  it('returns the next sign when the Moon changes sign after noon', () => {
    expect(listAlternativeMoonSigns(buildBirth('1990-05-12'))).toEqual([9]);
  });

  it('is empty when the Moon does not change sign', () => {
    expect(listAlternativeMoonSigns(buildBirth('1990-05-14'))).toEqual([]);
  });

  it('is empty when the birth time is known', () => {
    expect(listAlternativeMoonSigns(buildBirth('1990-05-10', '06:30'))).toEqual([]);
  });
});

describe('listAlternativeMahadashaLords', () => {
  it('returns the lords on both sides of the lord for noon', () => {
    const lords = listAlternativeMahadashaLords(buildBirth('1990-05-12'), INSTANT);

    expect(lords).toEqual(['venus', 'moon']);
  });

  it('includes a lord between those for noon and 23:59', () => {
    const lords = listAlternativeMahadashaLords(buildBirth('1990-05-21'), INSTANT);

    expect(lords).toEqual(['sun', 'moon']);
  });

  it('is empty when every birth time gives the same lord', () => {
    expect(listAlternativeMahadashaLords(buildBirth('1990-05-16'), INSTANT)).toEqual([]);
  });

  it('is empty when the birth time is known', () => {
    expect(listAlternativeMahadashaLords(buildBirth('1990-05-12', '06:30'), INSTANT)).toEqual([]);
  });
});
