import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Planet } from '../domain/astronomy/planet';
import { GradientCard } from './gradient-card';
import { Icon } from './icon';
import { Text } from './text';

interface PageHeaderProps {
  planet: Planet;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The opening panel of a page under Settings, in the colours of planet. */
export function PageHeader({ planet, icon, title, message }: PageHeaderProps): ReactElement {
  return (
    <GradientCard planet={planet}>
      <Icon source={icon} size={28} color="accent" />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </GradientCard>
  );
}
