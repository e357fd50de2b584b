import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasCaution, type ScoredSegment } from '../domain/timing/score';
import { t } from '../i18n/i18n';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';

/** Lists what suits segment. With a caution, the actions only continue existing work. */
export function SuggestedActions({ segment }: { segment: ScoredSegment }): ReactElement {
  const { horaLord } = segment;
  const actionsKey = hasCaution(segment) ? 'ongoingActions' : 'actions';
  const actions = t(`horas.${horaLord}.${actionsKey}`, { returnObjects: true });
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
