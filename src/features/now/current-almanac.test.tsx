import { screen } from '@testing-library/react-native';

import { TROMSO } from '../../../test/support/cities';
import { renderDay, selectOption } from '../../../test/support/day-steps';
import { openTab, pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';

describe('the almanac on Now', () => {
  it('shows the current tithi with its end', async () => {
    await renderApp();

    expect(
      screen.getByLabelText('Waxing Moon · Tithi: Shukla Shashthi, until 1:59 pm'),
    ).toBeOnTheScreen();
  });

  it('shows the next tithi after the current one ends', async () => {
    const { advanceTime } = await renderApp();

    await advanceTime(480_000);

    expect(screen.getByText('Shukla Saptami')).toBeOnTheScreen();
  });

  it('shows the current chandrabala', async () => {
    await renderApp();

    expect(screen.getByText('Moon 4th from yours (chandrabala)')).toBeOnTheScreen();
  });

  it('announces a Chandrashtama that starts later today', async () => {
    await renderApp({ now: '2027-01-22T02:00:00+05:30' });

    expect(screen.getByText(/Chandrashtama/)).toBeOnTheScreen();
  });

  it('omits a Chandrashtama that ended earlier today', async () => {
    await renderApp({ now: '2027-01-24T09:00:00+05:30' });

    expect(screen.queryByText(/Chandrashtama/)).not.toBeOnTheScreen();
  });

  it('shows the panchanga on a polar date', async () => {
    await renderApp({ now: '2025-06-21T12:00:00+02:00', settings: { manualCity: TROMSO } });

    expect(screen.getByText('Krishna Ekadashi')).toBeOnTheScreen();
  });

  it('opens the almanac of today after Day showed another date', async () => {
    const { user } = await renderDay();
    await selectOption(user, 'Sunday, 17 January');
    await openTab(user, 'Now');

    await pressButton(user, 'Full almanac');

    expect(screen.getByText('14 January 2027')).toBeOnTheScreen();
  });
});
