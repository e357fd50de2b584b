import type { ReactElement } from 'react';

import { type ScoredSegment, SIGNAL_THRESHOLDS } from '../domain/timing/score';
import { t } from '../i18n/i18n';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { GlossaryLinks } from './glossary-term';
import { SegmentFactors } from './segment-factors';

interface FactorSheetProps {
  segment: ScoredSegment;
  onClose(): void;
}

export function FactorSheet({ segment, onClose }: FactorSheetProps): ReactElement {
  return (
    <Sheet title={t('factors.sheetTitle')} onClose={onClose}>
      <Text color="textSecondary">{t(`horas.${segment.horaLord}.summary`)}</Text>
      <SegmentFactors segment={segment} />
      <Text variant="caption" color="textSecondary">
        {t('factors.scale', SIGNAL_THRESHOLDS)}
      </Text>
      <FactorGlossaryLinks segments={[segment]} />
    </Sheet>
  );
}

/** Links to the terms that the factor lists of segments use. */
export function FactorGlossaryLinks({ segments }: { segments: ScoredSegment[] }): ReactElement {
  const periods = new Set(segments.flatMap((segment) => segment.inauspiciousPeriod ?? []));
  return <GlossaryLinks terms={[...periods, 'hora', 'choghadiya', 'tarabala', 'chandrabala']} />;
}
