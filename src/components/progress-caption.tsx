import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';

interface ProgressCaptionProps {
  rangeText: string;
  percentText: string;
}

export function ProgressCaption({ rangeText, percentText }: ProgressCaptionProps): ReactElement {
  return (
    <Row isJustified isWrapping style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.range}>
        {rangeText}
      </Text>

      <Text variant="captionStrong">{percentText}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm },
  range: { flexShrink: 1 },
});
