import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MoonFactors } from '../domain/timing/moon-factors';
import type { ScoredSegment } from '../domain/timing/score';
import { t } from '../i18n/i18n';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING, useTheme } from '../ui/theme';
import { FONT_FAMILY } from '../ui/typography';
import { type FactorRow, listMoonRows, listScoreRows } from './factor-rows';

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
  return (
    <Row accessible role="listitem" gap="md" style={[styles.row, { borderColor: colors.border }]}>
      <Text variant="labelStrong" style={[styles.label, !isTotal && styles.regular]}>
        {label}
      </Text>
      <Text variant="labelStrong" color={color} isTabular>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Cancels the last row's padding, so that the gap below matches the gap above.
  list: { marginBottom: -SPACING.sm },
  row: { paddingVertical: SPACING.sm, borderTopWidth: 1 },
  label: { flex: 1 },
  regular: { fontFamily: FONT_FAMILY.regular },
});
