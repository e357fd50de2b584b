import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { GlossaryLinks } from '../../components/glossary-term';
import { NotificationBanner } from '../../components/notification-banner';
import { t } from '../../i18n/i18n';
import { PageHeader } from '../../ui/page-header';
import { Screen } from '../../ui/screen';
import { AlertSwitches } from './alert-switches';
import { LocationBanner } from './location-banner';
import { UpcomingAlerts } from './upcoming-alerts';

export function AlertsScreen(): ReactElement {
  return (
    <Screen>
      <PageHeader
        planet="sun"
        icon={Bell}
        title={t('alerts.title')}
        message={t('alerts.introduction')}
      />
      <NotificationBanner channel="alerts" />
      <LocationBanner />
      <AlertSwitches />
      <GlossaryLinks terms={['rahuKaal', 'hora', 'antardasha', 'sadeSati']} />
      <UpcomingAlerts />
    </Screen>
  );
}
