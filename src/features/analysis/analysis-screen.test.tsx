import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  getQuestionInput,
  openAnalysis,
  submitQuestion,
} from '../../../test/support/analysis-steps';
import { buildAnalysis } from '../../../test/support/builders';
import { PUNE, TROMSO } from '../../../test/support/cities';
import { pressButton } from '../../../test/support/press-button';
import { listAnalyses } from '../../database/analyses';
import { createRange } from '../../domain/array';

describe('question', () => {
  it('counts the characters', async () => {
    const { user } = await openAnalysis();

    await user.paste(getQuestionInput(), 'Call Asha');

    expect(screen.getByText('9 of 280 characters')).toBeOnTheScreen();
  });

  it('is filled by an example', async () => {
    const { user } = await openAnalysis();

    await pressButton(user, 'Use the example “Sign the lease”');

    expect(getQuestionInput()).toHaveDisplayValue('Sign the lease');
  });

  it.each([
    ['is blank', ' \n ', 'Describe it in a few words, or tap an example.'],
    ['is too long', 'a'.repeat(281), 'That is 281 characters. Shorten it to 280.'],
    ['has no category', 'The big day', 'Pick the one that fits best.'],
  ])('shows a field error when it %s', async (_, question, expectedError) => {
    const { user } = await openAnalysis();

    await submitQuestion(user, question);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it.each([1, 280])('is accepted with length %i', async (length) => {
    const { database, user } = await openAnalysis();

    await submitQuestion(user, 'a'.repeat(length), ['Rest']);

    expect(listAnalyses(database, 10)).toHaveLength(1);
  });
});

describe('category', () => {
  it('is pre-filled from keywords', async () => {
    const { user } = await openAnalysis();

    await user.paste(getQuestionInput(), 'When do I SIGN the lease?');

    expect(screen.getByRole('radio', { name: 'Commitment' })).toBeChecked();
  });

  it('keeps the selection of the user when the keywords differ', async () => {
    const { user } = await openAnalysis();
    await user.press(screen.getByRole('radio', { name: 'Restraint' }));

    await user.paste(getQuestionInput(), 'Talk to my manager');

    expect(screen.getByRole('radio', { name: 'Restraint' })).toBeChecked();
  });

  it('is accepted from a keyword typed after its field error', async () => {
    const { database, user } = await openAnalysis();
    await submitQuestion(user, 'The big day');

    await submitQuestion(user, 'The wedding day');

    expect(listAnalyses(database, 10)).toMatchObject([{ category: 'commitment' }]);
  });
});

describe('search', () => {
  it('stores the selected range and hours', async () => {
    const { database, user } = await openAnalysis();

    await submitQuestion(user, 'Plan a trip', ['30 days', 'Work hours']);

    expect(listAnalyses(database, 10)).toMatchObject([
      { rangeDays: 30, hours: { start: '09:00', end: '18:00' } },
    ]);
  });

  it('stores one analysis on a double tap', async () => {
    const { database, user } = await openAnalysis();
    await user.paste(getQuestionInput(), 'Plan a trip');
    const button = screen.getByRole('button', { name: 'Find the best times' });

    await fireEventAsync.press(button);
    await fireEventAsync.press(button);

    expect(listAnalyses(database, 10)).toHaveLength(1);
  });

  it('shows a toast and keeps the question when the write fails', async () => {
    const { database, failWrites, toasts, user } = await openAnalysis();
    failWrites(true);

    await submitQuestion(user, 'Plan a trip');

    expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t save. Try again.' }]);
    expect(getQuestionInput()).toHaveDisplayValue('Plan a trip');
    expect(listAnalyses(database, 10)).toEqual([]);
  });
});

describe('history', () => {
  it('is hidden while the question is unsaved', async () => {
    const { user } = await openAnalysis({ analyses: [buildAnalysis()] });

    await user.paste(getQuestionInput(), 'Call Asha');

    expect(screen.queryByText('Earlier questions')).not.toBeOnTheScreen();
  });

  it('lists older questions after "Show more"', async () => {
    const analyses = createRange(6).map((index) =>
      buildAnalysis({ question: `Question ${index}` }),
    );
    const { user } = await openAnalysis({ analyses });

    await pressButton(user, 'Show more');

    expect(screen.getAllByRole('button', { name: /^Question/ })).toHaveLength(6);
  });
});

describe('location', () => {
  it('shows the form once the city prompt is answered', async () => {
    const { user } = await openAnalysis({ settings: { manualCity: null } });

    await pressButton(user, 'I’m in Pune');

    expect(getQuestionInput()).toBeOnTheScreen();
  });

  it('prompts for a city when the location permission is revoked', async () => {
    const { locationProvider, moveToBackground, moveToForeground } = await openAnalysis({
      locationPermission: 'granted',
      settings: { manualCity: null, deviceCity: PUNE, usesDeviceLocation: true },
    });

    await moveToBackground();
    locationProvider.setPermission('denied');
    await moveToForeground();

    expect(screen.getByRole('heading', { name: 'Where are you now?' })).toBeOnTheScreen();
  });

  it('shows the polar message on a date without a sunrise', async () => {
    await openAnalysis({ now: '2026-12-21T12:00:00+01:00', settings: { manualCity: TROMSO } });

    expect(
      screen.getByText('Planetary hours unavailable at this latitude today'),
    ).toBeOnTheScreen();
  });
});
