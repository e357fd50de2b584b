import { createTimeFormatter } from './time-formatter';

const twelveHourFormatter = createTimeFormatter('Asia/Kolkata', false);
const twentyFourHourFormatter = createTimeFormatter('Asia/Kolkata', true);

it.each([
  ['00:05', '12:05\u00A0am'],
  ['12:00', '12:00\u00A0pm'],
  ['14:35', '2:35\u00A0pm'],
])('formats %s on a 12-hour clock as %s', (time, expectedText) => {
  expect(twelveHourFormatter.formatClockTime(time)).toBe(expectedText);
});

it('rounds an instant to the nearest minute', () => {
  expect(twentyFourHourFormatter.formatTime(Date.parse('2027-01-14T14:34:31+05:30'))).toBe('14:35');
});

it('advances the date when rounding crosses midnight', () => {
  const instant = Date.parse('2027-01-14T23:59:45+05:30');

  expect(twentyFourHourFormatter.formatRelativeTime(instant, '2027-01-14')).toBe('00:00 tomorrow');
});
