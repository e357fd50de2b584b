import { screen } from '@testing-library/react-native';

import { pressButton } from '../../test/support/press-button';
import { renderApp, type RenderAppOptions } from '../../test/support/render-app';
import { getSettings } from '../database/settings';

async function renderSearch(query: string, options: RenderAppOptions = {}) {
  const app = await renderApp({ settings: { manualCity: null }, ...options });
  await pressButton(app.user, 'Pick another city');
  await app.user.paste(screen.getByPlaceholderText('Search for a town or city'), query);
  return app;
}

async function renderCoordinatesForm(latitude: string, longitude: string) {
  const app = await renderSearch('Xyzwadi');
  await pressButton(app.user, 'Enter coordinates');
  await app.user.paste(screen.getByLabelText('Latitude'), latitude);
  await app.user.paste(screen.getByLabelText('Longitude'), longitude);
  return app;
}

it('lists a city for its old name', async () => {
  await renderSearch('Bombay');

  expect(
    await screen.findByRole('button', { name: 'Mumbai, Maharashtra, India' }),
  ).toBeOnTheScreen();
});

it('says so when no city matches', async () => {
  await renderSearch('Xyzwadi');

  expect(await screen.findByText('No place by that name')).toBeOnTheScreen();
});

it('says so when the city database fails to open', async () => {
  const services = {
    openCityDatabase: () => Promise.reject(new Error('disk full')),
    logError: jest.fn(),
  };

  await renderSearch('Pune', { services });

  expect(await screen.findByText('The list of places could not be opened')).toBeOnTheScreen();
});

it('stores entered coordinates with the time zone of the nearest city', async () => {
  const { database, user } = await renderCoordinatesForm('18,4 N', '73.5');

  await pressButton(user, 'Use this place');

  expect(getSettings(database).manualCity).toEqual({
    name: 'Xyzwadi',
    region: null,
    country: null,
    latitude: 18.4,
    longitude: 73.5,
    timeZone: 'Asia/Kolkata',
  });
});

it('stores the time zone that the user picks', async () => {
  const { database, user } = await renderCoordinatesForm('18.4', '73.5');

  await pressButton(user, /^Time zone/);
  await user.paste(screen.getByPlaceholderText('Search by a nearby city'), 'Pokhara');
  await pressButton(user, 'Asia/Kathmandu');
  await pressButton(user, 'Use this place');

  expect(getSettings(database).manualCity?.timeZone).toBe('Asia/Kathmandu');
});

it('rejects a latitude beyond 90 degrees', async () => {
  const { user } = await renderCoordinatesForm('91', '73.5');

  await pressButton(user, 'Use this place');

  expect(screen.getByText('Enter a latitude between 90 S and 90 N.')).toBeOnTheScreen();
});

it('keeps entered coordinates after a return to the search', async () => {
  const { user } = await renderCoordinatesForm('18.4', '73.5');

  await pressButton(user, 'Close');
  await pressButton(user, 'Enter coordinates');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('18.4');
});
