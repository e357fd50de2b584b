import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getItem } from '../domain/array';
import { hasCaution, type ScoredSegment } from '../domain/timing/score';
import { t } from '../i18n/i18n';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';

/** Lists what suits segments, which belong to one hora. A caution rules out new beginnings. */
export function SuggestedActions({ segments }: { segments: ScoredSegment[] }): ReactElement {
  const { horaLord } = getItem(segments, 0);
  const actions = t(
    `horas.${horaLord}.${segments.some(hasCaution) ? 'ongoingActions' : 'actions'}`,
    {
      returnObjects: true,
    },
  );
  return (
    <Row role="list" aria-label={t('horas.suggestedActions')} isWrapping style={styles.actions}>
      {actions.map((action) => (
        <Row key={action} role="listitem" style={styles.action}>
          <Icon source={Sparkle} size={13} color={horaLord} />
          <Text variant="label">{action}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: 14, rowGap: SPACING.xs },
  action: { gap: 5 },
});
