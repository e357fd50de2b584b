import { TROMSO } from '../../../test/support/cities';
import { buildQuery, parseTime } from '../../../test/support/window-query';
import { findBestWindows } from './analysis';
import { ALL_HOURS } from './hour-range';

// The supportive scores for communication in Delhi on Monday 2022-01-24, by hora index:
// 0 scores 80, 4 scores 70, 9 scores 65, 11 scores 70 and 13 scores 75.

describe('findBestWindows', () => {
  it('orders by score, then by start', () => {
    const { windows } = findBestWindows(1, buildQuery());

    expect(windows.map((window) => window.horaIndex)).toEqual([0, 13, 4]);
  });

  it('ranks a supportive window without a bad Moon factor above a higher score', () => {
    // The tara is bad until 11:15, which includes horas 0 and 4.
    const { windows } = findBestWindows(1, buildQuery({ moonNakshatra: 11 }));

    expect(windows.map((window) => window.horaIndex)).toEqual([13, 11, 9]);
  });

  it('ranks a supportive window with a bad Moon factor above a neutral one', () => {
    const query = buildQuery({ moonNakshatra: 11, hours: { start: '07:00', end: '14:00' } });

    const { windows } = findBestWindows(1, query);

    expect(windows.map((window) => window.horaIndex)).toEqual([0, 4, 6]);
  });

  it('takes only the better half of a hora', () => {
    const { windows } = findBestWindows(1, buildQuery({ hours: { start: '19:00', end: '20:10' } }));

    expect(windows).toMatchObject([{ horaIndex: 13, choghadiya: 'char' }]);
  });

  it.each([7, 30])('takes one window per date in a range of %i days', (rangeDays) => {
    const { windows } = findBestWindows(rangeDays, buildQuery());

    expect(new Set(windows.map((window) => window.date)).size).toBe(3);
  });

  it('adds no later window when the range has three', () => {
    expect(findBestWindows(1, buildQuery()).laterWindows).toEqual([]);
  });

  it.each([
    ['20:30', 1, 2],
    ['23:30', 0, 3],
  ])('at %s completes %i of today with %i later windows', (time, todayCount, laterCount) => {
    const { windows, laterWindows } = findBestWindows(1, buildQuery({ now: parseTime(time) }));

    expect([windows.length, laterWindows.length]).toEqual([todayCount, laterCount]);
  });

  it('ends today at local midnight', () => {
    const query = buildQuery({ category: null, hours: ALL_HOURS, now: parseTime('23:30') });

    const { windows } = findBestWindows(1, query);

    expect(windows).toMatchObject([{ end: parseTime('00:00', '2022-01-25') }]);
  });

  it('lets a window cross midnight in a range of several dates', () => {
    const query = buildQuery({ category: null, hours: { start: '23:45', end: '00:10' } });

    const { windows } = findBestWindows(7, query);

    expect(windows.map(({ start, end }) => (end - start) / 60_000)).toEqual([25, 25, 25]);
  });

  it('reports each reason that removed a segment', () => {
    const { exclusions } = findBestWindows(1, buildQuery());

    expect(exclusions).toEqual(['outsideHours', 'inauspiciousPeriod', 'adverseHora']);
  });

  it('reports no reason for segments that have passed', () => {
    const query = buildQuery({ category: null, hours: ALL_HOURS, now: parseTime('16:00') });

    expect(findBestWindows(1, query).exclusions).toEqual(['careRating']);
  });

  it('returns no window during a polar day', () => {
    const query = buildQuery({ location: TROMSO, now: parseTime('12:00', '2025-06-21') });

    const result = findBestWindows(7, query);

    expect(result).toEqual({ windows: [], laterWindows: [], exclusions: ['polarDate'] });
  });

  it('does not search beyond the last supported date', () => {
    const result = findBestWindows(30, buildQuery({ now: parseTime('06:00', '2100-12-31') }));

    expect(result).toMatchObject({ windows: [{ date: '2100-12-31' }], laterWindows: [] });
  });

  it('finds windows on the first supported date', () => {
    const { windows } = findBestWindows(1, buildQuery({ now: parseTime('01:00', '1900-01-01') }));

    expect(windows).toHaveLength(3);
  });
});
