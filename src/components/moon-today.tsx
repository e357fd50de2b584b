import { useAtomValue } from 'jotai';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';

import { getItem } from '../domain/array';
import type { CivilDate } from '../domain/time/civil-date';
import type { Instant } from '../domain/time/instant';
import type { Almanac } from '../domain/timing/almanac';
import type { Quality } from '../domain/timing/quality';
import type { Signal } from '../domain/timing/score';
import { formatCivilDate, formatOrdinal, joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import { getTaraName } from '../i18n/names';
import { todayAtom } from '../state/location';
import { ListCard } from '../ui/card';
import { Section } from '../ui/section';
import { QUALITY_TONES } from './factor-rows';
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

  function describeFactor(name: string, quality: Quality, end: Instant): string {
    return joinDetails([
      t(`factors.qualities.${quality}`),
      name,
      t('almanac.until', { time: formatTime(end) }),
    ]);
  }

  return (
    <Section title={title}>
      {chandrabala.length > 0 && (
        <ListCard>
          {dayRating && <DayRatingRow signal={dayRating} />}
          {tarabala.map(({ tara, quality, end }) => (
            <MoonFactorRow
              key={tara}
              term="tarabala"
              tone={QUALITY_TONES[quality]}
              summary={getItem(t('almanac.moon.taras', { returnObjects: true }), tara - 1)}
              detail={describeFactor(
                t('almanac.moon.tarabala', { name: getTaraName(tara) }),
                quality,
                end,
              )}
            />
          ))}
          {chandrabala.map(({ house, quality, end }) => (
            <MoonFactorRow
              key={house}
              term="chandrabala"
              tone={QUALITY_TONES[quality]}
              summary={getItem(t('almanac.moon.houses', { returnObjects: true }), house - 1)}
              detail={describeFactor(
                t('almanac.moon.chandrabala', { house: formatOrdinal(house) }),
                quality,
                end,
              )}
            />
          ))}
          {chandrashtama && (
            <MoonFactorRow
              term="chandrashtama"
              tone="care"
              icon={MoonStar}
              summary={t('almanac.moon.chandrashtama')}
              detail={t('almanac.moon.chandrashtamaTimes', {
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
