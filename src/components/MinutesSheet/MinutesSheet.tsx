import { useState } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../domain/tasks/taskLabels';
import {
  MAX_REMAINING_MINUTES,
  parseMinutes,
} from '../../domain/tasks/taskValidation';
import { formatNumber } from '../../domain/text/text';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { Chip } from '../Chip/Chip';
import { TextField } from '../TextField/TextField';
import { minutesSheetStyles } from './MinutesSheet.styles';

const PRESET_MINUTES = [5, 15, 30, 60, 120];
const INVALID_MINUTES_MESSAGE = `Use a whole number from 1 to ${formatNumber(
  MAX_REMAINING_MINUTES,
)}.`;

interface MinutesSheetProps {
  minutes: number | null;
  /** null removes the estimate. */
  onChange: (minutes: number | null) => void;
  onClose: () => void;
}

export function MinutesSheet({
  minutes,
  onChange,
  onClose,
}: MinutesSheetProps) {
  const [text, setText] = useState(minutes?.toString() ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const typedMinutes = parseMinutes(text);

  function applyMinutes(value: number | null): void {
    onClose();
    onChange(value);
  }

  function submitText(): void {
    setIsSubmitted(true);
    if (typedMinutes !== null) {
      applyMinutes(typedMinutes);
    }
  }

  return (
    <BottomSheet
      title="About how long is left?"
      onClose={onClose}
      footer={<Button label="Set minutes" onPress={submitText} />}
    >
      <View style={minutesSheetStyles.presets}>
        {PRESET_MINUTES.map(preset => (
          <Chip
            key={preset}
            label={formatMinutes(preset)}
            color="primary"
            onPress={() => applyMinutes(preset)}
          />
        ))}
      </View>
      <TextField
        label="Minutes"
        inputMode="numeric"
        value={text}
        error={
          isSubmitted && typedMinutes === null ? INVALID_MINUTES_MESSAGE : null
        }
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      {minutes !== null && (
        <Button
          label="Remove minutes"
          variant="text"
          onPress={() => applyMinutes(null)}
        />
      )}
    </BottomSheet>
  );
}
