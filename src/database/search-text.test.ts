import { normalizeSearchText } from './search-text';

describe('normalizeSearchText', () => {
  it.each([
    ['São PAULO', 'sao paulo'],
    ['TROMSØ', 'tromso'],
    ['Łódź', 'lodz'],
    ['Gießen', 'giessen'],
    ['Đà Nẵng', 'da nang'],
    ['Diyarbakır', 'diyarbakir'],
    ['İzmir', 'izmir'],
    ['МОСКВА', 'москва'],
  ])('folds %s to %s', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });

  it('keeps Indic vowel signs', () => {
    expect(normalizeSearchText('पुणे')).toBe('पुणे');
  });

  it('decomposes a precomposed Devanagari letter', () => {
    expect(normalizeSearchText('\u095b')).toBe('\u091c\u093c');
  });

  it('keeps punctuation and spaces', () => {
    expect(normalizeSearchText(` 100%_"done", isn't it? `)).toBe(` 100%_"done", isn't it? `);
  });
});
