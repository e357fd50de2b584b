import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { GlossaryLinks } from '../../components/glossary-term';
import { GuidanceNote } from '../../components/guidance-note';
import { MoonToday } from '../../components/moon-today';
import type { City } from '../../domain/location';
import type { CivilDate } from '../../domain/time/civil-date';
import { getDateInterval } from '../../domain/time/time-zone';
import { computeAlmanac, rateDate } from '../../domain/timing/almanac';
import type { VedicDay } from '../../domain/timing/vedic-day';
import { t } from '../../i18n/i18n';
import { natalContextAtom } from '../../state/profile';
import { Deferred } from '../../ui/deferred';
import { SCREEN_CONTENT_STYLE } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { MoonPanel } from './moon-panel';
import { PanchangaTable } from './panchanga-table';
import { SpecialPeriods } from './special-periods';

interface AlmanacViewProps {
  date: CivilDate;
  /** Null on a polar date, whose almanac runs from midnight to midnight. */
  day: VedicDay | null;
  city: City;
}

export const AlmanacView = memo(function AlmanacView({
  date,
  day,
  city,
}: AlmanacViewProps): ReactElement {
  const natal = useAtomValue(natalContextAtom);
  const interval = day
    ? { start: day.sunrise, end: day.nextSunrise }
    : getDateInterval(date, city.timeZone);
  const almanac = computeAlmanac(interval, natal);

  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <MoonPanel date={date} day={day} almanac={almanac} latitude={city.latitude} />
      <Section title={t('almanac.title')}>
        <PanchangaTable date={date} almanac={almanac} />
        <Text variant="caption" color="textSecondary">
          {t(day ? 'day.listedFromSunrise' : 'day.listedFromMidnight', { city: city.name })}
        </Text>
      </Section>
      <Deferred>
        <MoonToday date={date} almanac={almanac} dayRating={rateDate(date, city.timeZone, natal)} />
        {day && (
          <Section title={t('day.specialPeriods')}>
            <SpecialPeriods day={day} />
          </Section>
        )}
        <GlossaryLinks terms={['panchanga', 'paksha', 'tarabala', 'chandrabala']} />
        <GuidanceNote />
      </Deferred>
    </ScrollView>
  );
});
