import { buildRating } from '../../../test/support/builders';
import type { TimingWindow } from '../../domain/timing/windows';
import { describeWindows } from './window-sentences';

/** A Mercury hora in Labh on a Wednesday. */
function buildWindow(overrides: Partial<TimingWindow> = {}): TimingWindow {
  return { ...buildRating(), moonFactors: { tarabala: null, chandrabala: null }, ...overrides };
}

describe('describeWindows', () => {
  it('combines the hora, the category and the choghadiya', () => {
    expect(describeWindows([buildWindow()], 'planning')).toEqual([
      'Mercury’s hour sorts details into steps, and it comes at a rewarding time of day.',
    ]);
  });

  it('gives priority to a bad Moon factor', () => {
    const window = buildWindow({
      moonFactors: { tarabala: { tara: 3, quality: 'bad' }, chandrabala: null },
    });

    expect(describeWindows([window], 'communication')).toEqual([
      'Mercury’s hour favours clear words, though the Moon is low for you, so go gently.',
    ]);
  });

  it('varies the sentence of a second window with the same factors', () => {
    const [, secondSentence] = describeWindows([buildWindow(), buildWindow()], 'communication');

    expect(secondSentence).toBe(
      'Here is another Mercury hour for communication, and the planet of the day backs it.',
    );
  });

  it('varies the opening of a third window with the same hora lord', () => {
    const sentences = describeWindows([buildWindow(), buildWindow(), buildWindow()], 'planning');

    expect(sentences[2]).toMatch(/^One more Mercury hour leaves room for planning, /);
  });
});
