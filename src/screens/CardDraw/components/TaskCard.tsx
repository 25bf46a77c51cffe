import { Animated, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { TaskTypeChip } from '../../../components/TaskTypeChip/TaskTypeChip';
import type { Task } from '../../../domain/tasks/task';
import { formatTaskDetails } from '../../../domain/tasks/taskLabels';
import { countCodePoints } from '../../../domain/text/text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectToday } from '../../../redux/selectors';
import { createCardDrawStyles } from '../CardDrawScreen.styles';
import type { CardEntrance } from '../useCardDraw';
import { useCardEntranceStyle } from '../useCardEntranceStyle';
import { useCardSize } from './CardDeck';

const LARGE_TITLE_MAX_LENGTH = 48;

interface TaskCardProps {
  task: Task;
  entrance: CardEntrance;
}

export function TaskCard({ task, entrance }: TaskCardProps) {
  const styles = useStyles(createCardDrawStyles);
  const entranceStyle = useCardEntranceStyle(entrance);
  const { height } = useCardSize();
  const details = formatTaskDetails(task, useAppSelector(selectToday));
  const isLongTitle = countCodePoints(task.title) > LARGE_TITLE_MAX_LENGTH;
  useAnnouncement(`Your card: ${task.title}`);

  return (
    // The wrapper keeps iOS from drawing the rotating card through the views behind it.
    <View collapsable={false}>
      <Animated.View
        style={[styles.card, { minHeight: height }, entranceStyle]}
      >
        <View style={styles.cardSummary}>
          <TaskTypeChip typeId={task.typeId} />
          <AppText
            role="heading"
            variant={isLongTitle ? 'heading' : 'title'}
            style={styles.cardText}
          >
            {task.title}
          </AppText>
          {details !== '' && (
            <AppText
              variant="label"
              color="textSecondary"
              style={styles.cardText}
            >
              {details}
            </AppText>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
