import { screen } from '@testing-library/react-native';

import { LONDON } from '../../../test/support/cities';
import { renderSettingsPage } from '../../../test/support/settings-steps';
import { glossary } from '../../i18n/en/glossary';

describe('glossary', () => {
  it('explains every term', async () => {
    await renderSettingsPage('Glossary');

    for (const { explanation } of Object.values(glossary.terms)) {
      expect(screen.getByText(explanation)).toBeOnTheScreen();
    }
  });

  it('says so when no term matches the search', async () => {
    const { user } = await renderSettingsPage('Glossary');

    await user.paste(screen.getByLabelText('Search the glossary'), 'tarot');

    expect(screen.getByText('No term matches')).toBeOnTheScreen();
  });
});

describe('method', () => {
  it('shows the coordinates, zone and offset of the current city', async () => {
    await renderSettingsPage('How this is calculated', {
      now: '2027-07-01T12:00Z',
      settings: { manualCity: LONDON },
    });

    expect(screen.getByText('51.51° N, 0.13° W')).toBeOnTheScreen();
    expect(screen.getByText('Europe/London')).toBeOnTheScreen();
    expect(screen.getByText('UTC+1:00')).toBeOnTheScreen();
  });

  it('shows the ayanamsa of the current instant', async () => {
    await renderSettingsPage('How this is calculated', { now: '2000-01-01T12:00Z' });

    expect(screen.getByText('Lahiri, 23.8571°')).toBeOnTheScreen();
  });

  it('says so when no city is set', async () => {
    await renderSettingsPage('How this is calculated', { settings: { manualCity: null } });

    expect(screen.getByText(/^No current city is set/)).toBeOnTheScreen();
  });

  it('shows the points of the good choghadiyas', async () => {
    await renderSettingsPage('How this is calculated');

    expect(screen.root).toHaveTextContent(/Choghadiya: Amrit, Shubh, Labh\+15/);
  });

  it.each([/under 20 minutes/, /the 3rd, 5th or 7th star/, /the 4th, 8th or 12th sign/])(
    'states the rule %s',
    async (pattern) => {
      await renderSettingsPage('How this is calculated');

      expect(screen.getByText(pattern)).toBeOnTheScreen();
    },
  );

  it('marks the points as this app’s choice', async () => {
    await renderSettingsPage('How this is calculated');

    expect(screen.root).toHaveTextContent(/PointsApp’s choice/);
  });
});

describe('privacy and credits', () => {
  it('credits GeoNames with its licence', async () => {
    await renderSettingsPage('Privacy and credits');

    expect(screen.getByText(/^From GeoNames/)).toBeOnTheScreen();
    expect(screen.getByText('CC BY 4.0')).toBeOnTheScreen();
  });
});
