import { useQuery } from '../../../hooks/useQuery';
import { loadDeadlineNotice } from '../../../redux/thunks/paceThunks';
import { DailyLimitMessage } from './DailyLimitMessage';
import { DeadlineMessage } from './DeadlineMessage';

/** Shows at most one message from the dog: a deadline, else the daily limit. */
export function PaceMessage() {
  const { data: notice, hasError } = useQuery(loadDeadlineNotice);

  if (notice) {
    return <DeadlineMessage {...notice} />;
  }
  return notice === null || hasError ? <DailyLimitMessage /> : null;
}
