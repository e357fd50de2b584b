import { screen } from '@testing-library/react-native';

import { buildProfileWithBirth } from '../../../test/support/birth-profile';
import { renderChapters } from '../../../test/support/chapters-steps';
import { pressButton } from '../../../test/support/press-button';
import type { RenderAppOptions } from '../../../test/support/render-app';
import { antardashaThemes } from '../../i18n/en/antardasha-themes';

async function openPeriods(options?: RenderAppOptions) {
  const app = await renderChapters(options);
  await pressButton(app.user, 'All periods');
  return app;
}

it('opens with the current Antardasha listed and tagged', async () => {
  await openPeriods();

  const name = /^Mercury, 3 Jun 2026 – 31 May 2027, 11 months 27 days, Now/;
  expect(screen.getByRole('listitem', { name })).toBeOnTheScreen();
});

it('collapses an expanded Mahadasha', async () => {
  const { user } = await openPeriods();

  await pressButton(user, /^Mars Mahadasha/);

  expect(screen.queryAllByRole('listitem')).toEqual([]);
});

it.each([
  /^Venus, 2 Dec 1986 – 3 Apr 1990, 3 years 4 months, Before birth$/,
  /^Sun, 3 Apr 1990 – 3 Apr 1991, 1 year, At birth/,
])('marks %s in the first Mahadasha', async (name) => {
  const { user } = await openPeriods();

  await pressButton(user, /^Venus Mahadasha/);

  expect(screen.getByRole('listitem', { name })).toBeOnTheScreen();
});

it('shows years only when the birth time is unknown', async () => {
  await openPeriods({ profile: buildProfileWithBirth({ time: null }) });

  const name = /^\w+, \d{4} – \d{4} · approximate/;
  expect(screen.getAllByRole('listitem', { name })).toHaveLength(9);
});

it('lists the second cycle once the first 120 years have ended', async () => {
  await openPeriods({ profile: buildProfileWithBirth({ date: '1900-01-01' }) });

  expect(screen.getAllByText(/^\w+ Mahadasha$/)).toHaveLength(18);
});

it('has a distinct theme for each of the 81 Antardashas', () => {
  const themes = Object.values(antardashaThemes).flatMap(Object.values);

  expect(new Set(themes).size).toBe(81);
});
