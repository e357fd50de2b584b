import { buildProfile } from '../../../test/support/builders';
import { computeNatalChart } from './natal-chart';

// The expected values follow from the first case of test/fixtures/positions.json.
const BIRTH = buildProfile().birth;

describe('computeNatalChart', () => {
  it('records the instant and offset of the birth', () => {
    expect(computeNatalChart(BIRTH)).toMatchObject({
      birthInstant: Date.parse('1990-05-14T01:00Z'),
      utcOffsetSeconds: 19_800,
    });
  });

  it('computes the sign of the ascendant', () => {
    expect(computeNatalChart(BIRTH).ascendant?.sign).toBe(2);
  });

  it.each([
    { planet: 'sun', sign: 1, house: 12, nakshatra: 3, pada: 1, dignity: 'exalted' },
    { planet: 'moon', sign: 9, house: 8, nakshatra: 20, pada: 1, dignity: 'neutral' },
    { planet: 'mars', sign: 11, house: 10, nakshatra: 25, pada: 2, dignity: 'neutral' },
    { planet: 'mercury', sign: 1, house: 12, nakshatra: 2, pada: 1, dignity: 'neutral' },
    { planet: 'jupiter', sign: 3, house: 2, nakshatra: 6, pada: 3, dignity: 'enemy' },
    { planet: 'venus', sign: 12, house: 11, nakshatra: 27, pada: 1, dignity: 'exalted' },
    { planet: 'saturn', sign: 10, house: 9, nakshatra: 21, pada: 2, dignity: 'own' },
    { planet: 'rahu', sign: 10, house: 9, nakshatra: 22, pada: 3, dignity: 'friendly' },
    { planet: 'ketu', sign: 4, house: 3, nakshatra: 9, pada: 1, dignity: 'enemy' },
  ] as const)('computes the placement of $planet', (expectedPlacement) => {
    const { placements } = computeNatalChart(BIRTH);

    expect(placements[expectedPlacement.planet]).toMatchObject(expectedPlacement);
  });

  it('marks the retrograde planets', () => {
    const { placements } = computeNatalChart(BIRTH);

    const retrogradePlanets = Object.values(placements)
      .filter(({ isRetrograde }) => isRetrograde)
      .map(({ planet }) => planet);
    expect(retrogradePlanets).toEqual(['mercury', 'saturn', 'rahu', 'ketu']);
  });

  it('omits the ascendant when the birth time is unknown', () => {
    expect(computeNatalChart({ ...BIRTH, time: null }).ascendant).toBeNull();
  });

  it('omits all houses when the birth time is unknown', () => {
    const { placements } = computeNatalChart({ ...BIRTH, time: null });

    expect(Object.values(placements).map(({ house }) => house)).toEqual(Array(9).fill(null));
  });
});
