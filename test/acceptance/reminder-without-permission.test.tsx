import { screen } from '@testing-library/react-native';

import { addEvent } from '../support/event-steps';
import { renderApp } from '../support/render-app';

describe('acceptance check 8: reminder without permission', () => {
  it('lists the saved event', async () => {
    const { user } = await renderApp({ notificationPermission: 'denied' });

    await addEvent(user, 'Interview');

    expect(screen.getByRole('button', { name: /^Interview, Today/ })).toBeOnTheScreen();
  });

  it('shows the no-reminders banner', async () => {
    const { user } = await renderApp({ notificationPermission: 'denied' });

    await addEvent(user, 'Interview');

    expect(screen.getByText('No reminders will fire')).toBeOnTheScreen();
  });
});
