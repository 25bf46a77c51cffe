import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { CharmImage } from '../../../components/CharmImage/CharmImage';
import { MoreMenu } from '../../../components/MoreMenu/MoreMenu';
import { TaskRow } from '../../../components/TaskRow/TaskRow';
import { useToast } from '../../../context/ToastContext';
import type { Completion } from '../../../domain/history/history';
import { BUCKET_LABELS } from '../../../domain/tasks/taskLabels';
import {
  useAsyncHandler,
  useSubmitHandler,
} from '../../../hooks/useAsyncHandler';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIsPlusActive, selectToday } from '../../../redux/selectors';
import { duplicateTask } from '../../../redux/thunks/historyThunks';
import { reopenTask } from '../../../redux/thunks/taskThunks';
import { historyStyles } from '../HistoryScreen.styles';

export function CompletionRow({ task, charm }: Completion) {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const isDoneToday = useAppSelector(selectToday) === task.doneOn;
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const [isDuplicated, setIsDuplicated] = useState(false);

  const handleDuplicate = useSubmitHandler(async () => {
    await dispatch(duplicateTask(task));
    setIsDuplicated(true);
    showToast({ message: 'Added to Today.' });
  });
  const handleReopen = useAsyncHandler(async () => {
    await dispatch(reopenTask(task.id));
    showToast({ message: `Back in ${BUCKET_LABELS[task.bucket]}.` });
  });

  return (
    <TaskRow
      title={task.title}
      leading={<CharmImage charm={charm} size={38} />}
      trailing={
        isDoneToday && (
          <MoreMenu
            title={task.title}
            actions={[
              {
                title: 'Mark as not done',
                icon: Undo2Icon,
                onPress: handleReopen,
              },
            ]}
          />
        )
      }
    >
      {isPlusActive && (
        <Button
          label={isDuplicated ? 'Registered' : 'Register again'}
          accessibilityLabel={`Register again: ${task.title}`}
          variant="text"
          isCompact
          disabled={isDuplicated}
          style={historyStyles.duplicateButton}
          onPress={handleDuplicate}
        />
      )}
    </TaskRow>
  );
}
