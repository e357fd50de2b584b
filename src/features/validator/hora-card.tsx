import SunSnow from 'lucide-react-native/icons/sun-snow';
import type { ReactElement } from 'react';

import { PlanetHeading } from '../../components/planet-heading';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getHoraName } from '../../i18n/names';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import type { ReportProps } from './report-text';

export function HoraCard({
  report: { hora },
  formatter,
  cityName,
}: ReportProps & { cityName: string }): ReactElement {
  if (hora === null) {
    return (
      <Banner
        icon={SunSnow}
        title={t('validator.hora.polarTitle')}
        message={t('validator.hora.polarMessage', { city: cityName })}
      />
    );
  }
  return (
    <Card>
      <PlanetHeading
        planet={hora.lord}
        title={getHoraName(hora.lord)}
        subtitle={joinDetails([t('validator.hora.label'), formatter.formatTimeRange(hora)])}
      />
      <Text color="textSecondary">{t(`horas.${hora.lord}.summary`)}</Text>
    </Card>
  );
}
