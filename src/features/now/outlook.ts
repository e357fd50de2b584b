import { atom } from 'jotai';

import { containsInstant, type Instant } from '../../domain/time/instant';
import { isRecommendable } from '../../domain/timing/score';
import { findNextSupportiveWindow } from '../../domain/timing/windows';
import { t } from '../../i18n/i18n';
import { todayAtom } from '../../state/location';
import { settingsAtom } from '../../state/settings';
import { timeFormatterAtom } from '../../state/time-formatter';
import { currentTimingAtom, timingContextAtom } from '../../state/timing';
import { upcomingSegmentsAtom } from './upcoming-segments';

/** The sentence under the headline: when the current signal ends, and the next supportive time. */
export const outlookAtom = atom((get): string | null => {
  const timing = get(currentTimingAtom);
  const context = get(timingContextAtom);
  if (!timing || !context) {
    return null;
  }
  const { day, segment } = timing;
  const query = { context, category: null, hours: get(settingsAtom).activeHours, now: segment.end };

  function formatTime(instant: Instant): string {
    return get(timeFormatterAtom).formatRelativeTime(instant, get(todayAtom));
  }

  function describeNextWindow(after: Instant): string {
    const nextWindow = findNextSupportiveWindow(after, query);
    if (nextWindow === null) {
      return t('now.outlook.noSupportive');
    }
    const skipsSupportiveSegment = get(upcomingSegmentsAtom).some(
      (upcomingSegment) =>
        isRecommendable(upcomingSegment) &&
        upcomingSegment.start >= after &&
        upcomingSegment.end <= nextWindow.start,
    );
    return t(
      skipsSupportiveSegment
        ? 'now.outlook.nextSupportiveInActiveHours'
        : 'now.outlook.nextSupportive',
      { time: formatTime(nextWindow.start) },
    );
  }

  const period = day.inauspiciousPeriods.find((interval) =>
    containsInstant(interval, segment.start),
  );
  if (period) {
    return `${t('now.outlook.periodEnds', { time: formatTime(period.end) })} ${describeNextWindow(period.end)}`;
  }

  const firstExcludedSegment = get(upcomingSegmentsAtom).find(
    (upcomingSegment) => !isRecommendable(upcomingSegment),
  );
  if (segment.signal !== 'supportive' || !firstExcludedSegment) {
    return describeNextWindow(segment.end);
  }

  const { start, inauspiciousPeriod } = firstExcludedSegment;
  const time = formatTime(start);
  const deadline = inauspiciousPeriod
    ? t('now.outlook.beginBefore', {
        period: t(`astrology.inauspiciousPeriods.${inauspiciousPeriod}`),
        time,
      })
    : t('now.outlook.supportiveUntil', { time });
  return `${deadline}\n${describeNextWindow(start)}`;
});
