import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { computeMoonFactors } from '../domain/timing/moon-factors';
import type { ScoredSegment } from '../domain/timing/score';
import { t } from '../i18n/i18n';
import { natalContextAtom } from '../state/profile';
import { useTimeFormatter } from '../state/time-formatter';
import { Banner } from '../ui/banner';
import { Card } from '../ui/card';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { FactorList } from './factor-list';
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
      {segment.inauspiciousPeriod && (
        <Banner
          tone="care"
          icon={CircleAlert}
          message={t('factors.inauspiciousMessage', {
            period: t(`astrology.inauspiciousPeriods.${segment.inauspiciousPeriod}`),
          })}
        />
      )}
      <FactorList segment={segment} moonFactors={computeMoonFactors(segment.start, natal)} />
    </Card>
  );
}
