import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';

// The Jupiter hora of 2027-01-14 in Pune ends between 09:04:48 and 09:04:49 UTC.
const TEN_SECONDS_BEFORE_HORA_END = '2027-01-14T09:04:38Z';

describe('acceptance check 3: hora rollover', () => {
  it('shows ten seconds remaining in the Jupiter hora', async () => {
    await renderApp({ now: TEN_SECONDS_BEFORE_HORA_END });

    expect(screen.getByRole('heading', { name: 'Jupiter' })).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('00:10 left');
  });

  it('counts down to zero', async () => {
    const { advanceTime } = await renderApp({ now: TEN_SECONDS_BEFORE_HORA_END });

    await advanceTime(10_000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:00 left');
  });

  it('shows the next planet in sequence after the boundary', async () => {
    const { advanceTime } = await renderApp({ now: TEN_SECONDS_BEFORE_HORA_END });

    await advanceTime(11_000);

    expect(screen.getByRole('heading', { name: 'Mars' })).toBeOnTheScreen();
  });
});
