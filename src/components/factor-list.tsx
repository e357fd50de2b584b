import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MoonFactors } from '../domain/timing/moon-factors';
import type { ScoredSegment } from '../domain/timing/score';
import { t } from '../i18n/i18n';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING, useTheme } from '../ui/theme';
import { FONT_FAMILY } from '../ui/typography';
import { type FactorRow, listMoonRows, listScoreRows } from './factor-rows';

/** Fits the longest word of a label. The value wraps below a label that would be narrower. */
const MINIMUM_LABEL_WIDTH = 100;

interface FactorListProps {
  segment: ScoredSegment;
  moonFactors?: MoonFactors;
}

/** The terms of segment's score, their total, and the Moon factors that carry no points. */
export function FactorList({ segment, moonFactors }: FactorListProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {listScoreRows(segment).map((row) => (
        <FactorListItem key={row.label} {...row} />
      ))}
      <FactorListItem
        isTotal
        label={t('factors.total')}
        value={String(segment.score)}
        color="text"
      />
      {moonFactors &&
        listMoonRows(moonFactors).map((row) => <FactorListItem key={row.label} {...row} />)}
    </View>
  );
}

function FactorListItem({
  label,
  value,
  color,
  isTotal,
}: FactorRow & { isTotal?: boolean }): ReactElement {
  const { colors } = useTheme();
  const flexBasis = MINIMUM_LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row accessible role="listitem" isWrapping style={[styles.row, { borderColor: colors.border }]}>
      <Text variant="labelStrong" style={[styles.label, { flexBasis }, !isTotal && styles.regular]}>
        {label}
      </Text>
      <Text variant="labelStrong" color={color} isTabular style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Cancels the last row's padding, so that the gap below matches the gap above.
  list: { marginBottom: -SPACING.sm },
  row: { columnGap: SPACING.md, paddingVertical: SPACING.sm, borderTopWidth: 1 },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { marginLeft: 'auto' },
  regular: { fontFamily: FONT_FAMILY.regular },
});
