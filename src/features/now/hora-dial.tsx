import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Hora } from '../../domain/timing/hora';
import type { ScoredSegment } from '../../domain/timing/score';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { currentMinuteAtom } from '../../state/clock';
import type { CurrentTiming } from '../../state/timing';
import { GlyphPath } from '../../ui/planet-glyph';
import { useTheme } from '../../ui/theme';
import { DialFace } from './dial-face';
import {
  createArcPath,
  DIAL_CENTER,
  DIAL_RADII,
  DIAL_SIZE,
  DIAL_VIEW_BOX,
  getDialPoint,
} from './dial-geometry';

const PAST_OPACITY = 0.3;

/** Width and hatching carry the signal as well as colour does. */
const ARC_STYLES = {
  supportive: { color: 'supportive', width: 10, dashes: undefined },
  care: { color: 'care', width: 6, dashes: undefined },
  neutral: { color: 'neutral', width: 2.5, dashes: undefined },
  inauspicious: { color: 'care', width: 10, dashes: '2 2.6' },
} as const;

export function HoraDial({ timing, size }: { timing: CurrentTiming; size: number }): ReactElement {
  const { colors } = useTheme();
  const { day, daySegments, hora: currentHora } = timing;
  const description = t('now.dial', {
    ordinal: currentHora.index + 1,
    planet: getPlanetName(currentHora.lord),
  });
  return (
    <View>
      <View accessible role="img" aria-label={description}>
        <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
          <Circle
            cx={DIAL_CENTER.x}
            cy={DIAL_CENTER.y}
            r={DIAL_RADII.outline}
            fill="none"
            stroke={colors.border}
          />
          <Circle
            cx={DIAL_CENTER.x}
            cy={DIAL_CENTER.y}
            r={DIAL_RADII.face}
            fill={colors.background}
            fillOpacity={0.18}
            stroke={colors.surface}
          />
          {daySegments.map((segment) => (
            <SegmentArc key={segment.start} segment={segment} timing={timing} />
          ))}
          {day.horas.map((hora) => (
            <HoraGlyph key={hora.index} hora={hora} timing={timing} />
          ))}
          <CurrentTimeMarker timing={timing} />
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.face]}>
        <DialFace hora={currentHora} scale={size / DIAL_SIZE} />
      </View>
    </View>
  );
}

function SegmentArc({
  segment,
  timing,
}: {
  segment: ScoredSegment;
  timing: CurrentTiming;
}): ReactElement {
  const { colors } = useTheme();
  const { color, width, dashes } =
    ARC_STYLES[segment.inauspiciousPeriod ? 'inauspicious' : segment.signal];
  return (
    <Path
      d={createArcPath(timing.day, segment.start, segment.end)}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeDasharray={dashes}
      strokeOpacity={segment.start < timing.segment.start ? PAST_OPACITY : 1}
    />
  );
}

function HoraGlyph({ hora, timing }: { hora: Hora; timing: CurrentTiming }): ReactElement {
  const { colors } = useTheme();
  const { x, y } = getDialPoint(timing.day, (hora.start + hora.end) / 2, DIAL_RADII.glyphs);
  const isCurrent = hora.index === timing.hora.index;
  return (
    <GlyphPath
      planet={hora.lord}
      centerX={x}
      centerY={y}
      size={isCurrent ? 17 : 13}
      stroke={isCurrent ? colors[hora.lord] : colors.textSecondary}
      opacity={hora.index < timing.hora.index ? PAST_OPACITY : 1}
    />
  );
}

function CurrentTimeMarker({ timing }: { timing: CurrentTiming }): ReactElement {
  const { colors } = useTheme();
  const { x, y } = getDialPoint(timing.day, useAtomValue(currentMinuteAtom), DIAL_RADII.ring);
  return (
    <G>
      <Circle cx={x} cy={y} r={13} fill={colors.text} fillOpacity={0.22} />
      <Circle cx={x} cy={y} r={7.5} fill={colors.text} stroke={colors.background} strokeWidth={2} />
    </G>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
});
