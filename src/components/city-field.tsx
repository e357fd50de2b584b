import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { areCitiesEqual, type City } from '../domain/location';
import { formatCity } from '../i18n/format';
import { t } from '../i18n/i18n';
import type { FieldProps } from '../ui/field';
import { SelectField } from '../ui/select-field';
import { useDisclosure } from '../ui/use-disclosure';
import { CityPicker } from './city-picker';

interface CityFieldProps extends FieldProps {
  pickerTitle: string;
  value: City | null;
  onChange(city: City): void;
}

export function CityField({
  pickerTitle,
  value,
  onChange,
  ...fieldProps
}: CityFieldProps): ReactElement {
  const picker = useDisclosure();
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={MapPin}
        displayValue={value && formatCity(value)}
        placeholder={t('location.picker.placeholder')}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <CityPicker
          title={pickerTitle}
          onClose={picker.close}
          onSelect={(city) => {
            picker.close();
            if (!areCitiesEqual(city, value)) {
              onChange(city);
            }
          }}
        />
      )}
    </>
  );
}
