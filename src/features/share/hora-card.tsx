import type { ReactElement } from 'react';

import { getSegmentHeadline } from '../../components/segment-headline';
import { getSignalTone } from '../../components/signal-badge';
import type { ScoredSegment } from '../../domain/timing/score';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getHoraName } from '../../i18n/names';
import { LIGHT_THEME } from '../../ui/theme';
import { CardCanvas } from './card-canvas';
import { CardSignature } from './card-signature';
import { CardText } from './card-text';
import { ArchWindow, HoraDrawing } from './hora-drawing';
import { describeRating } from './segment-text';

export function HoraCard({ segment }: { segment: ScoredSegment }): ReactElement {
  const { horaLord } = segment;
  const rating = describeRating(segment);
  const name = getHoraName(horaLord);
  const headline = getSegmentHeadline(segment);
  return (
    <CardCanvas
      theme={LIGHT_THEME}
      background={<ArchWindow lord={horaLord} />}
      description={joinDetails([rating, name, headline])}
      drawing={<HoraDrawing lord={horaLord} />}
    >
      <CardText variant="overline" top={290} color={getSignalTone(segment)}>
        {rating}
      </CardText>
      <CardText variant="title" top={306}>
        {name}
      </CardText>
      <CardText variant="quote" top={351}>
        {headline}
      </CardText>
      <CardText variant="label" top={382} color={horaLord}>
        {joinDetails(t(`share.horaKeywords.${horaLord}`, { returnObjects: true }))}
      </CardText>
      <CardSignature />
    </CardCanvas>
  );
}
