/** Every Date is UTC-encoded, so that a historic UTC offset cannot shift the selected value. */
export interface NativePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  startsOnYearSelection?: boolean;
  uses24HourClock?: boolean;
  onConfirm(value: Date): void;
  onCancel(): void;
}
