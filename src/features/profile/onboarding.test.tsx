import { screen } from '@testing-library/react-native';

import { pickCity } from '../../../test/support/city-steps';
import { enterBirthDetails } from '../../../test/support/onboarding-steps';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { getProfile } from '../../database/profile';

const REPEATED_TIME = { date: '1990-09-30', time: '02:30', city: 'Paris' };
const SKIPPED_TIME = { date: '1990-03-25', time: '02:30', city: 'Paris' };

async function renderFilledForm(birth?: Parameters<typeof enterBirthDetails>[1]) {
  const app = await renderApp({ profile: null });
  await enterBirthDetails(app.user, birth);
  return app;
}

describe('birth details form', () => {
  it('previews the Moon sign and the ascendant', async () => {
    await renderFilledForm();

    expect(screen.getByText('Moon in Sagittarius')).toBeOnTheScreen();
    expect(screen.getByText('Taurus rising · Purva Ashadha nakshatra')).toBeOnTheScreen();
  });

  it('stores a date before 1970 and its time as entered', async () => {
    const { database, user } = await renderFilledForm({ date: '1969-07-15', time: '00:05' });

    await pressButton(user, 'Save and continue');

    expect(getProfile(database)?.birth).toMatchObject({ date: '1969-07-15', time: '00:05' });
  });

  it('stores a null time when the time is unknown', async () => {
    const { database, user } = await renderFilledForm({ time: null });

    await pressButton(user, 'Save and continue');

    expect(getProfile(database)?.birth.time).toBeNull();
  });

  it('shows an error for each empty required field', async () => {
    const { user } = await renderApp({ profile: null });
    await pressButton(user, 'Enter birth details');

    await pressButton(user, 'Save and continue');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });

  it('clears the error of a field once it is filled', async () => {
    const { user } = await renderApp({ profile: null });
    await pressButton(user, 'Enter birth details');
    await pressButton(user, 'Save and continue');

    await pickCity(user, 'Place', 'Pune');

    expect(screen.queryByText('Pick the town you were born in.')).toBeNull();
  });

  it('rejects a time later today', async () => {
    const { user } = await renderFilledForm({ date: '2027-01-14', time: '18:00' });

    await pressButton(user, 'Save and continue');

    expect(screen.getByRole('alert')).toHaveTextContent('That time has not come yet.');
  });

  it('shows a toast and keeps the input when the write fails', async () => {
    const { failWrites, toasts, user } = await renderFilledForm();
    failWrites(true);

    await pressButton(user, 'Save and continue');

    expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t save. Try again.' }]);
    expect(screen.getByText('Pune, Maharashtra, India')).toBeOnTheScreen();
  });

  it('saves on a retry after a failed write', async () => {
    const { database, failWrites, user } = await renderFilledForm();
    failWrites(true);
    await pressButton(user, 'Save and continue');
    failWrites(false);

    await pressButton(user, 'Save and continue');

    expect(getProfile(database)?.birth.date).toBe('1990-05-14');
  });
});

describe('UTC offset', () => {
  it('shows the historic offset of the birth city', async () => {
    await renderFilledForm({ date: '1993-07-01', time: '12:00', city: 'Tehran' });

    expect(screen.getByText('Clocks there read UTC+4:30 that day.')).toBeOnTheScreen();
  });

  it('stores an override', async () => {
    const { database, user } = await renderFilledForm();

    await pressButton(user, 'Change clock offset');
    await user.paste(screen.getByLabelText('Offset from UTC'), '+6:30');
    await pressButton(user, 'Use this offset');
    await pressButton(user, 'Save and continue');

    expect(getProfile(database)?.birth.utcOffsetSeconds).toBe(23_400);
  });

  it('requires a choice for a repeated time', async () => {
    const { user } = await renderFilledForm(REPEATED_TIME);

    await pressButton(user, 'Save and continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose which of the two you mean.');
  });

  it('shows a toast for an error that may be out of view', async () => {
    const { toasts, user } = await renderFilledForm(REPEATED_TIME);

    await pressButton(user, 'Save and continue');

    expect(toasts).toEqual([{ kind: 'error', title: 'Check the marked fields' }]);
  });

  it('stores the chosen occurrence of a repeated time', async () => {
    const { database, user } = await renderFilledForm(REPEATED_TIME);

    await user.press(screen.getByRole('radio', { name: 'Second, UTC+1:00' }));
    await pressButton(user, 'Save and continue');

    expect(getProfile(database)?.birth.utcOffsetSeconds).toBe(3600);
  });

  it('explains the clock change for a skipped time', async () => {
    await renderFilledForm(SKIPPED_TIME);

    expect(screen.getByText(/jumped from UTC\+1:00 to UTC\+2:00/)).toBeOnTheScreen();
  });

  it('rejects a skipped time', async () => {
    const { user } = await renderFilledForm(SKIPPED_TIME);

    await pressButton(user, 'Save and continue');

    expect(screen.getByRole('alert')).toHaveTextContent('The clocks skipped this time that day.');
  });

  it('applies Bombay Time on request', async () => {
    const { user } = await renderFilledForm({ date: '1950-03-01', city: 'Mumbai' });

    await pressButton(user, 'Use Bombay Time');

    expect(screen.getByText('Using UTC+4:51, as you chose.')).toBeOnTheScreen();
  });

  it('discards an override when the city changes', async () => {
    const { user } = await renderFilledForm({ date: '1950-03-01', city: 'Mumbai' });
    await pressButton(user, 'Use Bombay Time');

    await pickCity(user, 'Place', 'Chennai');

    expect(screen.getByText('Clocks there read UTC+5:30 that day.')).toBeOnTheScreen();
  });
});

describe('location step', () => {
  const AT_LOCATION_STEP = { settings: { manualCity: null, hasCompletedOnboarding: false } };

  it('leads to the clock when the birth city is chosen', async () => {
    const { user } = await renderApp(AT_LOCATION_STEP);

    await pressButton(user, 'I’m in Pune');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('leads to the city prompt on Now when it is skipped', async () => {
    const { user } = await renderApp(AT_LOCATION_STEP);

    await pressButton(user, 'Skip for now');

    expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
  });
});
