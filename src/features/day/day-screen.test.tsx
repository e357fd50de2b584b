import { screen } from '@testing-library/react-native';

import { TROMSO } from '../../../test/support/cities';
import {
  fireSwipe,
  listHoraLabels,
  renderDay,
  selectOption,
} from '../../../test/support/day-steps';
import { pressButton } from '../../../test/support/press-button';

const MINUTE_BEFORE_SUNRISE = '2027-01-15T07:09:00+05:30';

describe('hours', () => {
  it('marks the current hora', async () => {
    await renderDay();

    expect(screen.getByLabelText(/current hour$/)).toHaveAccessibleName(/^Jupiter, 1:39 pm/);
  });

  it('moves the mark at the hora boundary', async () => {
    const { advanceTime } = await renderDay({ now: '2027-01-14T09:04:47Z' });

    await advanceTime(2000);

    expect(screen.getByLabelText(/current hour$/)).toHaveAccessibleName(/^Mars, 2:35 pm/);
  });

  it('shows both ratings of a hora whose halves differ', async () => {
    await renderDay();

    expect(listHoraLabels()).toContain('Venus, 4:26 pm – 5:22 pm, With care, Supportive');
  });

  it('limits a supportive rating to the half outside an inauspicious period', async () => {
    await renderDay();

    expect(screen.getByText('Supportive until 2:07')).toBeOnTheScreen();
  });

  it('shows 16 choghadiyas', async () => {
    await renderDay();

    expect(screen.getAllByLabelText(/^\w+ choghadiya, /)).toHaveLength(16);
  });

  it('names the inauspicious period of a choghadiya', async () => {
    await renderDay();

    expect(
      screen.getByLabelText('Amrit choghadiya, 2:07 pm – 3:30 pm, Rahu Kaal'),
    ).toBeOnTheScreen();
  });

  it('marks Abhijit on the two horas around noon', async () => {
    await renderDay();

    expect(listHoraLabels().filter((label) => label.includes('Abhijit'))).toEqual([
      expect.stringMatching(/^Moon, 11:48 am/),
      expect.stringMatching(/^Saturn, 12:44 pm/),
    ]);
  });

  it('re-scores the horas for a category', async () => {
    const { user } = await renderDay();

    await selectOption(user, 'Rest');

    expect(listHoraLabels()).toContain('Moon, 11:48 am – 12:44 pm, Abhijit, Supportive');
  });
});

describe('date', () => {
  it.each([
    ['day-swipe', -200, 'Friday, 15 January'],
    ['day-swipe', 200, 'Wednesday, 13 January'],
    ['day-swipe', -30, 'Thursday, 14 January'],
    ['week-swipe', -200, 'Thursday, 21 January'],
  ])('after a %s of %i points is %s', async (testId, translationX, expectedDate) => {
    await renderDay();

    await fireSwipe(testId, translationX);

    expect(screen.getByLabelText(expectedDate)).toBeChecked();
  });

  it('returns to today', async () => {
    const { user } = await renderDay();
    await selectOption(user, 'Sunday, 17 January');

    await pressButton(user, 'Back to today');

    expect(screen.getByLabelText('Thursday, 14 January')).toBeChecked();
  });

  it('says that the previous day continues before sunrise', async () => {
    await renderDay({ now: MINUTE_BEFORE_SUNRISE });

    expect(
      screen.getByText('Before sunrise, so this is still Thursday’s night.'),
    ).toBeOnTheScreen();
  });

  it('follows the current day across sunrise', async () => {
    const { advanceTime } = await renderDay({ now: MINUTE_BEFORE_SUNRISE });

    await advanceTime(120_000);

    expect(screen.getByLabelText('Friday, 15 January')).toBeChecked();
  });

  it('keeps a picked date across sunrise', async () => {
    const { advanceTime, user } = await renderDay({ now: MINUTE_BEFORE_SUNRISE });
    await selectOption(user, 'Sunday, 17 January');

    await advanceTime(120_000);

    expect(screen.getByLabelText('Sunday, 17 January')).toBeChecked();
  });

  it('stops at the last supported date', async () => {
    await renderDay({ now: '2100-12-31T12:00:00+05:30' });

    await fireSwipe('day-swipe', -200);

    expect(screen.getByLabelText('Friday, 31 December')).toBeChecked();
  });

  it('disables the unsupported dates of the week', async () => {
    await renderDay({ now: '2100-12-31T12:00:00+05:30' });

    expect(screen.getByLabelText('Saturday, 1 January')).toBeDisabled();
  });
});

describe('location', () => {
  it('lists the horas once the city prompt is answered', async () => {
    const { user } = await renderDay({ settings: { manualCity: null } });

    await pressButton(user, 'I’m in Pune');

    expect(listHoraLabels()).toHaveLength(24);
  });

  it('shows the polar message on a date without a sunset', async () => {
    await renderDay({ now: '2025-06-21T12:00:00+02:00', settings: { manualCity: TROMSO } });

    expect(
      screen.getByText('Planetary hours unavailable at this latitude today'),
    ).toBeOnTheScreen();
  });
});
