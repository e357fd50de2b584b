import { parseUtcOffset } from './parse-utc-offset';

it.each([
  ['+5:30', 19_800],
  [' 05:30 ', 19_800],
  ['+0530', 19_800],
  ['gmt + 5:30', 19_800],
  ['UTC+5:53:20', 21_200],
  ['-8', -28_800],
  ['UTC−3:30', -12_600],
])('parses %j as %i seconds', (text, expectedSeconds) => {
  expect(parseUtcOffset(text)).toBe(expectedSeconds);
});

it.each(['', 'IST', '5.30', '+5:75', '+14:30'])('rejects %j', (text) => {
  expect(parseUtcOffset(text)).toBeNull();
});
