import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

// Jest resolves the library's iOS files, where this API is missing.
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = { title: 'Deadline', mode: 'date', initialValue: '2027-01-13' };

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each([
  ['date', '2027-01-13', '2027-01-20'],
  ['time', '09:00', '18:45'],
])('confirms the selected %s', (mode, initialValue, expected) => {
  const onConfirm = jest.fn();
  render(
    <AndroidDateTimePicker
      {...PROPS}
      mode={mode}
      initialValue={initialValue}
      onConfirm={onConfirm}
    />,
  );

  getDialogOptions().onValueChange({}, new Date('2027-01-20T18:45'));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

test('cancels when the dialog is dismissed', () => {
  const onCancel = jest.fn();
  render(<AndroidDateTimePicker {...PROPS} onCancel={onCancel} />);

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('uses a new callback without reopening the dialog', () => {
  const onCancel = jest.fn();
  render(<AndroidDateTimePicker {...PROPS} onCancel={jest.fn()} />);

  screen.rerender(<AndroidDateTimePicker {...PROPS} onCancel={onCancel} />);
  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  render(<AndroidDateTimePicker {...PROPS} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
