import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildEvent } from '../../../test/support/builders';
import { enterEventTitle, openNewEventForm } from '../../../test/support/event-steps';
import { pickDate } from '../../../test/support/pickers';
import { openTab, pressButton } from '../../../test/support/press-button';
import { DEFAULT_NOW, renderApp, type RenderAppOptions } from '../../../test/support/render-app';
import { createRange } from '../../domain/array';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time/instant';

/** Ends at 14:00, seven and a half minutes after DEFAULT_NOW. */
const RUNNING_EVENT = buildEvent({ start: Date.parse('2027-01-14T13:30:00+05:30') });
const HUNDRED_EVENTS = createRange(100).map((index) =>
  buildEvent({ start: DEFAULT_NOW + index * MS_PER_DAY }),
);

async function renderPlan(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab(app.user, 'Plan');
  return app;
}

describe('Plan', () => {
  it('shows the empty state without events', async () => {
    await renderPlan();

    expect(screen.getByText('No events yet. Add one.')).toBeOnTheScreen();
  });

  it('lists a running event as upcoming', async () => {
    await renderPlan({ events: [RUNNING_EVENT] });

    expect(screen.getByRole('button', { name: /^Interview, Today/ })).toBeOnTheScreen();
  });

  it('removes an event from the upcoming list when it ends', async () => {
    const { advanceTime } = await renderPlan({ events: [RUNNING_EVENT] });

    await advanceTime(8 * MS_PER_MINUTE);

    expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
  });

  it('switches to the past list after a past event is saved', async () => {
    const { user } = await renderApp();
    await openNewEventForm(user);
    await enterEventTitle(user, 'Interview');
    await pickDate(user, 'Date', '2027-01-13');

    await pressButton(user, 'Save event');

    expect(screen.getByRole('button', { name: /^Interview, Yesterday/ })).toBeOnTheScreen();
  });

  it('reads only the first page when it opens', async () => {
    await renderPlan({ events: HUNDRED_EVENTS });

    expect(screen.getByTestId('event-list').props.data).toHaveLength(30);
  });

  it('reads the next page at the end of the list', async () => {
    await renderPlan({ events: HUNDRED_EVENTS });

    await fireEventAsync(screen.getByTestId('event-list'), 'endReached');

    expect(screen.getByTestId('event-list').props.data).toHaveLength(60);
  });
});
