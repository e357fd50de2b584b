import { atom, useAtomValue } from 'jotai';

import { timeZoneAtom } from './location';
import { uses24HourClockAtom } from './settings';
import { createTimeFormatter, type TimeFormatter } from '../i18n/time-formatter';

export const timeFormatterAtom = atom((get) =>
  createTimeFormatter(get(timeZoneAtom), get(uses24HourClockAtom)),
);

/** Returns the formatter for the current location's zone and the user's clock format. */
export function useTimeFormatter(): TimeFormatter {
  return useAtomValue(timeFormatterAtom);
}
