import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AlmanacMoon } from '../../components/almanac-moon';
import { getItem } from '../../domain/array';
import type { CivilDate } from '../../domain/time/civil-date';
import { type Almanac, computeIlluminatedFraction } from '../../domain/timing/almanac';
import type { VedicDay } from '../../domain/timing/vedic-day';
import { formatCivilDate, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getElementName, getPhaseName } from '../../i18n/panchanga-names';
import { useTimeFormatter } from '../../state/time-formatter';
import { Divider } from '../../ui/card';
import { GradientCard } from '../../ui/gradient-card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const MOON_WIDTH_RATIO = 0.22;
const SUN_EVENTS = [
  { kind: 'sunrise', icon: Sunrise },
  { kind: 'sunset', icon: Sunset },
] as const;

interface MoonPanelProps {
  date: CivilDate;
  day: VedicDay | null;
  almanac: Almanac;
  latitude: number;
}

/** The Moon's phase at the start of almanac, above day's sunrise and sunset. */
export function MoonPanel({ date, day, almanac, latitude }: MoonPanelProps): ReactElement {
  const { formatTime } = useTimeFormatter();
  const { width } = useWindowDimensions();
  const tithi = getItem(almanac.tithi, 0).ordinal;
  const percent = Math.round(100 * computeIlluminatedFraction(almanac.moonElongation));
  return (
    <GradientCard planet="moon" style={styles.panel}>
      <Row gap="md">
        <Column isFlexible gap="xs">
          <Text variant="overline" color="textSecondary">
            {formatCivilDate(date, 'long')}
          </Text>
          <Text variant="heading">{getPhaseName(tithi)}</Text>
          <Text variant="label" color="moon">
            {joinDetails([getElementName('tithi', tithi), t('day.illumination', { percent })])}
          </Text>
        </Column>
        <AlmanacMoon almanac={almanac} latitude={latitude} size={width * MOON_WIDTH_RATIO} />
      </Row>
      {day && (
        <>
          <Divider />
          <Row isJustified isWrapping>
            {SUN_EVENTS.map(({ kind, icon }) => (
              <Row key={kind} gap="xs">
                <Icon source={icon} size={16} color="accent" />
                <Text variant="caption">{t(`now.${kind}`, { time: formatTime(day[kind]) })}</Text>
              </Row>
            ))}
          </Row>
        </>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg },
});
