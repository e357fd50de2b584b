import { memo, type ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Planet } from '../../domain/astronomy/planet';
import { t } from '../../i18n/i18n';
import { getPlanetName, getSignName } from '../../i18n/names';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CHART_SIZE, listVertices } from './cell-geometry';
import { type ChartCell, type LabelLayout, layOutChart } from './chart-layout';
import type { ChartStyle, DivisionalChart } from './chart-state';
import { NorthCaptions, SouthCaptions } from './diagram-captions';
import { LABEL_SIZES } from './label-arrangements';
import { PlanetLabel } from './planet-label';

/** In points. Labels that share a cell get none, because their targets would overlap. */
const SINGLE_LABEL_HIT_SLOP = 10;

function describeDiagram({ ascendant, division }: DivisionalChart, chartStyle: ChartStyle): string {
  const values = {
    style: t(`chart.styles.${chartStyle}`),
    name: t(`chart.names.${division}`),
  };
  return ascendant
    ? t('chart.diagram.description', { ...values, sign: getSignName(ascendant.sign) })
    : t('chart.diagram.descriptionWithoutTime', values);
}

function createOutlinePath(cell: ChartCell): string {
  const points = listVertices(cell).map(({ x, y }) => `${x} ${y}`);
  return `M${points.join('L')}Z`;
}

function toPercentage(length: number): DimensionValue {
  return `${(100 * length) / CHART_SIZE}%`;
}

function getLabelBounds({ center, format }: LabelLayout): ViewStyle {
  const { width, height } = LABEL_SIZES[format];
  return {
    left: toPercentage(center.x - width / 2),
    top: toPercentage(center.y - height / 2),
    width: toPercentage(width),
    height: toPercentage(height),
  };
}

interface ChartDiagramProps {
  chart: DivisionalChart;
  chartStyle: ChartStyle;
  onSelectPlanet(planet: Planet): void;
}

export const ChartDiagram = memo(function ChartDiagram({
  chart,
  chartStyle,
  onSelectPlanet,
}: ChartDiagramProps): ReactElement {
  const { colors } = useTheme();
  const cells = layOutChart(chart, chartStyle);
  const labels = cells.flatMap((cell) => cell.labels);
  const firstHouse = cells.find((cell) => cell.house === 1);
  const Captions = chartStyle === 'north' ? NorthCaptions : SouthCaptions;

  return (
    <View style={styles.diagram}>
      <View
        accessible
        role="img"
        aria-label={describeDiagram(chart, chartStyle)}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_SIZE} ${CHART_SIZE}`}>
          <Rect width={CHART_SIZE} height={CHART_SIZE} fill={colors.surface} />
          {firstHouse && <Path d={createOutlinePath(firstHouse)} fill={colors.highlight} />}
          <Path
            d={cells.map(createOutlinePath).join('')}
            fill="none"
            stroke={colors.chartStroke}
            strokeLinejoin="round"
          />
          <Rect
            width={CHART_SIZE}
            height={CHART_SIZE}
            fill="none"
            stroke={colors.chartStroke}
            strokeWidth={3}
          />
          <Captions chart={chart} cells={cells} />
          {labels.map((label) => (
            <PlanetLabel key={label.placement.planet} label={label} division={chart.division} />
          ))}
        </Svg>
      </View>
      {cells.flatMap((cell) =>
        cell.labels.map((label) => (
          <Touchable
            key={label.placement.planet}
            aria-label={t('chart.planetInSign', {
              planet: getPlanetName(label.placement.planet),
              sign: getSignName(cell.sign),
            })}
            hitSlop={cell.labels.length === 1 ? SINGLE_LABEL_HIT_SLOP : 0}
            onPress={() => onSelectPlanet(label.placement.planet)}
            style={[styles.target, getLabelBounds(label)]}
          />
        )),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  diagram: { width: '100%', aspectRatio: 1 },
  // Eight full-size targets do not fit in one cell. The table has a full-size one for each planet.
  target: { position: 'absolute', minWidth: 0, minHeight: 0 },
});
