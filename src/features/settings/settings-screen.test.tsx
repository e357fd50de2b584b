import { act, fireEvent, screen } from '@testing-library/react-native';

import { LONDON } from '../../../test/support/cities';
import { pickCity } from '../../../test/support/city-steps';
import { pickTime } from '../../../test/support/pickers';
import { pressButton } from '../../../test/support/press-button';
import { renderSettings } from '../../../test/support/settings-steps';
import { DEFAULT_SETTINGS, getSettings } from '../../database/settings';

const SAVE_FAILED_TOAST = { kind: 'error', title: 'Couldn’t save. Try again.' };
const LOCATED_IN_LONDON = { usesDeviceLocation: true, deviceCity: LONDON };

function getLocationSwitch() {
  return screen.getByLabelText('Use my location');
}

function getCityRow() {
  return screen.getByRole('button', { name: /^Current city/ });
}

/** Does not wait for the handler, which stays pending while the position does. */
function setLocationSwitch(isEnabled: boolean) {
  return act(async () => {
    fireEvent(getLocationSwitch(), 'valueChange', isEnabled);
  });
}

describe('summary rows', () => {
  it('shows the stored birth details', async () => {
    await renderSettings();

    expect(screen.getByText('14 May 1990 · 6:30 am')).toBeOnTheScreen();
  });

  it('counts the hora alerts as one enabled alert', async () => {
    const alerts = { ...DEFAULT_SETTINGS.alerts, horaLords: ['sun', 'venus'], rahuKaal: true };

    await renderSettings({ settings: { alerts } });

    expect(screen.getByRole('button', { name: 'Alerts, 2 switched on' })).toBeOnTheScreen();
  });
});

describe('current city', () => {
  it('replaces the device position with a picked city', async () => {
    const { user } = await renderSettings({
      settings: LOCATED_IN_LONDON,
      locationPermission: 'granted',
    });

    await pickCity(user, 'Current city', 'Chennai');

    expect(getCityRow()).toHaveTextContent(/Chennai, Tamil Nadu, India/);
  });

  it('shows a toast and keeps the search when the write fails', async () => {
    const { failWrites, toasts, user } = await renderSettings();
    failWrites(true);

    await pickCity(user, 'Current city', 'Chennai');

    expect(toasts).toEqual([SAVE_FAILED_TOAST]);
    expect(screen.getByDisplayValue('Chennai')).toBeOnTheScreen();
  });
});

describe('device location', () => {
  it('shows the city nearest to the position', async () => {
    await renderSettings({ position: LONDON });

    await setLocationSwitch(true);

    expect(await screen.findByText('London, England, United Kingdom')).toBeOnTheScreen();
  });

  it('deletes the stored position when switched off', async () => {
    const { database } = await renderSettings({
      settings: LOCATED_IN_LONDON,
      locationPermission: 'granted',
    });

    await setLocationSwitch(false);

    expect(getSettings(database)).toMatchObject({ usesDeviceLocation: false, deviceCity: null });
  });

  it('offers the system settings when permission is denied', async () => {
    const { systemSettings, user } = await renderSettings({ locationPermission: 'denied' });
    await setLocationSwitch(true);

    await pressButton(user, 'Open phone settings');

    expect(systemSettings.getOpenCount()).toBe(1);
  });

  it('explains a permission that was revoked later', async () => {
    await renderSettings({ settings: LOCATED_IN_LONDON, locationPermission: 'denied' });

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
  });

  it.each(['failing', 'hanging'] as const)('reports a %s position request', async (position) => {
    const { advanceTime, services } = await renderSettings({ position });
    jest.mocked(services.logError).mockImplementation();

    await setLocationSwitch(true);
    await advanceTime(15_000);

    expect(screen.getByText('Your location could not be found')).toBeOnTheScreen();
  });

  it('starts a new request after a picked city cancelled a pending one', async () => {
    const { user } = await renderSettings({ position: 'hanging' });
    await setLocationSwitch(true);
    await pickCity(user, 'Current city', 'Chennai');

    await setLocationSwitch(true);

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('shows a toast and stays on when switching off fails', async () => {
    const { failWrites, toasts } = await renderSettings({
      settings: LOCATED_IN_LONDON,
      locationPermission: 'granted',
    });
    failWrites(true);

    await setLocationSwitch(false);

    expect(toasts).toEqual([SAVE_FAILED_TOAST]);
    expect(getLocationSwitch()).toHaveProp('value', true);
  });
});

describe('time format', () => {
  it('follows a device that uses the 24-hour clock', async () => {
    const { advanceTime, clock } = await renderSettings();
    jest.spyOn(clock, 'uses24HourClock').mockReturnValue(true);

    await advanceTime(60_000);

    expect(screen.getByText('Follows this phone: 18:30')).toBeOnTheScreen();
  });

  it('overrides the format of the device', async () => {
    const { user } = await renderSettings();

    await user.press(screen.getByRole('radio', { name: '24-hour' }));

    expect(screen.getByRole('button', { name: 'Until, 22:00' })).toBeOnTheScreen();
  });

  it('shows a toast and keeps the selection when the write fails', async () => {
    const { failWrites, toasts, user } = await renderSettings();
    failWrites(true);

    await user.press(screen.getByRole('radio', { name: '24-hour' }));

    expect(toasts).toEqual([SAVE_FAILED_TOAST]);
    expect(screen.getByRole('radio', { name: 'Automatic' })).toBeChecked();
  });
});

describe('active hours', () => {
  it('stores a picked start', async () => {
    const { database, user } = await renderSettings();

    await pickTime(user, 'From', '05:30');

    expect(getSettings(database).activeHours).toEqual({ start: '05:30', end: '22:00' });
  });

  it.each([
    ['02:00', 'These hours end on the following day.'],
    ['07:00', 'With the same start and end, the whole day counts.'],
  ])('explains a range from 07:00 until %s', async (end, expectedNote) => {
    const { user } = await renderSettings();

    await pickTime(user, 'Until', end);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  it('shows a toast when the write fails', async () => {
    const { failWrites, toasts, user } = await renderSettings();
    failWrites(true);

    await pickTime(user, 'From', '05:30');

    expect(toasts).toEqual([SAVE_FAILED_TOAST]);
  });
});
