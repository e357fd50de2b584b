import { type ReactElement, useMemo } from 'react';

import { ceilToMinute, containsInstant } from '../../domain/time/instant';
import { getDateInterval, toLocalDateTime } from '../../domain/time/time-zone';
import { computeVedicDay } from '../../domain/timing/vedic-day';
import { findNextSupportiveWindow, listSupportiveWindows } from '../../domain/timing/windows';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Banner } from '../../ui/banner';
import { Field } from '../../ui/field';
import { ScrollRow } from '../../ui/scroll-row';
import type { StartGuidanceProps } from './start-rating';
import { SuggestionTile } from './suggestion-tile';
import { useCityTimeFormatter } from './use-city-time-formatter';

/** The supportive windows on the date of start or, without any, the next one after it. */
export function StartSuggestions({
  city,
  start,
  query,
  onSelect,
}: StartGuidanceProps): ReactElement | null {
  const { formatTime, formatTimeFrom } = useCityTimeFormatter(city);
  const { date } = toLocalDateTime(start, city.timeZone);
  const label = t('plan.suggestions.title', { date: formatCivilDate(date, 'weekdayShort') });
  const windows = useMemo(() => listSupportiveWindows(date, query), [date, query]);
  const nextStart = useMemo(() => {
    const dateEnd = getDateInterval(date, city.timeZone).end;
    const nextWindow = windows.length === 0 ? findNextSupportiveWindow(dateEnd, query) : null;
    return nextWindow && ceilToMinute(nextWindow.start);
  }, [city, date, query, windows]);

  if (windows.length === 0) {
    // StartRating explains a polar date.
    if (nextStart === null && computeVedicDay(date, city) === null) {
      return null;
    }
    return (
      <Field label={label}>
        {nextStart === null ? (
          <Banner message={t('plan.suggestions.noneAhead')} />
        ) : (
          <Banner
            message={t('plan.suggestions.none')}
            action={{
              label: t('plan.suggestions.next', { time: formatTimeFrom(nextStart, start) }),
              onPress: () => onSelect(nextStart),
            }}
          />
        )}
      </Field>
    );
  }
  return (
    <Field label={label}>
      <ScrollRow role="radiogroup" aria-label={label}>
        {windows.map((window) => (
          <SuggestionTile
            key={window.end}
            window={window}
            startText={formatTime(ceilToMinute(window.start))}
            endText={formatTime(window.end)}
            isSelected={containsInstant(window, start)}
            onPress={() => onSelect(ceilToMinute(window.start))}
          />
        ))}
      </ScrollRow>
    </Field>
  );
}
