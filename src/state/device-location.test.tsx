import { act, screen } from '@testing-library/react-native';

import { DELHI, LONDON } from '../../test/support/cities';
import { pressButton } from '../../test/support/press-button';
import { renderApp } from '../../test/support/render-app';

const NO_CITY = { manualCity: null };
const DEVICE_IN_DELHI = { deviceCity: DELHI, usesDeviceLocation: true };

function getCityButton(cityName: string) {
  return screen.getByRole('button', { name: `${cityName}, change location` });
}

describe('"Use my location"', () => {
  it('labels the position with the nearest city', async () => {
    const position = { latitude: 13.08, longitude: 80.27 };
    const { user } = await renderApp({
      settings: NO_CITY,
      locationPermission: 'granted',
      position,
    });

    await pressButton(user, 'Use my location');
    await screen.findByRole('timer');

    expect(getCityButton('Chennai')).toBeOnTheScreen();
  });

  it('reports a denied permission', async () => {
    const { user } = await renderApp({ settings: NO_CITY, locationPermission: 'denied' });

    await pressButton(user, 'Use my location');

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
  });

  it('clears the denial once the permission is granted in system settings', async () => {
    const app = await renderApp({ settings: NO_CITY, locationPermission: 'denied' });
    await pressButton(app.user, 'Use my location');
    await app.moveToBackground();
    app.locationProvider.setPermission('granted');

    await app.moveToForeground();

    expect(screen.queryByText('Location access is off')).toBeNull();
  });

  it.each(['failing', 'hanging'] as const)('reports a %s position request', async (position) => {
    const { advanceTime, user } = await renderApp({
      settings: NO_CITY,
      locationPermission: 'granted',
      position,
      services: { logError: jest.fn() },
    });

    await pressButton(user, 'Use my location');
    await advanceTime(15_000);

    expect(screen.getByText('Your location could not be found')).toBeOnTheScreen();
  });

  it('ignores a position that arrives after a city was picked', async () => {
    const { locationProvider, user } = await renderApp({
      settings: NO_CITY,
      locationPermission: 'granted',
    });
    let resolvePosition;
    jest
      .spyOn(locationProvider, 'getCoordinates')
      .mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
    await pressButton(user, 'Use my location');
    await pressButton(user, 'I’m in Pune');

    await act(async () => resolvePosition(LONDON));

    expect(getCityButton('Pune')).toBeOnTheScreen();
  });
});

describe('stored position', () => {
  it('is used at launch without waiting for a new one', async () => {
    await renderApp({
      settings: DEVICE_IN_DELHI,
      locationPermission: 'granted',
      position: 'hanging',
    });

    expect(getCityButton('New Delhi')).toBeOnTheScreen();
  });

  it('falls back to the manual city when the permission is revoked', async () => {
    const app = await renderApp({
      settings: DEVICE_IN_DELHI,
      locationPermission: 'granted',
      position: 'hanging',
    });
    await app.moveToBackground();
    app.locationProvider.setPermission('denied');

    await app.moveToForeground();

    expect(getCityButton('Pune')).toBeOnTheScreen();
  });

  it('is marked as the last known location when it cannot be updated', async () => {
    await renderApp({
      settings: DEVICE_IN_DELHI,
      locationPermission: 'granted',
      position: 'failing',
    });

    expect(screen.getByText('Last known location')).toBeOnTheScreen();
  });

  it('keeps its own time zone when it cannot be updated after travel', async () => {
    await renderApp({
      now: '2027-01-14T20:00:00Z',
      timeZone: 'America/Los_Angeles',
      settings: DEVICE_IN_DELHI,
      locationPermission: 'granted',
      position: 'failing',
    });

    expect(screen.getByRole('button', { name: 'Day lord: Jupiter, Thursday' })).toBeOnTheScreen();
  });

  it('follows a change of the device time zone', async () => {
    const app = await renderApp({ settings: DEVICE_IN_DELHI, locationPermission: 'granted' });
    app.setTimeZone('Asia/Dubai');

    await app.advanceTime(60_000);

    expect(screen.getByText('until 1:05 pm')).toBeOnTheScreen();
  });
});
