import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { computeMoonFactors } from '../domain/timing/moon-factors';
import type { ScoredSegment } from '../domain/timing/score';
import { natalContextAtom } from '../state/profile';
import { useTimeFormatter } from '../state/time-formatter';
import { Card } from '../ui/card';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { FactorList } from './factor-list';
import { InauspiciousBanner } from './inauspicious-banner';
import { SignalBadge } from './signal-badge';

/** A card with a segment's times, rating and factors. */
export function SegmentFactors({ segment }: { segment: ScoredSegment }): ReactElement {
  const { formatTimeRange } = useTimeFormatter();
  const natal = useAtomValue(natalContextAtom);
  return (
    <Card>
      <Row isJustified isWrapping gap="sm">
        <Text variant="labelStrong">{formatTimeRange(segment)}</Text>
        <SignalBadge segment={segment} />
      </Row>
      {segment.inauspiciousPeriod && <InauspiciousBanner period={segment.inauspiciousPeriod} />}
      <FactorList segment={segment} moonFactors={computeMoonFactors(segment.start, natal)} />
    </Card>
  );
}
