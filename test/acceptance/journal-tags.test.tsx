import { screen } from '@testing-library/react-native';

import { renderJournal, writeEntry } from '../support/journal-steps';
import { pressButton } from '../support/press-button';

describe('acceptance check 9: journal tags', () => {
  it('tags a new entry with the current Mahadasha, Antardasha and hora', async () => {
    const { user } = await renderJournal();

    await writeEntry(user, 'Said it plainly.');

    expect(screen.getByRole('button', { name: /^Said it plainly/ })).toHaveTextContent(
      /Mars chapter.*Mercury period.*Jupiter hour/,
    );
  });

  it('returns to the empty state after the entry is deleted', async () => {
    const { user } = await renderJournal();
    await writeEntry(user, 'Said it plainly.');

    await pressButton(user, /^Said it plainly/);
    await pressButton(user, 'Delete entry');
    await pressButton(user, 'Delete');

    expect(screen.getByRole('heading', { name: 'No entries yet' })).toBeOnTheScreen();
  });
});
