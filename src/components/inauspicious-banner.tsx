import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import type { InauspiciousPeriodName } from '../domain/timing/inauspicious-period';
import { t } from '../i18n/i18n';
import { Banner } from '../ui/banner';

export function InauspiciousBanner({ period }: { period: InauspiciousPeriodName }): ReactElement {
  const message = t('factors.inauspiciousMessage', {
    period: t(`astrology.inauspiciousPeriods.${period}`),
  });
  return <Banner tone="care" icon={CircleAlert} message={message} />;
}
