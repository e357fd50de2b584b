import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Polygon } from 'react-native-svg';

import { HORA_LORDS, type HoraLord } from '../../domain/astronomy/planet';
import { getPointOnCircle } from '../../ui/geometry';
import { GradientPanel } from '../../ui/gradient-panel';
import { OrbGroup } from '../../ui/planet-orb';
import { GRADIENT_THEME, LIGHT_THEME } from '../../ui/theme';
import { CARD_WIDTH, useCardScale } from './card-size';
import { PlanetMarker } from './planet-marker';

const ARCH = { left: 36, top: 22, width: 288, height: 248 };
const ARCH_BORDER_PATH = 'M30 276V166A150 150 0 0 1 330 166V276Z';
const SPARKLE_PATH = 'M0 -9Q1 -1 9 0Q1 1 0 9Q-1 1 -9 0Q-1 -1 0 -9Z';
const SPARKLE_INSET = 38;
const STAR_CENTER = { x: CARD_WIDTH / 2, y: 156 };
const STAR_RADIUS = 94;
/** Each weekday's lord is three horas after the previous one's, so the weekdays form a heptagram. */
const WEEKDAY_STEP_DEGREES = (3 * 360) / HORA_LORDS.length;

export function ArchWindow({ lord }: { lord: HoraLord }): ReactElement {
  const scale = useCardScale();
  const width = ARCH.width * scale;
  const shape = {
    left: ARCH.left * scale,
    top: ARCH.top * scale,
    width,
    height: ARCH.height * scale,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
  return <GradientPanel planet={lord} style={[styles.arch, shape]} />;
}

/** The border of ArchWindow, and inside it the seven lords, clockwise in hora order from lord. */
export function HoraDrawing({ lord }: { lord: HoraLord }): ReactElement {
  const { chartStroke } = LIGHT_THEME.colors;
  const vertices = HORA_LORDS.map((planet, index) => {
    const angle = (index - HORA_LORDS.indexOf(lord)) * WEEKDAY_STEP_DEGREES - 90;
    return { planet, center: getPointOnCircle(STAR_CENTER, STAR_RADIUS, angle) };
  });
  return (
    <>
      <Path d={ARCH_BORDER_PATH} fill="none" stroke={chartStroke} strokeWidth={0.9} />
      {[SPARKLE_INSET, CARD_WIDTH - SPARKLE_INSET].map((x) => (
        <Path
          key={x}
          d={SPARKLE_PATH}
          transform={`translate(${x} ${SPARKLE_INSET})`}
          fill={chartStroke}
        />
      ))}
      <G fill="none" stroke={GRADIENT_THEME.colors[lord]} strokeOpacity={0.45} strokeWidth={0.8}>
        <Circle cx={STAR_CENTER.x} cy={STAR_CENTER.y} r={STAR_RADIUS} />
        <Polygon points={vertices.map(({ center }) => `${center.x},${center.y}`).join(' ')} />
      </G>
      <OrbGroup planet={lord} centerX={STAR_CENTER.x} centerY={STAR_CENTER.y} size={62} />
      {vertices.map(({ planet, center }) => (
        <PlanetMarker
          key={planet}
          planet={planet}
          cardPlanet={lord}
          center={center}
          isCurrent={planet === lord}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  arch: { position: 'absolute' },
});
