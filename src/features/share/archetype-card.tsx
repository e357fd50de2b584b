import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { createRange } from '../../domain/array';
import type { Planet } from '../../domain/astronomy/planet';
import type { ScoredSegment } from '../../domain/timing/score';
import { joinDetails } from '../../i18n/format';
import { getHoraName } from '../../i18n/names';
import { GradientPanel } from '../../ui/gradient-panel';
import { OrbGroup } from '../../ui/planet-orb';
import { GRADIENT_THEME } from '../../ui/theme';
import { CardCanvas } from './card-canvas';
import { CardSignature } from './card-signature';
import { CARD_HEIGHT, CARD_WIDTH } from './card-size';
import { CardText } from './card-text';
import { describeRating, getArchetype } from './segment-text';

const BORDER_INSET = 12;
const MANDALA_CENTER = { x: CARD_WIDTH / 2, y: 146 };
const PETAL_COUNT = 16;
const PETAL_ANGLES = createRange(PETAL_COUNT).map((index) => (360 * index) / PETAL_COUNT);
/** A lotus petal that points up from a circle of radius 62 around the origin. */
const PETAL_PATH = 'M-12.1 -60.8C-17 -77 -5 -82 0 -93C5 -82 17 -77 12.1 -60.8';

export function ArchetypeCard({ segment }: { segment: ScoredSegment }): ReactElement {
  const { horaLord, inauspiciousPeriod } = segment;
  const rating = describeRating(segment, getHoraName(horaLord));
  const { name, sentence } = getArchetype(segment);
  return (
    <CardCanvas
      background={<GradientPanel planet={horaLord} style={StyleSheet.absoluteFill} />}
      description={joinDetails([rating, name, sentence])}
      drawing={<ArchetypeDrawing planet={horaLord} />}
    >
      <CardText
        variant="overline"
        top={276}
        color={inauspiciousPeriod ? 'textSecondary' : horaLord}
      >
        {rating}
      </CardText>
      <CardText variant="title" top={297}>
        {name}
      </CardText>
      <CardText variant="quote" top={347} width={260}>
        {sentence}
      </CardText>
      <CardSignature />
    </CardCanvas>
  );
}

/** A border, and planet at the centre of a lotus. */
function ArchetypeDrawing({ planet }: { planet: Planet }): ReactElement {
  const color = GRADIENT_THEME.colors[planet];
  return (
    <>
      <Rect
        x={BORDER_INSET}
        y={BORDER_INSET}
        width={CARD_WIDTH - 2 * BORDER_INSET}
        height={CARD_HEIGHT - 2 * BORDER_INSET}
        rx={10}
        fill="none"
        stroke={color}
        strokeOpacity={0.4}
        strokeWidth={0.8}
      />
      <G transform={`translate(${MANDALA_CENTER.x} ${MANDALA_CENTER.y})`}>
        <G fill="none" stroke={color} strokeOpacity={0.55} strokeWidth={0.8}>
          <Circle r={62} />
          <Circle r={101} strokeDasharray="1 4" />
          <Circle r={109} strokeOpacity={0.3} />
          {PETAL_ANGLES.map((angle) => (
            <Path
              key={angle}
              d={PETAL_PATH}
              transform={`rotate(${angle})`}
              fill={color}
              fillOpacity={0.07}
            />
          ))}
        </G>
        <OrbGroup planet={planet} centerX={0} centerY={0} size={86} />
      </G>
    </>
  );
}
