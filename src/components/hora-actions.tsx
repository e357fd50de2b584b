import type { ReactElement } from 'react';

import { getItem } from '../domain/array';
import { hasCaution, type ScoredSegment } from '../domain/timing/score';
import type { ScoredHora } from '../domain/timing/scored-hora';
import { t } from '../i18n/i18n';
import { useTimeFormatter } from '../state/time-formatter';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { SuggestedActions } from './suggested-actions';

/** Lists what suits hora. When only one half has a caution, each half has its own list. */
export function HoraActions({ hora: { segments } }: { hora: ScoredHora }): ReactElement {
  const firstSegment = getItem(segments, 0);
  const lastSegment = getItem(segments, segments.length - 1);
  if (hasCaution(firstSegment) === hasCaution(lastSegment)) {
    return <SuggestedActions segment={firstSegment} />;
  }
  return (
    <Column gap="md">
      <HalfActions half="firstHalf" segment={firstSegment} />
      <HalfActions half="secondHalf" segment={lastSegment} />
    </Column>
  );
}

interface HalfActionsProps {
  half: 'firstHalf' | 'secondHalf';
  segment: ScoredSegment;
}

function HalfActions({ half, segment }: HalfActionsProps): ReactElement {
  const { formatTime } = useTimeFormatter();
  const { start, end, inauspiciousPeriod, signal } = segment;
  const title = t(`day.detail.${half}`, {
    rating: inauspiciousPeriod
      ? t(`astrology.inauspiciousPeriods.${inauspiciousPeriod}`)
      : t(`astrology.signals.${signal}`),
    time: formatTime(half === 'firstHalf' ? end : start),
  });
  return (
    <Column role="group" aria-label={title} gap="xs">
      <Text variant="labelStrong" color={inauspiciousPeriod ? 'care' : signal}>
        {title}
      </Text>
      <SuggestedActions segment={segment} />
    </Column>
  );
}
