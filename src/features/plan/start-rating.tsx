import Sparkles from 'lucide-react-native/icons/sparkles';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignalBadge } from '../../components/signal-badge';
import type { City } from '../../domain/location';
import { ceilToMinute, type Instant } from '../../domain/time/instant';
import { scoreInstant } from '../../domain/timing/timing-context';
import { findNearestBetterWindow, type WindowQuery } from '../../domain/timing/windows';
import { t } from '../../i18n/i18n';
import { getHoraName } from '../../i18n/names';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PlanetAvatar } from '../../ui/planet-glyph';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useCityTimeFormatter } from './use-city-time-formatter';

export interface StartGuidanceProps {
  city: City;
  start: Instant;
  query: WindowQuery;
  onSelect(start: Instant): void;
}

const AVATAR_SIZE = 36;

/** The rating of start and, unless it is supportive, the nearest start that is. */
export function StartRating({ city, start, query, onSelect }: StartGuidanceProps): ReactElement {
  const { formatTimeFrom } = useCityTimeFormatter(city);
  const { rating, betterStart } = useMemo(() => {
    const betterWindow = findNearestBetterWindow(start, query);
    return {
      rating: scoreInstant(start, query.context, query.category),
      betterStart: betterWindow && ceilToMinute(betterWindow.start),
    };
  }, [query, start]);

  if (!rating) {
    return (
      <Banner
        icon={SunSnow}
        title={t('plan.rating.polarTitle')}
        message={t('plan.rating.polarMessage', { city: city.name })}
      />
    );
  }
  return (
    <ListCard>
      <Row gap="md" aria-live="polite" style={styles.summary}>
        <PlanetAvatar planet={rating.horaLord} size={AVATAR_SIZE} />
        <Row isFlexible isJustified isWrapping gap="xs">
          <Text variant="subheading">{getHoraName(rating.horaLord)}</Text>
          <SignalBadge segment={rating} />
        </Row>
      </Row>
      {betterStart !== null && (
        <ListRow
          title={t('plan.rating.betterTime', { time: formatTimeFrom(betterStart, start) })}
          titleColor="supportive"
          subtitle={t('plan.rating.betterTimeDetail')}
          leading={
            <View style={styles.icon}>
              <Icon source={Sparkles} size={20} color="supportive" />
            </View>
          }
          onPress={() => onSelect(betterStart)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  icon: { width: AVATAR_SIZE, alignItems: 'center' },
});
