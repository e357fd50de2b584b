import { useAtomValue, useSetAtom } from 'jotai';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { City } from '../domain/location';
import { t } from '../i18n/i18n';
import { enableDeviceLocationAtom, locationStatusAtom } from '../state/device-location';
import { selectManualCityAtom } from '../state/location';
import { profileAtom } from '../state/profile';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { LocationFailureBanner } from './location-failure-banner';
import { useSubmit } from './use-submit';

interface LocationChoicesProps {
  onChosen?(): void;
  onOpenCityPicker(): void;
}

/** Returns the action that makes a city the current location. */
export function useCitySubmit(onChosen?: () => void): (city: City) => Promise<void> {
  const selectManualCity = useSetAtom(selectManualCityAtom);
  return useSubmit((city: City) => {
    selectManualCity(city);
    onChosen?.();
  });
}

/** The ways to set the current location: the device, the birth city or another city. */
export function LocationChoices({
  onChosen,
  onOpenCityPicker,
}: LocationChoicesProps): ReactElement {
  const birthCity = useAtomValue(profileAtom).birth.city;
  const status = useAtomValue(locationStatusAtom);
  const enableDeviceLocation = useSetAtom(enableDeviceLocationAtom);
  const submitCity = useCitySubmit(onChosen);

  const submitDeviceLocation = useSubmit(async () => {
    if (await enableDeviceLocation()) {
      onChosen?.();
    }
  });

  return (
    <Column gap="sm" style={styles.choices}>
      <LocationFailureBanner />
      <Button
        icon={LocateFixed}
        label={t(status === 'locating' ? 'location.prompt.locating' : 'location.prompt.useDevice')}
        isBusy={status === 'locating'}
        onPress={submitDeviceLocation}
      />
      <Button
        variant="secondary"
        icon={House}
        label={t('location.prompt.useBirthCity', { city: birthCity.name })}
        onPress={() => submitCity(birthCity)}
      />
      <Button
        variant="secondary"
        icon={Search}
        label={t('location.prompt.pickCity')}
        onPress={onOpenCityPicker}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  choices: { alignSelf: 'stretch' },
});
