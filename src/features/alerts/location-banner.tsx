import { useAtomValue } from 'jotai';
import MapPin from 'lucide-react-native/icons/map-pin';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import type { ReactElement } from 'react';

import { LocationSheet } from '../../components/location-sheet';
import { t } from '../../i18n/i18n';
import { currentCityAtom } from '../../state/location';
import { currentVedicDayAtom } from '../../state/timing';
import { Banner } from '../../ui/banner';
import { useDisclosure } from '../../ui/use-disclosure';

/** Explains that daily alerts cannot be computed without a city, or on a polar date. */
export function LocationBanner(): ReactElement {
  const city = useAtomValue(currentCityAtom);
  const day = useAtomValue(currentVedicDayAtom);
  const sheet = useDisclosure();
  return (
    <>
      {!city && (
        <Banner
          icon={MapPin}
          title={t('alerts.noCity.title')}
          message={t('alerts.noCity.message')}
          action={{ label: t('alerts.noCity.action'), onPress: sheet.open }}
        />
      )}
      {city && !day && (
        <Banner
          icon={SunSnow}
          title={t('alerts.polar.title')}
          message={t('alerts.polar.message', { city: city.name })}
        />
      )}
      {sheet.isOpen && <LocationSheet onClose={sheet.close} />}
    </>
  );
}
