import type { ReactElement } from 'react';

import { t } from '../i18n/i18n';
import { Text } from '../ui/text';

export function GuidanceNote(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {t('common.guidanceNote')}
    </Text>
  );
}
