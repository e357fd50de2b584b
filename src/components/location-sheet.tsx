import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { formatCity } from '../i18n/format';
import { t } from '../i18n/i18n';
import { currentCityAtom, isUsingDeviceLocationAtom } from '../state/location';
import { SheetModal, SheetPanel } from '../ui/sheet';
import { Text } from '../ui/text';
import { useDisclosure } from '../ui/use-disclosure';
import { CityPickerPanel } from './city-picker';
import { LocationChoices, useCitySubmit } from './location-choices';

export function LocationSheet({ onClose }: { onClose(): void }): ReactElement {
  const city = useAtomValue(currentCityAtom);
  const source = useAtomValue(isUsingDeviceLocationAtom) ? 'currentFromDevice' : 'current';
  const submitCity = useCitySubmit(onClose);
  const picker = useDisclosure();
  const title = t('location.prompt.sheetTitle');
  return (
    <SheetModal title={title} onClose={onClose}>
      {picker.isOpen ? (
        <CityPickerPanel
          title={t('location.picker.currentCityTitle')}
          onSelect={submitCity}
          onClose={picker.close}
        />
      ) : (
        <SheetPanel title={title} onClose={onClose}>
          <Text color="textSecondary">
            {city
              ? t(`location.prompt.${source}`, { city: formatCity(city) })
              : t('location.prompt.message')}
          </Text>
          <LocationChoices onChosen={onClose} onOpenCityPicker={picker.open} />
        </SheetPanel>
      )}
    </SheetModal>
  );
}
