import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker, TimePicker } from './pickers';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onConfirm = jest.fn();
const onCancel = jest.fn();
const DATE_PROPS = {
  title: 'Date of birth',
  initialValue: '1970-01-01',
  minimumDate: '1900-01-01',
  maximumDate: '2027-01-09',
  startsOnYearSelection: true,
  onConfirm,
  onCancel,
};
const TIME_PROPS = {
  title: 'Time of birth',
  initialValue: '06:30',
  uses24HourClock: true,
  onConfirm,
  onCancel,
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('opens the date dialog with a UTC-encoded value and bounds', () => {
    render(<DatePicker {...DATE_PROPS} />);

    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      timeZoneName: 'UTC',
      value: new Date('1970-01-01T12:00:00Z'),
      minimumDate: new Date('1900-01-01T12:00:00Z'),
      maximumDate: new Date('2027-01-09T12:00:00Z'),
      startOnYearSelection: true,
    });
  });

  it('opens the time dialog with the hour cycle of the app', () => {
    render(<TimePicker {...TIME_PROPS} />);

    expect(getDialogOptions()).toMatchObject({ mode: 'time', is24Hour: true });
  });

  it('confirms a date before 1970', () => {
    render(<DatePicker {...DATE_PROPS} />);

    getDialogOptions().onValueChange({}, new Date('1942-09-01T12:00:00Z'));

    expect(onConfirm).toHaveBeenCalledWith('1942-09-01');
  });

  it('cancels when the dialog is dismissed', () => {
    render(<DatePicker {...DATE_PROPS} />);

    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('cancels when the dialog fails to open', () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    render(<DatePicker {...DATE_PROPS} />);

    getDialogOptions().onError(new Error('Not attached to an Activity'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when a callback changes', () => {
    render(<DatePicker {...DATE_PROPS} />);

    screen.rerender(<DatePicker {...DATE_PROPS} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms through the latest callback', () => {
    render(<TimePicker {...TIME_PROPS} onConfirm={jest.fn()} />);
    screen.rerender(<TimePicker {...TIME_PROPS} />);

    getDialogOptions().onValueChange({}, new Date('2000-01-01T23:05:00Z'));

    expect(onConfirm).toHaveBeenCalledWith('23:05');
  });

  it('dismisses the dialog on unmount', () => {
    render(<TimePicker {...TIME_PROPS} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  const getSpinnerProps = () => DateTimePicker.mock.lastCall[0];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('confirms the initial value when the spinner is unchanged', () => {
    render(<TimePicker {...TIME_PROPS} />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith('06:30');
  });

  it('confirms only the last selected value', () => {
    render(<DatePicker {...DATE_PROPS} />);
    act(() => getSpinnerProps().onValueChange({}, new Date('1990-01-01T12:00:00Z')));
    act(() => getSpinnerProps().onValueChange({}, new Date('1990-05-14T12:00:00Z')));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([['1990-05-14']]);
  });

  it('cancels when the sheet is closed', () => {
    render(<DatePicker {...DATE_PROPS} />);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['en_GB', true],
    ['en_US', false],
  ])('uses the locale %s when uses24HourClock is %s', (expectedLocale, uses24HourClock) => {
    render(<TimePicker {...TIME_PROPS} uses24HourClock={uses24HourClock} />);

    expect(getSpinnerProps().locale).toBe(expectedLocale);
  });
});
