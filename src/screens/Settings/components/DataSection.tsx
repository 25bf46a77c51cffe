import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog/ConfirmDialog';
import { ListRow } from '../../../components/ListRow/ListRow';
import { RowGroup } from '../../../components/RowGroup/RowGroup';
import { Section } from '../../../components/Section/Section';
import { SwitchRow } from '../../../components/SwitchRow/SwitchRow';
import { useDependencies } from '../../../context/DependenciesContext';
import { useToast } from '../../../context/ToastContext';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIsPlusActive, selectSettings } from '../../../redux/selectors';
import { deleteAllData, setBackupOn } from '../../../redux/thunks/dataThunks';

const DELETE_WARNING =
  'Your tasks, charms, letters and answers will be removed from this phone. This can’t be undone.';

export function DataSection() {
  const dispatch = useAppDispatch();
  const { logError } = useDependencies();
  const { showToast, hideToast } = useToast();
  const { backupOn } = useAppSelector(selectSettings);
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const changeBackup = useAsyncHandler((isOn: boolean) =>
    dispatch(setBackupOn(isOn)),
  );

  const handleDelete = useAsyncHandler(async () => {
    // A pending Undo could bring a task back.
    hideToast();
    try {
      await dispatch(deleteAllData());
    } catch (error) {
      logError(error);
      showToast({ message: 'Deleting didn’t finish. Please try again.' });
    }
  });

  return (
    <Section title="Your data">
      <RowGroup>
        <SwitchRow
          icon={ShieldCheckIcon}
          title="Cloud backup"
          subtitle={`${
            backupOn ? 'Included in' : 'Left out of'
          } your phone’s future backups`}
          isOn={backupOn}
          onChange={changeBackup}
        />
        <ListRow
          icon={Trash2Icon}
          title="Delete all data"
          isDestructive
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete all data?"
          message={
            isPlusActive
              ? `${DELETE_WARNING} Your Plus subscription continues.`
              : DELETE_WARNING
          }
          cancelLabel="Keep my data"
          confirmLabel="Delete everything"
          onCancel={() => setIsDialogOpen(false)}
          onConfirm={handleDelete}
        />
      )}
    </Section>
  );
}
