import { screen } from '@testing-library/react-native';

import { buildProfileWithBirth } from '../../../test/support/birth-profile';
import { buildProfile } from '../../../test/support/builders';
import { DELHI } from '../../../test/support/cities';
import { pressButton } from '../../../test/support/press-button';
import { renderApp, type RenderAppOptions } from '../../../test/support/render-app';

async function openChart(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton(app.user, 'Chart');
  return app;
}

function getOption(name: string) {
  return screen.getByRole('radio', { name });
}

describe('heading', () => {
  it.each([
    ['Asha', 'Asha’s birth chart'],
    [null, 'Your birth chart'],
  ])('titles a profile named %s as "%s"', async (name, expectedText) => {
    await openChart({ profile: buildProfile({ name }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the date and time as typed, with an overridden offset', async () => {
    const birth = { date: '1950-03-01', time: '23:50', utcOffsetSeconds: 17_460 };

    await openChart({ profile: buildProfileWithBirth(birth) });

    expect(screen.getByText('1 March 1950, 11:50 pm · Pune · UTC+4:51')).toBeOnTheScreen();
  });
});

describe('table', () => {
  it('lists sign, degree, house, nakshatra, pada, motion and dignity', async () => {
    await openChart();

    const name = 'Mercury in Aries 14°32′, House 12 · Bharani 1 · Retrograde, Neutral';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('does not mark the nodes as retrograde', async () => {
    await openChart();

    expect(screen.getByText('House 9 · Shravana 3')).toBeOnTheScreen();
  });

  it('shows the navamsa placements when the navamsa is selected', async () => {
    const { user } = await openChart();

    await user.press(getOption('Navamsa'));

    expect(
      screen.getByRole('button', { name: 'Sun in Sagittarius, House 11, Friendly' }),
    ).toBeOnTheScreen();
  });
});

describe('style', () => {
  it('keeps the South Indian style after a relaunch', async () => {
    const { user, relaunchApp } = await openChart();
    await user.press(getOption('South'));

    await relaunchApp();
    await pressButton(user, 'Chart');

    expect(screen.getByRole('img', { name: /^South Indian birth chart/ })).toBeOnTheScreen();
  });

  it('keeps the stored style and reports a failed write', async () => {
    const { user, failWrites, toasts } = await openChart();
    failWrites(true);

    await user.press(getOption('South'));

    expect(toasts).toMatchObject([{ kind: 'error' }]);
    expect(getOption('North')).toBeChecked();
  });
});

describe('planet detail', () => {
  it('explains the sign of a planet tapped in the diagram', async () => {
    const { user } = await openChart();

    await user.press(screen.getByLabelText('Mercury in Aries'));

    expect(
      screen.getByText('You think and speak directly, preferring a quick start to a perfect plan.'),
    ).toBeOnTheScreen();
  });

  it('explains the house of a planet tapped in the table', async () => {
    const { user } = await openChart();

    await pressButton(user, /^Mars in Aquarius 23°/);

    expect(screen.getByText(/goes into your career and public standing\.$/)).toBeOnTheScreen();
  });

  it('switches to another of eight planets in the same house', async () => {
    const profile = buildProfileWithBirth({ date: '1962-02-04', time: '18:00', city: DELHI });
    const { user } = await openChart({ profile });
    await user.press(screen.getByLabelText('Sun in Capricorn'));

    await user.press(getOption('Ketu'));

    expect(screen.getByRole('heading', { name: 'Ketu in Capricorn' })).toBeOnTheScreen();
  });
});

describe('unknown birth time', () => {
  const profile = buildProfileWithBirth({ date: '1990-05-15', time: null });

  it('omits the navamsa', async () => {
    await openChart({ profile });

    expect(screen.queryByRole('radio', { name: 'Navamsa' })).not.toBeOnTheScreen();
  });

  it('names the alternative sign of another planet that changed sign that day', async () => {
    await openChart({ profile: buildProfileWithBirth({ date: '2026-01-14', time: null }) });

    const name = /^Sun in Sagittarius 29°.*May be in Capricorn/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('names the alternative Moon sign', async () => {
    await openChart({ profile });

    expect(screen.getByText(/yours may be Sagittarius instead\.$/)).toBeOnTheScreen();
  });
});

describe('Western Sun sign', () => {
  it.each([
    ['1990-05-14', /puts your Sun in Taurus\. Here it is in Aries\./],
    ['1990-05-18', /Your Sun is in Taurus in both systems/],
  ])('is compared with the Vedic sign for a birth on %s', async (date, expectedText) => {
    await openChart({ profile: buildProfileWithBirth({ date }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
