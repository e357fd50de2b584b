import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hora } from '../../domain/timing/hora';
import { formatCountdown } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { currentInstantAtom } from '../../state/clock';
import { useTimeFormatter } from '../../state/time-formatter';
import { PlanetOrb } from '../../ui/planet-orb';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

/** The largest font scale at which the text fits inside the ring of glyphs. */
const MAXIMUM_FACE_FONT_SCALE = 1.25;

/** The centre of the dial. scale is the dial's size relative to its full size. */
export function DialFace({ hora, scale }: { hora: Hora; scale: number }): ReactElement {
  const { formatTime } = useTimeFormatter();
  return (
    <View style={styles.face}>
      <PlanetOrb planet={hora.lord} size={50 * scale} />
      <Text
        role="heading"
        variant="display"
        allowFontScaling={false}
        style={[styles.name, { fontSize: 36 * scale, lineHeight: 44 * scale }]}
      >
        {getPlanetName(hora.lord)}
      </Text>
      <Countdown hora={hora} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAXIMUM_FACE_FONT_SCALE}>
        {t('now.until', { time: formatTime(hora.end) })}
      </Text>
    </View>
  );
}

/** The only component that renders on every clock tick. */
function Countdown({ hora }: { hora: Hora }): ReactElement {
  const remainingMs = hora.end - useAtomValue(currentInstantAtom);
  return (
    <Text
      role="timer"
      variant="bodyMedium"
      color={hora.lord}
      isTabular
      maxFontSizeMultiplier={MAXIMUM_FACE_FONT_SCALE}
      style={styles.countdown}
    >
      {t('now.remaining', { countdown: formatCountdown(remainingMs) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', paddingBottom: SPACING.xs },
  name: { marginTop: SPACING.xs },
  countdown: { fontSize: 17 },
});
