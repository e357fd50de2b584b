import { screen } from '@testing-library/react-native';

import { buildProfileWithBirth } from '../../../test/support/birth-profile';
import { renderChapters } from '../../../test/support/chapters-steps';
import { pressButton } from '../../../test/support/press-button';
import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time/instant';

describe('current chapter', () => {
  it.each([
    ['Mars Mahadasha', 58],
    ['Mercury Antardasha', 62],
  ])('shows the %s at %i percent', async (name, expectedPercent) => {
    await renderChapters();

    expect(screen.getByRole('progressbar', { name })).toHaveAccessibilityValue({
      now: expectedPercent,
    });
  });

  it('shows the theme of the Antardasha within its Mahadasha', async () => {
    await renderChapters();

    expect(screen.getByText(/Use it on problems, not on people\.$/)).toBeOnTheScreen();
  });

  it('marks a Mahadasha that began before birth', async () => {
    await renderChapters({ now: '2000-01-01T12:00:00+05:30' });

    expect(screen.getByText('Before birth – 2 Dec 2006')).toBeOnTheScreen();
  });

  it('moves to the next Antardasha when the current one has ended', async () => {
    const { advanceTime } = await renderChapters({ now: '2027-05-30T12:00:00+05:30' });

    await advanceTime(2 * MS_PER_DAY);

    expect(screen.getByText('Within it: Ketu · Antardasha')).toBeOnTheScreen();
  });

  it('opens Share with the chapter card selected', async () => {
    const { user } = await renderChapters();

    await pressButton(user, 'Share this chapter');

    expect(screen.getByRole('radio', { name: 'Chapter' })).toBeChecked();
  });
});

describe('Validate past event', () => {
  it('opens the validator form', async () => {
    const { user } = await renderChapters();

    await pressButton(user, 'Validate past event');

    expect(screen.getByRole('button', { name: /^Date/ })).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  it('describes the Mahadashas in order', async () => {
    await renderChapters();

    const name = /^Your chapters in order: Venus from 1986, Sun from 2006, .* Ketu from 2099\./;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });
});

describe('Sade Sati card', () => {
  it.each([
    ['2015-01-01', /^Sade Sati, Active, Rising phase/],
    ['2019-01-01', /^Sade Sati, Active, Peak phase, 50%/],
    ['2021-06-01', /^Sade Sati, Active, Setting phase/],
    ['2022-06-01', /^Sade Sati, Paused, .* resumes on 12 July 2022\.$/],
    ['2027-01-14', /^Sade Sati, Not active, .* January 2023\. The next begins in December 2043\.$/],
  ])('on %s reads %s', async (date, name) => {
    await renderChapters({ now: `${date}T12:00:00+05:30` });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('changes state within the day of an ingress', async () => {
    const { advanceTime } = await renderChapters({ now: '2023-01-17T10:00:00Z' });

    await advanceTime(4 * MS_PER_HOUR);

    expect(screen.getByText('Not active')).toBeOnTheScreen();
  });

  it('omits a previous cycle that ended before birth', async () => {
    await renderChapters({ profile: buildProfileWithBirth({ date: '2024-01-10' }) });

    expect(screen.getByText('Your first begins in December 2043.')).toBeOnTheScreen();
  });
});

describe('unknown birth time', () => {
  it('names the alternative Mahadasha', async () => {
    await renderChapters({ profile: buildProfileWithBirth({ time: null }) });

    expect(screen.getByText(/your chapter may be Mars instead\.$/)).toBeOnTheScreen();
  });

  it('gives the Sade Sati state of the alternative Moon sign', async () => {
    const profile = buildProfileWithBirth({ date: '1990-05-15', time: null });

    await renderChapters({ profile, now: '2015-09-01T12:00:00+05:30' });

    expect(
      screen.getByText('If your Moon is in Sagittarius instead, Sade Sati is in its rising phase.'),
    ).toBeOnTheScreen();
  });
});
