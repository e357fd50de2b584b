import { atom } from 'jotai';

import type { JournalEntry } from '../../database/journal-entries';
import type { CivilDate } from '../../domain/time/civil-date';
import { getUtcOffsetSeconds, toLocalDateTime } from '../../domain/time/time-zone';
import {
  formatCivilDate,
  formatRelativeDate,
  formatUtcOffset,
  joinDetails,
} from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { timeZoneAtom, todayAtom } from '../../state/location';
import { timeFormatterAtom } from '../../state/time-formatter';

export type EntryTimestamp = Pick<JournalEntry, 'taggedInstant' | 'timeZone' | 'isPastEvent'>;

/**
 * Formats a timestamp in its own zone, and names the UTC offset if the current zone's differs.
 * Seconds are truncated, because rounding could put a new entry in the future.
 */
interface TimestampFormatter {
  /** Returns 'Today, 6:40 pm' or 'Past event · Thu 1 Jan, 12:00 pm'. */
  formatWithoutYear(timestamp: EntryTimestamp): string;
  /** Returns '14 Jan 2027, 6:40 pm'. */
  formatWithYear(timestamp: EntryTimestamp): string;
}

export function getEntryDate({ taggedInstant, timeZone }: EntryTimestamp): CivilDate {
  return toLocalDateTime(taggedInstant, timeZone).date;
}

export const timestampFormatterAtom = atom((get): TimestampFormatter => {
  const { formatClockTime } = get(timeFormatterAtom);
  const currentTimeZone = get(timeZoneAtom);
  const today = get(todayAtom);

  function formatTimestamp(timestamp: EntryTimestamp, dateText: string): string {
    const { taggedInstant, timeZone, isPastEvent } = timestamp;
    const time = formatClockTime(toLocalDateTime(taggedInstant, timeZone).time);
    const offsetSeconds = getUtcOffsetSeconds(taggedInstant, timeZone);
    const hasOtherOffset = offsetSeconds !== getUtcOffsetSeconds(taggedInstant, currentTimeZone);
    return joinDetails([
      isPastEvent && t('journal.pastEvent'),
      t('journal.dateAndTime', { date: dateText, time }),
      hasOtherOffset && formatUtcOffset(offsetSeconds),
    ]);
  }

  function formatDateWithoutYear(date: CivilDate): string {
    // After westward travel, the date of a recent entry can be later than today.
    return date > today
      ? formatCivilDate(date, 'weekdayShort')
      : formatRelativeDate(date, today, 'weekdayShort');
  }

  return {
    formatWithoutYear: (timestamp) =>
      formatTimestamp(timestamp, formatDateWithoutYear(getEntryDate(timestamp))),
    formatWithYear: (timestamp) =>
      formatTimestamp(timestamp, formatCivilDate(getEntryDate(timestamp), 'short')),
  };
});
