import type { FieldErrors } from '../../components/form';
import type { PlannedEvent } from '../../database/events';
import {
  MAXIMUM_DURATION_MINUTES,
  MAXIMUM_TITLE_LENGTH,
  MINIMUM_DURATION_MINUTES,
} from '../../database/limits';
import { ceilToMinute, type Instant, MS_PER_MINUTE } from '../../domain/time/instant';
import { getReminderInstant } from '../../domain/timing/event-times';
import { t } from '../../i18n/i18n';
import type { EventPrefill } from '../../routes';

/** start is an instant, not a date and time, so that it survives an edit of another field. */
export interface EventFormValues extends Pick<
  PlannedEvent,
  'title' | 'category' | 'start' | 'reminderLeadMinutes'
> {
  durationText: string;
}

const HALF_HOUR_MS = 30 * MS_PER_MINUTE;
/** A new event takes the first of these whose reminder is still in the future. */
const DEFAULT_LEAD_MINUTES = [15, 5];

/** Without prefill, the event starts on the first half hour that is at least 30 minutes away. */
export function createNewEventValues(
  prefill: EventPrefill | undefined,
  now: Instant,
): EventFormValues {
  const start = prefill
    ? ceilToMinute(Math.max(prefill.window.start, now))
    : (Math.ceil(now / HALF_HOUR_MS) + 1) * HALF_HOUR_MS;
  return {
    title: prefill?.title ?? '',
    category: prefill?.category ?? 'planning',
    start,
    durationText: '30',
    reminderLeadMinutes:
      DEFAULT_LEAD_MINUTES.find((leadMinutes) => getReminderInstant(start, leadMinutes) > now) ??
      null,
  };
}

export function toEventFormValues(event: PlannedEvent): EventFormValues {
  const { title, category, start, durationMinutes, reminderLeadMinutes } = event;
  return { title, category, start, durationText: String(durationMinutes), reminderLeadMinutes };
}

export function normalizeTitle(title: string): string {
  return title.trim().replace(/\s+/g, ' ');
}

/** Returns null unless text is a whole number of minutes within the limits. */
export function parseDurationMinutes(text: string): number | null {
  const minutes = Number(text);
  const isInRange = MINIMUM_DURATION_MINUTES <= minutes && minutes <= MAXIMUM_DURATION_MINUTES;
  return /^\d+$/.test(text.trim()) && isInRange ? minutes : null;
}

function validateTitle({ length }: string): string | undefined {
  if (length > MAXIMUM_TITLE_LENGTH) {
    return t('plan.form.errors.titleTooLong', { maximum: MAXIMUM_TITLE_LENGTH, length });
  }
  return length === 0 ? t('plan.form.errors.titleMissing') : undefined;
}

export function validateEventForm(values: EventFormValues): FieldErrors<EventFormValues> {
  const limits = { minimum: MINIMUM_DURATION_MINUTES, maximum: MAXIMUM_DURATION_MINUTES };
  const isDurationValid = parseDurationMinutes(values.durationText) !== null;
  return {
    title: validateTitle(normalizeTitle(values.title)),
    durationText: isDurationValid ? undefined : t('plan.form.errors.duration', limits),
  };
}
