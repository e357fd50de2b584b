import { roundToMinute } from '../time/instant';
import { computeMoonElongation, listMoonPhases } from './moon-phase';

const NEW_MOON = Date.parse('2024-04-08T18:21Z');
const FULL_MOON = Date.parse('2024-04-23T23:49Z');

describe('computeMoonElongation', () => {
  it('returns 180 degrees at a full Moon', () => {
    expect(computeMoonElongation(FULL_MOON)).toBeCloseTo(180, 1);
  });
});

describe('listMoonPhases', () => {
  it('finds the new and the full Moon of a month to the minute', () => {
    const phases = listMoonPhases({
      start: Date.parse('2024-04-01'),
      end: Date.parse('2024-05-01'),
    });

    expect(phases.map(({ phase, instant }) => [phase, roundToMinute(instant)])).toEqual([
      ['new', NEW_MOON],
      ['full', FULL_MOON],
    ]);
  });

  it('returns nothing between two phases', () => {
    const phases = listMoonPhases({
      start: Date.parse('2024-04-09'),
      end: Date.parse('2024-04-23'),
    });

    expect(phases).toEqual([]);
  });
});
