import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { type CivilDate, decodeFromUtc, encodeAsUtc } from '../domain/time/civil-date';
import type { DatePickerProps, TimePickerProps } from '../services';
import { AndroidPickerDialog } from './android-picker-dialog';
import { IosPickerSheet } from './ios-picker-sheet';
import type { NativePickerProps } from './native-picker-props';

/** An arbitrary date: the time picker takes a Date, of which only the time is read. */
const TIME_PICKER_DATE: CivilDate = '2000-01-01';

/** Uses noon, because the iOS picker treats timestamp 0 (midnight on 1970-01-01) as unset. */
function toPickerDate(date: CivilDate): Date {
  return new Date(encodeAsUtc(date, '12:00'));
}

function NativePicker(props: NativePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <IosPickerSheet {...props} />
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <NativePicker
      {...props}
      mode="date"
      initialValue={toPickerDate(props.initialValue)}
      minimumDate={toPickerDate(props.minimumDate)}
      maximumDate={toPickerDate(props.maximumDate)}
      onConfirm={(value) => props.onConfirm(decodeFromUtc(value.getTime()).date)}
    />
  );
}

export function TimePicker(props: TimePickerProps): ReactElement {
  return (
    <NativePicker
      {...props}
      mode="time"
      initialValue={new Date(encodeAsUtc(TIME_PICKER_DATE, props.initialValue))}
      onConfirm={(value) => props.onConfirm(decodeFromUtc(value.getTime()).time)}
    />
  );
}
