import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HORA_ROW_HEIGHT, HoraRow } from '../../components/hora-row';
import { getItem } from '../../domain/array';
import { intersectIntervals } from '../../domain/time/instant';
import type { ScoredHora } from '../../domain/timing/scored-hora';
import type { VedicDay } from '../../domain/timing/vedic-day';
import { Divider } from '../../ui/card';
import { LARGE_FONT_SCALE } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { ChoghadiyaBand } from './choghadiya-band';

const BAND_WIDTH = 54;

export interface HoraListProps {
  day: VedicDay;
  /** The 24 horas of day. */
  horas: ScoredHora[];
  currentHoraIndex: number | null;
  onSelect(hora: ScoredHora): void;
  /** Called when a row becomes current, with a view at its top edge. */
  onCurrentRowLayout(anchor: View): void;
}

interface HoraGroupProps extends HoraListProps {
  /** In [0, 7]. */
  groupIndex: number;
  isFirst: boolean;
  isLast: boolean;
}

/**
 * Three horas beside the two choghadiyas that span them. Each band has the height of its outer row
 * plus half of the rest, so the bands meet at the centre of the middle row however the text wraps.
 */
export function HoraGroup({
  day,
  horas,
  currentHoraIndex,
  onSelect,
  onCurrentRowLayout,
  groupIndex,
  isFirst,
  isLast,
}: HoraGroupProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [firstRowHeight, setFirstRowHeight] = useState(HORA_ROW_HEIGHT);
  const [lastRowHeight, setLastRowHeight] = useState(HORA_ROW_HEIGHT);

  function renderRow(rowIndex: number): ReactElement {
    const hora = getItem(horas, 3 * groupIndex + rowIndex);
    const isCurrent = hora.index === currentHoraIndex;
    const overlapsAbhijit = day.abhijit !== null && intersectIntervals(day.abhijit, hora) !== null;
    return (
      <>
        {isCurrent && <ScrollAnchor onLayout={onCurrentRowLayout} />}
        <HoraRow
          hora={hora}
          isCurrent={isCurrent}
          overlapsAbhijit={overlapsAbhijit}
          onPress={onSelect}
        />
      </>
    );
  }

  return (
    <View style={styles.group}>
      <View
        style={[
          styles.rows,
          isFirst && styles.firstRows,
          isLast && styles.lastRows,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <View onLayout={(event) => setFirstRowHeight(event.nativeEvent.layout.height)}>
          {renderRow(0)}
        </View>
        <Divider />
        <View>{renderRow(1)}</View>
        <Divider />
        <View onLayout={(event) => setLastRowHeight(event.nativeEvent.layout.height)}>
          {renderRow(2)}
        </View>
      </View>
      <View style={{ width: BAND_WIDTH * Math.min(fontScale, LARGE_FONT_SCALE) }}>
        <ChoghadiyaBand
          choghadiya={getItem(day.choghadiyas, 2 * groupIndex)}
          flexBasis={firstRowHeight}
        />
        <ChoghadiyaBand
          choghadiya={getItem(day.choghadiyas, 2 * groupIndex + 1)}
          flexBasis={lastRowHeight}
        />
      </View>
    </View>
  );
}

function ScrollAnchor({ onLayout }: { onLayout(anchor: View): void }): ReactElement {
  const ref = useRef<View>(null);
  return (
    <View ref={ref} onLayout={() => ref.current && onLayout(ref.current)} style={styles.anchor} />
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.sm },
  rows: { flex: 1, borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  firstRows: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRows: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  anchor: { position: 'absolute', width: 1, height: 1 },
});
