import { useAtomValue } from 'jotai';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import type { ReactElement } from 'react';

import { LocationSheet } from '../../components/location-sheet';
import type { City } from '../../domain/location';
import { t } from '../../i18n/i18n';
import { currentVedicDayAtom } from '../../state/timing';
import { Banner } from '../../ui/banner';
import { useDisclosure } from '../../ui/use-disclosure';

/** Appears on a polar date. The form stays usable, since later dates in the range may have horas. */
export function PolarBanner({ city }: { city: City }): ReactElement {
  const isPolarDate = useAtomValue(currentVedicDayAtom) === null;
  const sheet = useDisclosure();
  return (
    <>
      {isPolarDate && (
        <Banner
          icon={SunSnow}
          title={t('location.polar.title')}
          message={t('analysis.form.polarMessage', { city: city.name })}
          action={{ label: t('location.polar.changeCity'), onPress: sheet.open }}
        />
      )}
      {sheet.isOpen && <LocationSheet onClose={sheet.close} />}
    </>
  );
}
