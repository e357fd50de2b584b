import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../test/support/builders';
import { renderApp } from '../../../test/support/render-app';

describe('the next event on Now', () => {
  it('is the upcoming event that starts first', async () => {
    const events = [
      buildEvent({ title: 'Second call', start: Date.parse('2027-01-16T10:00+05:30') }),
      buildEvent({ title: 'First call', start: Date.parse('2027-01-15T10:00+05:30') }),
    ];

    await renderApp({ events });

    expect(screen.getByText(/ call$/)).toHaveTextContent('First call');
  });

  it('is absent when every event has ended', async () => {
    await renderApp({ events: [buildEvent({ start: Date.parse('2027-01-13T10:00+05:30') })] });

    expect(screen.queryByText('Your next event')).not.toBeOnTheScreen();
  });
});
