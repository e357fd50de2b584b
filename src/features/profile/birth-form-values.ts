import type { FieldErrors } from '../../components/form';
import type { Profile } from '../../database/profile';
import { type BirthDetails, resolveBirth } from '../../domain/chart/birth-details';
import type { City } from '../../domain/location';
import { type CivilDate, type ClockTime, MINIMUM_DATE } from '../../domain/time/civil-date';
import type { Instant } from '../../domain/time/instant';
import { toLocalDateTime } from '../../domain/time/time-zone';
import { t } from '../../i18n/i18n';

export interface BirthFormValues {
  name: string;
  date: CivilDate | null;
  time: ClockTime | null;
  isTimeUnknown: boolean;
  city: City | null;
  utcOffsetSeconds: number | null;
}

export function createBirthFormValues(profile: Profile | null): BirthFormValues {
  if (profile === null) {
    return {
      name: '',
      date: null,
      time: null,
      isTimeUnknown: false,
      city: null,
      utcOffsetSeconds: null,
    };
  }
  return { ...profile.birth, name: profile.name ?? '', isTimeUnknown: profile.birth.time === null };
}

/** Returns null while a required field is empty. */
export function toBirthDetails(values: BirthFormValues): BirthDetails | null {
  const { date, time, isTimeUnknown, city, utcOffsetSeconds } = values;
  if (date === null || city === null || (time === null && !isTimeUnknown)) {
    return null;
  }
  return { date, time: isTimeUnknown ? null : time, city, utcOffsetSeconds };
}

export function validateBirthForm(
  values: BirthFormValues,
  now: Instant,
): FieldErrors<BirthFormValues> {
  const birth = toBirthDetails(values);
  if (birth !== null) {
    return validateBirthDetails(birth, now);
  }
  return {
    date: values.date ? undefined : t('profile.errors.dateMissing'),
    time: values.time || values.isTimeUnknown ? undefined : t('profile.errors.timeMissing'),
    city: values.city ? undefined : t('profile.errors.cityMissing'),
  };
}

function validateBirthDetails(birth: BirthDetails, now: Instant): FieldErrors<BirthFormValues> {
  if (birth.date < MINIMUM_DATE || birth.date > toLocalDateTime(now, birth.city.timeZone).date) {
    return { date: t('profile.errors.dateOutOfRange') };
  }
  const resolution = resolveBirth(birth);
  switch (resolution.kind) {
    case 'skipped':
      return { time: t('profile.errors.timeSkipped') };
    case 'repeated':
      return { utcOffsetSeconds: t('profile.errors.timeRepeated') };
    case 'resolved':
      return birth.time !== null && resolution.instant > now
        ? { time: t('profile.errors.timeInFuture') }
        : {};
  }
}
