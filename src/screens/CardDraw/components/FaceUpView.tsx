import CheckIcon from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { shouldOfferDeferral } from '../../../domain/cards/cardSession';
import type { Task } from '../../../domain/tasks/task';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useBookmark } from '../../../hooks/useBookmark';
import { useMotionDuration } from '../../../hooks/useEntranceProgress';
import { useStyles } from '../../../hooks/useStyles';
import { useAppDispatch } from '../../../redux/hooks';
import { skipTask } from '../../../redux/thunks/cardThunks';
import { createCardDrawStyles } from '../CardDrawScreen.styles';
import type { CardEntrance } from '../useCardDraw';
import { CARD_ENTRANCE_DURATIONS_MS } from '../useCardEntranceStyles';
import { CardDeck } from './CardDeck';
import { CardLayout } from './CardLayout';
import { DeferralDialog } from './DeferralDialog';
import { PlusTools } from './PlusTools';
import { TaskCard } from './TaskCard';

interface FaceUpViewProps {
  task: Task;
  entrance: CardEntrance;
  onDone: (task: Task) => void;
  onDrawAnother: () => void;
  onEndSession: () => void;
}

/** Mount it once per card, with the task id as its key. */
export function FaceUpView({
  task,
  entrance,
  onDone,
  onDrawAnother,
  onEndSession,
}: FaceUpViewProps) {
  const styles = useStyles(createCardDrawStyles);
  const dispatch = useAppDispatch();
  const bookmarkQuery = useBookmark(task.id);
  const entranceDurationMs = useMotionDuration(
    CARD_ENTRANCE_DURATIONS_MS[entrance],
  );
  const [isEntering, setIsEntering] = useState(true);
  const [isDeferralOffered, setIsDeferralOffered] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEntering(false), entranceDurationMs);
    return () => clearTimeout(timer);
  }, [entranceDurationMs]);

  const handleSkip = useAsyncHandler(async () => {
    const session = await dispatch(skipTask(task.id));
    if (shouldOfferDeferral(session, task.id)) {
      setIsDeferralOffered(true);
    } else {
      onDrawAnother();
    }
  });

  function declineDeferral(): void {
    setIsDeferralOffered(false);
    onDrawAnother();
  }

  return (
    <CardLayout
      footer={
        // The second tap of a double tap must not act on a card that the user has not seen.
        <View
          pointerEvents={isEntering ? 'none' : 'auto'}
          style={styles.actions}
        >
          <Button label="Done" icon={CheckIcon} onPress={() => onDone(task)} />
          <Button
            label="I’d prefer another"
            variant="tonal"
            onPress={handleSkip}
          />
          <Button
            label="That’s it for today"
            variant="text"
            onPress={onEndSession}
          />
        </View>
      }
    >
      <CardDeck>
        <TaskCard
          task={task}
          bookmark={bookmarkQuery.data}
          entrance={entrance}
        />
      </CardDeck>
      <PlusTools task={task} bookmarkQuery={bookmarkQuery} />
      {isDeferralOffered && (
        <DeferralDialog task={task} onDecline={declineDeferral} />
      )}
    </CardLayout>
  );
}
