import { PUNE, TROMSO } from '../../test/support/cities';
import { computeMahadashas } from './chart/dasha';
import { computeJournalTags } from './journal-tags';

const MAHADASHAS = computeMahadashas(Date.parse('1990-05-14T01:00:00Z'), 255.630653);
const THURSDAY_NOON = Date.parse('2015-01-01T12:00:00+05:30');

it('returns the Dasha lords and the hora lord of the instant', () => {
  expect(computeJournalTags(MAHADASHAS, THURSDAY_NOON, PUNE)).toEqual({
    mahadashaLord: 'moon',
    antardashaLord: 'rahu',
    horaLord: 'moon',
  });
});

it('takes the hora before sunrise from the previous Vedic day', () => {
  const instant = Date.parse('2015-01-01T07:00:00+05:30');

  expect(computeJournalTags(MAHADASHAS, instant, PUNE).horaLord).toBe('saturn');
});

it.each([
  ['without a location', null],
  ['during polar night', TROMSO],
])('has no hora lord %s', (_name, location) => {
  expect(computeJournalTags(MAHADASHAS, THURSDAY_NOON, location).horaLord).toBeNull();
});
