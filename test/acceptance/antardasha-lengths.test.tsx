import { screen, within } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../src/domain/time/instant';
import { renderChapters } from '../support/chapters-steps';
import { pressButton } from '../support/press-button';

const DAYS_PER_UNIT = { year: 360, month: 30, day: 1 };

/** Returns the days between the two dates that row displays. */
function countDaysFromDates(row) {
  const [start, end] = within(row).getByText(/ – /).props.children.split(' – ');
  return (Date.parse(`${end} UTC`) - Date.parse(`${start} UTC`)) / MS_PER_DAY;
}

/** Returns the days in the length that row displays, such as '1 year 18 days'. */
function countDaysFromLength(row) {
  const text = within(row).getByText(/^\d+ (year|month|day)/).props.children;
  return [...text.matchAll(/(\d+) (year|month|day)/g)].reduce(
    (sum, [, count, unit]) => sum + Number(count) * DAYS_PER_UNIT[unit],
    0,
  );
}

describe('acceptance check 5: Antardasha lengths', () => {
  it.each([
    ['dates', countDaysFromDates, 2557],
    ['lengths', countDaysFromLength, 2520],
  ])(
    'sums the displayed %s to the length of the Mahadasha',
    async (_name, countDays, expectedDayCount) => {
      const { user } = await renderChapters();

      await pressButton(user, 'All periods');

      const mahadasha = screen.getByRole('button', { name: /^Mars Mahadasha/ });
      const antardashas = screen.getAllByRole('listitem');
      expect(antardashas).toHaveLength(9);
      expect(countDays(mahadasha)).toBe(expectedDayCount);
      expect(antardashas.reduce((sum, row) => sum + countDays(row), 0)).toBe(expectedDayCount);
    },
  );
});
