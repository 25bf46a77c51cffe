import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { ListRow } from '../../../components/ListRow/ListRow';
import { MinutesSheet } from '../../../components/MinutesSheet/MinutesSheet';
import { formatMinutes } from '../../../domain/tasks/taskLabels';

interface MinutesRowProps {
  minutes: number | null;
  onChange: (minutes: number | null) => void;
}

export function MinutesRow({ minutes, onChange }: MinutesRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={HourglassIcon}
        title="Minutes left"
        value={minutes ? formatMinutes(minutes) : 'None'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MinutesSheet
          minutes={minutes}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
