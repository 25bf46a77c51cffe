import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import { Animated, View } from 'react-native';
import CardBack from '../../../assets/artwork/card-back.svg';
import { AppText } from '../../../components/AppText/AppText';
import { StepNote } from '../../../components/StepNote/StepNote';
import { TaskTypeChip } from '../../../components/TaskTypeChip/TaskTypeChip';
import type { Bookmark } from '../../../domain/bookmarks/bookmark';
import { getSuggestedStep } from '../../../domain/suggestedSteps/getSuggestedStep';
import type { Task } from '../../../domain/tasks/task';
import { formatTaskDetails } from '../../../domain/tasks/taskLabels';
import { countCodePoints } from '../../../domain/text/text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectAnswers, selectToday } from '../../../redux/selectors';
import { createCardDrawStyles } from '../CardDrawScreen.styles';
import type { CardEntrance } from '../useCardDraw';
import { useCardEntranceStyles } from '../useCardEntranceStyles';
import { useCardSize } from './CardDeck';

const LARGE_TITLE_MAX_LENGTH = 48;

interface TaskCardProps {
  task: Task;
  /** undefined while it loads. */
  bookmark: Bookmark | null | undefined;
  entrance: CardEntrance;
}

export function TaskCard({ task, bookmark, entrance }: TaskCardProps) {
  const styles = useStyles(createCardDrawStyles);
  const { frontStyle, backStyle } = useCardEntranceStyles(entrance);
  const cardSize = useCardSize();
  const details = formatTaskDetails(task, useAppSelector(selectToday));
  const { stepSize } = useAppSelector(selectAnswers);
  const showsSuggestedStep =
    stepSize === 'tiny' && bookmark !== undefined && !bookmark?.nextStep;
  const isLongTitle = countCodePoints(task.title) > LARGE_TITLE_MAX_LENGTH;
  useAnnouncement(`Your card: ${task.title}`);

  return (
    // The wrapper keeps iOS from drawing the rotating card through the views behind it.
    <View collapsable={false}>
      {backStyle && (
        <Animated.View aria-hidden style={[styles.turningBack, backStyle]}>
          <CardBack {...cardSize} />
        </Animated.View>
      )}
      <Animated.View
        style={[styles.card, { minHeight: cardSize.height }, frontStyle]}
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
        {(bookmark || showsSuggestedStep) && (
          <View style={styles.stepPanel}>
            {bookmark?.doneSoFar ? (
              <StepNote
                icon={BookmarkIcon}
                label="Done so far"
                text={bookmark.doneSoFar}
              />
            ) : null}
            {bookmark?.nextStep ? (
              <StepNote
                icon={FootprintsIcon}
                label="Next step"
                text={bookmark.nextStep}
              />
            ) : null}
            {showsSuggestedStep && (
              <StepNote
                icon={FootprintsIcon}
                label="First small step"
                text={getSuggestedStep(task)}
              />
            )}
          </View>
        )}
      </Animated.View>
    </View>
  );
}
