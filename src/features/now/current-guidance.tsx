import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { FactorSheet } from '../../components/factor-sheet';
import { getSegmentHeadline } from '../../components/segment-headline';
import { SignalBadge } from '../../components/signal-badge';
import { SuggestedActions } from '../../components/suggested-actions';
import { t } from '../../i18n/i18n';
import type { CurrentTiming } from '../../state/timing';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { useDisclosure } from '../../ui/use-disclosure';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { outlookAtom } from './outlook';

export function CurrentGuidance({ timing: { segment } }: { timing: CurrentTiming }): ReactElement {
  const outlook = useAtomValue(outlookAtom);
  const sheet = useDisclosure();
  const hasLargeText = useHasLargeText();

  return (
    <Column gap="md">
      <Column>
        <Row isJustified isWrapping={hasLargeText} gap="sm">
          <SignalBadge segment={segment} />
          <TextButton
            hasChevron
            label={t('now.why')}
            accessibilityLabel={t('factors.sheetTitle')}
            onPress={sheet.open}
          />
        </Row>
        <Column gap="xs">
          <Text variant="heading">{getSegmentHeadline(segment)}</Text>
          <Text color="textSecondary">{outlook}</Text>
        </Column>
      </Column>
      <SuggestedActions segment={segment} />
      {sheet.isOpen && <FactorSheet segment={segment} onClose={sheet.close} />}
    </Column>
  );
}
