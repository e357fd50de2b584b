import { act, fireEvent, screen } from '@testing-library/react-native';

import { TROMSO } from '../../../test/support/cities';
import {
  addEvent,
  enterEventTitle,
  openNewEventForm,
  selectOption,
} from '../../../test/support/event-steps';
import { pickDate, pickTime } from '../../../test/support/pickers';
import { pressBackButton } from '../../../test/support/press-back-button';
import { pressButton } from '../../../test/support/press-button';
import { renderApp, type RenderAppOptions } from '../../../test/support/render-app';
import { listUpcomingEvents } from '../../database/events';

async function renderForm(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openNewEventForm(app.user);
  return app;
}

describe('saving a new event', () => {
  it('requires a title', async () => {
    const { user } = await renderForm();

    await pressButton(user, 'Save event');

    expect(screen.getByText('Give the event a title.')).toBeOnTheScreen();
  });

  it('stores a typed duration', async () => {
    const { user, database } = await renderForm();
    await enterEventTitle(user, 'Retreat');

    await selectOption(user, 'Duration', 'Other');
    await user.paste(screen.getByLabelText('Number of minutes'), '1440');
    await pressButton(user, 'Save event');

    expect(listUpcomingEvents(database, 0)).toMatchObject([{ durationMinutes: 1440 }]);
  });

  it('stores one row after a double tap', async () => {
    const { user, database } = await renderForm();
    await enterEventTitle(user, 'Interview');
    const saveButton = screen.getByRole('button', { name: 'Save event' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
      await jest.advanceTimersByTimeAsync(10);
    });

    expect(listUpcomingEvents(database, 0)).toHaveLength(1);
  });

  it('shows a toast and keeps the input when the write fails', async () => {
    const { user, database, failWrites, toasts } = await renderApp();
    failWrites(true);

    await addEvent(user, 'Interview');

    expect(toasts).toMatchObject([{ kind: 'error' }]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Interview');
    expect(listUpcomingEvents(database, 0)).toEqual([]);
  });

  it.each([
    ['1900-01-01', '00:00'],
    ['2100-12-31', '23:59'],
  ] as const)('accepts the boundary start %s %s', async (date, time) => {
    const { user } = await renderForm();
    await enterEventTitle(user, 'Interview');

    await pickDate(user, 'Date', date);
    await pickTime(user, 'Time', time);
    await pressButton(user, 'Save event');

    expect(screen.getByRole('button', { name: /^Interview,/ })).toBeOnTheScreen();
  });

  it('stores no rating on a polar date', async () => {
    const { user, database } = await renderApp({ settings: { manualCity: TROMSO } });

    await addEvent(user, 'Interview');

    expect(listUpcomingEvents(database, 0)).toMatchObject([{ city: TROMSO, rating: null }]);
  });
});

describe('the event form', () => {
  it('appears after the city prompt is answered', async () => {
    const { user } = await renderForm({ settings: { manualCity: null } });

    await pressButton(user, 'I’m in Pune');

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  it('sets the category from the title', async () => {
    const { user } = await renderForm();

    await enterEventTitle(user, 'Sign the lease');

    expect(screen.getByRole('radio', { name: 'Commitment' })).toBeChecked();
  });

  it('keeps a category that the user chose', async () => {
    const { user } = await renderForm();
    await selectOption(user, 'Category', 'Rest');

    await enterEventTitle(user, 'Sign the lease');

    expect(screen.getByRole('radio', { name: 'Rest' })).toBeChecked();
  });

  it('starts on the first whole minute of a tapped suggestion', async () => {
    const { user } = await renderForm();

    // The Moon hora starts at 18:17:22.
    await user.press(screen.getByRole('radio', { name: /Moon hour, score 70/ }));

    expect(screen.getByRole('button', { name: 'Time, 6:18 pm' })).toBeOnTheScreen();
  });

  it('offers the next supportive time when the date has none left', async () => {
    await renderForm({ now: '2027-01-14T21:40:00+05:30' });

    expect(screen.getByRole('button', { name: 'Next: 8:06 am on Fri 15 Jan' })).toBeOnTheScreen();
  });

  it('lists the factors of an entered start', async () => {
    const { user } = await renderForm();

    await pickTime(user, 'Time', '21:45');

    expect(screen.getByText('Mars hour works against planning')).toBeOnTheScreen();
  });

  it('lists the later segments that the event crosses', async () => {
    const { user } = await renderForm();

    await pickTime(user, 'Time', '16:15');

    expect(screen.getByText('From 4:26 pm')).toBeOnTheScreen();
  });

  it('moves to the nearest better time in one tap', async () => {
    const { user } = await renderForm();
    await pickTime(user, 'Time', '16:30');

    await pressButton(user, /^Move to/);

    expect(screen.getByRole('button', { name: 'Time, 4:54 pm' })).toBeOnTheScreen();
  });

  it('says that the reminder time has passed', async () => {
    const { user } = await renderForm();

    await selectOption(user, 'Reminder', '1 hr before');

    expect(screen.getByText('Reminder time already passed')).toBeOnTheScreen();
  });

  it('asks before discarding unsaved input', async () => {
    const { user } = await renderForm();
    await enterEventTitle(user, 'Interview');

    await pressBackButton();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
