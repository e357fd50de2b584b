import { getItem } from '../array';
import type { HoraLord } from '../astronomy/planet';
import type { CivilDate } from '../time/civil-date';
import {
  ceilToMinute,
  containsInstant,
  type Instant,
  MS_PER_MINUTE,
  roundToMinute,
} from '../time/instant';
import { toLocalDateTime } from '../time/time-zone';
import { findBestWindows } from '../timing/analysis';
import { type HourRange, listHourIntervals } from '../timing/hour-range';
import { scoreHoras } from '../timing/scored-hora';
import type { TimingContext } from '../timing/timing-context';
import { computeVedicDay, type VedicDay } from '../timing/vedic-day';
import { findNextSupportiveWindow } from '../timing/windows';
import { type Alert, getMorningInstant } from './alert';

interface DailyAlertSettings {
  horaLords: HoraLord[];
  rahuKaal: boolean;
  morningSummary: boolean;
}

interface AlertQuery {
  context: TimingContext;
  /** The user's active hours. */
  hours: HourRange;
}

export const RAHU_KAAL_LEAD_MINUTES = 10;

export function hasDailyAlerts(settings: DailyAlertSettings): boolean {
  return settings.horaLords.length > 0 || settings.rahuKaal || settings.morningSummary;
}

/** Returns the enabled alerts of the Vedic day of date. A polar date has none. */
export function listDailyAlerts(
  date: CivilDate,
  settings: DailyAlertSettings,
  query: AlertQuery,
): Alert[] {
  const day = computeVedicDay(date, query.context.location);
  if (day === null) {
    return [];
  }
  return [
    ...(settings.morningSummary ? [createMorningSummary(day, query)] : []),
    ...(settings.rahuKaal ? listRahuKaalAlerts(day, query) : []),
    ...listHoraAlerts(day, settings.horaLords, query),
  ];
}

function createMorningSummary({ date, dayLord }: VedicDay, query: AlertQuery): Alert {
  const deliveryInstant = getMorningInstant(date, query.hours, query.context.location.timeZone);
  const { windows } = findBestWindows(1, { ...query, category: null, now: deliveryInstant });
  return { kind: 'morningSummary', deliveryInstant, dayLord, bestWindow: windows[0] ?? null };
}

function listRahuKaalAlerts(day: VedicDay, query: AlertQuery): Alert[] {
  return day.inauspiciousPeriods
    .filter(({ name }) => name === 'rahuKaal')
    .map((period) => ({
      kind: 'rahuKaal',
      deliveryInstant: roundToMinute(period.start) - RAHU_KAAL_LEAD_MINUTES * MS_PER_MINUTE,
      date: day.date,
      period,
      nextWindow: findNextSupportiveWindow(period.end, {
        ...query,
        category: null,
        now: period.end,
      }),
    }));
}

function listHoraAlerts(day: VedicDay, lords: HoraLord[], query: AlertQuery): Alert[] {
  return scoreHoras(day, query.context.natal, null)
    .filter((hora) => lords.includes(hora.lord) && isWithinHours(ceilToMinute(hora.start), query))
    .map((hora) => ({
      kind: 'hora',
      // Rounded up, so that the hora has begun when the alert is opened.
      deliveryInstant: ceilToMinute(hora.start),
      hora,
      segment: getItem(hora.segments, 0),
    }));
}

function isWithinHours(instant: Instant, { context, hours }: AlertQuery): boolean {
  const { timeZone } = context.location;
  return listHourIntervals(toLocalDateTime(instant, timeZone).date, hours, timeZone).some(
    (interval) => containsInstant(interval, instant),
  );
}
