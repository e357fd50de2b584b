import { toQuestionTitle } from './question-title';

describe('toQuestionTitle', () => {
  it('keeps a question of 80 characters', () => {
    expect(toQuestionTitle('a'.repeat(80))).toBe('a'.repeat(80));
  });

  it('joins lines with a space', () => {
    expect(toQuestionTitle('Call Asha\r\nabout the flat')).toBe('Call Asha about the flat');
  });

  it('truncates a longer question between words', () => {
    expect(toQuestionTitle(`${'a'.repeat(70)} conversation`)).toBe(`${'a'.repeat(70)}…`);
  });

  it('does not split a surrogate pair', () => {
    expect(toQuestionTitle('\u{1F319}'.repeat(50))).toBe(`${'\u{1F319}'.repeat(39)}…`);
  });
});
