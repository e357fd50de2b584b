import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { formatCity } from '../i18n/format';
import { t } from '../i18n/i18n';
import { currentCityAtom, isUsingDeviceLocationAtom } from '../state/location';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { LocationChoices } from './location-choices';

export function LocationSheet({ onClose }: { onClose(): void }): ReactElement {
  const city = useAtomValue(currentCityAtom);
  const source = useAtomValue(isUsingDeviceLocationAtom) ? 'currentFromDevice' : 'current';
  return (
    <Sheet title={t('location.prompt.sheetTitle')} onClose={onClose}>
      <Text color="textSecondary">
        {city
          ? t(`location.prompt.${source}`, { city: formatCity(city) })
          : t('location.prompt.message')}
      </Text>
      <LocationChoices onChosen={onClose} />
    </Sheet>
  );
}
