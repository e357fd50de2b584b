import MapPin from 'lucide-react-native/icons/map-pin';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import type { ReactElement } from 'react';

import type { City } from '../domain/location';
import { t } from '../i18n/i18n';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { useDisclosure } from '../ui/use-disclosure';
import { LocationSheet } from './location-sheet';

/** Replaces the horas of a date on which city has no sunrise or no sunset. */
export function PolarNotice({ city }: { city: City }): ReactElement {
  const sheet = useDisclosure();
  return (
    <EmptyState
      icon={SunSnow}
      title={t('location.polar.title')}
      message={t('location.polar.message', { city: city.name })}
    >
      <Button
        variant="secondary"
        icon={MapPin}
        label={t('location.polar.changeCity')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <LocationSheet onClose={sheet.close} />}
    </EmptyState>
  );
}
