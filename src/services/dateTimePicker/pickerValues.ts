import dayjs from 'dayjs';
import {
  LOCAL_DATE_FORMAT,
  type LocalDate,
} from '../../domain/dates/localDate';
import type { DateTimePickerProps } from './DateTimePickerProps';

type PickerMode = DateTimePickerProps['mode'];

// A date is placed at noon and a time on 1 January, away from daylight saving transitions.
export function parsePickerValue(mode: PickerMode, value: string): Date {
  const localDateTime =
    mode === 'date' ? `${value}T12:00` : `${dayjs().year()}-01-01T${value}`;
  return dayjs(localDateTime).toDate();
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? LOCAL_DATE_FORMAT : 'HH:mm');
}

export function parseMaximumDate(maximumDate?: LocalDate): Date | undefined {
  return maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined;
}
