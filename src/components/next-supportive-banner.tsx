import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { ceilToMinute, type Instant, type Interval } from '../domain/time/instant';
import type { Category } from '../domain/timing/category';
import { findNextSupportiveWindow } from '../domain/timing/windows';
import { joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import { getHoraName } from '../i18n/names';
import { currentMinuteAtom } from '../state/clock';
import { todayAtom } from '../state/location';
import { settingsAtom } from '../state/settings';
import { useTimeFormatter } from '../state/time-formatter';
import { timingContextAtom } from '../state/timing';
import { Banner } from '../ui/banner';
import { SIGNAL_ICONS } from './signal-badge';

interface NextSupportiveBannerProps {
  after: Instant;
  category: Category | null;
  onPlan(window: Interval): void;
}

/** Offers the first supportive window that follows both after and the current time. */
export function NextSupportiveBanner({
  after,
  category,
  onPlan,
}: NextSupportiveBannerProps): ReactElement {
  const { formatRelativeTime } = useTimeFormatter();
  const context = useAtomValue(timingContextAtom);
  const hours = useAtomValue(settingsAtom).activeHours;
  const now = useAtomValue(currentMinuteAtom);
  const today = useAtomValue(todayAtom);
  const window = context && findNextSupportiveWindow(after, { context, category, hours, now });

  if (!window) {
    return <Banner message={t('day.detail.noSupportive')} />;
  }
  return (
    <Banner
      tone="supportive"
      icon={SIGNAL_ICONS.supportive}
      title={t('day.detail.nextSupportive')}
      message={joinDetails([
        formatRelativeTime(ceilToMinute(window.start), today),
        getHoraName(window.horaLord),
      ])}
      action={{ label: t('day.detail.planNext'), onPress: () => onPlan(window) }}
    />
  );
}
