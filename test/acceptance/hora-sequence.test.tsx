import { screen } from '@testing-library/react-native';

import { fireSwipe, listHoraLabels, renderDay, selectOption } from '../support/day-steps';

async function openSunday() {
  const { user } = await renderDay();
  await selectOption(user, 'Sunday, 17 January');
}

describe('acceptance check 2: hora sequence', () => {
  it('starts a Sunday with the Sun, then Venus', async () => {
    await openSunday();

    expect(listHoraLabels().slice(0, 2)).toEqual([
      expect.stringMatching(/^Sun, /),
      expect.stringMatching(/^Venus, /),
    ]);
  });

  it('lists 24 horas', async () => {
    await openSunday();

    expect(listHoraLabels()).toHaveLength(24);
  });

  it('ends the last hora at Monday’s sunrise', async () => {
    await openSunday();
    const lastSundayHora = listHoraLabels()[23];

    await fireSwipe('day-swipe', -200);

    expect(lastSundayHora).toContain('– 7:10 am');
    expect(listHoraLabels()[0]).toMatch(/^Moon, 7:10\sam/);
    expect(screen.getByText(/^Daytime · 7:10 am/)).toBeOnTheScreen();
  });
});
