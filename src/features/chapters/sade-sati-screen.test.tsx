import { screen } from '@testing-library/react-native';

import { renderChapters } from '../../../test/support/chapters-steps';
import { pressButton } from '../../../test/support/press-button';
import type { RenderAppOptions } from '../../../test/support/render-app';

async function openSadeSati(options?: RenderAppOptions) {
  const app = await renderChapters(options);
  await pressButton(app.user, /^Sade Sati/);
  return app;
}

it('lists the cycles that overlap the 100 years from birth', async () => {
  await openSadeSati();

  const titles = screen.getAllByText(/^(Birth to age|Age) \d/).map(({ props }) => props.children);
  expect(titles).toEqual(['Birth to age 3', 'Age 24 to 32', 'Age 53 to 61', 'Age 82 to 91']);
});

it('expands the next cycle while none is active', async () => {
  await openSadeSati();

  const name = 'Age 53 to 61, 11 Dec 2043 – 25 Feb 2052, Next';
  expect(screen.getByRole('button', { name })).toBeExpanded();
});

it('lists the dated phases of a cycle when it is expanded', async () => {
  const { user } = await openSadeSati();

  await pressButton(user, /^Age 24 to 32/);

  expect(
    screen.getByRole('listitem', { name: 'Peak, 26 Oct 2017 – 24 Jan 2020' }),
  ).toBeOnTheScreen();
});

it('tags a retrograde gap as current while the cycle is paused', async () => {
  await openSadeSati({ now: '2022-06-01T12:00:00+05:30' });

  expect(
    screen.getByRole('listitem', { name: 'Pause, 29 Apr 2022 – 12 Jul 2022, Now' }),
  ).toBeOnTheScreen();
});
