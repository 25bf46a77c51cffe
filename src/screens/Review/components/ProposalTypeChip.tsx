import { useState } from 'react';
import { OptionSheet } from '../../../components/OptionSheet/OptionSheet';
import { getTaskTypeAppearance } from '../../../components/TaskTypeChip/taskTypeAppearance';
import { TaskTypeChip } from '../../../components/TaskTypeChip/TaskTypeChip';
import { useAppSelector } from '../../../redux/hooks';
import { selectTaskTypes } from '../../../redux/selectors';

interface ProposalTypeChipProps {
  typeId: string;
  onChange: (typeId: string) => void;
}

export function ProposalTypeChip({ typeId, onChange }: ProposalTypeChipProps) {
  const taskTypes = useAppSelector(selectTaskTypes);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <TaskTypeChip typeId={typeId} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <OptionSheet
          title="What kind of thing is it?"
          options={taskTypes.map(({ id, name }) => ({
            value: id,
            label: name,
            ...getTaskTypeAppearance(id),
          }))}
          value={typeId}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
