import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Signal } from '../domain/timing/score';
import { t } from '../i18n/i18n';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { RADIUS, SPACING, useTheme } from '../ui/theme';
import { GlossaryTerm, type Term } from './glossary-term';
import { SIGNAL_ICONS } from './signal-badge';

export function DayRatingRow({ signal }: { signal: Signal }): ReactElement {
  return (
    <Row isJustified isWrapping gap="sm" style={styles.row}>
      <Text variant="label">{t('almanac.moon.dayRating')}</Text>
      <Badge tone={signal} icon={SIGNAL_ICONS[signal]} label={t(`astrology.signals.${signal}`)} />
    </Row>
  );
}

interface MoonFactorRowProps {
  term: Term;
  tone: Signal;
  summary: string;
  detail: string;
  icon?: LucideIcon;
}

export function MoonFactorRow({
  term,
  tone,
  summary,
  detail,
  icon = SIGNAL_ICONS[tone],
}: MoonFactorRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <GlossaryTerm
      term={term}
      accessibilityLabel={`${summary} ${detail}`}
      style={[styles.row, styles.factor]}
    >
      <View style={[styles.icon, { backgroundColor: colors[`${tone}Background`] }]}>
        <Icon source={icon} color={tone} />
      </View>
      <Column isFlexible gap="xs">
        <Text>{summary}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </GlossaryTerm>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  factor: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  icon: { padding: 7, marginTop: 2, borderRadius: RADIUS.pill },
});
