import { computeMonthDays } from './month-planner';

const NATAL = { mahadashas: [], moonNakshatra: 11, moonSign: null };

describe('computeMonthDays', () => {
  it.each([
    ['America/New_York', '2024-04-08', '2024-04-23'],
    ['Pacific/Auckland', '2024-04-09', '2024-04-24'],
  ])('marks the new and full Moon on their dates in %s', (timeZone, newMoonDate, fullMoonDate) => {
    const days = computeMonthDays('2024-04', timeZone, NATAL);

    expect(days.filter((day) => day.moonPhase !== null)).toMatchObject([
      { date: newMoonDate, moonPhase: 'new' },
      { date: fullMoonDate, moonPhase: 'full' },
    ]);
  });

  // The tara changes from Vipat to Kshema at 2022-01-24T05:45Z.
  it.each([
    ['Asia/Tokyo', 'care'],
    ['Asia/Kolkata', 'supportive'],
  ])('rates a date at noon in %s', (timeZone, expectedSignal) => {
    const days = computeMonthDays('2022-01', timeZone, NATAL);

    expect(days[23]).toMatchObject({ date: '2022-01-24', signal: expectedSignal });
  });

  it('rates no date when both Moon factors are omitted', () => {
    const days = computeMonthDays('2024-02', 'Asia/Kolkata', { ...NATAL, moonNakshatra: null });

    expect(days.map((day) => day.signal)).toEqual(Array(29).fill(null));
  });

  it.each(['1900-01', '2100-12'])('covers %s, at the limit of the supported dates', (month) => {
    expect(computeMonthDays(month, 'Asia/Kolkata', NATAL)).toHaveLength(31);
  });
});
