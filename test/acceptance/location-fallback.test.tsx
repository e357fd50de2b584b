import { screen } from '@testing-library/react-native';

import { selectCity } from '../support/city-steps';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

const NO_LOCATION = { locationPermission: 'denied', settings: { manualCity: null } } as const;

describe('acceptance check 12: location fallback', () => {
  it('prompts for a city when location is denied and no city is set', async () => {
    await renderApp(NO_LOCATION);

    expect(screen.getByRole('heading', { name: 'Where are you now?' })).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  it('shows the clock once a city is picked', async () => {
    const { user } = await renderApp(NO_LOCATION);

    await pressButton(user, 'Pick another city');
    await selectCity(user, 'Chennai');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});
