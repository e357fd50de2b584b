import { computeMahadashas } from '../chart/dasha';
import { scoreSegment } from './score';

const MOON_LONGITUDES_BY_DASHA_LORD = { ketu: 0, moon: 41, mercury: 107 };

function buildNatal(dashaLord) {
  const mahadashas = computeMahadashas(0, MOON_LONGITUDES_BY_DASHA_LORD[dashaLord]);
  return { mahadashas, moonNakshatra: null, moonSign: null };
}

/** With no overrides, every factor but the base has 0 points. */
function computeScore({ category = null, dashaLord = 'moon', ...overrides } = {}) {
  const segment = { start: 0, end: 1, horaLord: 'mars', dayLord: 'saturn', choghadiya: 'char' };
  return scoreSegment({ ...segment, ...overrides }, buildNatal(dashaLord), category);
}

describe('scoreSegment', () => {
  it('omits the factors that have 0 points', () => {
    expect(computeScore().factors).toEqual([{ kind: 'base', points: 50 }]);
  });

  it('lists every contributing factor after the base', () => {
    const { factors } = computeScore({
      category: 'communication',
      horaLord: 'mercury',
      dayLord: 'mercury',
      dashaLord: 'mercury',
      choghadiya: 'amrit',
    });

    expect(factors).toEqual([
      { kind: 'base', points: 50 },
      { kind: 'category', category: 'communication', points: 20 },
      { kind: 'choghadiya', points: 15 },
      { kind: 'dashaLord', dashaLord: 'mercury', points: 10 },
      { kind: 'dayLord', points: 5 },
    ]);
  });

  it.each([
    ['a favorable hora', 70, { category: 'planning', horaLord: 'jupiter' }],
    ['an adverse hora', 30, { category: 'planning', horaLord: 'mars' }],
    ['a hora that is neutral to the category', 50, { category: 'planning', horaLord: 'sun' }],
    ['a good choghadiya', 65, { choghadiya: 'labh' }],
    ['a bad choghadiya', 35, { choghadiya: 'rog' }],
    ['the hora of the Dasha lord', 60, { horaLord: 'moon' }],
    ['an enemy of the Dasha lord', 40, { dashaLord: 'mercury', horaLord: 'moon' }],
    ['a friend of the day lord', 55, { dayLord: 'moon', horaLord: 'mercury' }],
    ['the hora of the day lord', 55, { dayLord: 'mars' }],
    ['an inauspicious period', 50, { inauspiciousPeriod: 'rahuKaal' }],
  ])('scores %s as %i', (_, expectedScore, inputs) => {
    expect(computeScore(inputs).score).toBe(expectedScore);
  });

  it('ignores enmity of the hora lord towards the Dasha lord', () => {
    const { score } = computeScore({ dashaLord: 'moon', horaLord: 'mercury', dayLord: 'mars' });

    expect(score).toBe(50);
  });

  it('ignores friendship of the hora lord towards the day lord', () => {
    expect(computeScore({ dayLord: 'moon', horaLord: 'mars' }).score).toBe(50);
  });

  it('uses the Mahadasha lord at the start of the segment', () => {
    const ketuEnd = 7 * 365.25 * 86_400_000;
    const interval = { start: ketuEnd - 1, end: ketuEnd + 3_600_000 };

    const { factors } = computeScore({ ...interval, dashaLord: 'ketu', horaLord: 'sun' });

    expect(factors).toContainEqual({ kind: 'dashaLord', dashaLord: 'ketu', points: -10 });
  });

  it.each([
    [65, 'supportive', { choghadiya: 'labh' }],
    [60, 'neutral', { horaLord: 'moon' }],
    [40, 'neutral', { dashaLord: 'mercury', horaLord: 'moon' }],
    [35, 'care', { choghadiya: 'rog' }],
  ])('rates a score of %i as %s', (score, signal, inputs) => {
    expect(computeScore(inputs)).toMatchObject({ score, signal });
  });
});
