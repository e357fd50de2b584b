import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { type CivilDate, MAXIMUM_DATE, MINIMUM_DATE } from '../domain/time/civil-date';
import { formatCivilDate } from '../i18n/format';
import { t } from '../i18n/i18n';
import { useServices } from '../state/store';
import type { FieldProps } from '../ui/field';
import { SelectField } from '../ui/select-field';
import { useDisclosure } from '../ui/use-disclosure';

interface DateFieldProps extends FieldProps {
  value: CivilDate | null;
  onChange(date: CivilDate): void;
  /** The date at which the picker opens while value is null. */
  defaultDate: CivilDate;
  maximumDate?: CivilDate;
  startsOnYearSelection?: boolean;
}

export function DateField({
  value,
  onChange,
  defaultDate,
  maximumDate = MAXIMUM_DATE,
  startsOnYearSelection = false,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const picker = useDisclosure();
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={CalendarDays}
        displayValue={value && formatCivilDate(value, 'short')}
        placeholder={t('common.pickDate')}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title={fieldProps.label}
          initialValue={value ?? defaultDate}
          minimumDate={MINIMUM_DATE}
          maximumDate={maximumDate}
          startsOnYearSelection={startsOnYearSelection}
          onCancel={picker.close}
          onConfirm={(date) => {
            picker.close();
            if (date !== value) {
              onChange(date);
            }
          }}
        />
      )}
    </>
  );
}
