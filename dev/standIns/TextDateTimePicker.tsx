import { useState } from 'react';
import { BottomSheet } from '../../src/components/BottomSheet/BottomSheet';
import { Button } from '../../src/components/Button/Button';
import { TextField } from '../../src/components/TextField/TextField';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker/DateTimePickerProps';

const MODES = {
  date: { label: 'YYYY-MM-DD', pattern: /^\d{4}-\d{2}-\d{2}$/ },
  time: { label: 'HH:mm', pattern: /^\d{2}:\d{2}$/ },
};

/** Stands in for the phone's picker, which has no browser build. */
export function TextDateTimePicker({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [value, setValue] = useState(initialValue);
  const { label, pattern } = MODES[mode];
  const isValid = pattern.test(value) && (!maximumDate || value <= maximumDate);

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="OK"
          disabled={!isValid}
          onPress={() => onConfirm(value)}
        />
      }
    >
      <TextField label={label} value={value} onChangeText={setValue} />
    </BottomSheet>
  );
}
