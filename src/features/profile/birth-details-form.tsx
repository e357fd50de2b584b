import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { CityField } from '../../components/city-field';
import { DateField } from '../../components/date-field';
import { bindField, createFormValidator } from '../../components/form';
import { TimeField } from '../../components/time-field';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useSubmit } from '../../components/use-submit';
import { MAXIMUM_NAME_LENGTH } from '../../database/limits';
import type { BirthDetails } from '../../domain/chart/birth-details';
import { t } from '../../i18n/i18n';
import { currentMinuteAtom } from '../../state/clock';
import { todayAtom } from '../../state/location';
import { saveProfileAtom, storedProfileAtom } from '../../state/profile';
import { useServices } from '../../state/store';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/field-row';
import { Screen } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch-row';
import { TextField } from '../../ui/text-field';
import {
  type BirthFormValues,
  createBirthFormValues,
  toBirthDetails,
  validateBirthForm,
} from './birth-form-values';
import { ChartPreview } from './chart-preview';
import { UtcOffsetField } from './utc-offset-field';

const DEFAULT_PICKER_DATE = '1990-01-01';

interface BirthDetailsFormProps {
  introduction: ReactNode;
  submitLabel: string;
  successMessage?: string;
  onSaved?(): void;
}

export function BirthDetailsForm({
  introduction,
  submitLabel,
  successMessage,
  onSaved,
}: BirthDetailsFormProps): ReactElement {
  const profile = useAtomValue(storedProfileAtom);
  const { showToast } = useServices();
  const now = useAtomValue(currentMinuteAtom);
  const today = useAtomValue(todayAtom);
  const saveProfile = useSetAtom(saveProfileAtom);

  const form = useForm({
    defaultValues: createBirthFormValues(profile),
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: createFormValidator((values: BirthFormValues) => validateBirthForm(values, now)),
    },
    // The invalid field may be scrolled out of view.
    onSubmitInvalid: () => showToast({ kind: 'error', title: t('profile.errors.summary') }),
  });
  const disableDiscardGuard = useDiscardGuard(
    useStore(form.store, (state) => !state.isDefaultValue),
  );
  const currentValues = useStore(form.store, (state) => state.values);
  const currentBirth = useMemo(() => toBirthDetails(currentValues), [currentValues]);
  // A chosen offset belongs to one date, time and city.
  const offsetResetListeners = { onChange: () => form.setFieldValue('utcOffsetSeconds', null) };

  const submitProfile = useSubmit(
    (name: string, birth: BirthDetails) => {
      saveProfile({ name: name.trim() || null, birth });
      disableDiscardGuard();
      onSaved?.();
    },
    { successMessage, isSingleUse: true },
  );

  async function submitIfValid(): Promise<void> {
    await form.handleSubmit();
    if (form.state.isValid && currentBirth) {
      await submitProfile(currentValues.name, currentBirth);
    }
  }

  return (
    <Screen footer={<Button label={submitLabel} onPress={submitIfValid} />}>
      {introduction}
      <form.Field name="name">
        {(field) => (
          <TextField
            {...bindField(field)}
            isOptional
            label={t('profile.name')}
            placeholder={t('profile.namePlaceholder')}
            autoCapitalize="words"
            enterKeyHint="done"
            maxLength={MAXIMUM_NAME_LENGTH}
          />
        )}
      </form.Field>
      <FieldRow>
        <form.Field name="date" listeners={offsetResetListeners}>
          {(field) => (
            <DateField
              {...bindField(field)}
              label={t('profile.date')}
              defaultDate={DEFAULT_PICKER_DATE}
              maximumDate={today}
              startsOnYearSelection
            />
          )}
        </form.Field>
        <form.Field name="time" listeners={offsetResetListeners}>
          {(field) => (
            <TimeField
              {...bindField(field)}
              {...(currentValues.isTimeUnknown && {
                value: null,
                placeholder: t('profile.unknownTimeValue'),
                isDisabled: true,
              })}
              label={t('profile.time')}
            />
          )}
        </form.Field>
      </FieldRow>
      <form.Field name="isTimeUnknown" listeners={offsetResetListeners}>
        {(field) => (
          <SwitchRow
            {...bindField(field)}
            label={t('profile.unknownTime')}
            description={field.state.value ? t('profile.unknownTimeHint') : undefined}
          />
        )}
      </form.Field>
      <form.Field name="city" listeners={offsetResetListeners}>
        {(field) => (
          <CityField
            {...bindField(field)}
            label={t('profile.city')}
            pickerTitle={t('profile.cityPickerTitle')}
          />
        )}
      </form.Field>
      <form.Field name="utcOffsetSeconds">
        {(field) => currentBirth && <UtcOffsetField {...bindField(field)} birth={currentBirth} />}
      </form.Field>
      {currentBirth && <ChartPreview birth={currentBirth} />}
    </Screen>
  );
}
