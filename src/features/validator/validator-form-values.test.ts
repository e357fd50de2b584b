import { buildProfile } from '../../../test/support/builders';
import { LONDON, PUNE } from '../../../test/support/cities';
import {
  toPastEvent,
  validatePastEventForm,
  type ValidatorFormValues,
} from './validator-form-values';

const { birth } = buildProfile();
const NOW = Date.parse('2027-01-14T13:52:00+05:30');

function buildValues(overrides: Partial<ValidatorFormValues>): ValidatorFormValues {
  return {
    date: '2015-01-01',
    time: '12:00',
    city: PUNE,
    occurrence: 'first',
    description: '',
    ...overrides,
  };
}

it.each([
  ['a missing date', { date: null }, 'date', /^Pick the date/],
  ['a date before birth', { date: '1990-05-13' }, 'date', /on or after 14 May 1990/],
  ['a time before birth', { date: '1990-05-14', time: '06:29' }, 'time', /before you were born/],
  ['a future date', { date: '2027-01-15' }, 'date', /not come yet in Pune/],
  [
    'a future time',
    { date: '2027-01-14', time: '08:23', city: LONDON },
    'time',
    /not come yet in London/,
  ],
  ['a skipped time', { date: '2015-03-29', time: '01:30', city: LONDON }, 'time', /went forward/],
  ['a long description', { description: 'a'.repeat(121) }, 'description', /120 characters/],
])('rejects %s', (_name, overrides, fieldName, expectedMessage) => {
  const errors = validatePastEventForm(buildValues(overrides), birth, NOW);

  expect(errors).toEqual({ [fieldName]: expect.stringMatching(expectedMessage) });
});

it.each([
  ['the minute of birth', { date: '1990-05-14', time: '06:30' }],
  ['the current minute', { date: '2027-01-14', time: '13:52' }],
])('accepts %s', (_name, overrides) => {
  expect(validatePastEventForm(buildValues(overrides), birth, NOW)).toEqual({});
});

it('accepts the whole birth date when the birth time is unknown', () => {
  const values = buildValues({ date: '1990-05-14', time: '00:00' });

  expect(validatePastEventForm(values, { ...birth, time: null }, NOW)).toEqual({});
});

it.each([
  ['first', '2015-10-25T00:30:00Z'],
  ['second', '2015-10-25T01:30:00Z'],
] as const)('resolves the %s occurrence of a repeated time', (occurrence, expectedInstant) => {
  const values = buildValues({ date: '2015-10-25', time: '01:30', city: LONDON, occurrence });

  expect(toPastEvent(values)?.instant).toBe(Date.parse(expectedInstant));
});
