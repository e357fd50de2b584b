import { screen } from '@testing-library/react-native';

import { enterBirthDetails } from '../support/onboarding-steps';
import { openTab, pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

async function saveWithoutBirthTime() {
  const { user } = await renderApp({ profile: null });
  await enterBirthDetails(user, { time: null });
  await pressButton(user, 'Save and continue');
  await pressButton(user, 'Skip for now');
  return user;
}

describe('acceptance check 4: unknown birth time', () => {
  it('shows a chart without houses', async () => {
    const user = await saveWithoutBirthTime();

    await pressButton(user, 'Chart');

    expect(screen.getByRole('img', { name: /with signs only$/ })).toBeOnTheScreen();
    expect(screen.queryAllByText(/House \d/)).toEqual([]);
  });

  it('shows a banner on the chart', async () => {
    const user = await saveWithoutBirthTime();

    await pressButton(user, 'Chart');

    expect(screen.getByText('Birth time unknown')).toBeOnTheScreen();
  });

  it('labels the Dasha dates as approximate', async () => {
    const user = await saveWithoutBirthTime();

    await openTab(user, 'Chapters');

    expect(screen.getByText('2025 – 2043 · approximate')).toBeOnTheScreen();
    expect(screen.getByText('2025 – 2028 · approximate')).toBeOnTheScreen();
  });
});
