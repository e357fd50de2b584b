import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useAtomValue } from 'jotai';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { CityField } from '../../components/city-field';
import { DateField } from '../../components/date-field';
import { bindField, createFormValidator } from '../../components/form';
import { GuidanceNote } from '../../components/guidance-note';
import { TimeField } from '../../components/time-field';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { t } from '../../i18n/i18n';
import { currentMinuteAtom } from '../../state/clock';
import { todayAtom } from '../../state/location';
import { profileAtom } from '../../state/profile';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { Field } from '../../ui/field';
import { FieldRow } from '../../ui/field-row';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import {
  listMatchingInstants,
  validatePastEventForm,
  type ValidatorFormValues,
} from './validator-form-values';

const OCCURRENCE_OPTIONS = (['first', 'second'] as const).map((value) => ({
  value,
  label: t(`validator.repeatedTime.${value}`),
}));

interface ValidatorFormProps {
  defaultValues: ValidatorFormValues;
  onSubmit(values: ValidatorFormValues): void;
}

export function ValidatorForm({ defaultValues, onSubmit }: ValidatorFormProps): ReactElement {
  const { birth } = useAtomValue(profileAtom);
  const now = useAtomValue(currentMinuteAtom);
  const today = useAtomValue(todayAtom);
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: createFormValidator((values: ValidatorFormValues) =>
        validatePastEventForm(values, birth, now),
      ),
    },
    onSubmit: ({ value }) => onSubmit(value),
  });
  const isTimeRepeated = useStore(
    form.store,
    ({ values }) => listMatchingInstants(values).length > 1,
  );
  const hasDescription = useStore(form.store, ({ values }) => values.description.trim() !== '');
  useDiscardGuard(hasDescription);

  return (
    <Screen
      footer={<Button icon={History} label={t('validator.submit')} onPress={form.handleSubmit} />}
    >
      <Column gap="sm">
        <Text role="heading" variant="heading">
          {t('validator.title')}
        </Text>
        <Text color="textSecondary">{t('validator.introduction')}</Text>
      </Column>
      <FieldRow>
        <form.Field name="date">
          {(field) => (
            <DateField
              {...bindField(field)}
              label={t('validator.date')}
              defaultDate={today}
              startsOnYearSelection
            />
          )}
        </form.Field>
        <form.Field name="time">
          {(field) => (
            <TimeField
              {...bindField(field)}
              label={t('validator.time')}
              hint={t('validator.timeHint')}
            />
          )}
        </form.Field>
      </FieldRow>
      <form.Field name="occurrence">
        {(field) =>
          isTimeRepeated && (
            <Field label={t('validator.repeatedTime.question')}>
              <ChipGroup
                {...bindField(field)}
                label={t('validator.repeatedTime.question')}
                options={OCCURRENCE_OPTIONS}
              />
            </Field>
          )
        }
      </form.Field>
      <form.Field name="city">
        {(field) => (
          <CityField
            {...bindField(field)}
            label={t('validator.city')}
            pickerTitle={t('validator.cityPickerTitle')}
          />
        )}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField
            {...bindField(field)}
            isOptional
            label={t('validator.description')}
            placeholder={t('validator.descriptionPlaceholder')}
            enterKeyHint="done"
          />
        )}
      </form.Field>
      <GuidanceNote />
    </Screen>
  );
}
