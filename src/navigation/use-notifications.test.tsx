import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { buildEvent } from '../../test/support/builders';
import { enterEventTitle, openNewEventForm } from '../../test/support/event-steps';
import { pressBackButton } from '../../test/support/press-back-button';
import { pressButton } from '../../test/support/press-button';
import { renderApp } from '../../test/support/render-app';
import { MS_PER_SECOND } from '../domain/time/instant';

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

  it('closes an open sheet and shows the target', async () => {
    const app = await renderApp({ events: [EVENT] });
    await openNewEventForm(app.user);
    await pressButton(app.user, /Tarabala/);

    await app.notificationScheduler.tapNotification({ target: EVENT_TARGET });
    await app.advanceTime(MS_PER_SECOND);

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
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

describe('tapping a notification while a form has unsaved input', () => {
  async function renderUnsavedForm() {
    const app = await renderApp({ events: [EVENT] });
    await openNewEventForm(app.user);
    await enterEventTitle(app.user, 'Sign the lease');
    return app;
  }

  it('keeps the input beneath the event of a reminder', async () => {
    const { notificationScheduler } = await renderUnsavedForm();

    await notificationScheduler.tapNotification({ target: EVENT_TARGET });
    await pressBackButton();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sign the lease');
  });

  it('keeps the input when the discard for an alert is cancelled', async () => {
    const { user, notificationScheduler } = await renderUnsavedForm();

    await notificationScheduler.tapNotification({ target: { screen: 'chapters' } });
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sign the lease');
  });

  it('opens the tab of an alert when the discard is confirmed', async () => {
    const { user, notificationScheduler } = await renderUnsavedForm();

    await notificationScheduler.tapNotification({ target: { screen: 'chapters' } });
    await pressButton(user, 'Discard');

    expect(screen.getByRole('button', { name: 'Chapters' })).toBeSelected();
  });
});
