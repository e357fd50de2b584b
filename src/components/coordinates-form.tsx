import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import type { CityIndex } from '../database/cities/city-search';
import { MAXIMUM_NAME_LENGTH } from '../database/limits';
import { parseLatitude, parseLongitude } from '../domain/coordinate-text';
import type { City } from '../domain/location';
import { formatCity } from '../i18n/format';
import { t } from '../i18n/i18n';
import { loadedCityIndexAtom } from '../state/city-index';
import { Button } from '../ui/button';
import { FieldRow } from '../ui/field-row';
import { TextField } from '../ui/text-field';
import { bindField, createFormValidator, type FieldErrors } from './form';
import { TimeZoneField } from './time-zone-field';

interface CoordinatesValues {
  name: string;
  latitude: string;
  longitude: string;
  /** Null until the user picks one; the nearest city's zone applies meanwhile. */
  timeZone: string | null;
}

interface ParsedValues {
  name: string;
  latitude: number | null;
  longitude: number | null;
  timeZone: string | null;
  nearestCity: City | null;
}

function parseValues(values: CoordinatesValues, cityIndex: CityIndex | null): ParsedValues {
  const latitude = parseLatitude(values.latitude);
  const longitude = parseLongitude(values.longitude);
  const nearestCity =
    cityIndex && latitude !== null && longitude !== null
      ? cityIndex.findNearestCity({ latitude, longitude })
      : null;
  const timeZone = values.timeZone ?? nearestCity?.timeZone ?? null;
  return { name: values.name.trim(), latitude, longitude, timeZone, nearestCity };
}

function validateValues({
  name,
  latitude,
  longitude,
  timeZone,
}: ParsedValues): FieldErrors<CoordinatesValues> {
  return {
    name: name === '' ? t('location.manual.nameError') : undefined,
    latitude: latitude === null ? t('location.manual.latitudeError') : undefined,
    longitude: longitude === null ? t('location.manual.longitudeError') : undefined,
    timeZone: timeZone === null ? t('location.manual.timeZoneError') : undefined,
  };
}

interface CoordinatesFormProps {
  initialName: string;
  onSubmit(city: City): void;
}

export function CoordinatesForm({ initialName, onSubmit }: CoordinatesFormProps): ReactElement {
  const cityIndex = useAtomValue(loadedCityIndexAtom) ?? null;
  const defaultValues: CoordinatesValues = {
    name: initialName,
    latitude: '',
    longitude: '',
    timeZone: null,
  };
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: createFormValidator((values: CoordinatesValues) =>
        validateValues(parseValues(values, cityIndex)),
      ),
    },
    onSubmit: ({ value }) => {
      const { name, latitude, longitude, timeZone } = parseValues(value, cityIndex);
      if (latitude !== null && longitude !== null && timeZone !== null) {
        onSubmit({ name, region: null, country: null, latitude, longitude, timeZone });
      }
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const { nearestCity, timeZone } = parseValues(values, cityIndex);

  return (
    <>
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
      <form.Field name="timeZone">
        {(field) => (
          <TimeZoneField
            {...bindField(field)}
            value={timeZone}
            label={t('location.manual.timeZone')}
            hint={
              nearestCity
                ? t('location.manual.nearestCity', { city: formatCity(nearestCity) })
                : undefined
            }
          />
        )}
      </form.Field>
      <Button label={t('location.manual.submit')} onPress={form.handleSubmit} />
    </>
  );
}
