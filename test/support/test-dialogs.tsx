import { useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

import type { Confirmation, DatePickerProps, TimePickerProps } from '../../src/services';

function DialogButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress}>
      <Text>{label}</Text>
    </Pressable>
  );
}

export function TestPicker({
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps | TimePickerProps) {
  const [value, setValue] = useState(initialValue);
  return (
    <View testID="picker">
      <TextInput testID="picker-input" aria-label={title} value={value} onChangeText={setValue} />
      <DialogButton label="Cancel" onPress={onCancel} />
      <DialogButton label="Done" onPress={() => onConfirm(value)} />
    </View>
  );
}

/** Throws on a date that the native picker would not offer. */
export function TestDatePicker(props: DatePickerProps) {
  const { minimumDate, maximumDate, onConfirm } = props;

  function confirmDate(date: string) {
    if (date < minimumDate || date > maximumDate) {
      throw new RangeError(`date must be in [${minimumDate}, ${maximumDate}], received ${date}`);
    }
    onConfirm(date);
  }

  return <TestPicker {...props} onConfirm={confirmDate} />;
}

interface TestConfirmationProps extends Confirmation {
  onClose(isConfirmed: boolean): void;
}

/** aria-modal hides the app from queries, so a label that the screen also uses is unambiguous. */
export function TestConfirmation(props: TestConfirmationProps) {
  return (
    <View aria-modal>
      <Text>{props.title}</Text>
      <Text>{props.message}</Text>
      <DialogButton label={props.cancelLabel} onPress={() => props.onClose(false)} />
      <DialogButton label={props.confirmLabel} onPress={() => props.onClose(true)} />
    </View>
  );
}
