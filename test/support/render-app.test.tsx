import { act, screen } from '@testing-library/react-native';

import { getProfile } from '../../src/database/profile';
import { MS_PER_HOUR } from '../../src/domain/time/instant';
import { pickDate, pickTime } from './pickers';
import { DEFAULT_NOW, renderApp } from './render-app';

describe('renderApp', () => {
  it('launches on the Now tab by default', async () => {
    await renderApp();

    expect(screen.getByLabelText(/ruled by Jupiter/)).toBeOnTheScreen();
  });

  it('passes picked values and a searched city through to the database', async () => {
    const { user, database } = await renderApp({ profile: null });

    await user.press(screen.getByRole('button', { name: 'Enter birth details' }));
    await pickDate(user, 'Date', '1990-05-14');
    await pickTime(user, 'Time', '06:30');
    await user.press(screen.getByRole('button', { name: /^Place/ }));
    await user.type(screen.getByLabelText('Search for a town or city'), 'Pune');
    await user.press(screen.getByRole('button', { name: /^Pune, Maharashtra/ }));
    await user.press(screen.getByRole('button', { name: 'Save and continue' }));

    expect(getProfile(database)?.birth).toMatchObject({
      date: '1990-05-14',
      time: '06:30',
      city: { name: 'Pune' },
    });
  });

  it('moves the clock with advanceTime', async () => {
    const { advanceTime } = await renderApp();

    await advanceTime(MS_PER_HOUR);

    expect(screen.getByLabelText(/ruled by Mars/)).toBeOnTheScreen();
  });

  it('applies a clock jump on return to the foreground', async () => {
    const { moveToBackground, moveToForeground, setClock } = await renderApp();

    await moveToBackground();
    await setClock('2027-01-14T16:00:00+05:30');
    await moveToForeground();

    expect(screen.getByLabelText(/ruled by (the )?Sun/)).toBeOnTheScreen();
  });

  it('delivers a notification when it is due', async () => {
    const { advanceTime, notificationScheduler } = await renderApp();
    await notificationScheduler.scheduleNotification({
      id: 'reminder',
      deliveryInstant: DEFAULT_NOW + 5000,
      title: 'Interview',
      body: 'Starts in 15 minutes',
      channel: 'reminders',
      target: { screen: 'now' },
    });

    await advanceTime(5000);

    expect(notificationScheduler.getDeliveredNotifications()).toMatchObject([{ id: 'reminder' }]);
  });

  it('keeps the database across a relaunch', async () => {
    const { user, relaunchApp } = await renderApp({ settings: { manualCity: null } });
    await user.press(screen.getByRole('button', { name: 'Use my location' }));

    await relaunchApp();

    expect(screen.getByRole('button', { name: 'Pune, change location' })).toBeOnTheScreen();
  });

  it('fails writes after failWrites(true)', async () => {
    const { user, failWrites, toasts } = await renderApp({ settings: { manualCity: null } });
    failWrites(true);

    await user.press(screen.getByRole('button', { name: 'I’m in Pune' }));

    expect(toasts).toMatchObject([{ kind: 'error' }]);
  });

  it('resolves a confirmation with the button that the user presses', async () => {
    const { user, services } = await renderApp();
    const onAnswer = jest.fn();
    await act(async () => {
      void services
        .showConfirmation({
          title: 'Delete this event?',
          message: 'Its reminder is cancelled too.',
          confirmLabel: 'Delete',
          cancelLabel: 'Keep',
          isDestructive: true,
        })
        .then(onAnswer);
    });

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onAnswer).toHaveBeenCalledWith(true);
  });
});
