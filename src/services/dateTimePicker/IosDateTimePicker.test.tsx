import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from '../../context/ToastContext';
import { IosDateTimePicker } from './IosDateTimePicker';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, bottom: 0, left: 0, right: 0 },
};

function renderPicker(mode, initialValue) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ToastProvider>
        <IosDateTimePicker
          title="Deadline"
          mode={mode}
          initialValue={initialValue}
          {...callbacks}
        />
      </ToastProvider>
    </SafeAreaProvider>,
  );
  return callbacks;
}

function selectDateTime(localDateTime) {
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp: Date.parse(localDateTime) },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  ['date', '2027-01-13', '2027-01-20'],
  ['time', '09:00', '18:45'],
])('OK confirms the selected %s', (mode, initialValue, expected) => {
  const { onConfirm } = renderPicker(mode, initialValue);

  selectDateTime('2027-01-20T18:45');
  fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

test('OK confirms the initial value when nothing was selected', () => {
  const { onConfirm } = renderPicker('date', '2027-01-13');

  fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-13');
});

test('Dismiss discards the selection', () => {
  const { onConfirm, onCancel } = renderPicker('date', '2027-01-13');

  selectDateTime('2027-01-20T12:00');
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
