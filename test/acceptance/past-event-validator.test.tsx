import { screen } from '@testing-library/react-native';

import { renderValidator, validatePastEvent } from '../support/validator-steps';

describe('acceptance check 10: past event validator', () => {
  it('shows the Dasha lords of the date', async () => {
    const { user } = await renderValidator();

    await validatePastEvent(user, '2015-01-01', '12:00');

    expect(screen.getByRole('heading', { name: 'Moon' })).toBeOnTheScreen();
    expect(screen.getByText('Within it: Rahu · Antardasha')).toBeOnTheScreen();
  });

  it('shows the Sade Sati state of the date', async () => {
    const { user } = await renderValidator();

    await validatePastEvent(user, '2015-01-01', '12:00');

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByText(/^Rising phase/)).toBeOnTheScreen();
  });
});
