import { screen } from '@testing-library/react-native';

import { TROMSO } from '../../../test/support/cities';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';

const IN_RAHU_KAAL = '2027-01-14T14:49:00+05:30';
const POLAR_DAY = { now: '2025-06-21T12:00:00+02:00', settings: { manualCity: TROMSO } };

describe('guidance', () => {
  it('shows the signal and score of the current segment', async () => {
    await renderApp();

    expect(screen.getByText('Supportive · 70')).toBeOnTheScreen();
  });

  it('lists the factors of the score in the Why sheet', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'Why this rating');

    expect(screen.getByRole('listitem', { name: /Starting score/ })).toHaveTextContent(/50$/);
    expect(screen.getByRole('listitem', { name: /Labh choghadiya/ })).toHaveTextContent(/\+15$/);
    expect(screen.getByRole('listitem', { name: /day lord’s own hour/ })).toHaveTextContent(/\+5$/);
  });

  it('warns of an inauspicious period that ends a supportive segment', async () => {
    await renderApp();

    expect(screen.getByText(/Begin before Rahu Kaal, at 2:07 pm\./)).toBeOnTheScreen();
  });

  it('advises against beginning anything inside an inauspicious period', async () => {
    await renderApp({ now: IN_RAHU_KAAL });

    expect(screen.getByText('Finish now, begin later.')).toBeOnTheScreen();
  });

  it('gives the next supportive time inside an inauspicious period', async () => {
    await renderApp({ now: IN_RAHU_KAAL });

    expect(screen.getByText('Ends 3:30 pm. Next supportive time: 4:54 pm.')).toBeOnTheScreen();
  });

  it.each([
    'Choghadiya: Labh, until 2:07 pm',
    'Day lord: Jupiter, Thursday',
    'Your chapter: Mars, to Dec 2029',
  ])('shows "%s"', async (name) => {
    await renderApp();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows Abhijit in the detail of an upcoming hora that overlaps it', async () => {
    const { user } = await renderApp({ now: '2027-01-14T11:00:00+05:30' });

    await pressButton(user, /^Moon, 11:48 am/);

    expect(screen.getByText(/^Abhijit, the favoured midday window/)).toBeOnTheScreen();
  });

  it('opens the detail of an upcoming hora', async () => {
    const { user } = await renderApp();

    await pressButton(user, /^Sun, 3:30 pm/);

    expect(screen.getByRole('heading', { name: 'Sun hour' })).toBeOnTheScreen();
  });
});

describe('clock', () => {
  it('shows the previous Vedic day before sunrise', async () => {
    await renderApp({ now: '2027-01-15T05:00:00+05:30' });

    expect(
      screen.getByText('Before sunrise, so this is still Thursday’s night.'),
    ).toBeOnTheScreen();
  });

  it('changes the day lord at sunrise', async () => {
    const { advanceTime } = await renderApp({ now: '2027-01-15T07:09:00+05:30' });

    await advanceTime(120_000);

    expect(screen.getByRole('button', { name: 'Day lord: Venus, Friday' })).toBeOnTheScreen();
  });

  it('stops in the background', async () => {
    const { advanceTime, moveToBackground } = await renderApp();
    await moveToBackground();

    await advanceTime(3_600_000);

    expect(screen.getByRole('heading', { name: 'Jupiter' })).toBeOnTheScreen();
  });

  it('shows the current hora on foreground without waiting for a tick', async () => {
    const { moveToBackground, moveToForeground, setClock } = await renderApp();
    await moveToBackground();
    await setClock('2027-01-14T17:30:00+05:30');

    await moveToForeground();

    expect(screen.getByRole('heading', { name: 'Mercury' })).toBeOnTheScreen();
  });
});

describe('polar day', () => {
  it('shows the polar message', async () => {
    await renderApp(POLAR_DAY);

    expect(
      screen.getByText('Planetary hours unavailable at this latitude today'),
    ).toBeOnTheScreen();
  });

  it('gives the time of the first sunrise after the polar night', async () => {
    await renderApp({ ...POLAR_DAY, now: '2027-01-15T09:00:00+01:00' });

    expect(screen.getByText('Planetary hours resume at 11:35 am')).toBeOnTheScreen();
  });

  it('shows the clock after the city is changed', async () => {
    const { user } = await renderApp(POLAR_DAY);

    await pressButton(user, 'Change city');
    await pressButton(user, 'I’m in Pune');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});
