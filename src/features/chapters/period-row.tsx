import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { containsInstant, type Instant, type Interval } from '../../domain/time/instant';
import { t } from '../../i18n/i18n';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { birthInstantAtom, coarseInstantAtom } from './chapters-state';

type PeriodTag = 'now' | 'atBirth' | 'beforeBirth';

function getPeriodTag(period: Interval, birthInstant: Instant, now: Instant): PeriodTag | null {
  if (containsInstant(period, now)) {
    return 'now';
  }
  if (containsInstant(period, birthInstant)) {
    return 'atBirth';
  }
  return period.end <= birthInstant ? 'beforeBirth' : null;
}

interface PeriodRowProps {
  period: Interval;
  title: string;
  /** The dates first, then any other facts. They share a line where it is wide enough. */
  details: string[];
  description?: string;
  leading: ReactNode;
}

/** A list item of an ExpandableCard, tagged when it is current or not after the birth. */
export function PeriodRow({
  period,
  title,
  details,
  description,
  leading,
}: PeriodRowProps): ReactElement {
  const { colors } = useTheme();
  const tag = getPeriodTag(period, useAtomValue(birthInstantAtom), useAtomValue(coarseInstantAtom));
  const tagText = tag && t(`chapters.${tag}`);
  const textColor = tag === 'beforeBirth' ? 'textSecondary' : 'text';

  return (
    <View
      accessible
      role="listitem"
      aria-label={[title, ...details, tagText, description].filter(Boolean).join(', ')}
      style={[
        styles.row,
        { borderColor: colors.border },
        tag === 'now' && { backgroundColor: colors.highlight },
      ]}
    >
      <Row gap="sm">
        {leading}
        <Row isFlexible isJustified isWrapping>
          <Text variant="bodyStrong" color={textColor}>
            {title}
          </Text>
          {tagText !== null && (
            <Text variant="overline" color={tag === 'beforeBirth' ? 'textSecondary' : 'accent'}>
              {tagText}
            </Text>
          )}
        </Row>
      </Row>
      <Row isJustified isWrapping style={styles.details}>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="textSecondary">
            {detail}
          </Text>
        ))}
      </Row>
      {description !== undefined && <Text color={textColor}>{description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: SPACING.md, borderTopWidth: 1 },
  details: { columnGap: SPACING.sm },
});
