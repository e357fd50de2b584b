import { sql } from 'drizzle-orm';

import { INJECTED_FAILURE_PREFIX } from '../../dev/fakes/injected-failure';
import type { Database } from '../../src/database/database';
import { listAllJournalEntries } from '../../src/database/journal-entries';
import { getProfile } from '../../src/database/profile';
import { buildEvent, buildJournalEntry } from '../support/builders';
import { renderJournal, startEntry } from '../support/journal-steps';
import { pickTime } from '../support/pickers';
import { pressButton } from '../support/press-button';
import { renderSettings, renderSettingsPage } from '../support/settings-steps';

/** Fails the statements that match triggerEvent, such as 'DELETE ON events', and no others. */
function failStatements(database: Database, triggerEvent: string) {
  database.run(
    sql.raw(`CREATE TRIGGER injected_failure BEFORE ${triggerEvent}
      BEGIN SELECT RAISE(ABORT, '${INJECTED_FAILURE_PREFIX}'); END`),
  );
}

it('rolls back a new entry when its draft cannot be deleted', async () => {
  const { advanceTime, database, toasts, user } = await renderJournal();
  await startEntry(user, 'Half a thought');
  await advanceTime(1000);
  failStatements(database, 'DELETE ON journal_drafts');

  await pressButton(user, 'Save');

  expect(toasts).toMatchObject([{ kind: 'error' }]);
  expect(listAllJournalEntries(database)).toEqual([]);
});

it('rolls back new birth details when an event cannot be re-rated', async () => {
  const { database, toasts, user } = await renderSettingsPage('Edit birth details', {
    events: [buildEvent({ start: Date.parse('2027-01-15T10:00+05:30') })],
  });
  await pickTime(user, 'Time', '18:00');
  failStatements(database, 'UPDATE ON events');

  await pressButton(user, 'Save changes');

  expect(toasts).toMatchObject([{ kind: 'error' }]);
  expect(getProfile(database)?.birth.time).toBe('06:30');
});

it('rolls back a reset when its last table cannot be emptied', async () => {
  const entry = buildJournalEntry();
  const { database, toasts, user } = await renderSettings({ journalEntries: [entry] });
  failStatements(database, 'DELETE ON settings');

  await pressButton(user, 'Reset all data');
  await pressButton(user, 'Delete everything');

  expect(toasts).toMatchObject([{ kind: 'error' }]);
  expect(listAllJournalEntries(database)).toEqual([entry]);
});
