import MapPin from 'lucide-react-native/icons/map-pin';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import type { ReactElement } from 'react';

import type { City } from '../domain/location';
import type { Instant } from '../domain/time/instant';
import { t } from '../i18n/i18n';
import { useTimeFormatter } from '../state/time-formatter';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { useDisclosure } from '../ui/use-disclosure';
import { LocationSheet } from './location-sheet';

interface PolarNoticeProps {
  city: City;
  /** The sunrise that ends the polar period, when it is later on the same date. */
  resumeInstant?: Instant;
}

/** Replaces the horas of a date on which city has no sunrise or no sunset. */
export function PolarNotice({ city, resumeInstant }: PolarNoticeProps): ReactElement {
  const { formatTime } = useTimeFormatter();
  const sheet = useDisclosure();
  const title =
    resumeInstant === undefined
      ? t('location.polar.title')
      : t('location.polarEnd.title', { time: formatTime(resumeInstant) });
  const messageKey =
    resumeInstant === undefined ? 'location.polar.message' : 'location.polarEnd.message';
  return (
    <EmptyState icon={SunSnow} title={title} message={t(messageKey, { city: city.name })}>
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
