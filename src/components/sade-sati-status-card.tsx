import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SadeSatiState } from '../domain/chart/sade-sati';
import { t } from '../i18n/i18n';
import { Badge } from '../ui/badge';
import { Banner } from '../ui/banner';
import { Card } from '../ui/card';
import { SPACING } from '../ui/theme';
import { PlanetHeading } from './planet-heading';

interface SadeSatiStatusCardProps {
  status: SadeSatiState['status'];
  /** null shows the meaning of the term. */
  subtitle: string | null;
  /** One sentence for each other sign that the natal Moon could have. */
  alternatives: string[];
  children: ReactNode;
}

export function SadeSatiStatusCard({
  status,
  subtitle,
  alternatives,
  children,
}: SadeSatiStatusCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <PlanetHeading
        planet="saturn"
        title={t('sadeSati.title')}
        subtitle={subtitle ?? t('sadeSati.subtitle')}
        trailing={<Badge tone="neutral" label={t(`sadeSati.statuses.${status}`)} />}
      />
      {children}
      {alternatives.map((message) => (
        <Banner key={message} message={message} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
