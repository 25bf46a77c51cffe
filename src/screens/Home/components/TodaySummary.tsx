import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { CharacterIllustration } from '../../../components/CharacterIllustration/CharacterIllustration';
import { useTheme } from '../../../context/ThemeContext';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import {
  selectCardSession,
  selectDoneTodayCount,
  selectTodayTasks,
} from '../../../redux/selectors';
import type { RootState } from '../../../redux/store';
import { createHomeStyles } from '../HomeScreen.styles';

const ILLUSTRATION_MAX_SIZE = 172;
const WIDTH_WITHOUT_ILLUSTRATION = 218;

function selectSummaryState(state: RootState): keyof typeof SUMMARIES {
  if (selectCardSession(state).endedEarly) {
    return 'ended';
  }
  if (selectTodayTasks(state).length > 0) {
    return 'drawable';
  }
  return selectDoneTodayCount(state) > 0 ? 'complete' : 'empty';
}

const SUMMARIES = {
  ended: {
    pose: 'dogRest',
    message: 'That was enough. Come and rest with me.',
  },
  drawable: { pose: 'tanukiOffer', message: 'Shall I pick just one?' },
  complete: { pose: 'dogRest', message: 'Today is complete. Come and rest.' },
  empty: { pose: 'catListen', message: 'What’s on your mind? Tell me.' },
} as const;

export function TodaySummary() {
  const styles = useStyles(createHomeStyles);
  const { isLargeText } = useTheme();
  const spareWidth = useWindowDimensions().width - WIDTH_WITHOUT_ILLUSTRATION;
  const taskCount = useAppSelector(state => selectTodayTasks(state).length);
  const { pose, message } = SUMMARIES[useAppSelector(selectSummaryState)];
  const unit = taskCount === 1 ? 'thing today' : 'things today';
  const messageText = (
    <AppText variant="bodyStrong" color="onPrimaryContainer">
      {message}
    </AppText>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.summaryRow}>
        <View style={styles.summaryTexts}>
          <View accessible role="heading" aria-label={`${taskCount} ${unit}`}>
            <AppText variant="display" color="onPrimaryContainer">
              {taskCount}
            </AppText>
            <AppText variant="heading" color="onPrimaryContainer">
              {unit}
            </AppText>
          </View>
          {!isLargeText && messageText}
        </View>
        <CharacterIllustration
          pose={pose}
          size={Math.min(spareWidth, ILLUSTRATION_MAX_SIZE)}
          circleColor="primaryHighlight"
          isAnimated
        />
      </View>
      {isLargeText && messageText}
    </View>
  );
}
