import { screen } from '@testing-library/react-native';

import { buildEvent, buildProfile } from '../../../test/support/builders';
import { PUNE, TROMSO } from '../../../test/support/cities';
import { renderDay, selectOption } from '../../../test/support/day-steps';
import { pressButton } from '../../../test/support/press-button';

async function openPlanner(options = {}) {
  const { user } = await renderDay(options);
  await user.press(screen.getByLabelText(/open the month planner$/));
  return user;
}

async function pickMonth(user, optionNames) {
  await pressButton(user, /change month or year$/);
  for (const name of ['Decade', ...optionNames]) {
    await selectOption(user, name);
  }
}

describe('month planner', () => {
  it('rates a date from its Moon factors', async () => {
    await openPlanner();

    expect(screen.getByLabelText('Thursday, 14 January, Today, With care')).toBeOnTheScreen();
  });

  it.each([
    ['New Moon', /^Friday, 8 January/],
    ['Full Moon', /^Friday, 22 January/],
  ])('marks the %s on its local date', async (phaseName, expectedDate) => {
    await openPlanner();

    expect(screen.getByLabelText(new RegExp(`, ${phaseName}$`))).toHaveAccessibleName(expectedDate);
  });

  it('counts the events of a local date', async () => {
    const events = ['00:10', '23:50'].map((time) =>
      buildEvent({ start: Date.parse(`2027-01-20T${time}+05:30`) }),
    );

    await openPlanner({ events });

    expect(screen.getByLabelText(/^Wednesday, 20 January/)).toHaveAccessibleName(/, 2 events$/);
  });

  it('shows a picked date in Day', async () => {
    const user = await openPlanner();

    await pressButton(user, 'Next month');
    await pressButton(user, /^Sunday, 14 February/);

    expect(screen.getByRole('radio', { name: 'Sunday, 14 February' })).toBeChecked();
  });

  it('returns Day to today when today is picked', async () => {
    const user = await openPlanner();
    await pressButton(user, /^Sunday, 24 January/);
    await user.press(screen.getByLabelText(/open the month planner$/));

    await pressButton(user, /^Thursday, 14 January/);

    expect(screen.getByRole('radio', { name: 'Thursday, 14 January' })).toBeChecked();
  });

  it.each([
    ['Previous month', ['1900s', '1900', 'Jan']],
    ['Next month', ['2100s', '2100', 'Dec']],
  ])('disables "%s" at the end of the supported range', async (name, optionNames) => {
    const user = await openPlanner();

    await pickMonth(user, optionNames);

    expect(screen.getByLabelText(name)).toBeDisabled();
  });

  it('shows the almanac of the first supported date', async () => {
    const user = await openPlanner();
    await pickMonth(user, ['1900s', '1900', 'Jan']);

    await pressButton(user, /^Monday, 1 January, /);
    await selectOption(user, 'Almanac');

    expect(screen.getByLabelText(/^Tithi: Krishna Amavasya/)).toBeOnTheScreen();
  });

  it('omits the ratings when the natal Moon sign is uncertain', async () => {
    const birth = { date: '1990-05-15', time: null, city: PUNE, utcOffsetSeconds: null };

    await openPlanner({ profile: buildProfile({ birth }) });

    expect(screen.getByLabelText('Thursday, 14 January, Today')).toBeOnTheScreen();
  });

  it('rates the dates of a polar month', async () => {
    await openPlanner({ now: '2025-06-21T12:00:00+02:00', settings: { manualCity: TROMSO } });

    expect(screen.getAllByLabelText(/ June, .*(Supportive|Neutral|With care)/)).toHaveLength(30);
  });
});
