import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING, type TextColor } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has onPress. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a ListCard. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  onPress,
  trailing = onPress && <Icon source={ChevronRight} color="textSecondary" />,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column isFlexible>
        <Text variant="bodyMedium" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable aria-label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
