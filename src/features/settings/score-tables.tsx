import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIGNAL_ICONS } from '../../components/signal-badge';
import { CHOGHADIYA_NAMES, CHOGHADIYA_QUALITIES } from '../../domain/timing/choghadiya';
import type { Quality } from '../../domain/timing/quality';
import { SCORE_POINTS, type Signal, SIGNAL_THRESHOLDS, SIGNALS } from '../../domain/timing/score';
import { formatPoints } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { ConventionNote } from './convention-note';

const { base, category, choghadiya, dashaLord, dayLord } = SCORE_POINTS;
const { supportive, care } = SIGNAL_THRESHOLDS;

const FACTORS = [
  { label: t('method.points.categoryFavorable'), points: category.favorable },
  { label: t('method.points.categoryAdverse'), points: category.adverse },
  { label: describeChoghadiyas('good'), points: choghadiya.good },
  { label: describeChoghadiyas('bad'), points: choghadiya.bad },
  { label: t('method.points.dashaLordSame'), points: dashaLord.same },
  { label: t('method.points.dashaLordEnemy'), points: dashaLord.enemy },
  { label: t('method.points.dayLord'), points: dayLord },
];

const SCORE_RANGES: Record<Signal, string> = {
  supportive: t('method.ratings.atLeast', { score: supportive }),
  neutral: t('method.ratings.between', { minimum: care + 1, maximum: supportive - 1 }),
  care: t('method.ratings.atMost', { score: care }),
};

function describeChoghadiyas(quality: Quality): string {
  const names = CHOGHADIYA_NAMES.filter((name) => CHOGHADIYA_QUALITIES[name] === quality);
  return t('method.points.choghadiya', {
    names: names.map((name) => t(`astrology.choghadiyas.${name}`)).join(', '),
  });
}

export function PointsTable(): ReactElement {
  return (
    <ListCard>
      <ConventionNote
        isAppChoice
        title={t('method.points.title')}
        text={t('method.points.text', { base })}
      />
      {FACTORS.map(({ label, points }) => (
        <Row key={label} accessible gap="md" style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="bodyStrong" color={points > 0 ? 'supportive' : 'care'} isTabular>
            {formatPoints(points)}
          </Text>
        </Row>
      ))}
    </ListCard>
  );
}

export function RatingTable(): ReactElement {
  return (
    <ListCard>
      <ConventionNote
        isAppChoice
        title={t('method.ratings.title')}
        text={t('method.ratings.text')}
      />
      {SIGNALS.map((signal) => (
        <Row key={signal} accessible isJustified isWrapping gap="xs" style={styles.row}>
          <Badge
            tone={signal}
            icon={SIGNAL_ICONS[signal]}
            label={t(`astrology.signals.${signal}`)}
          />
          <Text variant="bodyMedium">{SCORE_RANGES[signal]}</Text>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  label: { flex: 1 },
});
