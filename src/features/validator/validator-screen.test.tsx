import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProfileWithBirth } from '../../../test/support/birth-profile';
import { LONDON, TROMSO } from '../../../test/support/cities';
import { pickCity } from '../../../test/support/city-steps';
import { getEntryInput } from '../../../test/support/journal-steps';
import { pickDate, pickTime } from '../../../test/support/pickers';
import { pressBackButton } from '../../../test/support/press-back-button';
import { pressButton } from '../../../test/support/press-button';
import type { RenderAppOptions } from '../../../test/support/render-app';
import { renderValidator, validatePastEvent } from '../../../test/support/validator-steps';
import { listAllJournalEntries } from '../../database/journal-entries';

async function renderResult(options?: RenderAppOptions) {
  const app = await renderValidator(options);
  await app.user.paste(screen.getByLabelText('What happened?'), 'Moved house');
  await validatePastEvent(app.user, '2015-01-01', '12:00');
  return app;
}

/** The Moon moves from Sagittarius to Capricorn during this birth date. */
const PROFILE_WITHOUT_TIME = buildProfileWithBirth({ date: '1990-05-15', time: null });

describe('form', () => {
  it.each([
    ['the current city', LONDON, 'London, England, United Kingdom'],
    ['the birth city without a current one', null, 'Pune, Maharashtra, India'],
  ])('defaults to %s', async (_name, manualCity, expectedText) => {
    await renderValidator({ settings: { manualCity } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a field error for a future date', async () => {
    const { user } = await renderValidator();

    await validatePastEvent(user, '2027-01-15', '12:00');

    expect(screen.getByRole('alert')).toHaveTextContent('That date has not come yet in Pune.');
  });

  it('accepts a rejected time once the date is corrected', async () => {
    const { user } = await renderValidator();
    await validatePastEvent(user, '2027-01-14', '18:00');

    await pickDate(user, 'Date', '2027-01-13');
    await pressButton(user, 'Validate');

    expect(screen.getByRole('heading', { name: '13 January 2027' })).toBeOnTheScreen();
  });

  it('asks which occurrence of a repeated time is meant', async () => {
    const { user } = await renderValidator({ settings: { manualCity: LONDON } });

    await pickDate(user, 'Date', '2015-10-25');
    await pickTime(user, 'Time', '01:30');

    expect(screen.getByRole('radio', { name: 'The second' })).toBeOnTheScreen();
  });

  it('keeps its values when the user returns from the result', async () => {
    const { user } = await renderResult();

    await pressButton(user, 'Change the details');

    expect(screen.getByText('1 Jan 2015')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Moved house')).toBeOnTheScreen();
  });
});

describe('result', () => {
  it('shows the dates of the Mahadasha and the Antardasha', async () => {
    await renderResult();

    expect(screen.getByText('2 Dec 2012 – 2 Dec 2022')).toBeOnTheScreen();
    expect(screen.getByText('3 May 2014 – 2 Nov 2015')).toBeOnTheScreen();
  });

  it('marks a Mahadasha that began before birth', async () => {
    const { user } = await renderValidator();

    await validatePastEvent(user, '2000-01-01', '12:00');

    expect(screen.getByText('Before birth – 2 Dec 2006')).toBeOnTheScreen();
  });

  it('shows the hora with its times', async () => {
    await renderResult();

    expect(screen.getByRole('heading', { name: 'Moon hour' })).toBeOnTheScreen();
    expect(screen.getByText('Hora · 11:43 am – 12:38 pm')).toBeOnTheScreen();
  });

  it('shows the signs of all nine grahas', async () => {
    await renderResult();

    expect(screen.getAllByRole('listitem', { name: /^\w+ in \w+/ })).toHaveLength(9);
  });

  it('shows the month in which a paused Sade Sati resumed', async () => {
    const { user } = await renderValidator();

    await validatePastEvent(user, '2022-06-01', '12:00');

    expect(screen.getByText(/until July 2022/)).toBeOnTheScreen();
  });

  it('replaces the hora with a message during polar night', async () => {
    await renderResult({ settings: { manualCity: TROMSO } });

    expect(
      screen.getByText('Planetary hours unavailable at this latitude that day'),
    ).toBeOnTheScreen();
  });

  it('shows approximate years without a birth time', async () => {
    await renderResult({ profile: PROFILE_WITHOUT_TIME });

    expect(screen.getByText('2011 – 2029 · approximate')).toBeOnTheScreen();
  });

  it('names the alternative Mahadashas without a birth time', async () => {
    await renderResult({ profile: PROFILE_WITHOUT_TIME });

    expect(screen.getByText(/could also have been Mars\./)).toBeOnTheScreen();
  });

  it('gives the Sade Sati state for an alternative Moon sign', async () => {
    await renderResult({ profile: PROFILE_WITHOUT_TIME });

    expect(
      screen.getByText(
        'If your Moon is in Sagittarius instead, Sade Sati was in its rising phase.',
      ),
    ).toBeOnTheScreen();
  });

  it('asks before an unsaved description is lost', async () => {
    await renderResult();

    await pressBackButton();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('saving as a journal entry', () => {
  it('stores the tags of the event’s instant and city', async () => {
    const { database, user } = await renderValidator({ settings: { manualCity: LONDON } });
    await pickCity(user, 'Place', 'Pune');
    await validatePastEvent(user, '2015-01-01', '12:00');

    await pressButton(user, 'Save as journal entry');

    expect(listAllJournalEntries(database)).toMatchObject([
      {
        taggedInstant: Date.parse('2015-01-01T12:00:00+05:30'),
        timeZone: 'Asia/Kolkata',
        mahadashaLord: 'moon',
        antardashaLord: 'rahu',
        horaLord: 'moon',
        isPastEvent: true,
      },
    ]);
  });

  it('opens the saved entry, which holds the description and the result', async () => {
    const { user } = await renderResult();

    await pressButton(user, 'Save as journal entry');
    await pressButton(user, 'Open entry');

    expect(getEntryInput()).toHaveDisplayValue(
      /^Moved house\s.*Sade Sati was in its rising phase.*Saturn in Scorpio/s,
    );
  });

  it('stays saved when the same values are validated again', async () => {
    const { user } = await renderResult();
    await pressButton(user, 'Save as journal entry');

    await pressButton(user, 'Change the details');
    await pressButton(user, 'Validate');

    expect(screen.getByText('Saved to journal')).toBeOnTheScreen();
  });

  it('stores a second entry for changed values', async () => {
    const { database, user } = await renderResult();
    await pressButton(user, 'Save as journal entry');
    await pressButton(user, 'Change the details');
    await validatePastEvent(user, '2016-01-01', '12:00');

    await pressButton(user, 'Save as journal entry');

    expect(listAllJournalEntries(database)).toHaveLength(2);
  });

  it('stores one row after a double tap', async () => {
    const { database } = await renderResult();
    const saveButton = screen.getByRole('button', { name: 'Save as journal entry' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listAllJournalEntries(database)).toHaveLength(1);
  });

  it('shows a toast and offers the save again when the write fails', async () => {
    const { database, failWrites, toasts, user } = await renderResult();
    failWrites(true);

    await pressButton(user, 'Save as journal entry');

    expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t save. Try again.' }]);
    expect(screen.getByRole('button', { name: 'Save as journal entry' })).toBeOnTheScreen();
    expect(listAllJournalEntries(database)).toEqual([]);
  });
});
