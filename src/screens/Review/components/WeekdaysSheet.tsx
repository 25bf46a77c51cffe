import { useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Button } from '../../../components/Button/Button';
import { WeekdayPicker } from '../../../components/WeekdayPicker/WeekdayPicker';
import type { Weekday } from '../../../domain/dates/localDate';

interface WeekdaysSheetProps {
  initialWeekdays: Weekday[];
  onConfirm: (weekdays: Weekday[]) => void;
  onClose: () => void;
}

export function WeekdaysSheet({
  initialWeekdays,
  onConfirm,
  onClose,
}: WeekdaysSheetProps) {
  const [weekdays, setWeekdays] = useState(initialWeekdays);

  return (
    <BottomSheet
      title="On which days?"
      onClose={onClose}
      footer={
        <Button
          label="Set days"
          disabled={weekdays.length === 0}
          onPress={() => onConfirm(weekdays)}
        />
      }
    >
      <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
    </BottomSheet>
  );
}
