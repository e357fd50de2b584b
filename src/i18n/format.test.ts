import { formatCountdown, formatDuration, formatRelativeDate, formatUtcOffset } from './format';

it.each([
  [999, '00:00'],
  [2_550_000, '42:30'],
  [3_725_000, '1:02:05'],
])('formats a countdown of %i ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

it.each([
  [45, '45 min'],
  [90, '1 hr 30 min'],
  [120, '2 hr'],
])('formats a duration of %i minutes as %s', (durationMinutes, expectedText) => {
  expect(formatDuration(durationMinutes)).toBe(expectedText);
});

it.each([
  [0, 'UTC+0:00'],
  [-12_600, 'UTC−3:30'],
  [21_200, 'UTC+5:53:20'],
])('formats an offset of %i seconds as %s', (utcOffsetSeconds, expectedText) => {
  expect(formatUtcOffset(utcOffsetSeconds)).toBe(expectedText);
});

it.each([
  ['2027-01-15', 'Tomorrow'],
  ['2027-01-16', 'Sat 16 Jan'],
])('formats %s relative to 2027-01-14 as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-14', 'weekdayShort')).toBe(expectedText);
});
