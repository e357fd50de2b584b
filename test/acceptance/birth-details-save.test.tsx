import { screen } from '@testing-library/react-native';

import { enterBirthDetails } from '../support/onboarding-steps';
import { openTab, pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

const EXPECTED_PLACEMENTS = [
  'Sun in Aries',
  'Moon in Sagittarius',
  'Mars in Aquarius',
  'Mercury in Aries',
  'Jupiter in Gemini',
  'Venus in Pisces',
  'Saturn in Capricorn',
  'Rahu in Capricorn',
  'Ketu in Cancer',
];

async function saveBirthDetails() {
  const { user } = await renderApp({ profile: null });
  await enterBirthDetails(user, { date: '1990-05-14', time: '06:30', city: 'Pune' });
  await pressButton(user, 'Save and continue');
  await pressButton(user, 'Skip for now');
  return user;
}

describe('acceptance check 1: birth details save', () => {
  it('shows nine planets with their signs', async () => {
    const user = await saveBirthDetails();

    await pressButton(user, 'Chart');

    for (const placement of EXPECTED_PLACEMENTS) {
      expect(screen.getByText(new RegExp(`^${placement} \\d+°`))).toBeOnTheScreen();
    }
  });

  it('shows the ascendant', async () => {
    const user = await saveBirthDetails();

    await pressButton(user, 'Chart');

    expect(screen.getByRole('img', { name: /ascendant in Taurus$/ })).toBeOnTheScreen();
  });

  it('shows a Mahadasha with dates', async () => {
    const user = await saveBirthDetails();

    await openTab(user, 'Chapters');

    expect(screen.getByRole('heading', { name: 'Mars' })).toBeOnTheScreen();
    expect(screen.getByText('2 Dec 2022 – 2 Dec 2029')).toBeOnTheScreen();
  });
});
