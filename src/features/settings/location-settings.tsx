import { useAtomValue, useSetAtom } from 'jotai';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CityPicker } from '../../components/city-picker';
import { LocationFailureBanner } from '../../components/location-failure-banner';
import { useSubmit } from '../../components/use-submit';
import type { City } from '../../domain/location';
import { formatCity } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import {
  cancelLocationRequestAtom,
  enableDeviceLocationAtom,
  locationStatusAtom,
} from '../../state/device-location';
import {
  currentCityAtom,
  isUsingDeviceLocationAtom,
  selectManualCityAtom,
} from '../../state/location';
import { updateSettingsAtom } from '../../state/settings';
import { ListCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';
import { SPACING } from '../../ui/theme';
import { useDisclosure } from '../../ui/use-disclosure';
import { IconTile } from './icon-tile';

export function LocationSettings(): ReactElement {
  return (
    <>
      <ListCard>
        <CurrentCityRow />
        <DeviceLocationSwitch />
      </ListCard>
      <LocationFailureBanner />
    </>
  );
}

function CurrentCityRow(): ReactElement {
  const city = useAtomValue(currentCityAtom);
  const selectManualCity = useSetAtom(selectManualCityAtom);
  const picker = useDisclosure();
  const submitCity = useSubmit((selectedCity: City) => {
    selectManualCity(selectedCity);
    picker.close();
  });
  const title = t('location.picker.currentCityTitle');

  return (
    <>
      <ListRow
        leading={<IconTile icon={MapPin} color="venus" />}
        title={title}
        subtitle={city ? formatCity(city) : t('settings.location.noCity')}
        onPress={picker.open}
      />
      {picker.isOpen && <CityPicker title={title} onSelect={submitCity} onClose={picker.close} />}
    </>
  );
}

function DeviceLocationSwitch(): ReactElement {
  const isUsingDeviceLocation = useAtomValue(isUsingDeviceLocationAtom);
  const isLocating = useAtomValue(locationStatusAtom) === 'locating';
  const enableDeviceLocation = useSetAtom(enableDeviceLocationAtom);
  const cancelLocationRequest = useSetAtom(cancelLocationRequestAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  const submitEnable = useSubmit(async () => {
    await enableDeviceLocation();
  });
  const submitDisable = useSubmit(() => {
    updateSettings({ usesDeviceLocation: false, deviceCity: null });
    cancelLocationRequest();
  });

  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon={LocateFixed} color="saturn" />
      <SwitchRow
        label={t('location.prompt.useDevice')}
        description={t(isLocating ? 'location.prompt.locating' : 'settings.location.deviceHint')}
        value={isUsingDeviceLocation || isLocating}
        onChange={(isEnabled) => (isEnabled ? submitEnable() : submitDisable())}
        style={styles.switchRow}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  switchRow: { flex: 1 },
});
