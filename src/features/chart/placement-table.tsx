import { useAtomValue } from 'jotai';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { type Planet, PLANETS } from '../../domain/astronomy/planet';
import { listAlternativeSigns } from '../../domain/chart/birth-time-uncertainty';
import type { Dignity } from '../../domain/chart/dignity';
import type { Placement } from '../../domain/chart/natal-chart';
import { isMarkedRetrograde } from '../../domain/chart/placements';
import type { Signal } from '../../domain/timing/score';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getNakshatraName, getPlanetName, getSignName } from '../../i18n/names';
import { natalChartAtom, profileAtom } from '../../state/profile';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { PlanetAvatar } from '../../ui/planet-glyph';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { ChartDivision, DivisionalChart } from './chart-state';
import { formatPosition } from './format-position';

/** The window width, at a font scale of 1, from which the badge fits beside the text. */
const MINIMUM_SIDE_BADGE_WIDTH = 375;

const DIGNITY_TONES: Record<Dignity, Signal> = {
  exalted: 'supportive',
  own: 'supportive',
  friendly: 'supportive',
  neutral: 'neutral',
  enemy: 'care',
  debilitated: 'care',
};

interface PlacementTableProps {
  chart: DivisionalChart;
  onSelectPlanet(planet: Planet): void;
}

export const PlacementTable = memo(function PlacementTable({
  chart,
  onSelectPlanet,
}: PlacementTableProps): ReactElement {
  return (
    <ListCard>
      {PLANETS.map((planet) => (
        <PlacementRow
          key={planet}
          placement={chart.placements[planet]}
          division={chart.division}
          onPress={() => onSelectPlanet(planet)}
        />
      ))}
    </ListCard>
  );
});

function usePlacementDetails(placement: Placement, division: ChartDivision): string {
  const { planet, sign, house, nakshatra, pada } = placement;
  const natalSign = useAtomValue(natalChartAtom).placements[planet].sign;
  const { birth } = useAtomValue(profileAtom);
  const alternativeSigns = useMemo(() => listAlternativeSigns(birth, planet), [birth, planet]);
  return joinDetails([
    house !== null && t('chart.house', { house }),
    // A no-break space keeps the pada on the line of its nakshatra.
    division === 'birth' && `${getNakshatraName(nakshatra)}\u00A0${pada}`,
    division === 'navamsa' && sign === natalSign && t('chart.sameSignInBothCharts'),
    isMarkedRetrograde(placement) && t('chart.retrograde'),
    ...alternativeSigns.map((alternative) =>
      t('chart.alternativeSign', { sign: getSignName(alternative) }),
    ),
  ]);
}

interface PlacementRowProps {
  placement: Placement;
  division: ChartDivision;
  onPress(): void;
}

function PlacementRow({ placement, division, onPress }: PlacementRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MINIMUM_SIDE_BADGE_WIDTH;
  const name = getPlanetName(placement.planet);
  const position = t('chart.inSign', { sign: formatPosition(placement, division) });
  const details = usePlacementDetails(placement, division);
  const dignity = t(`chart.placements.dignities.${placement.dignity}.name`);
  const badge = <Badge label={dignity} tone={DIGNITY_TONES[placement.dignity]} />;

  return (
    <Touchable
      aria-label={`${name} ${position}, ${details}, ${dignity}`}
      onPress={onPress}
      style={styles.row}
    >
      <PlanetAvatar planet={placement.planet} size={36} />
      <Column isFlexible>
        <Text>
          <Text variant="bodyStrong">{name}</Text> {position}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
        {isStacked && <Row style={styles.stackedBadge}>{badge}</Row>}
      </Column>
      {!isStacked && badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stackedBadge: { marginTop: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
});
