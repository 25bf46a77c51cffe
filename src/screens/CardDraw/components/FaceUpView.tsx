import CheckIcon from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import type { Task } from '../../../domain/tasks/task';
import { useMotionDuration } from '../../../hooks/useEntranceProgress';
import { useStyles } from '../../../hooks/useStyles';
import { createCardDrawStyles } from '../CardDrawScreen.styles';
import type { CardEntrance } from '../useCardDraw';
import { CARD_ENTRANCE_DURATIONS_MS } from '../useCardEntranceStyle';
import { CardDeck } from './CardDeck';
import { CardLayout } from './CardLayout';
import { TaskCard } from './TaskCard';

interface FaceUpViewProps {
  task: Task;
  entrance: CardEntrance;
  onDone: (task: Task) => void;
  onSkip: (task: Task) => void;
  onEndSession: () => void;
}

export function FaceUpView({
  task,
  entrance,
  onDone,
  onSkip,
  onEndSession,
}: FaceUpViewProps) {
  const entranceDurationMs = useMotionDuration(
    CARD_ENTRANCE_DURATIONS_MS[entrance],
  );
  const [settledTaskId, setSettledTaskId] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setSettledTaskId(task.id),
      entranceDurationMs,
    );
    return () => clearTimeout(timer);
  }, [task.id, entranceDurationMs]);

  // The second tap of a double tap must not act on a card that the user has not seen.
  const pointerEvents = settledTaskId === task.id ? 'auto' : 'none';
  const styles = useStyles(createCardDrawStyles);

  return (
    <CardLayout
      footer={
        <View style={[styles.actions, { pointerEvents }]}>
          <Button label="Done" icon={CheckIcon} onPress={() => onDone(task)} />
          <Button
            label="I’d prefer another"
            variant="tonal"
            onPress={() => onSkip(task)}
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
        <TaskCard key={task.id} task={task} entrance={entrance} />
      </CardDeck>
    </CardLayout>
  );
}
