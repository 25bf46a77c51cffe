import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from './DateTimePickerProps';
import {
  formatPickerValue,
  parseMaximumDate,
  parsePickerValue,
} from './pickerValues';

/** Opens the system dialog, which has no title. */
export function AndroidDateTimePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // Opening the dialog again resets the selection, so a new callback must not rerun the effect.
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(formatPickerValue(mode, date)),
  );
  const cancelSelection = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, initialValue),
      maximumDate: parseMaximumDate(maximumDate),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialValue, maximumDate]);

  return null;
}
