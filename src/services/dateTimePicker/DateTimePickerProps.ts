import type { LocalDate } from '../../domain/dates/localDate';

/** The picker is a modal that is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  /** Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
  mode: 'date' | 'time';
  initialValue: string;
  maximumDate?: LocalDate;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
