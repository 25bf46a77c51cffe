import RepeatIcon from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { SwitchRow } from '../../../components/SwitchRow/SwitchRow';
import { WeekdayPicker } from '../../../components/WeekdayPicker/WeekdayPicker';
import { ALL_WEEKDAYS, type Weekday } from '../../../domain/dates/localDate';
import { taskEditorStyles } from '../TaskEditorScreen.styles';

interface RepeatRowProps {
  weekdays: Weekday[] | null;
  onChange: (weekdays: Weekday[] | null) => void;
}

export function RepeatRow({ weekdays, onChange }: RepeatRowProps) {
  return (
    <>
      <SwitchRow
        icon={RepeatIcon}
        title="Repeat"
        isOn={weekdays !== null}
        onChange={isOn => onChange(isOn ? ALL_WEEKDAYS : null)}
      />
      {weekdays && (
        <View style={taskEditorStyles.weekdays}>
          <WeekdayPicker weekdays={weekdays} onChange={onChange} />
        </View>
      )}
    </>
  );
}
