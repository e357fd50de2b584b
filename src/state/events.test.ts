import { buildEvent } from '../../test/support/builders';
import { startReconciler } from '../../test/support/start-reconciler';
import { getEvent } from '../database/events';
import { saveEventAtom } from './events';

it('increases updatedAt of an edit made after the clock was set back', async () => {
  const event = buildEvent({ updatedAt: Date.parse('2030-01-01T00:00:00Z') });
  const { database, store } = await startReconciler({ events: [event] });

  store.set(saveEventAtom, { ...event, title: 'Edited' });

  expect(getEvent(database, event.id)?.updatedAt).toBeGreaterThan(event.updatedAt);
});
