import {
  addDays,
  addMonths,
  clampToSupportedDates,
  countDaysBetween,
  decodeFromUtc,
  encodeAsUtc,
  getMonth,
  getWeekday,
  isCivilDate,
  isClockTime,
  isSupportedDate,
  listMonthDates,
  listWeekDates,
} from './civil-date';

describe('isCivilDate', () => {
  it.each(['1900-01-01', '2000-02-29', '2100-12-31'])('accepts %s', (text) => {
    expect(isCivilDate(text)).toBe(true);
  });

  it.each(['1900-02-29', '2027-04-31', '2027-13-01', '2027-1-1', '2027-01', '14/05/1990', ''])(
    'rejects "%s"',
    (text) => {
      expect(isCivilDate(text)).toBe(false);
    },
  );
});

describe('isClockTime', () => {
  it.each(['00:00', '19:05', '23:59'])('accepts %s', (text) => {
    expect(isClockTime(text)).toBe(true);
  });

  it.each(['24:00', '12:60', '6:30', '06:30:00', ''])('rejects "%s"', (text) => {
    expect(isClockTime(text)).toBe(false);
  });
});

describe('isSupportedDate', () => {
  it.each(['1900-01-01', '2100-12-31'])('accepts %s', (date) => {
    expect(isSupportedDate(date)).toBe(true);
  });

  it.each(['1899-12-31', '2101-01-01'])('rejects %s', (date) => {
    expect(isSupportedDate(date)).toBe(false);
  });
});

describe('clampToSupportedDates', () => {
  it.each([
    ['1899-12-31', '1900-01-01'],
    ['2027-01-09', '2027-01-09'],
    ['2101-01-01', '2100-12-31'],
  ])('maps %s to %s', (date, expectedDate) => {
    expect(clampToSupportedDates(date)).toBe(expectedDate);
  });
});

describe('UTC encoding', () => {
  it('preserves a date before 1970', () => {
    expect(decodeFromUtc(encodeAsUtc('1969-07-15'))).toEqual({ date: '1969-07-15', time: '00:00' });
  });
});

describe('day arithmetic', () => {
  const cases = [
    { fromDate: '2024-02-28', dayCount: 1, toDate: '2024-02-29' },
    { fromDate: '2100-02-28', dayCount: 1, toDate: '2100-03-01' },
    { fromDate: '1970-01-01', dayCount: -365, toDate: '1969-01-01' },
  ];

  it.each(cases)('adds $dayCount days to $fromDate', ({ fromDate, dayCount, toDate }) => {
    expect(addDays(fromDate, dayCount)).toBe(toDate);
  });

  it.each(cases)('counts the days from $fromDate to $toDate', ({ fromDate, dayCount, toDate }) => {
    expect(countDaysBetween(fromDate, toDate)).toBe(dayCount);
  });
});

describe('weeks', () => {
  it('numbers Saturday as weekday 6', () => {
    expect(getWeekday('2025-06-21')).toBe(6);
  });

  it.each(['2026-12-28', '2027-01-03'])('lists the week of %s from Monday', (date) => {
    expect(listWeekDates(date)).toEqual([
      '2026-12-28',
      '2026-12-29',
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });
});

describe('months', () => {
  it('extracts the month of a date', () => {
    expect(getMonth('2027-01-09')).toBe('2027-01');
  });

  it.each([
    [1, '2026-12', '2027-01'],
    [-13, '2027-01', '2025-12'],
  ])('adds %d months to %s', (monthCount, month, expectedMonth) => {
    expect(addMonths(month, monthCount)).toBe(expectedMonth);
  });

  it.each([
    [29, '2024-02'],
    [28, '1900-02'],
    [31, '2100-12'],
  ])('lists the %d dates of %s', (dayCount, month) => {
    const dates = listMonthDates(month);

    expect(dates).toHaveLength(dayCount);
    expect(dates.at(-1)).toBe(`${month}-${dayCount}`);
  });
});
