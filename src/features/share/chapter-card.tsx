import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G } from 'react-native-svg';

import type { Planet } from '../../domain/astronomy/planet';
import { listDashaLordsFrom, MAHADASHA_YEARS } from '../../domain/chart/dasha';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { currentAntardashaAtom, currentMahadashaAtom, hasBirthTimeAtom } from '../../state/profile';
import { getPointOnCircle } from '../../ui/geometry';
import { GradientPanel } from '../../ui/gradient-panel';
import { OrbGroup } from '../../ui/planet-orb';
import { GRADIENT_THEME } from '../../ui/theme';
import { CardCanvas } from './card-canvas';
import { CardSignature } from './card-signature';
import { CardText } from './card-text';
import { PlanetMarker } from './planet-marker';

const ORBIT_CENTER = { x: 234, y: 312 };
const ORBIT_RADIUS = 88;

/** Shows lords only: Dasha dates or progress would narrow down the birth time. */
export function ChapterCard(): ReactElement {
  const { lord } = useAtomValue(currentMahadashaAtom);
  const antardasha = useAtomValue(currentAntardashaAtom);
  const antardashaLord = useAtomValue(hasBirthTimeAtom) ? antardasha.lord : null;
  const overline = t('share.chapter.overline');
  const name = getPlanetName(lord);
  const theme = t(`share.chapter.themes.${lord}`);
  const details = joinDetails([
    t('share.chapter.duration', { years: MAHADASHA_YEARS[lord] }),
    antardashaLord && t('share.chapter.antardasha', { planet: getPlanetName(antardashaLord) }),
  ]);
  return (
    <CardCanvas
      background={<GradientPanel planet={lord} style={StyleSheet.absoluteFill} />}
      description={joinDetails([overline, name, details, theme])}
      drawing={<ChapterDrawing lord={lord} antardashaLord={antardashaLord} />}
    >
      <CardText variant="overline" align="left" top={32} color={lord}>
        {overline}
      </CardText>
      <CardText variant="display" align="left" top={44}>
        {name}
      </CardText>
      <CardText variant="label" align="left" top={118} color={lord}>
        {details}
      </CardText>
      <CardText variant="quote" align="left" top={146} width={236}>
        {theme}
      </CardText>
      <CardSignature align="left" />
    </CardCanvas>
  );
}

interface ChapterDrawingProps {
  lord: Planet;
  antardashaLord: Planet | null;
}

/** The Mahadasha lord, orbited clockwise by the lords of its nine Antardashas. */
function ChapterDrawing({ lord, antardashaLord }: ChapterDrawingProps): ReactElement {
  const antardashaLords = listDashaLordsFrom(lord);
  return (
    <>
      <G fill="none" stroke={GRADIENT_THEME.colors[lord]} strokeWidth={0.8}>
        <Circle cx={ORBIT_CENTER.x} cy={ORBIT_CENTER.y} r={ORBIT_RADIUS} strokeOpacity={0.55} />
        <Circle
          cx={ORBIT_CENTER.x}
          cy={ORBIT_CENTER.y}
          r={112}
          strokeOpacity={0.4}
          strokeDasharray="1 4"
        />
        <Circle cx={ORBIT_CENTER.x} cy={ORBIT_CENTER.y} r={150} strokeOpacity={0.14} />
        <Circle cx={ORBIT_CENTER.x} cy={ORBIT_CENTER.y} r={205} strokeOpacity={0.09} />
        <Circle cx={ORBIT_CENTER.x} cy={ORBIT_CENTER.y} r={275} strokeOpacity={0.06} />
      </G>
      <OrbGroup planet={lord} centerX={ORBIT_CENTER.x} centerY={ORBIT_CENTER.y} size={104} />
      {antardashaLords.map((planet, index) => {
        const angle = (360 * index) / antardashaLords.length - 90;
        const center = getPointOnCircle(ORBIT_CENTER, ORBIT_RADIUS, angle);
        return planet === antardashaLord ? (
          <OrbGroup key={planet} planet={planet} centerX={center.x} centerY={center.y} size={38} />
        ) : (
          <PlanetMarker key={planet} planet={planet} cardPlanet={lord} center={center} />
        );
      })}
    </>
  );
}
