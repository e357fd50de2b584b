import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { CategoryField } from '../../components/category-field';
import { bindField, createFormValidator } from '../../components/form';
import { GuidanceNote } from '../../components/guidance-note';
import { useDiscardGuard } from '../../components/use-discard-guard';
import type { City } from '../../domain/location';
import { detectCategory } from '../../domain/timing/category-keywords';
import { t } from '../../i18n/i18n';
import type { EventInput } from '../../state/events';
import { useServices } from '../../state/store';
import { Button } from '../../ui/button';
import { Deferred } from '../../ui/deferred';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { DurationField } from './duration-field';
import {
  type EventFormValues,
  normalizeTitle,
  parseDurationMinutes,
  validateEventForm,
} from './event-form-values';
import { ReminderField } from './reminder-field';
import { StartFactors } from './start-factors';
import { StartField } from './start-field';
import { useSubmitEvent } from './use-submit-event';

interface EventFormProps {
  eventId: string;
  city: City;
  defaultValues: EventFormValues;
  /** Sets the category from keywords in the title, until the user chooses one. */
  detectsCategory?: boolean;
  onSaved(event: EventInput): void;
}

export function EventForm({
  eventId,
  city,
  defaultValues,
  detectsCategory = false,
  onSaved,
}: EventFormProps): ReactElement {
  const { showToast } = useServices();
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createFormValidator(validateEventForm) },
    onSubmit: ({ value: { title, durationText, ...values } }): Promise<void> =>
      submitEvent({
        ...values,
        id: eventId,
        city,
        title: normalizeTitle(title),
        durationMinutes: Number(durationText),
      }),
    // The invalid field may be scrolled out of view.
    onSubmitInvalid: ({ value }) => {
      const fieldName = validateEventForm(value).title ? 'title' : 'duration';
      showToast({ kind: 'error', title: t(`plan.form.invalidField.${fieldName}`) });
    },
  });
  const start = useStore(form.store, (state) => state.values.start);
  const category = useStore(form.store, (state) => state.values.category);
  const durationText = useStore(form.store, (state) => state.values.durationText);
  const disableDiscardGuard = useDiscardGuard(
    useStore(form.store, (state) => !state.isDefaultValue),
  );
  const submitEvent = useSubmitEvent((event) => {
    disableDiscardGuard();
    onSaved(event);
  });

  function prefillCategory({ value: title }: { value: string }): void {
    const detectedCategory = detectCategory(title);
    if (detectsCategory && detectedCategory && !form.getFieldMeta('category')?.isDirty) {
      form.setFieldValue('category', detectedCategory, { dontUpdateMeta: true });
    }
  }

  return (
    <Screen footer={<Button label={t('plan.form.save')} onPress={form.handleSubmit} />}>
      <form.Field name="title" listeners={{ onChange: prefillCategory }}>
        {(field) => (
          <TextField
            {...bindField(field)}
            label={t('plan.form.title')}
            placeholder={t('plan.form.titlePlaceholder')}
            enterKeyHint="done"
          />
        )}
      </form.Field>
      <form.Field name="category">
        {(field) => <CategoryField {...bindField(field)} label={t('plan.form.category')} />}
      </form.Field>
      <form.Field name="start">
        {(field) => <StartField {...bindField(field)} city={city} category={category} />}
      </form.Field>
      <form.Field name="durationText">
        {(field) => <DurationField {...bindField(field)} city={city} start={start} />}
      </form.Field>
      <form.Field name="reminderLeadMinutes">
        {(field) => <ReminderField {...bindField(field)} city={city} start={start} />}
      </form.Field>
      <Deferred>
        <StartFactors
          city={city}
          category={category}
          start={start}
          durationMinutes={parseDurationMinutes(durationText)}
        />
        <GuidanceNote />
      </Deferred>
    </Screen>
  );
}
