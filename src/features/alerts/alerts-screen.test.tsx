import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/support/builders';
import { TROMSO } from '../../../test/support/cities';
import { pressButton } from '../../../test/support/press-button';
import { renderApp, type RenderAppOptions } from '../../../test/support/render-app';
import { getSettings } from '../../database/settings';
import { MS_PER_SECOND } from '../../domain/time/instant';

const UNKNOWN_TIME_PROFILE = buildProfile({ birth: { ...buildProfile().birth, time: null } });

async function renderAlerts(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton(app.user, 'Settings');
  await pressButton(app.user, /^Alerts/);
  return {
    ...app,
    async toggleAlert(name: string, isEnabled: boolean) {
      await fireEventAsync(screen.getByRole('switch', { name }), 'valueChange', isEnabled);
      await app.advanceTime(MS_PER_SECOND);
    },
  };
}

describe('Alerts', () => {
  it('has four alerts that are off by default', async () => {
    await renderAlerts();

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(4);
  });

  it('switches an alert on when its label is pressed', async () => {
    const { user, advanceTime } = await renderAlerts();

    await user.press(screen.getByText('Morning summary'));
    await advanceTime(MS_PER_SECOND);

    expect(screen.getByRole('switch', { name: 'Morning summary' })).toBeChecked();
  });

  it('asks for permission and shows the next alert when one is switched on', async () => {
    const { toggleAlert } = await renderAlerts({ notificationPermission: 'undetermined' });

    await toggleAlert('Before Rahu Kaal', true);

    expect(
      screen.getByText(
        '2:07 pm – 3:30 pm is best kept for routine work. The next supportive time is 4:54 pm.',
      ),
    ).toBeOnTheScreen();
  });

  it('cancels an alert that is switched off', async () => {
    const { toggleAlert, notificationScheduler } = await renderAlerts();
    await toggleAlert('Morning summary', true);

    await toggleAlert('Morning summary', false);

    expect(notificationScheduler.getScheduledNotifications()).toEqual([]);
  });

  it('stores the chosen planets', async () => {
    const { user, toggleAlert, database } = await renderAlerts();
    await toggleAlert('Planetary hours', true);

    await user.press(screen.getByRole('checkbox', { name: 'Venus' }));

    expect(getSettings(database).alerts.horaLords).toEqual(['jupiter', 'venus']);
  });

  it('shows a toast and leaves the switch off when the write fails', async () => {
    const { toggleAlert, failWrites, toasts } = await renderAlerts();
    failWrites(true);

    await toggleAlert('Morning summary', true);

    expect(toasts).toMatchObject([{ kind: 'error' }]);
    expect(screen.getByRole('switch', { name: 'Morning summary' })).not.toBeChecked();
  });

  it('shows a banner instead of scheduling when notifications are denied', async () => {
    const app = await renderAlerts({ notificationPermission: 'denied' });

    await app.toggleAlert('Morning summary', true);

    expect(screen.getByText('No alerts will arrive')).toBeOnTheScreen();
    expect(app.notificationScheduler.getScheduledNotifications()).toEqual([]);
  });

  it('schedules daily alerts with an unknown birth time', async () => {
    const { toggleAlert } = await renderAlerts({ profile: UNKNOWN_TIME_PROFILE });

    await toggleAlert('Morning summary', true);

    expect(screen.getByText('Your Venus day')).toBeOnTheScreen();
  });

  it.each([
    [/Antardasha alerts need your birth time/, { profile: UNKNOWN_TIME_PROFILE }],
    [/Daily alerts are paused/, { settings: { manualCity: TROMSO } }],
    [/Daily alerts need your location/, { settings: { manualCity: null } }],
  ])('explains an unavailable alert with %s', async (expectedText, options) => {
    await renderAlerts(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
