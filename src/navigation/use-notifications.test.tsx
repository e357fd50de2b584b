import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../test/support/builders';
import { renderApp } from '../../test/support/render-app';

const EVENT = buildEvent();
const EVENT_TARGET = { screen: 'event', eventId: EVENT.id } as const;

describe('tapping a notification', () => {
  it('opens its event', async () => {
    const { notificationScheduler } = await renderApp({ events: [EVENT] });

    await notificationScheduler.tapNotification({ target: EVENT_TARGET });

    expect(screen.getByRole('heading', { name: 'Interview' })).toBeOnTheScreen();
  });

  it('opens its event from a cold start', async () => {
    await renderApp({ events: [EVENT], launchTarget: EVENT_TARGET });

    expect(screen.getByRole('heading', { name: 'Interview' })).toBeOnTheScreen();
  });

  it('says that its event was deleted', async () => {
    await renderApp({ launchTarget: EVENT_TARGET });

    expect(screen.getByText('This event was deleted')).toBeOnTheScreen();
  });

  it('stays on the welcome screen without a profile', async () => {
    await renderApp({ profile: null, launchTarget: EVENT_TARGET });

    expect(screen.getByRole('button', { name: 'Enter birth details' })).toBeOnTheScreen();
  });

  it.each([
    ['day', 'Day'],
    ['chapters', 'Chapters'],
  ] as const)('closes the open screen and shows the %s tab', async (target, name) => {
    const { notificationScheduler } = await renderApp({ launchTarget: EVENT_TARGET });

    await notificationScheduler.tapNotification({ target: { screen: target } });

    expect(screen.getByRole('button', { name })).toBeSelected();
  });
});
