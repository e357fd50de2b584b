import { listHourIntervals, resolveHoursOption } from './hour-range';

function parseInterval(start, end) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

describe('resolveHoursOption', () => {
  it.each([
    ['active', { start: '05:00', end: '20:00' }],
    ['work', { start: '09:00', end: '18:00' }],
    ['any', { start: '00:00', end: '00:00' }],
  ])('resolves %s to %j', (option, expectedHours) => {
    expect(resolveHoursOption(option, { start: '05:00', end: '20:00' })).toEqual(expectedHours);
  });
});

describe('listHourIntervals', () => {
  it('returns one interval for hours within a date', () => {
    const intervals = listHourIntervals('2027-01-10', { start: '07:00', end: '22:00' }, 'UTC');

    expect(intervals).toEqual([parseInterval('2027-01-10T07:00Z', '2027-01-10T22:00Z')]);
  });

  it('returns both ends of the date for hours that cross midnight', () => {
    const intervals = listHourIntervals('2027-01-10', { start: '20:00', end: '04:00' }, 'UTC');

    expect(intervals).toEqual([
      parseInterval('2027-01-10T00:00Z', '2027-01-10T04:00Z'),
      parseInterval('2027-01-10T20:00Z', '2027-01-11T00:00Z'),
    ]);
  });

  it('returns the whole date when start equals end', () => {
    const intervals = listHourIntervals('2027-01-10', { start: '08:00', end: '08:00' }, 'UTC');

    expect(intervals).toEqual([parseInterval('2027-01-10T00:00Z', '2027-01-11T00:00Z')]);
  });

  it('follows the local clock on the date of a clock change', () => {
    const hours = { start: '00:00', end: '07:00' };

    const intervals = listHourIntervals('2027-03-28', hours, 'Europe/London');

    expect(intervals).toEqual([parseInterval('2027-03-28T00:00Z', '2027-03-28T07:00+01:00')]);
  });
});
