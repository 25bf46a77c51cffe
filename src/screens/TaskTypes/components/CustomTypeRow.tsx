import PencilIcon from 'lucide-react-native/icons/pencil';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from '../../../components/ConfirmDialog/ConfirmDialog';
import { IconButton } from '../../../components/IconButton/IconButton';
import { ListRow } from '../../../components/ListRow/ListRow';
import { getTaskTypeAppearance } from '../../../components/TaskTypeChip/taskTypeAppearance';
import type { TaskType } from '../../../domain/taskTypes/taskType';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useAppDispatch } from '../../../redux/hooks';
import { deleteTaskType } from '../../../redux/thunks/taskTypeThunks';
import { taskTypesStyles } from '../TaskTypesScreen.styles';
import { TypeNameSheet } from './TypeNameSheet';

export function CustomTypeRow({ taskType }: { taskType: TaskType }) {
  const dispatch = useAppDispatch();
  const [openModal, setOpenModal] = useState<'rename' | 'delete' | null>(null);
  const closeModal = () => setOpenModal(null);
  const handleDelete = useAsyncHandler(() =>
    dispatch(deleteTaskType(taskType.id)),
  );

  return (
    <>
      <ListRow
        title={taskType.name}
        {...getTaskTypeAppearance(taskType.id)}
        trailing={
          <View style={taskTypesStyles.rowActions}>
            <IconButton
              icon={PencilIcon}
              label={`Rename ${taskType.name}`}
              variant="plain"
              color="textSecondary"
              onPress={() => setOpenModal('rename')}
            />
            <IconButton
              icon={Trash2Icon}
              label={`Delete ${taskType.name}`}
              variant="plain"
              color="danger"
              onPress={() => setOpenModal('delete')}
            />
          </View>
        }
      />
      {openModal === 'rename' && (
        <TypeNameSheet taskType={taskType} onClose={closeModal} />
      )}
      {openModal === 'delete' && (
        <ConfirmDialog
          title={`Delete “${taskType.name}”?`}
          message="Its tasks stay, and become Other."
          cancelLabel="Keep it"
          confirmLabel="Delete type"
          onCancel={closeModal}
          onConfirm={handleDelete}
        />
      )}
    </>
  );
}
