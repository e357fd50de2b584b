import { useAtomValue, useSetAtom } from 'jotai';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CityPicker } from '../../components/city-picker';
import { useCitySubmit } from '../../components/location-choices';
import { LocationFailureBanner } from '../../components/location-failure-banner';
import { useSubmit } from '../../components/use-submit';
import { formatCity } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { enableDeviceLocationAtom, locationStatusAtom } from '../../state/device-location';
import { currentCityAtom, isUsingDeviceLocationAtom } from '../../state/location';
import { updateSettingsAtom } from '../../state/settings';
import { ListCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';
import { SPACING, useTheme } from '../../ui/theme';
import { useDisclosure } from '../../ui/use-disclosure';
import { IconTile } from './icon-tile';

export function LocationSettings(): ReactElement {
  const isLocating = useAtomValue(locationStatusAtom) === 'locating';
  return (
    <>
      <ListCard>
        <CurrentCityRow />
        {isLocating ? <LocatingRow /> : <DeviceLocationSwitch />}
      </ListCard>
      <LocationFailureBanner />
    </>
  );
}

function CurrentCityRow(): ReactElement {
  const city = useAtomValue(currentCityAtom);
  const picker = useDisclosure();
  const submitCity = useCitySubmit(picker.close);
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

function LocatingRow(): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      leading={<IconTile icon={LocateFixed} color="saturn" />}
      title={t('location.prompt.useDevice')}
      subtitle={t('location.prompt.locating')}
      trailing={<ActivityIndicator aria-hidden color={colors.accent} />}
    />
  );
}

function DeviceLocationSwitch(): ReactElement {
  const isUsingDeviceLocation = useAtomValue(isUsingDeviceLocationAtom);
  const enableDeviceLocation = useSetAtom(enableDeviceLocationAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  const submitChange = useSubmit(async (isEnabled: boolean) => {
    if (isEnabled) {
      await enableDeviceLocation();
    } else {
      updateSettings({ usesDeviceLocation: false, deviceCity: null });
    }
  });

  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon={LocateFixed} color="saturn" />
      <SwitchRow
        label={t('location.prompt.useDevice')}
        description={t('settings.location.deviceHint')}
        value={isUsingDeviceLocation}
        onChange={submitChange}
        style={styles.switchRow}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  switchRow: { flex: 1 },
});
