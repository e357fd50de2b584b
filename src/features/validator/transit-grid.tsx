import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Transit } from '../../domain/past-event-report';
import { t } from '../../i18n/i18n';
import { getPlanetName, getSignName } from '../../i18n/names';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { PlanetGlyph } from '../../ui/planet-glyph';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { formatTransit } from './report-text';

export function TransitGrid({ transits }: { transits: Transit[] }): ReactElement {
  const hasLargeText = useHasLargeText();
  const flexBasis = hasLargeText ? '100%' : '30%';
  return (
    <Section title={t('validator.transits.title')}>
      <Row role="list" isWrapping gap="sm" style={styles.grid}>
        {transits.map((transit) => (
          <Card
            key={transit.planet}
            accessible
            role="listitem"
            aria-label={formatTransit(transit)}
            style={[styles.cell, { flexBasis }]}
          >
            <PlanetGlyph planet={transit.planet} size={22} />
            <Text variant="captionStrong" color={transit.planet} style={styles.planetName}>
              {getPlanetName(transit.planet)}
            </Text>
            <Text variant="label">{getSignName(transit.sign)}</Text>
            {transit.isTemporarilyRetrograde && (
              <Text variant="caption" color="textSecondary">
                {t('validator.transits.retrograde')}
              </Text>
            )}
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.input,
  },
  planetName: { marginTop: SPACING.xs },
});
