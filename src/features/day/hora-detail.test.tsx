import { screen, within } from '@testing-library/react-native';

import { renderDay, selectOption } from '../../../test/support/day-steps';
import { pressButton } from '../../../test/support/press-button';

/** With care until 4:54 pm, then supportive. */
const HALVED_HORA = /^Venus, 4:26 pm/;
/** Supportive until Rahu Kaal starts at 2:07 pm. */
const CURRENT_HORA = /^Jupiter, 1:39 pm/;
const RAHU_KAAL_HORA = /^Mars, 2:35 pm/;

async function openHora(name) {
  const { user } = await renderDay();
  await user.press(screen.getByLabelText(name));
  return user;
}

describe('hora detail', () => {
  it('lists the factors of each half', async () => {
    await openHora(HALVED_HORA);

    expect(screen.getByRole('listitem', { name: /Kaal choghadiya/ })).toHaveTextContent(/−15$/);
    expect(screen.getByRole('listitem', { name: /Shubh choghadiya/ })).toHaveTextContent(/\+15$/);
  });

  it.each([
    ['Polish a draft', 'With care until 4:54 pm', HALVED_HORA],
    ['Agree terms', 'Supportive from 4:54 pm', HALVED_HORA],
    ['Give your word', 'Supportive until 2:07 pm', CURRENT_HORA],
    ['Revisit a plan', 'Rahu Kaal from 2:07 pm', CURRENT_HORA],
  ])('lists "%s" under "%s"', async (expectedAction, title, horaName) => {
    await openHora(horaName);

    expect(within(screen.getByLabelText(title)).getByText(expectedAction)).toBeOnTheScreen();
  });

  it('offers no other time when the second half is supportive', async () => {
    await openHora(HALVED_HORA);

    expect(screen.queryByText('Next supportive time')).not.toBeOnTheScreen();
  });

  it('gives the next supportive time with a caution', async () => {
    await openHora(RAHU_KAAL_HORA);

    expect(screen.getByText('4:54 pm · Venus hour')).toBeOnTheScreen();
  });

  it('offers no other time for a hora without a caution', async () => {
    await openHora(/^Mercury, 5:22 pm/);

    expect(screen.queryByText('Next supportive time')).not.toBeOnTheScreen();
  });

  it('starts a new event in the better half', async () => {
    const user = await openHora(HALVED_HORA);

    await pressButton(user, 'Add event here');

    expect(screen.getByLabelText('Time, 4:54 pm')).toBeOnTheScreen();
  });

  it('starts a new event at the next supportive time', async () => {
    const user = await openHora(RAHU_KAAL_HORA);

    await pressButton(user, 'Plan for then');

    expect(screen.getByLabelText('Time, 4:54 pm')).toBeOnTheScreen();
  });

  it('passes the selected category to the new event', async () => {
    const { user } = await renderDay();
    await selectOption(user, 'Commitment');
    await user.press(screen.getByLabelText(HALVED_HORA));

    await pressButton(user, 'Add event here');

    expect(screen.getByRole('radio', { name: 'Commitment' })).toBeChecked();
  });

  it('disables adding an event to a hora that has ended', async () => {
    await openHora(/^Moon, 11:48 am/);

    expect(screen.getByLabelText('Add event here')).toBeDisabled();
  });
});
