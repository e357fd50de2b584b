import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { t } from '../i18n/i18n';
import type { NativePickerProps } from './native-picker-props';
import { showToast } from './toast';

/** Uses the imperative API, because the library's component reopens when a callback changes. */
export function AndroidPickerDialog(props: NativePickerProps): null {
  const { mode } = props;
  const handleConfirm = useEffectEvent((value: Date) => props.onConfirm(value));
  const handleCancel = useEffectEvent(() => props.onCancel());

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      timeZoneName: 'UTC',
      value: props.initialValue,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      startOnYearSelection: props.startsOnYearSelection,
      is24Hour: props.uses24HourClock,
      onValueChange: (_event, value) => handleConfirm(value),
      onDismiss: () => handleCancel(),
      onError: (error) => {
        console.error(error);
        showToast({ kind: 'error', title: t('device.pickerFailed') });
        handleCancel();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
