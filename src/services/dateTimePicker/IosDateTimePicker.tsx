import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { useTheme } from '../../context/ThemeContext';
import type { DateTimePickerProps } from './DateTimePickerProps';
import { iosDateTimePickerStyles } from './IosDateTimePicker.styles';
import {
  formatPickerValue,
  parseMaximumDate,
  parsePickerValue,
} from './pickerValues';

/** The system picker is a plain view on iOS, so a sheet supplies the title and buttons. */
export function IosDateTimePicker({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() =>
    parsePickerValue(mode, initialValue),
  );

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="OK"
          onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
        />
      }
    >
      <SystemDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        maximumDate={parseMaximumDate(maximumDate)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={iosDateTimePickerStyles.picker}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </BottomSheet>
  );
}
