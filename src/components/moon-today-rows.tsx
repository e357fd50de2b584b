import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Signal } from '../domain/timing/score';
import { t } from '../i18n/i18n';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { RADIUS, SPACING, useTheme } from '../ui/theme';
import { GlossaryTerm } from './glossary-term';
import { SIGNAL_ICONS } from './signal-badge';

const FACTOR_ICONS = { tarabala: Star, chandrabala: Moon, chandrashtama: MoonStar };

export function DayRatingRow({ signal }: { signal: Signal }): ReactElement {
  return (
    <Row isJustified isWrapping gap="sm" style={styles.row}>
      <Text variant="label">{t('almanac.moon.dayRating')}</Text>
      <Badge tone={signal} icon={SIGNAL_ICONS[signal]} label={t(`astrology.signals.${signal}`)} />
    </Row>
  );
}

interface MoonFactorRowProps {
  term: keyof typeof FACTOR_ICONS;
  tone: Signal;
  title: string;
  summary: string;
  factorLabel?: string;
}

export function MoonFactorRow({
  term,
  tone,
  title,
  summary,
  factorLabel,
}: MoonFactorRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <GlossaryTerm
      term={term}
      accessibilityLabel={[`${title}.`, summary, factorLabel].filter(Boolean).join(' ')}
      style={[styles.row, styles.factor]}
    >
      <View style={[styles.icon, { backgroundColor: colors[`${tone}Background`] }]}>
        <Icon source={FACTOR_ICONS[term]} color={tone} />
      </View>
      <Column isFlexible gap="xs">
        <Text variant="labelStrong">{title}</Text>
        <Text>{summary}</Text>
        {factorLabel !== undefined && (
          <Text variant="caption" color="textSecondary">
            {factorLabel}
          </Text>
        )}
      </Column>
    </GlossaryTerm>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  factor: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  icon: { padding: 7, marginTop: 2, borderRadius: RADIUS.pill },
});
