import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Planet } from '../domain/astronomy/planet';
import { Column, Row } from '../ui/layout';
import { PlanetAvatar } from '../ui/planet-glyph';
import { Text } from '../ui/text';

interface PlanetHeadingProps {
  planet: Planet;
  title: string;
  subtitle: string;
  /** Wraps below the text when the row is too narrow. */
  trailing?: ReactNode;
}

export function PlanetHeading({
  planet,
  title,
  subtitle,
  trailing,
}: PlanetHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <PlanetAvatar planet={planet} />
      <Row isFlexible isJustified isWrapping gap="xs">
        <Column style={styles.text}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
