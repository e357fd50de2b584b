import { detectCategory } from './category-keywords';

describe('detectCategory', () => {
  it.each([
    ['talk to my manager', 'communication'],
    ['Should I send this message today?', 'communication'],
    ['When should I ask about the new role?', 'communication'],
    ['A difficult conversation with Dad', 'communication'],
    ['sign the lease', 'commitment'],
    ['Good date for our wedding', 'commitment'],
    ['Work on the budget for next year', 'planning'],
    ['I need a day off', 'rest'],
    ['time to meditate', 'reflection'],
    ['quit smoking', 'restraint'],
  ])('classifies "%s" as %s', (text, expectedCategory) => {
    expect(detectCategory(text)).toBe(expectedCategory);
  });

  it.each([
    ['messaging', 'communication'],
    ['replies', 'communication'],
    ['discusses', 'communication'],
    ['spoke', 'communication'],
    ['planned', 'planning'],
    ['napping', 'rest'],
    ['agreeing', 'commitment'],
    ['holding off', 'restraint'],
  ])('recognizes the inflection "%s"', (text, expectedCategory) => {
    expect(detectCategory(text)).toBe(expectedCategory);
  });

  it('ignores letter case, spacing and punctuation', () => {
    expect(detectCategory('  …HOLD\n  Off?!')).toBe('restraint');
  });

  it.each(["I can't wait to sign", 'I can’t wait to sign'])(
    'reads the apostrophe in "%s"',
    (text) => {
      expect(detectCategory(text)).toBe('commitment');
    },
  );

  it.each(['restaurant', 'a signal from the planets', 'the task', 'resté'])(
    'matches no part of a word in "%s"',
    (text) => {
      expect(detectCategory(text)).toBeNull();
    },
  );

  it.each(['', '???', 'आज का दिन', 'constructor'])('returns null for "%s"', (text) => {
    expect(detectCategory(text)).toBeNull();
  });

  it('prefers the first of several actions', () => {
    expect(detectCategory('talk to the landlord about signing')).toBe('communication');
  });

  it('prefers an action to an earlier topic', () => {
    expect(detectCategory('my manager needs me to sign')).toBe('commitment');
  });

  it('prefers a phrase to its first word', () => {
    expect(detectCategory('say yes to them')).toBe('commitment');
  });

  it.each([
    ['I am planning to buy a car', 'commitment'],
    ['for the rest of the week, when do I call?', 'communication'],
  ])('skips the idiom in "%s"', (text, expectedCategory) => {
    expect(detectCategory(text)).toBe(expectedCategory);
  });
});
