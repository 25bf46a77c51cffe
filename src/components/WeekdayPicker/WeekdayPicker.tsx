import { View } from 'react-native';
import { ALL_WEEKDAYS, type Weekday } from '../../domain/dates/localDate';
import { WEEKDAY_NAMES } from '../../domain/dates/weekdayNames';
import { getWeekdaysError } from '../../domain/recurring/recurring';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../AppText/AppText';
import { FieldError } from '../FieldError/FieldError';
import { Touchable } from '../Touchable/Touchable';
import { createWeekdayPickerStyles } from './WeekdayPicker.styles';

interface WeekdayPickerProps {
  weekdays: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const styles = useStyles(createWeekdayPickerStyles);

  function toggleWeekday(weekday: Weekday): void {
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <View style={styles.picker}>
      {ALL_WEEKDAYS.map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[weekday]}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => toggleWeekday(weekday)}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'onPrimaryContainer' : 'textSecondary'}
              >
                {WEEKDAY_NAMES[weekday].slice(0, 2)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
      <FieldError message={getWeekdaysError(weekdays)} />
    </View>
  );
}
