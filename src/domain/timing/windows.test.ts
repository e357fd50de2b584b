import { TROMSO } from '../../../test/support/cities';
import { buildQuery, parseTime } from '../../../test/support/window-query';
import { ALL_HOURS } from './hour-range';
import {
  findNearestBetterWindow,
  findNextSupportiveWindow,
  listSupportiveWindows,
} from './windows';

// The supportive windows for communication in Delhi on Monday 2022-01-24, by hora index:
// 0 at 07:13-08:06, 4 at 10:47-11:13, 9 at 15:14-16:07, 11 at 17:00-17:54, 13 at 19:00-19:34.

function listHoraIndexes(query) {
  return listSupportiveWindows('2022-01-24', query).map((window) => window.horaIndex);
}

describe('listSupportiveWindows', () => {
  it('returns the supportive windows in time order', () => {
    expect(listHoraIndexes(buildQuery())).toEqual([0, 4, 9, 11, 13]);
  });

  it('clips a window in progress to now', () => {
    const now = parseTime('07:30');

    const [window] = listSupportiveWindows('2022-01-24', buildQuery({ now }));

    expect(window.start).toBe(now);
  });

  it('clips a window to the hours', () => {
    const query = buildQuery({ hours: { start: '07:30', end: '07:50' } });

    const windows = listSupportiveWindows('2022-01-24', query);

    expect(windows).toMatchObject([{ start: parseTime('07:30'), end: parseTime('07:50') }]);
  });

  it('omits a window shorter than 20 minutes', () => {
    expect(listHoraIndexes(buildQuery({ hours: { start: '07:30', end: '07:49' } }))).toEqual([]);
  });

  it('counts both sides of midnight towards the 20 minutes', () => {
    // Without a category, the Mars hora from 23:27 to 00:33 scores 65.
    const query = buildQuery({ category: null, hours: { start: '23:45', end: '00:10' } });

    const windows = listSupportiveWindows('2022-01-24', query);

    expect(windows).toMatchObject([
      { start: parseTime('23:45'), end: parseTime('00:10', '2022-01-25') },
    ]);
  });

  it('omits a window whose hours start on the following date', () => {
    const query = buildQuery({ category: null, hours: { start: '00:00', end: '05:00' } });

    expect(listHoraIndexes(query)).toEqual([]);
  });

  it('returns no window once the date has ended', () => {
    const now = parseTime('00:05', '2022-01-25');

    expect(listHoraIndexes(buildQuery({ category: null, hours: ALL_HOURS, now }))).toEqual([]);
  });

  it('omits a supportive segment in an inauspicious period', () => {
    // The Saturn hora scores 70 for restraint and lies in Gulika.
    const query = buildQuery({ category: 'restraint', hours: { start: '14:25', end: '15:10' } });

    expect(listHoraIndexes(query)).toEqual([]);
  });

  it('includes the previous Vedic day before sunrise', () => {
    const query = buildQuery({ hours: ALL_HOURS, now: parseTime('00:00') });

    const [window] = listSupportiveWindows('2022-01-24', query);

    expect(window.date).toBe('2022-01-23');
  });

  it('evaluates the Moon factors at the start of each window', () => {
    // The Moon leaves Hasta at 11:15.
    const windows = listSupportiveWindows('2022-01-24', buildQuery({ moonNakshatra: 11 }));

    expect(windows.map((window) => window.moonFactors.tarabala.tara)).toEqual([3, 3, 4, 4, 4]);
  });
});

describe('findNextSupportiveWindow', () => {
  it('returns the first window after the instant', () => {
    expect(findNextSupportiveWindow(parseTime('12:00'), buildQuery()).horaIndex).toBe(9);
  });

  it('searches from now when the instant is in the past', () => {
    const query = buildQuery({ now: parseTime('16:30') });

    const window = findNextSupportiveWindow(parseTime('12:00', '2021-01-01'), query);

    expect(window).toMatchObject({ date: '2022-01-24', horaIndex: 11 });
  });

  it('continues on the following date', () => {
    expect(findNextSupportiveWindow(parseTime('23:30'), buildQuery()).date).toBe('2022-01-25');
  });

  it('returns null during a polar day', () => {
    const query = buildQuery({ location: TROMSO });

    expect(findNextSupportiveWindow(parseTime('12:00', '2025-06-21'), query)).toBeNull();
  });

  it('does not search beyond the last supported date', () => {
    expect(findNextSupportiveWindow(parseTime('23:00', '2100-12-31'), buildQuery())).toBeNull();
  });
});

describe('findNearestBetterWindow', () => {
  it('returns null when the start is already supportive', () => {
    expect(findNearestBetterWindow(parseTime('15:30'), buildQuery())).toBeNull();
  });

  it('returns an earlier window when it is nearer', () => {
    expect(findNearestBetterWindow(parseTime('12:00'), buildQuery()).horaIndex).toBe(4);
  });

  it('returns a later window when it is nearer', () => {
    expect(findNearestBetterWindow(parseTime('14:00'), buildQuery()).horaIndex).toBe(9);
  });

  it('skips a nearer window that has passed', () => {
    const query = buildQuery({ now: parseTime('11:30') });

    expect(findNearestBetterWindow(parseTime('12:00'), query).horaIndex).toBe(9);
  });

  it('returns a window of the previous date when it is nearer', () => {
    const window = findNearestBetterWindow(parseTime('00:15', '2022-01-25'), buildQuery());

    expect(window).toMatchObject({ date: '2022-01-24', horaIndex: 13 });
  });

  it('offers an alternative to a supportive start in an inauspicious period', () => {
    const query = buildQuery({ category: 'restraint' });

    expect(findNearestBetterWindow(parseTime('14:45'), query).horaIndex).toBe(9);
  });
});
