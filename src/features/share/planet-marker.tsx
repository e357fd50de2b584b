import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import type { Planet } from '../../domain/astronomy/planet';
import type { Point } from '../../ui/geometry';
import { GlyphPath } from '../../ui/planet-glyph';
import { GRADIENT_THEME, PLANET_GRADIENTS } from '../../ui/theme';

interface PlanetMarkerProps {
  planet: Planet;
  /** The planet whose colours the card uses. */
  cardPlanet: Planet;
  center: Point;
  isCurrent?: boolean;
}

/** A planet's glyph on a small disc, as an element of a card's drawing. */
export function PlanetMarker({
  planet,
  cardPlanet,
  center,
  isCurrent = false,
}: PlanetMarkerProps): ReactElement {
  const lightColor = GRADIENT_THEME.colors[cardPlanet];
  const darkColor = PLANET_GRADIENTS[cardPlanet].start;
  return (
    <>
      <Circle
        cx={center.x}
        cy={center.y}
        r={13}
        fill={isCurrent ? lightColor : darkColor}
        stroke={lightColor}
        strokeOpacity={0.55}
        strokeWidth={0.8}
      />
      <GlyphPath
        planet={planet}
        centerX={center.x}
        centerY={center.y}
        size={15}
        stroke={isCurrent ? darkColor : lightColor}
      />
    </>
  );
}
