import { type Instant, type Interval, MS_PER_MINUTE } from '../time/instant';

export function getEventInterval(event: { start: Instant; durationMinutes: number }): Interval {
  return { start: event.start, end: event.start + event.durationMinutes * MS_PER_MINUTE };
}

export function getReminderInstant(start: Instant, leadMinutes: number): Instant {
  return start - leadMinutes * MS_PER_MINUTE;
}

export function getReminderStatus(
  { start, reminderLeadMinutes }: { start: Instant; reminderLeadMinutes: number | null },
  now: Instant,
): 'none' | 'pending' | 'passed' {
  if (reminderLeadMinutes === null) {
    return 'none';
  }
  return getReminderInstant(start, reminderLeadMinutes) > now ? 'pending' : 'passed';
}
