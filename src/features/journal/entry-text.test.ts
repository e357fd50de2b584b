import { createRange } from '../../domain/array';
import { createExcerpt, validateMaximumLength } from './entry-text';

const LONG_TEXT = createRange(200)
  .map((index) => `word${index}`)
  .join(' ');

it('does not count surrounding whitespace towards the maximum length', () => {
  expect(validateMaximumLength(` ${'a'.repeat(5000)}\n`)).toBeUndefined();
});

describe('createExcerpt', () => {
  it('removes blank lines', () => {
    expect(createExcerpt('First.\n\nSecond.')).toBe('First.\nSecond.');
  });

  it('keeps the first 60 words', () => {
    expect(createExcerpt(LONG_TEXT)).toMatch(/^word0 .* word59$/);
  });

  it('starts at the first word when the match is visible from there', () => {
    expect(createExcerpt(LONG_TEXT, 'word9')).toMatch(/^word0 /);
  });

  it('starts four words before a later match', () => {
    expect(createExcerpt(LONG_TEXT, 'WORD150')).toMatch(/^…word146 /);
  });
});
