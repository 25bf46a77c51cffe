import { createMoveToast } from '../../../components/Toast/undoToasts';
import { useToast } from '../../../context/ToastContext';
import {
  getExcessTasks,
  isDailyLimitReached,
} from '../../../domain/pace/dailyLimit';
import { formatCount } from '../../../domain/text/text';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import {
  selectAnswers,
  selectCardSession,
  selectDoneTodayCount,
  selectTodayTasks,
} from '../../../redux/selectors';
import {
  endCardSession,
  updateCardSession,
} from '../../../redux/thunks/cardThunks';
import { deferExcessTasks } from '../../../redux/thunks/paceThunks';
import { PacePrompt } from './PacePrompt';

export function DailyLimitMessage() {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { dailyTaskLimit } = useAppSelector(selectAnswers);
  const session = useAppSelector(selectCardSession);
  const doneTodayCount = useAppSelector(selectDoneTodayCount);
  const todayTasks = useAppSelector(selectTodayTasks);
  const excessTasks = getExcessTasks(todayTasks, dailyTaskLimit);

  async function moveExcess(): Promise<void> {
    const previousTasks = await dispatch(
      deferExcessTasks(excessTasks.map(task => task.id)),
    );
    showToast(createMoveToast(previousTasks, 'tomorrow', dispatch));
  }

  if (session.endedEarly || todayTasks.length === 0) {
    return null;
  }
  if (
    isDailyLimitReached(doneTodayCount, dailyTaskLimit) &&
    !session.isStopSuggestionDismissed
  ) {
    return (
      <PacePrompt
        message={`That’s ${doneTodayCount} done, and that’s enough for one day. Shall we rest?`}
        acceptLabel="Rest for today"
        onAccept={() => dispatch(endCardSession())}
        declineLabel="Keep going"
        onDecline={() =>
          dispatch(updateCardSession({ isStopSuggestionDismissed: true }))
        }
      />
    );
  }
  if (excessTasks.length > 0 && !session.isExcessOfferDismissed) {
    return (
      <PacePrompt
        message={`Today holds more than your ${dailyTaskLimit}. Shall I move ${formatCount(
          excessTasks.length,
          'thing',
        )} to Tomorrow?`}
        acceptLabel="Yes, please"
        onAccept={moveExcess}
        declineLabel="Leave it"
        onDecline={() =>
          dispatch(updateCardSession({ isExcessOfferDismissed: true }))
        }
      />
    );
  }
  return null;
}
