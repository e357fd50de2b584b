import { getPhaseSign, listCycleIntervals } from './sade-sati-intervals';

describe('getPhaseSign', () => {
  it('returns Pisces for the rising phase of an Aries Moon', () => {
    expect(getPhaseSign('rising', 1)).toBe(12);
  });

  it('returns Aries for the setting phase of a Pisces Moon', () => {
    expect(getPhaseSign('setting', 12)).toBe(1);
  });
});

describe('listCycleIntervals', () => {
  it('inserts a gap only between transits that are not contiguous', () => {
    const intervals = listCycleIntervals({
      start: 0,
      end: 40,
      transits: [
        { phase: 'rising', start: 0, end: 10 },
        { phase: 'rising', start: 20, end: 30 },
        { phase: 'peak', start: 30, end: 40 },
      ],
    });

    expect(intervals).toEqual([
      { phase: 'rising', start: 0, end: 10 },
      { phase: null, start: 10, end: 20 },
      { phase: 'rising', start: 20, end: 30 },
      { phase: 'peak', start: 30, end: 40 },
    ]);
  });
});
