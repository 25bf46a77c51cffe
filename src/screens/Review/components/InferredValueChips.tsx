import CalendarIcon from 'lucide-react-native/icons/calendar';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { View } from 'react-native';
import { MinutesSheet } from '../../../components/MinutesSheet/MinutesSheet';
import { useDependencies } from '../../../context/DependenciesContext';
import type { LocalDate, Weekday } from '../../../domain/dates/localDate';
import { formatWeekdays } from '../../../domain/dates/weekdayNames';
import {
  removeInferredValue,
  type InferredField,
  type Proposal,
} from '../../../domain/review/proposal';
import {
  formatDeadline,
  formatMinutes,
} from '../../../domain/tasks/taskLabels';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectToday } from '../../../redux/selectors';
import { createReviewStyles } from '../ReviewScreen.styles';
import { RemovableChip } from './RemovableChip';
import { WeekdaysSheet } from './WeekdaysSheet';

interface InferredValueChipsProps {
  proposal: Proposal;
  onChange: (changes: Partial<Proposal>) => void;
}

export function InferredValueChips({
  proposal,
  onChange,
}: InferredValueChipsProps) {
  const { deadline, remainingMinutes, weekdays } = proposal;
  const styles = useStyles(createReviewStyles);
  const { DateTimePicker } = useDependencies();
  const today = useAppSelector(selectToday);
  const [openField, setOpenField] = useState<InferredField | null>(null);
  const closePicker = () => setOpenField(null);

  /** A null `value` removes the chip. */
  function changeValue(
    field: InferredField,
    value: LocalDate | number | Weekday[] | null,
  ): void {
    closePicker();
    onChange(
      value === null
        ? removeInferredValue(proposal, field)
        : { [field]: { ...proposal[field], value } },
    );
  }

  function getChipHandlers(field: InferredField) {
    return {
      onPress: () => setOpenField(field),
      onRemove: () => changeValue(field, null),
    };
  }

  return (
    <View style={styles.chips}>
      {deadline && (
        <RemovableChip
          icon={CalendarIcon}
          label={formatDeadline(deadline.value, today)}
          {...getChipHandlers('deadline')}
        />
      )}
      {remainingMinutes && (
        <RemovableChip
          icon={HourglassIcon}
          label={formatMinutes(remainingMinutes.value)}
          {...getChipHandlers('remainingMinutes')}
        />
      )}
      {weekdays && (
        <RemovableChip
          icon={RepeatIcon}
          label={formatWeekdays(weekdays.value)}
          {...getChipHandlers('weekdays')}
        />
      )}
      {deadline && openField === 'deadline' && (
        <DateTimePicker
          title="Deadline"
          mode="date"
          initialValue={deadline.value}
          onConfirm={value => changeValue('deadline', value)}
          onCancel={closePicker}
        />
      )}
      {remainingMinutes && openField === 'remainingMinutes' && (
        <MinutesSheet
          minutes={remainingMinutes.value}
          onChange={value => changeValue('remainingMinutes', value)}
          onClose={closePicker}
        />
      )}
      {weekdays && openField === 'weekdays' && (
        <WeekdaysSheet
          initialWeekdays={weekdays.value}
          onConfirm={value => changeValue('weekdays', value)}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
