import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GlossaryLinks, type Term } from '../../components/glossary-term';
import { GuidanceNote } from '../../components/guidance-note';
import type { Planet } from '../../domain/astronomy/planet';
import { listPlacementsInSign } from '../../domain/chart/placements';
import { t } from '../../i18n/i18n';
import { getPlanetName, getSignName } from '../../i18n/names';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { GradientCard } from '../../ui/gradient-card';
import { Column, Row } from '../../ui/layout';
import { PanelOrb } from '../../ui/panel-orb';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { ChartDivision, DivisionalChart } from './chart-state';
import { explainPlacement } from './placement-explanation';

function listTerms(planet: Planet, division: ChartDivision): Term[] {
  const terms: Term[] = division === 'birth' ? ['nakshatra', 'pada'] : ['navamsa'];
  return planet === 'rahu' || planet === 'ketu' ? [planet, ...terms] : terms;
}

interface PlanetSheetProps {
  chart: DivisionalChart;
  planet: Planet;
  onSelectPlanet(planet: Planet): void;
  onClose(): void;
}

export function PlanetSheet({
  chart,
  planet,
  onSelectPlanet,
  onClose,
}: PlanetSheetProps): ReactElement {
  const placement = chart.placements[planet];
  const isNavamsa = chart.division === 'navamsa';
  const names = { planet: getPlanetName(planet), sign: getSignName(placement.sign) };
  const planetOptions = listPlacementsInSign(chart, placement.sign).map((option) => ({
    value: option.planet,
    label: getPlanetName(option.planet),
  }));

  return (
    <Sheet
      title={isNavamsa ? t('chart.detail.navamsaTitle', names) : t('chart.planetInSign', names)}
      onClose={onClose}
      header={
        planetOptions.length > 1 && (
          <ChipGroup
            isScrollable
            label={t('chart.detail.conjunction', { sign: names.sign })}
            options={planetOptions}
            value={planet}
            onChange={onSelectPlanet}
          />
        )
      }
    >
      <GradientCard planet={planet} style={styles.panel}>
        <Column isFlexible>
          <Text variant="subheading">{t(`chart.placements.planets.${planet}.meaning`)}</Text>
        </Column>
        <PanelOrb planet={planet} />
      </GradientCard>
      {isNavamsa && <Banner message={t('chart.detail.navamsaNote')} />}
      {planet === 'moon' && chart.ascendant === null && (
        <Banner message={t('chart.detail.uncertainMoon')} />
      )}
      <ListCard>
        {explainPlacement(placement, chart.division).map(({ topic, title, text }) => (
          <Column key={topic} gap="xs" style={styles.paragraph}>
            <Row isJustified isWrapping>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="overline" color="accent">
                {topic}
              </Text>
            </Row>
            <Text color="textSecondary">{text}</Text>
          </Column>
        ))}
      </ListCard>
      <GlossaryLinks terms={listTerms(planet, chart.division)} />
      <GuidanceNote />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingRight: SPACING.xl,
  },
  paragraph: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
