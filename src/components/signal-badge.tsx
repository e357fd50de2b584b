import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScoredSegment, Signal } from '../domain/timing/score';
import { t } from '../i18n/i18n';
import { Badge } from '../ui/badge';
import { Row } from '../ui/layout';

export const SIGNAL_ICONS: Record<Signal, LucideIcon> = {
  supportive: CircleCheck,
  neutral: CircleMinus,
  care: CircleAlert,
};

/** Returns the colour of segment's rating, which is neutral inside an inauspicious period. */
export function getSignalTone(segment: ScoredSegment): Signal {
  return segment.inauspiciousPeriod ? 'neutral' : segment.signal;
}

/** A segment's rating and score, after the name of the inauspicious period that contains it. */
export function SignalBadge({ segment }: { segment: ScoredSegment }): ReactElement {
  const { inauspiciousPeriod, score, signal } = segment;
  return (
    <Row isWrapping style={styles.badges}>
      {inauspiciousPeriod && (
        <Badge
          tone="care"
          icon={CircleAlert}
          label={t(`astrology.inauspiciousPeriods.${inauspiciousPeriod}`)}
        />
      )}
      <Badge
        tone={getSignalTone(segment)}
        icon={inauspiciousPeriod ? undefined : SIGNAL_ICONS[signal]}
        label={t('factors.signalWithScore', { signal: t(`astrology.signals.${signal}`), score })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1, gap: 6 },
});
