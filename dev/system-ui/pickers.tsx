import { type CSSProperties, type InputHTMLAttributes, type ReactElement, useRef } from 'react';

import type { DatePickerProps, TimePickerProps } from '../../src/services';
import { Button } from '../../src/ui/button';
import { RADIUS, SPACING, useTheme } from '../../src/ui/theme';
import { FONT_FAMILY } from '../../src/ui/typography';
import { SystemDialog } from './system-dialog';

interface PickerDialogProps extends Omit<TimePickerProps, 'uses24HourClock'> {
  message: string;
  inputAttributes: InputHTMLAttributes<HTMLInputElement>;
}

const INPUT_STYLE: CSSProperties = {
  padding: `${SPACING.md}px ${SPACING.lg}px`,
  borderRadius: RADIUS.input,
  fontFamily: FONT_FAMILY.medium,
  fontSize: 24,
};

function PickerDialog({
  title,
  message,
  initialValue,
  inputAttributes,
  onConfirm,
  onCancel,
}: PickerDialogProps): ReactElement {
  const { colors } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  return (
    <SystemDialog
      title={title}
      message={message}
      onClose={onCancel}
      buttons={
        <>
          <Button label="Done" onPress={confirmValue} />
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <form action={confirmValue} style={{ display: 'grid' }}>
        <input
          ref={inputRef}
          required
          aria-label={title}
          defaultValue={initialValue}
          style={{
            ...INPUT_STYLE,
            color: colors.text,
            background: colors.background,
            border: `1px solid ${colors.border}`,
            outlineColor: colors.accent,
          }}
          {...inputAttributes}
        />
      </form>
    </SystemDialog>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <PickerDialog
      {...props}
      message="Type a date or open the calendar."
      inputAttributes={{ type: 'date', min: props.minimumDate, max: props.maximumDate }}
    />
  );
}

export function TimePicker(props: TimePickerProps): ReactElement {
  return (
    <PickerDialog
      {...props}
      message="Type a time or open the clock."
      inputAttributes={{ type: 'time' }}
    />
  );
}
