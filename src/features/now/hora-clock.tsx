import { useAtomValue } from 'jotai';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { City } from '../../domain/location';
import type { Instant } from '../../domain/time/instant';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { todayAtom } from '../../state/location';
import { useTimeFormatter } from '../../state/time-formatter';
import type { CurrentTiming } from '../../state/timing';
import { GradientPanel } from '../../ui/gradient-panel';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PLANET_GRADIENTS, RADIUS, SCREEN_MARGIN, SPACING } from '../../ui/theme';
import { HoraDial } from './hora-dial';
import { NowHeader } from './now-header';

const SUN_EVENT_WIDTH = 46;
const MAXIMUM_DIAL_SIZE = 284;
const SUN_EVENT_ICONS = { sunrise: Sunrise, sunset: Sunset };

export function HoraClock({ city, timing }: { city: City; timing: CurrentTiming }): ReactElement {
  const { day, hora } = timing;
  const { width } = useWindowDimensions();
  const isBeforeSunrise = day.date < useAtomValue(todayAtom);

  return (
    <View>
      <View style={[styles.overscroll, { backgroundColor: PLANET_GRADIENTS[hora.lord].start }]} />
      <GradientPanel planet={hora.lord} style={styles.panel}>
        <NowHeader city={city} />
        <Row style={styles.dialRow}>
          <SunEvent kind="sunrise" instant={hora.isNight ? day.nextSunrise : day.sunrise} />
          <HoraDial
            timing={timing}
            size={Math.min(MAXIMUM_DIAL_SIZE, width - 2 * SUN_EVENT_WIDTH)}
          />
          <SunEvent kind="sunset" instant={day.sunset} />
        </Row>
        {isBeforeSunrise && (
          <Text variant="caption" isCentered style={styles.note}>
            {t('now.beforeSunrise', { weekday: formatCivilDate(day.date, 'weekdayName') })}
          </Text>
        )}
      </GradientPanel>
    </View>
  );
}

function SunEvent({
  kind,
  instant,
}: {
  kind: 'sunrise' | 'sunset';
  instant: Instant;
}): ReactElement {
  const { formatShortTime, formatTime } = useTimeFormatter();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`now.${kind}`, { time: formatTime(instant) })}
      style={styles.sunEvent}
    >
      <Icon source={SUN_EVENT_ICONS[kind]} size={17} color="textSecondary" />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} isTabular>
        {formatShortTime(instant)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Continues the gradient upwards while iOS bounces the scroll view.
  overscroll: { position: 'absolute', bottom: '100%', width: '100%', height: 1000 },
  panel: {
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  dialRow: { justifyContent: 'center' },
  sunEvent: { width: SUN_EVENT_WIDTH, alignItems: 'center', gap: 2 },
  note: { marginTop: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
