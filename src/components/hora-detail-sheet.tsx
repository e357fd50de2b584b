import type { ReactElement } from 'react';

import type { ScoredHora } from '../domain/timing/scored-hora';
import { joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import { getHoraName } from '../i18n/names';
import { useTimeFormatter } from '../state/time-formatter';
import { Column, Row } from '../ui/layout';
import { PlanetAvatar } from '../ui/planet-glyph';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { FactorGlossaryLinks } from './factor-sheet';
import { GuidanceNote } from './guidance-note';
import { SegmentFactors } from './segment-factors';
import { SuggestedActions } from './suggested-actions';

interface HoraDetailSheetProps {
  hora: ScoredHora;
  onClose(): void;
}

export function HoraDetailSheet({ hora, onClose }: HoraDetailSheetProps): ReactElement {
  const { formatDate, formatTimeRange } = useTimeFormatter();
  return (
    <Sheet title={getHoraName(hora.lord)} onClose={onClose}>
      <Row gap="md">
        <PlanetAvatar planet={hora.lord} size={48} />
        <Column isFlexible>
          <Text variant="overline" color="textSecondary">
            {joinDetails([formatDate(hora.start, 'weekdayShort'), formatTimeRange(hora)])}
          </Text>
          <Text>{t(`horas.${hora.lord}.summary`)}</Text>
        </Column>
      </Row>
      <SuggestedActions segments={hora.segments} />
      {hora.segments.map((segment) => (
        <SegmentFactors key={segment.start} segment={segment} />
      ))}
      <FactorGlossaryLinks segments={hora.segments} />
      <GuidanceNote />
    </Sheet>
  );
}
