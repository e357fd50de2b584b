import { fireEventAsync, screen } from '@testing-library/react-native';

import { listAnalyses } from '../../src/database/analyses';
import { getEvent } from '../../src/database/events';
import { listJournalDrafts } from '../../src/database/journal-drafts';
import { openAnalysis, submitQuestion } from '../support/analysis-steps';
import { buildEvent } from '../support/builders';
import { DELHI } from '../support/cities';
import { enterEventTitle, openEditEventForm } from '../support/event-steps';
import { renderJournal, startEntry } from '../support/journal-steps';
import { pressBackButton } from '../support/press-back-button';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { renderSettings } from '../support/settings-steps';

const SAVE_FAILED_TOAST = { kind: 'error', title: 'Couldn’t save. Try again.' };

it.each(['Use my location', 'I’m in Pune', 'Skip for now'])(
  'stays on the location step when "%s" fails',
  async (name) => {
    const { advanceTime, failWrites, toasts, user } = await renderApp({
      settings: { manualCity: null, hasCompletedOnboarding: false },
      locationPermission: 'granted',
    });
    failWrites(true);

    await pressButton(user, name);
    await advanceTime(1000);

    expect(toasts).toEqual([SAVE_FAILED_TOAST]);
    expect(screen.getByRole('button', { name })).toBeEnabled();
  },
);

it('leaves the location switch off when switching it on fails', async () => {
  const { advanceTime, failWrites, toasts } = await renderSettings({
    locationPermission: 'granted',
  });
  failWrites(true);

  await fireEventAsync(screen.getByLabelText('Use my location'), 'valueChange', true);
  await advanceTime(1000);

  expect(toasts).toEqual([SAVE_FAILED_TOAST]);
  expect(screen.getByLabelText('Use my location')).not.toBeChecked();
});

it('keeps the stored position when its automatic update fails', async () => {
  const app = await renderApp({
    settings: { deviceCity: DELHI, usesDeviceLocation: true },
    locationPermission: 'granted',
    position: 'hanging',
  });
  app.failWrites(true);
  app.locationProvider.setPosition({ latitude: 13.08, longitude: 80.27 });

  await app.relaunchApp();

  expect(app.services.logError).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'New Delhi, change location' })).toBeOnTheScreen();
});

it('keeps the input and the stored event when an edit fails', async () => {
  const event = buildEvent({ start: Date.parse('2027-01-15T10:00+05:30') });
  const { database, failWrites, toasts, user } = await renderApp({ events: [event] });
  await openEditEventForm(user, 'Interview');
  await enterEventTitle(user, 'Sign the lease');
  failWrites(true);

  await pressButton(user, 'Save event');

  expect(toasts).toEqual([SAVE_FAILED_TOAST]);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sign the lease');
  expect(getEvent(database, event.id)).toEqual(event);
});

it('stores no second analysis when the wider search fails', async () => {
  const { database, failWrites, toasts, user } = await openAnalysis({
    settings: { activeHours: { start: '09:00', end: '09:10' } },
  });
  await submitQuestion(user, 'Call Asha');
  failWrites(true);

  await pressButton(user, 'Search all hours');

  expect(toasts).toEqual([SAVE_FAILED_TOAST]);
  expect(listAnalyses(database, 10)).toHaveLength(1);
});

it('keeps the draft when discarding it from the editor fails', async () => {
  const { advanceTime, database, failWrites, toasts, user } = await renderJournal();
  await startEntry(user, 'Half a thought');
  await advanceTime(1000);
  failWrites(true);

  await pressBackButton();
  await pressButton(user, 'Discard');

  expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t delete. Try again.' }]);
  expect(listJournalDrafts(database)).toMatchObject([{ text: 'Half a thought' }]);
});
