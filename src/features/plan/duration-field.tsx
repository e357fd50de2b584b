import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { City } from '../../domain/location';
import type { Instant } from '../../domain/time/instant';
import { getEventInterval } from '../../domain/timing/event-times';
import { formatDuration } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Field } from '../../ui/field';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { parseDurationMinutes } from './event-form-values';
import { useCityTimeFormatter } from './use-city-time-formatter';

const PRESET_OPTIONS = ['15', '30', '60', '120'].map((value) => ({
  value,
  label: value,
  accessibilityLabel: formatDuration(Number(value)),
}));
const OPTIONS = [...PRESET_OPTIONS, { value: null, label: t('plan.form.otherDuration') }];

interface DurationFieldProps {
  city: City;
  start: Instant;
  /** The number of minutes, as typed. */
  value: string;
  error?: string;
  onChange(text: string): void;
}

export function DurationField({
  city,
  start,
  value,
  error,
  onChange,
}: DurationFieldProps): ReactElement {
  const { formatTimeFrom } = useCityTimeFormatter(city);
  const [isCustom, setIsCustom] = useState(
    PRESET_OPTIONS.every((option) => option.value !== value),
  );
  const durationMinutes = parseDurationMinutes(value);
  const end = durationMinutes === null ? null : getEventInterval({ start, durationMinutes }).end;

  function selectPreset(preset: string | null): void {
    setIsCustom(preset === null);
    onChange(preset ?? value);
  }

  return (
    <Field
      label={t('plan.form.duration')}
      hint={end === null ? undefined : t('plan.form.endsAt', { time: formatTimeFrom(end, start) })}
    >
      <SegmentedControl
        label={t('plan.form.duration')}
        options={OPTIONS}
        value={isCustom ? null : value}
        onChange={selectPreset}
      />
      {isCustom && (
        <TextField
          label={t('plan.form.durationMinutes')}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          error={error}
          onChange={onChange}
          style={styles.customField}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  customField: { marginTop: SPACING.sm },
});
