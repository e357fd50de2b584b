import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useAtomValue } from 'jotai';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { MAXIMUM_NAME_LENGTH } from '../database/limits';
import type { City } from '../domain/location';
import { formatCity, formatTimeZone } from '../i18n/format';
import { t } from '../i18n/i18n';
import { loadedCityIndexAtom } from '../state/city-index';
import { Button } from '../ui/button';
import { FieldRow } from '../ui/field-row';
import { SelectField } from '../ui/select-field';
import { SheetPanel } from '../ui/sheet';
import { TextField } from '../ui/text-field';
import { useDisclosure } from '../ui/use-disclosure';
import {
  type CoordinatesValues,
  parseCoordinatesValues,
  validateCoordinatesValues,
} from './coordinates-values';
import { bindField, createFormValidator } from './form';
import { TimeZonePanel } from './time-zone-panel';

interface CoordinatesPanelProps {
  defaultValues: CoordinatesValues;
  onSubmit(city: City): void;
  onClose(draft: CoordinatesValues): void;
}

export function CoordinatesPanel({
  defaultValues,
  onSubmit,
  onClose,
}: CoordinatesPanelProps): ReactElement {
  const cityIndex = useAtomValue(loadedCityIndexAtom) ?? null;
  const timeZoneStep = useDisclosure();
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: createFormValidator((values: CoordinatesValues) =>
        validateCoordinatesValues(parseCoordinatesValues(values, cityIndex)),
      ),
    },
    onSubmit: ({ value }) => {
      const { name, latitude, longitude, timeZone } = parseCoordinatesValues(value, cityIndex);
      if (latitude !== null && longitude !== null && timeZone !== null) {
        onSubmit({ name, region: null, country: null, latitude, longitude, timeZone });
      }
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const { nearestCity, timeZone } = parseCoordinatesValues(values, cityIndex);

  if (timeZoneStep.isOpen) {
    return (
      <TimeZonePanel
        onClose={timeZoneStep.close}
        onSelect={(selectedTimeZone) => {
          form.setFieldValue('timeZone', selectedTimeZone);
          timeZoneStep.close();
        }}
      />
    );
  }
  return (
    <SheetPanel
      isFullHeight
      title={t('location.manual.title')}
      onClose={() => onClose(values)}
      footer={<Button label={t('location.manual.submit')} onPress={form.handleSubmit} />}
    >
      <FieldRow>
        {(['latitude', 'longitude'] as const).map((name) => (
          <form.Field key={name} name={name}>
            {(field) => (
              <TextField
                {...bindField(field)}
                label={t(`location.manual.${name}`)}
                placeholder={t(`location.manual.${name}Placeholder`)}
                autoCapitalize="characters"
                autoCorrect={false}
                keyboardType="numbers-and-punctuation"
              />
            )}
          </form.Field>
        ))}
      </FieldRow>
      <form.Field name="name">
        {(field) => (
          <TextField
            {...bindField(field)}
            label={t('location.manual.name')}
            placeholder={t('location.manual.namePlaceholder')}
            autoCapitalize="words"
            maxLength={MAXIMUM_NAME_LENGTH}
          />
        )}
      </form.Field>
      <form.Field name="timeZone">
        {(field) => (
          <SelectField
            icon={Globe}
            label={t('location.manual.timeZone')}
            placeholder={t('location.manual.timeZonePlaceholder')}
            displayValue={timeZone && formatTimeZone(timeZone)}
            error={bindField(field).error}
            hint={
              nearestCity
                ? t('location.manual.nearestCity', { city: formatCity(nearestCity) })
                : undefined
            }
            onPress={timeZoneStep.open}
          />
        )}
      </form.Field>
    </SheetPanel>
  );
}
