import { atom } from 'jotai';

import { type Alert, getMorningInstant } from '../../domain/alerts/alert';
import { listChapterAlerts } from '../../domain/alerts/chapter-alerts';
import { hasDailyAlerts, listDailyAlerts } from '../../domain/alerts/daily-alerts';
import { addDays } from '../../domain/time/civil-date';
import { getDateRangeInterval, listSupportedDates } from '../../domain/timing/date-range';
import { timeZoneAtom, todayAtom } from '../location';
import { natalContextAtom, storedProfileAtom } from '../profile';
import { settingsAtom } from '../settings';
import { timingContextAtom } from '../timing';

const DAILY_HORIZON_DAYS = 31;
const CHAPTER_HORIZON_DAYS = 4 * 365;

/** Yesterday: its night horas and its chapter changes are delivered today. */
const firstDateAtom = atom((get) => addDays(get(todayAtom), -1));

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Computes one date per task, so that neither launch nor input waits for the whole horizon. */
const dailyAlertsAtom = atom(async (get): Promise<Alert[]> => {
  const { alerts: settings, activeHours: hours } = get(settingsAtom);
  const context = get(timingContextAtom);
  const firstDate = get(firstDateAtom);
  if (context === null || !hasDailyAlerts(settings)) {
    return [];
  }

  const alerts: Alert[] = [];
  for (const date of listSupportedDates(firstDate, DAILY_HORIZON_DAYS)) {
    await yieldToEventLoop();
    alerts.push(...listDailyAlerts(date, settings, { context, hours }));
  }
  const renewalDate = addDays(firstDate, DAILY_HORIZON_DAYS);
  const deliveryInstant = getMorningInstant(renewalDate, hours, context.location.timeZone);
  return [...alerts, { kind: 'renewal', deliveryInstant }];
});

const chapterAlertsAtom = atom((get): Alert[] => {
  const { alerts: settings, activeHours } = get(settingsAtom);
  if (!settings.chapterChanges) {
    return [];
  }
  const timeZone = get(timeZoneAtom);
  const firstDate = get(firstDateAtom);
  const lastDate = addDays(firstDate, CHAPTER_HORIZON_DAYS);
  const interval = getDateRangeInterval([firstDate, lastDate], timeZone);
  return listChapterAlerts(interval, get(natalContextAtom), activeHours, timeZone);
});

/** The enabled alerts, unordered. Empty while no profile is stored. */
export const alertsAtom = atom(async (get): Promise<Alert[]> =>
  get(storedProfileAtom) === null
    ? []
    : [...get(chapterAlertsAtom), ...(await get(dailyAlertsAtom))],
);
