import * as Location from 'expo-location';

import { locationProvider } from './location-provider';

jest.mock('expo-location');

beforeEach(() => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 18.52, longitude: 73.86, altitude: 560, speed: 0 },
  });
});

it.each(['granted', 'denied', 'undetermined'])(
  'reports the foreground status %s',
  async (status) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status });

    await expect(locationProvider.getPermission()).resolves.toBe(status);
  },
);

it('returns the answer to the permission prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await expect(locationProvider.requestPermission()).resolves.toBe('denied');
});

it('returns only the latitude and longitude of a position', async () => {
  const coordinates = await locationProvider.getCoordinates();

  expect(coordinates).toEqual({ latitude: 18.52, longitude: 73.86 });
});

it('requests low accuracy', async () => {
  await locationProvider.getCoordinates();

  const [options] = Location.getCurrentPositionAsync.mock.lastCall;
  expect(options.accuracy).toBe(Location.Accuracy.Low);
});

it('disables the Android settings dialog', async () => {
  await locationProvider.getCoordinates();

  const [options] = Location.getCurrentPositionAsync.mock.lastCall;
  expect(options.mayShowUserSettingsDialog).toBe(false);
});

it('rejects when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(locationProvider.getCoordinates()).rejects.toThrow('Location services are disabled');
});
