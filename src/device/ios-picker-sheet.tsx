import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../i18n/i18n';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import type { NativePickerProps } from './native-picker-props';

export function IosPickerSheet(props: NativePickerProps): ReactElement {
  const [value, setValue] = useState(props.initialValue);
  // UIDatePicker has no 24-hour option; it takes the hour cycle from its locale.
  const timeLocale = props.uses24HourClock ? 'en_GB' : 'en_US';

  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label={t('common.done')} onPress={() => props.onConfirm(value)} />}
    >
      <DateTimePicker
        mode={props.mode}
        display="spinner"
        timeZoneName="UTC"
        locale={props.mode === 'time' ? timeLocale : undefined}
        value={value}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
