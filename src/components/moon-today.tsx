import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { getItem } from '../domain/array';
import type { CivilDate } from '../domain/time/civil-date';
import type { Instant } from '../domain/time/instant';
import type { Almanac } from '../domain/timing/almanac';
import type { Quality } from '../domain/timing/quality';
import type { Signal } from '../domain/timing/score';
import { formatCivilDate } from '../i18n/format';
import { t } from '../i18n/i18n';
import { todayAtom } from '../state/location';
import { ListCard } from '../ui/card';
import { Section } from '../ui/section';
import { getChandrabalaLabel, getTarabalaLabel, QUALITY_TONES } from './factor-rows';
import { DayRatingRow, MoonFactorRow } from './moon-today-rows';
import { OmittedMoonFactorsBanner } from './omitted-moon-factors-banner';
import { useAlmanacTime } from './use-almanac-time';

interface MoonTodayProps {
  date: CivilDate;
  almanac: Almanac;
  dayRating?: Signal | null;
}

/** A sentence for each tarabala and chandrabala of almanac, and the times of its Chandrashtama. */
export function MoonToday({ date, almanac, dayRating }: MoonTodayProps): ReactElement {
  const { tarabala, chandrabala, chandrashtama } = almanac;
  const formatTime = useAlmanacTime(date);
  const title =
    date === useAtomValue(todayAtom)
      ? t('almanac.moon.titleToday')
      : t('almanac.moon.titleOnDate', { date: formatCivilDate(date, 'dayAndMonth') });

  /** The first of entries is in force until its end. A later one starts at its predecessor's end. */
  function describePeriod(entries: { quality: Quality; end: Instant }[], index: number): string {
    const quality = t(`factors.qualities.${getItem(entries, index).quality}`);
    return index === 0
      ? t('almanac.moon.qualityUntil', { quality, time: formatTime(getItem(entries, 0).end) })
      : t('almanac.moon.qualityFrom', {
          quality,
          time: formatTime(getItem(entries, index - 1).end),
        });
  }

  return (
    <Section title={title}>
      {chandrabala.length > 0 && (
        <ListCard>
          {dayRating && <DayRatingRow signal={dayRating} />}
          {tarabala.map(({ tara, quality }, index) => (
            <MoonFactorRow
              key={tara}
              term="tarabala"
              tone={QUALITY_TONES[quality]}
              title={describePeriod(tarabala, index)}
              summary={getItem(t('almanac.moon.taras', { returnObjects: true }), tara - 1)}
              factorLabel={getTarabalaLabel(tara)}
            />
          ))}
          {chandrabala.map(({ house, quality }, index) => (
            <MoonFactorRow
              key={house}
              term="chandrabala"
              tone={QUALITY_TONES[quality]}
              title={describePeriod(chandrabala, index)}
              summary={getItem(t('almanac.moon.houses', { returnObjects: true }), house - 1)}
              factorLabel={getChandrabalaLabel(house)}
            />
          ))}
          {chandrashtama && (
            <MoonFactorRow
              term="chandrashtama"
              tone="care"
              title={t('almanac.moon.chandrashtama')}
              summary={t('almanac.moon.chandrashtamaTimes', {
                start: formatTime(chandrashtama.start),
                end: formatTime(chandrashtama.end),
              })}
            />
          )}
        </ListCard>
      )}
      <OmittedMoonFactorsBanner />
    </Section>
  );
}
