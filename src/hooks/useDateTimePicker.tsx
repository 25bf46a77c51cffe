import { useState, type ReactNode } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import type { DateTimePickerProps } from '../services/dateTimePicker/DateTimePickerProps';

interface DateTimePickerControls {
  openPicker: () => void;
  /** Render this in the component. */
  picker: ReactNode;
}

export function useDateTimePicker({
  onConfirm,
  ...pickerProps
}: Omit<DateTimePickerProps, 'onCancel'>): DateTimePickerControls {
  const { DateTimePicker } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(value: string): void {
    setIsOpen(false);
    onConfirm(value);
  }

  return {
    openPicker: () => setIsOpen(true),
    picker: isOpen && (
      <DateTimePicker
        {...pickerProps}
        onConfirm={confirmValue}
        onCancel={() => setIsOpen(false)}
      />
    ),
  };
}
