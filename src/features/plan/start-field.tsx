import { useAtomValue } from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { DateField } from '../../components/date-field';
import { TimeField } from '../../components/time-field';
import type { City } from '../../domain/location';
import type { Instant } from '../../domain/time/instant';
import { getUtcOffsetSeconds, toInstant, toLocalDateTime } from '../../domain/time/time-zone';
import type { Category } from '../../domain/timing/category';
import { t } from '../../i18n/i18n';
import { currentMinuteAtom } from '../../state/clock';
import { timeZoneAtom } from '../../state/location';
import { Banner } from '../../ui/banner';
import { FieldRow } from '../../ui/field-row';
import { StartRating } from './start-rating';
import { StartSuggestions } from './start-suggestions';
import { useWindowQuery } from './use-window-query';

interface StartFieldProps {
  city: City;
  category: Category;
  value: Instant;
  onChange(start: Instant): void;
}

/** Edits an instant as a date and time in city, with its rating and supportive alternatives. */
export function StartField({ city, category, value, onChange }: StartFieldProps): ReactElement {
  const query = useWindowQuery(city, category);
  const isPast = value < useAtomValue(currentMinuteAtom);
  const userOffsetSeconds = getUtcOffsetSeconds(value, useAtomValue(timeZoneAtom));
  const { date, time } = toLocalDateTime(value, city.timeZone);

  return (
    <>
      {userOffsetSeconds !== getUtcOffsetSeconds(value, city.timeZone) && (
        <Banner icon={MapPin} message={t('plan.form.otherTimeZone', { city: city.name })} />
      )}
      <FieldRow>
        <DateField
          label={t('plan.form.date')}
          value={date}
          defaultDate={date}
          onChange={(newDate) => onChange(toInstant(newDate, time, city.timeZone))}
        />
        <TimeField
          label={t('plan.form.time')}
          hint={isPast ? t('plan.form.pastStart') : undefined}
          value={time}
          onChange={(newTime) => onChange(toInstant(date, newTime, city.timeZone))}
        />
      </FieldRow>
      <StartRating city={city} start={value} query={query} onSelect={onChange} />
      <StartSuggestions city={city} start={value} query={query} onSelect={onChange} />
    </>
  );
}
