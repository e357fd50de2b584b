import { screen } from '@testing-library/react-native';

import {
  getQuestionInput,
  openAnalysis,
  submitQuestion,
} from '../../../test/support/analysis-steps';
import { buildAnalysis, buildRating } from '../../../test/support/builders';
import { LONDON, TROMSO } from '../../../test/support/cities';
import { pressButton } from '../../../test/support/press-button';
import type { RenderAppOptions } from '../../../test/support/render-app';
import { listAnalyses } from '../../database/analyses';
import { MS_PER_MINUTE } from '../../domain/time/instant';

/** By default, its only window is 07:09 to 08:05 on 2027-01-13 in Pune. */
async function openSavedAnalysis(options: RenderAppOptions = {}) {
  const app = await openAnalysis({
    now: '2027-01-10T10:00:00+05:30',
    analyses: [buildAnalysis()],
    ...options,
  });
  await pressButton(app.user, /^When should I talk to my manager\?/);
  return app;
}

describe('windows', () => {
  it.each(['Star of achievement (Sadhana tara)', 'Moon 3rd from yours (chandrabala)'])(
    'lists the Moon factor "%s"',
    async (expectedLabel) => {
      await openSavedAnalysis();

      expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('lists the exclusions of the search', async () => {
    await openSavedAnalysis();

    expect(
      screen.getByText(
        'Left out: the hours from 10:00 pm to 7:00 am; Rahu Kaal and similar periods.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the civil date of a window before sunrise', async () => {
    const window = {
      ...buildRating({ date: '2027-01-13' }),
      start: Date.parse('2027-01-14T02:00:00+05:30'),
      end: Date.parse('2027-01-14T03:00:00+05:30'),
      moonFactors: { tarabala: null, chandrabala: null },
    };
    const result = { windows: [window], laterWindows: [], exclusions: [] };

    await openSavedAnalysis({ analyses: [buildAnalysis({ result })] });

    expect(screen.getByText('Thu 14 Jan')).toBeOnTheScreen();
  });

  it('puts windows after the range under their own heading', async () => {
    const { user } = await openAnalysis({ now: '2027-01-14T23:30:00+05:30' });

    await submitQuestion(user, 'Call Asha', ['Today']);

    expect(screen.getByRole('heading', { name: 'In the days after' })).toBeOnTheScreen();
  });

  it('pre-fills the event form on "Plan this"', async () => {
    const { user } = await openSavedAnalysis();

    await pressButton(user, /^Plan this/);

    expect(screen.getByDisplayValue('When should I talk to my manager?')).toBeOnTheScreen();
  });

  it('replaces "Plan this" with a notice when the window ends', async () => {
    const { advanceTime } = await openSavedAnalysis({ now: '2027-01-13T08:04:00+05:30' });

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('This time has passed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Plan this/ })).not.toBeOnTheScreen();
  });

  it('keeps the saved times after a move to another time zone', async () => {
    await openSavedAnalysis({ settings: { manualCity: LONDON } });

    expect(screen.getByText('7:09 am – 8:05 am')).toBeOnTheScreen();
  });
});

describe('no window', () => {
  it('finds three windows after the offer of wider hours', async () => {
    const { user } = await openAnalysis({
      settings: { activeHours: { start: '09:00', end: '09:10' } },
    });
    await submitQuestion(user, 'Call Asha');

    await pressButton(user, 'Search all hours');

    expect(screen.getAllByRole('button', { name: /^Plan this/ })).toHaveLength(3);
  });

  it('searches past the end of the polar night after the offer of 30 days', async () => {
    const analysis = buildAnalysis({
      city: TROMSO,
      rangeDays: 1,
      result: { windows: [], laterWindows: [], exclusions: ['polarDate'] },
    });
    const { user } = await openSavedAnalysis({ now: analysis.createdAt, analyses: [analysis] });

    await pressButton(user, 'Search the next 30 days');

    expect(screen.getAllByRole('button', { name: /^Plan this/ })).toHaveLength(3);
  });
});

describe('edit and delete', () => {
  it('loads the saved search into the form on "Edit"', async () => {
    const { user } = await openSavedAnalysis();

    await pressButton(user, 'Edit');

    expect(getQuestionInput()).toHaveDisplayValue('When should I talk to my manager?');
    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });

  it('loads the saved question again on a second "Edit"', async () => {
    const { user } = await openSavedAnalysis();
    await pressButton(user, 'Edit');
    await user.clear(getQuestionInput());
    await pressButton(user, /^When should I talk to my manager\?/);

    await pressButton(user, 'Edit');

    expect(getQuestionInput()).toHaveDisplayValue('When should I talk to my manager?');
  });

  it('removes the analysis from the history after confirmation', async () => {
    const { user } = await openSavedAnalysis();

    await pressButton(user, 'Delete this question');
    await pressButton(user, 'Delete');

    expect(getQuestionInput()).toBeOnTheScreen();
    expect(screen.queryByText('Earlier questions')).not.toBeOnTheScreen();
  });

  it('shows a toast and keeps the analysis when the delete fails', async () => {
    const { database, failWrites, toasts, user } = await openSavedAnalysis();
    failWrites(true);

    await pressButton(user, 'Delete this question');
    await pressButton(user, 'Delete');

    expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t delete. Try again.' }]);
    expect(listAnalyses(database, 10)).toHaveLength(1);
  });
});
