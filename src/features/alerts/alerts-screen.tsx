import type { ReactElement } from 'react';

import { GlossaryLinks } from '../../components/glossary-term';
import { NotificationBanner } from '../../components/notification-banner';
import { t } from '../../i18n/i18n';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AlertSwitches } from './alert-switches';
import { LocationBanner } from './location-banner';
import { UpcomingAlerts } from './upcoming-alerts';

export function AlertsScreen(): ReactElement {
  return (
    <Screen>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t('alerts.title')}
        </Text>
        <Text color="textSecondary">{t('alerts.introduction')}</Text>
      </Column>
      <NotificationBanner channel="alerts" />
      <LocationBanner />
      <AlertSwitches />
      <GlossaryLinks terms={['rahuKaal', 'hora', 'antardasha', 'sadeSati']} />
      <UpcomingAlerts />
    </Screen>
  );
}
