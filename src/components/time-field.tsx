import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { ClockTime } from '../domain/time/civil-date';
import { t } from '../i18n/i18n';
import { uses24HourClockAtom } from '../state/settings';
import { useServices } from '../state/store';
import { useTimeFormatter } from '../state/time-formatter';
import type { FieldProps } from '../ui/field';
import { SelectField } from '../ui/select-field';
import { useDisclosure } from '../ui/use-disclosure';

interface TimeFieldProps extends FieldProps {
  value: ClockTime | null;
  onChange(time: ClockTime): void;
  placeholder?: string;
  isDisabled?: boolean;
}

export function TimeField({
  value,
  onChange,
  placeholder = t('common.pickTime'),
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { TimePicker } = useServices();
  const { formatClockTime } = useTimeFormatter();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const picker = useDisclosure();
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Clock}
        displayValue={value && formatClockTime(value)}
        placeholder={placeholder}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <TimePicker
          title={fieldProps.label}
          initialValue={value ?? '12:00'}
          uses24HourClock={uses24HourClock}
          onCancel={picker.close}
          onConfirm={(time) => {
            picker.close();
            if (time !== value) {
              onChange(time);
            }
          }}
        />
      )}
    </>
  );
}
