import type { ReactElement } from 'react';

import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

interface ProgressCaptionProps {
  rangeText: string;
  percentText: string;
}

export function ProgressCaption({ rangeText, percentText }: ProgressCaptionProps): ReactElement {
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {rangeText}
        </Text>
      </Column>
      <Text variant="captionStrong">{percentText}</Text>
    </Row>
  );
}
