import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Planet } from '../../domain/astronomy/planet';
import { Column, Row } from '../../ui/layout';
import { PlanetAvatar } from '../../ui/planet-glyph';
import { Text } from '../../ui/text';

interface CardHeadingProps {
  planet: Planet;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function CardHeading({ planet, title, subtitle, trailing }: CardHeadingProps): ReactElement {
  return (
    <Row isJustified isWrapping gap="sm">
      <Row gap="md" style={styles.shrinkable}>
        <PlanetAvatar planet={planet} />
        <Column style={styles.shrinkable}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
