import { useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Button } from '../../../components/Button/Button';
import { TextField } from '../../../components/TextField/TextField';
import type { TaskType } from '../../../domain/taskTypes/taskType';
import { getTypeNameError } from '../../../domain/taskTypes/taskTypeValidation';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectTaskTypes } from '../../../redux/selectors';
import { saveTaskType } from '../../../redux/thunks/taskTypeThunks';

interface TypeNameSheetProps {
  /** The type to rename. Without it, the sheet adds a type. */
  taskType?: TaskType;
  onClose: () => void;
}

export function TypeNameSheet({ taskType, onClose }: TypeNameSheetProps) {
  const dispatch = useAppDispatch();
  const otherTypes = useAppSelector(selectTaskTypes).filter(
    ({ id }) => id !== taskType?.id,
  );
  const [name, setName] = useState(taskType?.name ?? '');
  const [isValidated, setIsValidated] = useState(false);
  const error = getTypeNameError(name, otherTypes);

  const handleSave = useAsyncHandler(async () => {
    setIsValidated(error !== null);
    if (error === null) {
      await dispatch(saveTaskType(taskType?.id, name));
      onClose();
    }
  });

  return (
    <BottomSheet
      title={taskType ? 'Rename type' : 'New type'}
      onClose={onClose}
      footer={<Button label="Save type" onPress={handleSave} />}
    >
      <TextField
        label="Name"
        autoFocus
        value={name}
        error={isValidated ? error : null}
        onChangeText={setName}
        onSubmitEditing={handleSave}
      />
    </BottomSheet>
  );
}
