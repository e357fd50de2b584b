import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { NotificationBanner } from '../../components/notification-banner';
import { REMINDER_LEAD_MINUTES } from '../../database/limits';
import type { City } from '../../domain/location';
import type { Instant } from '../../domain/time/instant';
import { getReminderInstant, getReminderStatus } from '../../domain/timing/event-times';
import { formatDuration } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { currentMinuteAtom } from '../../state/clock';
import { Banner } from '../../ui/banner';
import { Field } from '../../ui/field';
import { SegmentedControl } from '../../ui/segmented-control';
import { useCityTimeFormatter } from './use-city-time-formatter';

const OPTIONS = [
  { value: null, label: t('plan.form.noReminder') },
  ...REMINDER_LEAD_MINUTES.map((value) => ({
    value,
    label: String(value),
    accessibilityLabel: t('plan.form.reminderOption', { lead: formatDuration(value) }),
  })),
];

interface ReminderFieldProps {
  city: City;
  start: Instant;
  value: number | null;
  onChange(leadMinutes: number | null): void;
}

export function ReminderField({ city, start, value, onChange }: ReminderFieldProps): ReactElement {
  const { formatTimeFrom } = useCityTimeFormatter(city);
  const now = useAtomValue(currentMinuteAtom);
  const status = getReminderStatus({ start, reminderLeadMinutes: value }, now);
  const hint =
    value === null || status === 'passed'
      ? undefined
      : t('plan.form.reminderAt', {
          time: formatTimeFrom(getReminderInstant(start, value), start),
        });

  return (
    <>
      <Field label={t('plan.form.reminder')} hint={hint}>
        <SegmentedControl
          label={t('plan.form.reminder')}
          options={OPTIONS}
          value={value}
          onChange={onChange}
        />
      </Field>
      {status === 'pending' && <NotificationBanner channel="reminders" />}
      {status === 'passed' && (
        <Banner
          tone="care"
          icon={BellOff}
          title={t('plan.reminderPassed')}
          message={t('plan.form.reminderPassedMessage')}
        />
      )}
    </>
  );
}
