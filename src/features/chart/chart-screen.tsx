import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { GlossaryLinks } from '../../components/glossary-term';
import { GuidanceNote } from '../../components/guidance-note';
import type { Planet } from '../../domain/astronomy/planet';
import { t } from '../../i18n/i18n';
import { Deferred } from '../../ui/deferred';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { ChartControls } from './chart-controls';
import { ChartDiagram } from './chart-diagram';
import { ChartHeading } from './chart-heading';
import {
  birthChartAtom,
  type ChartDivision,
  chartStyleAtom,
  navamsaChartAtom,
} from './chart-state';
import { PlacementTable } from './placement-table';
import { PlanetSheet } from './planet-sheet';
import { UnknownTimeBanner } from './unknown-time-banner';
import { WesternSignNote } from './western-sign-note';

export function ChartScreen(): ReactElement {
  const birthChart = useAtomValue(birthChartAtom);
  const navamsaChart = useAtomValue(navamsaChartAtom);
  const chartStyle = useAtomValue(chartStyleAtom);
  const [division, setDivision] = useState<ChartDivision>('birth');
  const [selectedPlanet, setSelectedPlanet] = useState<Planet | null>(null);
  const chart = division === 'navamsa' && navamsaChart ? navamsaChart : birthChart;
  const hasBirthTime = chart.ascendant !== null;
  const legend = hasBirthTime
    ? t(`chart.legend.${chartStyle}`)
    : t(`chart.legend.${chartStyle}WithoutTime`);

  return (
    <Screen contentStyle={styles.content}>
      <ChartHeading chart={chart} />
      {!hasBirthTime && <UnknownTimeBanner />}
      <ChartDiagram chart={chart} chartStyle={chartStyle} onSelectPlanet={setSelectedPlanet} />
      <ChartControls division={chart.division} onChangeDivision={setDivision} />
      <Text variant="caption" color="textSecondary" isCentered>
        {`${legend}\n${t('chart.legend.hint')}`}
      </Text>
      <Deferred>
        <PlacementTable chart={chart} onSelectPlanet={setSelectedPlanet} />
        <GlossaryLinks terms={['lagna', 'nakshatra', 'pada', 'navamsa']} />
        <WesternSignNote />
        <GuidanceNote />
      </Deferred>
      {selectedPlanet && (
        <PlanetSheet
          chart={chart}
          planet={selectedPlanet}
          onSelectPlanet={setSelectedPlanet}
          onClose={() => setSelectedPlanet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: 0 },
});
