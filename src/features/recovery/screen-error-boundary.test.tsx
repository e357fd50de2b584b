import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/support/builders';
import { PUNE } from '../../../test/support/cities';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';

const INVALID_CITY = { ...PUNE, timeZone: 'Invalid/Zone' };
const { birth } = buildProfile();

// React and logError both report each rendering error.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

it.each([
  ['current city', { settings: { manualCity: INVALID_CITY } }],
  ['birth city', { profile: buildProfile({ birth: { ...birth, city: INVALID_CITY } }) }],
])('opens Settings when an invalid %s makes Now throw', async (_name, storedData) => {
  const { user } = await renderApp(storedData);

  await pressButton(user, 'Open Settings');

  expect(screen.getByRole('button', { name: /^Backup and restore/ })).toBeOnTheScreen();
});

it('keeps the tab bar when a tab throws again on a retry', async () => {
  const { user } = await renderApp({ settings: { manualCity: INVALID_CITY } });

  await pressButton(user, 'Try again');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Journal' })).toBeOnTheScreen();
});

it('exports a backup when Settings throws too', async () => {
  const { sharer, user } = await renderApp({
    profile: buildProfile({ birth: { ...birth, city: null } }),
  });
  await pressButton(user, 'Open Settings');

  await pressButton(user, 'Export a backup');
  await pressButton(user, 'Export');

  expect(sharer.getSharedFiles()).toHaveLength(1);
});
