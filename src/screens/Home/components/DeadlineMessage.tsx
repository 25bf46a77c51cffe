import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import { useToast } from '../../../context/ToastContext';
import { formatDeadlineNotice } from '../../../domain/pace/deadlineNotice';
import { useAppDispatch } from '../../../redux/hooks';
import {
  acceptDeadlineNotice,
  dismissDeadlineNotice,
  markDeadlineNoticeShown,
  type DeadlineNotice,
} from '../../../redux/thunks/paceThunks';
import { PacePrompt } from './PacePrompt';

export function DeadlineMessage({ task, date }: DeadlineNotice) {
  const dispatch = useAppDispatch();
  const { logError } = useDependencies();
  const { showToast } = useToast();
  const isNewlyShown = useIsFocused() && task.deadlineNoticeShownOn !== date;

  useEffect(() => {
    if (isNewlyShown) {
      dispatch(markDeadlineNoticeShown(task.id, date)).catch(logError);
    }
  }, [dispatch, isNewlyShown, task.id, date, logError]);

  async function addToToday(): Promise<void> {
    await dispatch(acceptDeadlineNotice(task));
    showToast({ message: 'Added to Today.' });
  }

  return (
    <PacePrompt
      message={formatDeadlineNotice(task, date)}
      acceptLabel="Add to Today"
      onAccept={addToToday}
      declineLabel="Not today"
      onDecline={() => dispatch(dismissDeadlineNotice(task.id))}
    />
  );
}
