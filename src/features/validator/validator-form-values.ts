import type { FieldErrors } from '../../components/form';
import { type BirthDetails, getBirthInstant } from '../../domain/chart/birth-details';
import type { City } from '../../domain/location';
import type { CivilDate, ClockTime } from '../../domain/time/civil-date';
import type { Instant } from '../../domain/time/instant';
import { resolveLocalDateTime, toLocalDateTime } from '../../domain/time/time-zone';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';

const MAXIMUM_DESCRIPTION_LENGTH = 120;

export interface ValidatorFormValues {
  date: CivilDate | null;
  time: ClockTime;
  city: City;
  /** Applies only to a time that an offset transition repeats. */
  occurrence: 'first' | 'second';
  description: string;
}

export interface PastEvent {
  instant: Instant;
  city: City;
  /** '' when the user gave none. */
  description: string;
}

/** Returns no instant without a date or for a skipped time, and two for a repeated time. */
export function listMatchingInstants({ date, time, city }: ValidatorFormValues): Instant[] {
  return date === null ? [] : resolveLocalDateTime(`${date}T${time}`, city.timeZone);
}

/** Returns null when values name no instant. */
export function toPastEvent(values: ValidatorFormValues): PastEvent | null {
  const instant = listMatchingInstants(values).at(values.occurrence === 'first' ? 0 : -1);
  return instant === undefined
    ? null
    : { instant, city: values.city, description: values.description.trim() };
}

export function validatePastEventForm(
  values: ValidatorFormValues,
  birth: BirthDetails,
  now: Instant,
): FieldErrors<ValidatorFormValues> {
  const isDescriptionTooLong = values.description.trim().length > MAXIMUM_DESCRIPTION_LENGTH;
  return {
    ...validateDateTime(values, birth, now),
    description: isDescriptionTooLong
      ? t('validator.errors.descriptionTooLong', { maximum: MAXIMUM_DESCRIPTION_LENGTH })
      : undefined,
  };
}

function validateDateTime(
  values: ValidatorFormValues,
  birth: BirthDetails,
  now: Instant,
): FieldErrors<ValidatorFormValues> {
  const { date, city } = values;
  // An unknown birth time can be as early as midnight.
  const birthInstant = getBirthInstant({ ...birth, time: birth.time ?? '00:00' });
  const birthDate = toLocalDateTime(birthInstant, city.timeZone).date;
  const instant = toPastEvent(values)?.instant;

  if (date === null) {
    return { date: t('validator.errors.dateMissing') };
  }
  if (date < birthDate) {
    return {
      date: t('validator.errors.dateBeforeBirth', { date: formatCivilDate(birthDate, 'short') }),
    };
  }
  if (date > toLocalDateTime(now, city.timeZone).date) {
    return { date: t('validator.errors.dateInFuture', { city: city.name }) };
  }
  if (instant === undefined) {
    return { time: t('validator.errors.timeSkipped', { city: city.name }) };
  }
  if (instant < birthInstant) {
    return { time: t('validator.errors.timeBeforeBirth') };
  }
  return instant > now ? { time: t('validator.errors.timeInFuture', { city: city.name }) } : {};
}
