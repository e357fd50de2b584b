import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Planet } from '../../domain/astronomy/planet';
import { GradientPanel } from '../../ui/gradient-panel';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';

interface PageHeaderProps {
  planet: Planet;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The opening panel of a page under Settings, in the colours of planet. */
export function PageHeader({ planet, icon, title, message }: PageHeaderProps): ReactElement {
  return (
    <GradientPanel planet={planet} style={styles.panel}>
      <Icon source={icon} size={28} color="accent" />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.card },
});
