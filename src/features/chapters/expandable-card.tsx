import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface ExpandableCardProps {
  title: string;
  detailLines: string[];
  /** A short status beside the title, such as 'Now'. */
  tag: string | null;
  leading?: ReactNode;
  isInitiallyExpanded: boolean;
  /** Mounted only while the card is expanded. */
  children: ReactNode;
}

export function ExpandableCard({
  title,
  detailLines,
  tag,
  leading,
  isInitiallyExpanded,
  children,
}: ExpandableCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[title, ...detailLines, tag].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {leading}
        <Column isFlexible>
          <Row isWrapping style={styles.title}>
            <Text variant="subheading">{title}</Text>
            {tag !== null && (
              <Text variant="overline" color="accent">
                {tag}
              </Text>
            )}
          </Row>
          {detailLines.map((line) => (
            <Text key={line} variant="caption" color="textSecondary">
              {line}
            </Text>
          ))}
        </Column>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  title: { columnGap: SPACING.sm },
});
