import { atom, useAtomValue } from 'jotai';

import { createTimeFormatter, type TimeFormatter } from '../i18n/time-formatter';
import { timeZoneAtom } from './location';
import { uses24HourClockAtom } from './settings';

export const timeFormatterAtom = atom((get) =>
  createTimeFormatter(get(timeZoneAtom), get(uses24HourClockAtom)),
);

/** Returns the formatter for the current location's zone and the user's clock format. */
export function useTimeFormatter(): TimeFormatter {
  return useAtomValue(timeFormatterAtom);
}
