import type { Atom } from 'jotai';

import { listEventsStartingIn, type PlannedEvent } from '../../database/events';
import { type CivilMonth, listMonthDates } from '../../domain/time/civil-date';
import { toLocalDateTime } from '../../domain/time/time-zone';
import { getDateRangeInterval } from '../../domain/timing/date-range';
import { computeMonthDays, type MonthDay } from '../../domain/timing/month-planner';
import { timeZoneAtom } from '../../state/location';
import { natalContextAtom } from '../../state/profile';
import { createQueryAtom } from '../../state/query';

export interface PlannerDay extends MonthDay {
  eventCount: number;
}

interface MonthPlan {
  days: PlannerDay[];
  events: PlannedEvent[];
}

export function createMonthPlanAtom(month: CivilMonth): Atom<MonthPlan> {
  return createQueryAtom('events', (database, get) => {
    const timeZone = get(timeZoneAtom);
    const events = listEventsStartingIn(
      database,
      getDateRangeInterval(listMonthDates(month), timeZone),
    );
    const eventDates = events.map(({ start }) => toLocalDateTime(start, timeZone).date);
    const days = computeMonthDays(month, timeZone, get(natalContextAtom)).map((day) => ({
      ...day,
      eventCount: eventDates.filter((date) => date === day.date).length,
    }));
    return { days, events };
  });
}
