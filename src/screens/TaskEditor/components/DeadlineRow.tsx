import CalendarIcon from 'lucide-react-native/icons/calendar';
import XIcon from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton/IconButton';
import { ListRow } from '../../../components/ListRow/ListRow';
import { formatShortDate } from '../../../domain/dates/formatDate';
import type { LocalDate } from '../../../domain/dates/localDate';
import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { useAppSelector } from '../../../redux/hooks';
import { selectToday } from '../../../redux/selectors';
import { taskEditorStyles } from '../TaskEditorScreen.styles';

interface DeadlineRowProps {
  deadline: LocalDate | null;
  onChange: (deadline: LocalDate | null) => void;
}

export function DeadlineRow({ deadline, onChange }: DeadlineRowProps) {
  const today = useAppSelector(selectToday);
  const { openPicker, picker } = useDateTimePicker({
    title: 'Deadline',
    mode: 'date',
    initialValue: deadline ?? today,
    onConfirm: onChange,
  });

  return (
    <View style={taskEditorStyles.deadlineRow}>
      <View style={taskEditorStyles.fill}>
        <ListRow
          icon={CalendarIcon}
          title="Deadline"
          value={deadline ? formatShortDate(deadline, today) : 'None'}
          trailing={deadline ? null : undefined}
          onPress={openPicker}
        />
      </View>
      {deadline !== null && (
        <View style={taskEditorStyles.removeDeadline}>
          <IconButton
            icon={XIcon}
            label="Remove deadline"
            variant="plain"
            color="textSecondary"
            onPress={() => onChange(null)}
          />
        </View>
      )}
      {picker}
    </View>
  );
}
