import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAnalysis, buildEvent, buildJournalEntry } from '../../../test/support/builders';
import { enterBirthDetails } from '../../../test/support/onboarding-steps';
import { pickDate } from '../../../test/support/pickers';
import { pressButton } from '../../../test/support/press-button';
import { renderApp, type RenderAppOptions } from '../../../test/support/render-app';
import { renderSettingsPage } from '../../../test/support/settings-steps';
import { getAnalysis } from '../../database/analyses';
import { getEvent } from '../../database/events';
import { listAllJournalEntries } from '../../database/journal-entries';
import { getProfile } from '../../database/profile';

/** With this date of birth, January 2027 lies in a Moon Mahadasha instead of a Mars one. */
const EDITED_DATE = '1990-05-13';

async function renderEditedForm(options?: RenderAppOptions) {
  const app = await renderSettingsPage('Edit birth details', options);
  await pickDate(app.user, 'Date', EDITED_DATE);
  return app;
}

describe('saving', () => {
  it('returns to Settings, which shows the new details', async () => {
    const { user } = await renderEditedForm();

    await pressButton(user, 'Save changes');

    expect(screen.getByText('13 May 1990 · 6:30 am')).toBeOnTheScreen();
  });

  it('re-rates an upcoming event with the new Mahadasha', async () => {
    const moonHoraEvent = buildEvent({ start: Date.parse('2027-01-18T07:30+05:30') });
    const { database, user } = await renderEditedForm({ events: [moonHoraEvent] });

    await pressButton(user, 'Save changes');

    expect(getEvent(database, moonHoraEvent.id)?.rating?.factors).toContainEqual({
      kind: 'dashaLord',
      dashaLord: 'moon',
      points: 10,
    });
  });

  it('leaves past events, analyses and journal tags unchanged', async () => {
    const [event, analysis, entry] = [buildEvent(), buildAnalysis(), buildJournalEntry()];
    const { database, user } = await renderEditedForm({
      events: [event],
      analyses: [analysis],
      journalEntries: [entry],
    });

    await pressButton(user, 'Save changes');

    expect(getEvent(database, event.id)).toEqual(event);
    expect(getAnalysis(database, analysis.id)).toEqual(analysis);
    expect(listAllJournalEntries(database)).toEqual([entry]);
  });

  it('saves once on a double tap', async () => {
    const { toasts } = await renderEditedForm();
    const button = screen.getByRole('button', { name: 'Save changes' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
      await jest.advanceTimersByTimeAsync(0);
    });

    expect(toasts).toEqual([{ kind: 'success', title: 'Birth details saved' }]);
  });

  it('shows a toast and keeps the input when the write fails', async () => {
    const { database, failWrites, toasts, user } = await renderEditedForm();
    failWrites(true);

    await pressButton(user, 'Save changes');

    expect(toasts).toMatchObject([{ kind: 'error' }]);
    expect(screen.getByRole('button', { name: 'Date, 13 May 1990' })).toBeOnTheScreen();
    expect(getProfile(database)?.birth.date).toBe('1990-05-14');
  });
});

describe('a birth date before 1970', () => {
  it.each(['Pacific/Pago_Pago', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
    'is unchanged after saving and reopening in %s',
    async (timeZone) => {
      const { relaunchApp, user } = await renderApp({ profile: null, timeZone });
      await enterBirthDetails(user, { date: '1969-07-15', time: '00:05' });
      await pressButton(user, 'Save and continue');
      await pressButton(user, 'Skip for now');

      await relaunchApp();
      await pressButton(user, 'Settings');
      await pressButton(user, /^Edit birth details/);

      expect(screen.getByRole('button', { name: 'Date, 15 Jul 1969' })).toBeOnTheScreen();
    },
  );
});
