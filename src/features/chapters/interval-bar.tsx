import { Paint } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, HorizontalStackedBar } from 'victory-native';

import type { Interval } from '../../domain/time/instant';
import { Deferred } from '../../ui/deferred';
import { useTheme } from '../../ui/theme';

const SEGMENT_GAP = 2;
const HIDDEN_AXES = [{ lineWidth: 0 }];

export interface BarSegment extends Interval {
  color: string;
}

interface IntervalBarProps {
  /** Contiguous and in time order. */
  segments: BarSegment[];
  height: number;
  radius: number;
}

/** A horizontal bar for a Card, with segment widths in proportion to their durations. */
export function IntervalBar({ segments, height, radius }: IntervalBarProps): ReactElement {
  const { colors } = useTheme();
  const durations = Object.fromEntries(
    segments.map(({ start, end }, index) => [`segment${index}`, end - start]),
  );
  const segmentKeys = Object.keys(durations);
  const datum: Record<string, number> = { barIndex: 0, ...durations };
  const totalDuration = segments.reduce((sum, { start, end }) => sum + end - start, 0);

  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      <Deferred>
        <CartesianChart
          orientation="horizontal"
          data={[datum]}
          xKey="barIndex"
          yKeys={segmentKeys}
          domain={{ x: [0, totalDuration] }}
          yAxis={HIDDEN_AXES}
        >
          {({ points, chartBounds }) => (
            <HorizontalStackedBar
              points={segmentKeys.map((key) => points[key] ?? [])}
              chartBounds={chartBounds}
              barWidth={height}
              colors={segments.map(({ color }) => color)}
              barOptions={() => ({
                roundedCorners: {
                  topLeft: radius,
                  topRight: radius,
                  bottomRight: radius,
                  bottomLeft: radius,
                },
                // A stacked bar has no gap option, so an outline in the card's colour makes the gap.
                children: <Paint style="stroke" strokeWidth={SEGMENT_GAP} color={colors.surface} />,
              })}
            />
          )}
        </CartesianChart>
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chart's gesture handler from taking touches from the enclosing views.
  bar: { pointerEvents: 'none' },
});
