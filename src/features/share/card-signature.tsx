import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { formatCivilDate, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { todayAtom } from '../../state/location';
import { CardText } from './card-text';

/** The date and the app's name. It has no time, since a hora's times would reveal the location. */
export function CardSignature({ align }: { align?: 'left' }): ReactElement {
  const today = useAtomValue(todayAtom);
  return (
    <CardText variant="caption" top={412} align={align} color="textSecondary">
      {joinDetails([formatCivilDate(today, 'dayAndMonth'), t('common.appName')])}
    </CardText>
  );
}
